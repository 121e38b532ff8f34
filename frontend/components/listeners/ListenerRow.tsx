import type { Listener } from '@mynah/core/api/listeners';
import Copy from 'lucide-react-native/icons/copy';
import Headphones from 'lucide-react-native/icons/headphones';
import Send from 'lucide-react-native/icons/send';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { useListenerActions } from '@/hooks/useListeners';
import { confirm } from '@/stores/confirm';
import { toast, toastError } from '@/stores/toast';
import { copyText } from '@/utils/clipboard';
import { formatAgo } from '@/utils/format';

export function ListenerRow({ podcastId, listener }: { podcastId: string; listener: Listener }) {
  const { t } = useTranslation();
  const { invite, revoke } = useListenerActions(podcastId);
  const { id, email, rssUrl, invitedAt } = listener;

  async function resend() {
    await invite(email);
    toast(t('listeners.sent', { email }));
  }

  async function askToRevoke() {
    const sure = await confirm({
      title: t('listeners.revokeTitle'),
      message: t('listeners.revokeMessage', { email }),
      confirmLabel: t('listeners.revoke'),
      destructive: true,
    });
    if (!sure) return;
    await revoke(id);
    toast(t('listeners.revoked'));
  }

  const actions = [
    { label: t('listeners.copyFeed'), icon: Copy, onPress: () => void copyText(rssUrl) },
    { label: t('listeners.resend'), icon: Send, onPress: () => void resend().catch(toastError) },
    {
      label: t('listeners.revoke'),
      icon: UserX,
      destructive: true,
      onPress: () => void askToRevoke().catch(toastError),
    },
  ];
  return (
    <ListRow
      title={email}
      subtitle={t('listeners.invitedWhen', { when: formatAgo(invitedAt) })}
      leading={<IconDisc icon={Headphones} size={36} />}
      actions={<ActionMenu title={email} actions={actions} />}
    />
  );
}
