import type { PlayableEpisode } from '@mynah/core/api/catalog';
import { commentsApi } from '@/services/api/social';
import { socialKeys } from '@/services/social/keys';
import { usePagedQuery } from './usePagedQuery';
import { useUnsent, useWaiting } from './useUnsent';

/** An episode's comments as they will be once the outbox is empty. */
export function useComments({ id, commentCount }: Pick<PlayableEpisode, 'id' | 'commentCount'>) {
  const query = usePagedQuery({ queryKey: socialKeys.comments(id), fetchPage: (page) => commentsApi.list(id, page) });
  const unsent = useUnsent('comment', id, query.data);
  const deleted = useWaiting('commentDeletion').map((deletion) => deletion.id);
  const loaded = query.data ?? [];
  const comments = loaded.filter((comment) => !deleted.includes(comment.id));
  // The episode's count includes blocked people's comments, so it stands only for pages that are not loaded.
  const unloaded = query.data && !query.hasNextPage ? 0 : Math.max(commentCount - loaded.length, 0);
  return { query, comments, unsent, count: unsent.length + comments.length + unloaded };
}
