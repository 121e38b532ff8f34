import { can, type Ability } from '@mynah/core/roles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { usePodcast } from '@/hooks/usePodcasts';
import { ApiError, isGone } from '@/services/api/api-error';

interface Props {
  podcastId: string;
  to: Ability;
  children: ReactNode;
}

/** Keeps a screen from someone whose changes the server would refuse, as when a link led them to it. */
export function RequireAbility({ podcastId, to, children }: Props) {
  const { t } = useTranslation();
  const { data: podcast, error, refetch } = usePodcast(podcastId);
  const refusal = podcast && !can(podcast.role, to) ? new ApiError(403, 'forbidden') : error;
  if (!isGone(refusal)) return children;
  return (
    <Screen title={t('podcast.podcast')} back="/create">
      <ErrorState error={refusal} onRetry={() => void refetch()} />
    </Screen>
  );
}
