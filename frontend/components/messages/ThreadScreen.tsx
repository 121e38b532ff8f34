import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/Screen';
import { useIsDesktop } from '@/hooks/useIsDesktop';
import { goBack } from '@/utils/navigation';
import { Conversation } from './Conversation';
import { Panes } from './Panes';

export function ThreadScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  if (useIsDesktop()) return <Panes openId={id} />;
  return (
    <Screen title={t('messages.title')} headerless scroll={false}>
      <Conversation key={id} id={id} onExit={() => goBack('/messages')} />
    </Screen>
  );
}
