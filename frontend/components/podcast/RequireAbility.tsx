import { can, type Ability } from '@mynah/core/roles';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { usePodcast } from '@/hooks/usePodcasts';
import { isGone } from '@/services/api/api-error';
import { errorMessage } from '@/utils/errors';

interface Props {
  podcastId: string;
  to: Ability;
  children: ReactNode;
}

/** Keeps a screen from someone whose changes the server would refuse, as when a link led them to it. */
export function RequireAbility({ podcastId, to, children }: Props) {
  const { t } = useTranslation();
  const { data: podcast, error } = usePodcast(podcastId);
  if (!isGone(error) && (!podcast || can(podcast.role, to))) return children;
  return (
    <Screen title={t('podcast.podcast')} back="/create">
      <EmptyState
        icon={Lock}
        title={t('team.closed')}
        message={isGone(error) ? errorMessage(error) : t('team.closedMessage')}
        action={{ label: t('create.yourPodcasts'), variant: 'secondary', onPress: () => router.dismissTo('/create') }}
      />
    </Screen>
  );
}
