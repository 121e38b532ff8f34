import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useThreads } from '@/hooks/useThreads';
import { makeStyles } from '@/theme';
import { Conversation } from './Conversation';
import { ThreadList } from './ThreadList';

/** Messages on a desktop: the threads, beside the one that is open. */
export function Panes({ openId }: { openId?: string }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const threads = useThreads();
  const split = !!openId || threads.data?.length !== 0;
  return (
    <Screen title={t('messages.title')} headerless scroll={false}>
      <View style={styles.panes}>
        <View style={split ? styles.list : styles.fill}>
          <Header title={t('messages.title')} />
          <ThreadList threads={threads} openId={openId} />
        </View>
        {openId ? (
          <Conversation key={openId} id={openId} asPane />
        ) : (
          split && (
            <EmptyState icon={MessagesSquare} title={t('messages.choose')} message={t('messages.chooseMessage')} />
          )
        )}
      </View>
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  list: { width: 360, borderRightWidth: 1, borderRightColor: colors.border },
  fill: { flex: 1 },
}));
