import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useTeamInvitations } from '@/hooks/useTeam';
import { useUser } from '@/stores/session';
import { TeamInvitations } from './TeamInvitations';

/** Where an invitation's email leads. */
export function InvitationsScreen() {
  const { t } = useTranslation();
  const email = useUser()?.email;
  const query = useTeamInvitations();
  const none = (
    <EmptyState
      icon={Mail}
      title={t('team.noInvitations')}
      message={t('team.noInvitationsMessage', { email })}
      action={{ label: t('create.yourPodcasts'), variant: 'secondary', onPress: () => router.replace('/create') }}
    />
  );
  return (
    <Screen title={t('team.invitations')} back="/create">
      <QueryView query={query}>{({ length }) => (length > 0 ? <TeamInvitations opens="replace" /> : none)}</QueryView>
    </Screen>
  );
}
