import type { TeamMember } from '@mynah/core/api/team';
import Mail from 'lucide-react-native/icons/mail';
import Send from 'lucide-react-native/icons/send';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { ActionMenu, type MenuAction } from '@/components/ui/ActionMenu';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { useTeamActions } from '@/hooks/useTeam';
import { confirm } from '@/stores/confirm';
import { toast, toastError } from '@/stores/toast';
import { formatAgo } from '@/utils/format';
import { ROLE_LOOKS } from './role-looks';

const report = (change: Promise<unknown>, done: string) => void change.then(() => toast(done), toastError);

export function MemberRow({ member, divided }: { member: TeamMember; divided: boolean }) {
  const { t } = useTranslation();
  const { id, podcastId, invitedEmail: email, displayName, role, status, invitedAt } = member;
  const { invite, changeRole, remove } = useTeamActions(podcastId);
  const name = displayName || email;
  const other = role === 'editor' ? 'viewer' : 'editor';
  const isActive = status === 'active';

  async function askToRemove() {
    const question = { title: t('team.removeTitle'), message: t('team.removeMessage', { name }) };
    if (await confirm({ ...question, confirmLabel: t('team.remove'), destructive: true })) {
      report(remove(id), t('team.removed'));
    }
  }

  const switchRole: MenuAction = {
    label: t(`team.make.${other}`),
    detail: t(`team.abilities.${other}`),
    icon: ROLE_LOOKS[other].icon,
    onPress: () => report(changeRole(id, other), t('team.roleChanged')),
  };
  const ending = { icon: UserX, destructive: true };
  const actions: MenuAction[] = isActive
    ? [switchRole, { ...ending, label: t('team.remove'), onPress: () => void askToRemove() }]
    : [
        switchRole,
        {
          label: t('listeners.resend'),
          icon: Send,
          onPress: () => report(invite({ email, role }), t('listeners.sent', { email })),
        },
        { ...ending, label: t('team.withdraw'), onPress: () => report(remove(id), t('team.withdrawn')) },
      ];
  const detail = isActive ? displayName && email : t('listeners.invitedWhen', { when: formatAgo(invitedAt) });
  return (
    <ListRow
      divided={divided}
      title={name}
      subtitle={[t(`team.roles.${role}`), detail].filter(Boolean).join(' · ')}
      leading={<IconDisc size={36} {...(isActive ? ROLE_LOOKS[role] : { icon: Mail, color: 'secondary' })} />}
      actions={<ActionMenu title={name} actions={actions} />}
    />
  );
}
