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
import { Column, Footer, Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useConversation } from '@/hooks/useThreads';
import { isGone } from '@/services/api/api-error';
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

/** A screen of its own, or with `asPane` the half of one. */
export function Conversation({ id, asPane }: { id: string; asPane?: boolean }) {
  const { t } = useTranslation();
  const { thread: query, messages } = useConversation(id);
  const known = isGone(query.error) ? undefined : query.data;
  const lastReceived = messages.data?.find(({ senderId }) => senderId === known?.other.id);
  const header = known
    ? { ...namesOf(known), actions: <ThreadMenu thread={known} lastReceivedId={lastReceived?.id} /> }
    : { title: t('messages.conversation') };
  const body = (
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
  );
  return asPane ? (
    <View style={styles.pane}>
      <Header {...header} />
      {body}
    </View>
  ) : (
    <Screen {...header} back="/messages" scroll={false}>
      {body}
    </Screen>
  );
}

const styles = StyleSheet.create({ pane: { flex: 1 } });
