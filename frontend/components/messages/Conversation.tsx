import type { Thread } from '@mynah/core/api/messages';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Podcast from 'lucide-react-native/icons/podcast';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Composer } from '@/components/social/Composer';
import { blockAction, reportAction } from '@/components/social/menu-actions';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Column, Footer } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useConversation } from '@/hooks/useThreads';
import { unblock } from '@/services/social/safety';
import { nameOf } from '@/utils/people';
import { MessageList } from './MessageList';
import { namesOf } from './thread-names';

const skeleton = (
  <Column>
    <SkeletonRows picture={36} />
  </Column>
);

function ThreadMenu({ thread, lastReceivedId }: { thread: Thread; lastReceivedId?: string }) {
  const { t } = useTranslation();
  const visit = () => router.navigate(`/show/${thread.podcastId}`);
  const actions = [
    { label: t('catalog.goToShow', { show: thread.showTitle }), icon: Podcast, onPress: visit },
    ...(lastReceivedId ? [{ ...reportAction('message', lastReceivedId), label: t('messages.reportLast') }] : []),
    ...(thread.blocked ? [] : [blockAction(thread.other)]),
  ];
  return <ActionMenu title={namesOf(thread).title} actions={actions} />;
}

function Reply({ thread: { id, other, blocked } }: { thread: Thread }) {
  const { t } = useTranslation();
  if (!blocked) return <Composer kind="message" parentId={id} />;
  const action = { label: t('safety.unblock'), onPress: () => unblock(other) };
  return (
    <Notice icon={Ban} color="secondary" message={t('messages.blocked', { name: nameOf(other) })} action={action} />
  );
}

export function Conversation({ id, onExit }: { id: string; onExit?: () => void }) {
  const { t } = useTranslation();
  const { thread: query, messages } = useConversation(id);
  const known = query.data;
  const lastReceived = messages.data?.find(({ senderId }) => senderId === known?.other.id);
  return (
    <View style={styles.pane}>
      <Header
        {...(known ? namesOf(known) : { title: t('messages.conversation') })}
        actions={known && <ThreadMenu thread={known} lastReceivedId={lastReceived?.id} />}
        onExit={onExit}
      />
      <QueryView query={query} skeleton={skeleton}>
        {(thread) => (
          <>
            <QueryView query={messages} skeleton={skeleton}>
              {() => <MessageList thread={thread} messages={messages} />}
            </QueryView>
            <Footer>
              <Reply thread={thread} />
            </Footer>
          </>
        )}
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({ pane: { flex: 1 } });
