import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';
import { SettingsButton } from '@/components/shell/SettingsButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useIsDesktop } from '@/hooks/useIsDesktop';
import { useThreads } from '@/hooks/useThreads';
import { openSignIn } from '@/services/sign-in';
import { useUser } from '@/stores/session';
import { Panes } from './Panes';
import { ThreadList } from './ThreadList';

const Threads = () => <ThreadList threads={useThreads()} />;

export function MessagesScreen({ openId }: { openId?: string }) {
  const { t } = useTranslation();
  const user = useUser();
  if (useIsDesktop() && user) return <Panes key={user.id} openId={openId} />;
  return (
    <Screen title={t('messages.title')} actions={<SettingsButton />} scroll={false}>
      {user ? (
        <Threads key={user.id} />
      ) : (
        <EmptyState
          icon={MessagesSquare}
          title={t('messages.guest')}
          message={t('messages.guestMessage')}
          action={{ label: t('account.signIn'), onPress: openSignIn }}
        />
      )}
    </Screen>
  );
}
