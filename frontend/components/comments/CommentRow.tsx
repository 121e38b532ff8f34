import type { EpisodeDetails } from '@mynah/core/api/catalog';
import type { Comment } from '@mynah/core/api/reactions';
import { can } from '@mynah/core/roles';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/social/Avatar';
import { blockAction, copyAction, reportAction } from '@/components/social/menu-actions';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { Badge } from '@/components/ui/Badge';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { Text } from '@/components/ui/Text';
import { deleteComment } from '@/services/social/posting';
import { confirm } from '@/stores/confirm';
import { useUser } from '@/stores/session';
import { space } from '@/theme';
import { formatAgo } from '@/utils/format';
import { nameOf } from '@/utils/people';

interface Props {
  episode: EpisodeDetails;
  /** One that has not arrived has no time. */
  comment: Pick<Comment, 'id' | 'userId' | 'displayName' | 'text'> & { createdAt?: string };
  children?: ReactNode;
}

export function CommentRow({ episode, comment, children }: Props) {
  const { t } = useTranslation();
  const author = { id: comment.userId, displayName: comment.displayName };
  const isOwn = useUser()?.id === author.id;
  const mayDelete = isOwn || can(episode.role, 'manage');

  async function askToDelete() {
    const question = { title: t('comments.deleteTitle'), message: t('comments.deleteMessage'), destructive: true };
    if (await confirm({ ...question, confirmLabel: t('comments.delete') })) deleteComment(comment.id, episode.id);
  }

  const deletion = { label: t('common.delete'), icon: Trash, destructive: true, onPress: () => void askToDelete() };
  const actions = [
    copyAction(comment.text),
    ...(isOwn ? [] : [reportAction('comment', comment.id), blockAction(author)]),
    ...(mayDelete ? [deletion] : []),
  ];
  return (
    <SwipeToDelete label={deletion.label} disabled={!mayDelete} onDelete={deletion.onPress}>
      <View role="article" style={styles.row}>
        <Avatar person={author} />
        <View style={styles.words}>
          <View style={styles.byline}>
            <Text variant="strong" align="left" numberOfLines={1} style={styles.name}>
              {nameOf(author)}
            </Text>
            {author.id === episode.ownerId && (
              <Badge color="accent" label={t('comments.creator')} style={styles.badge} />
            )}
            {!!comment.createdAt && (
              <Text variant="caption" color="faint">
                {formatAgo(comment.createdAt)}
              </Text>
            )}
          </View>
          <Text>{comment.text}</Text>
          {children}
        </View>
        <View style={styles.menu}>
          <ActionMenu title={t('comments.by', { name: nameOf(author) })} actions={actions} />
        </View>
      </View>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, paddingVertical: space.md },
  words: { flex: 1, gap: 2 },
  byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm, marginRight: space.xxl },
  name: { flexShrink: 1 },
  badge: { minHeight: 20 },
  menu: { position: 'absolute', top: 0, right: -space.md },
});
