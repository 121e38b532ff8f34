import type { Podcast } from '@mynah/core/api/podcasts';
import { isTeamRole } from '@mynah/core/api/team';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useMembership } from '@/hooks/useTeam';
import { confirm } from '@/stores/confirm';
import { toast } from '@/stores/toast';
import { ROLE_LOOKS } from './role-looks';

/** Tells a team member their role, and lets them leave. */
export function Membership({ podcast: { id, title, role } }: { podcast: Podcast }) {
  const { t } = useTranslation();
  const { leave } = useMembership(id);
  if (!isTeamRole(role)) return null;

  function onSuccess() {
    router.dismissTo('/create');
    toast(t('team.left'));
  }

  async function askToLeave() {
    const question = { title: t('team.leaveTitle'), message: t('team.leaveMessage', { title }) };
    if (await confirm({ ...question, confirmLabel: t('team.leave'), destructive: true })) {
      leave.mutate(undefined, { onSuccess });
    }
  }

  const action = { label: t('team.leave'), onPress: () => void askToLeave() };
  return <Notice {...ROLE_LOOKS[role]} message={t(`team.youAre.${role}`)} action={action} />;
}
