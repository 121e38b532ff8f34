import type { Thread } from '@mynah/core/api/messages';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PictureRow } from '@/components/catalog/PictureRow';
import { Avatar } from '@/components/social/Avatar';
import { Cover } from '@/components/ui/Cover';
import { Text } from '@/components/ui/Text';
import { makeStyles, space } from '@/theme';
import { formatAgo } from '@/utils/format';
import { isWithCreator, namesOf } from './thread-names';
import { UnreadBadge } from './UnreadBadge';

interface Props {
  thread: Thread;
  open: boolean;
  onPress: () => void;
}

export function ThreadRow({ thread, open, onPress }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { other, lastMessage, unreadCount } = thread;
  const { title, subtitle } = namesOf(thread);
  const text = lastMessage?.text.replace(/\s+/g, ' ');
  const unread = unreadCount > 0;
  return (
    <PictureRow
      role="link"
      aria-current={open ? 'page' : undefined}
      picture={isWithCreator(thread) ? <Cover url={thread.coverUrl} size={48} /> : <Avatar person={other} size={48} />}
      overline={subtitle || t('comments.creator')}
      aside={
        lastMessage && (
          <Text variant="caption" size={11} color={unread ? 'accent' : 'faint'}>
            {formatAgo(lastMessage.sentAt)}
          </Text>
        )
      }
      title={title}
      style={[styles.row, open && styles.open]}
      onPress={onPress}
    >
      <View style={styles.line}>
        <Text
          variant="summary"
          color={unread ? 'text' : undefined}
          weight={unread ? 600 : undefined}
          align="left"
          numberOfLines={1}
          style={styles.words}
        >
          {lastMessage && lastMessage.senderId !== other.id ? t('messages.fromYou', { text }) : text}
        </Text>
        <UnreadBadge count={unreadCount} />
      </View>
    </PictureRow>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { marginVertical: 2, paddingVertical: 10 },
  open: { backgroundColor: colors.raised },
  words: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
}));
