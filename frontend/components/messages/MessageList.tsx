import type { Message, Thread } from '@mynah/core/api/messages';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isToday } from 'date-fns/isToday';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { UnsentNote } from '@/components/social/UnsentNote';
import { EmptyState } from '@/components/ui/EmptyState';
import { loadMore, NextPage } from '@/components/ui/PagedList';
import { Column, useColumnStyle } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useUnsent, type UnsentPost } from '@/hooks/useUnsent';
import { space } from '@/theme';
import { formatDate, formatDateTime } from '@/utils/format';
import { nameOf } from '@/utils/people';
import { Bubble } from './Bubble';

/** A pause this long gets the time written above the message that ends it. */
const PAUSE_MINUTES = 20;

function Arrived({ thread, message, before }: { thread: Thread; message: Message; before?: Message }) {
  const { t } = useTranslation();
  const { other, lastMessage } = thread;
  const { id, senderId, sentAt } = message;
  const isOwn = senderId !== other.id;
  return (
    <View style={before?.senderId !== senderId && styles.turn}>
      {(!before || differenceInMinutes(sentAt, before.sentAt) >= PAUSE_MINUTES) && (
        <Text variant="overline" align="center" style={styles.time}>
          {isToday(sentAt)
            ? t('messages.today', { time: formatDate(sentAt, { timeStyle: 'short' }) })
            : formatDateTime(sentAt)}
        </Text>
      )}
      <Bubble message={message} from={isOwn ? undefined : nameOf(other)}>
        {isOwn && lastMessage?.id === id && (
          <Text variant="caption" color="faint" style={styles.receipt}>
            {t(lastMessage.read ? 'messages.seen' : 'messages.sent')}
          </Text>
        )}
      </Bubble>
    </View>
  );
}

/** It rests on the newest message, and loads older ones as it is scrolled up. */
export function MessageList({ thread, messages }: { thread: Thread; messages: UseInfiniteQueryResult<Message[]> }) {
  const { t } = useTranslation();
  const column = useColumnStyle();
  const unsent = useUnsent('message', thread.id, messages.data);
  const arrived = messages.data ?? [];

  if (unsent.length + arrived.length === 0) {
    const message = t('messages.startMessage', { show: thread.showTitle });
    return (
      <Column>
        <EmptyState icon={MessageCircle} title={t('messages.start')} message={message} />
      </Column>
    );
  }
  return (
    <FlatList<Message | UnsentPost>
      inverted
      data={[...unsent, ...arrived]}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) =>
        'sentAt' in item ? (
          <Arrived thread={thread} message={item} before={arrived[index - unsent.length + 1]} />
        ) : (
          <Bubble message={item} unsent>
            <UnsentNote post={item} />
          </Bubble>
        )
      }
      initialNumToRender={20}
      ListFooterComponent={<NextPage query={messages} />}
      onEndReached={() => loadMore(messages)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[column, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
  turn: { marginTop: space.sm },
  time: { marginTop: space.xl, marginBottom: space.sm },
  receipt: { marginTop: space.xs },
});
