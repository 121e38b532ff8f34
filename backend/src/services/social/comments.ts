import { randomUUID } from 'node:crypto';
import type { Page } from '@mynah/core/api/common';
import type { Comment, NewComment } from '@mynah/core/api/reactions';
import { can } from '@mynah/core/roles';
import type { InferResult } from 'kysely';
import type { Context } from '../../context';
import { readPage } from '../../db/paging';
import { ApiError, notFound } from '../../errors';
import { requireHeardEpisode, type Caller, type EpisodeAccess } from '../access';
import { hasBlocked, selectBlockedBy } from './blocks';

const selectComments = (ctx: Context) =>
  ctx.db
    .selectFrom('comments')
    .innerJoin('users', 'users.id', 'comments.userId')
    .selectAll('comments')
    .select('users.displayName');

type CommentRow = InferResult<ReturnType<typeof selectComments>>[number];

const present = (comment: CommentRow): Comment => ({ ...comment, createdAt: comment.createdAt.toISOString() });

const readComment = (ctx: Context, id: string) =>
  selectComments(ctx)
    .where('comments.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('comment'));

export async function requireComment(ctx: Context, caller: Caller, id: string) {
  const comment = await readComment(ctx, id);
  const { role } = await requireHeardEpisode(ctx, caller, comment.episodeId);
  return { comment, role };
}

/** Leaves out people whom the caller has blocked. Those whom the creator has blocked are seen only by themselves. */
export async function listComments(
  ctx: Context,
  caller: Caller,
  { episode, podcast }: EpisodeAccess,
  page: number,
): Promise<Page<Comment>> {
  const newestFirst = selectComments(ctx)
    .where('episodeId', '=', episode.id)
    .where('deleted', '=', false)
    .where((is) => {
      const welcome = is('userId', 'not in', selectBlockedBy(ctx, podcast.ownerId));
      if (!caller) return welcome;
      return is('userId', '=', caller.id).or(welcome.and('userId', 'not in', selectBlockedBy(ctx, caller.id)));
    })
    .orderBy('position', 'desc');
  const { items, nextPage } = await readPage(newestFirst, page);
  return { items: items.map(present), nextPage };
}

/** Repeated with the same id, it changes nothing and gives the comment as it now is. */
export async function addComment(
  ctx: Context,
  userId: string,
  { episode, podcast }: EpisodeAccess,
  { id = randomUUID(), text }: NewComment,
): Promise<Comment> {
  if (await hasBlocked(ctx, podcast.ownerId, userId)) {
    throw new ApiError(403, 'comments_closed', 'You cannot comment on this show.');
  }
  await ctx.db
    .insertInto('comments')
    .values({ id, userId, episodeId: episode.id, text, createdAt: ctx.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

  const comment = await readComment(ctx, id);
  if (comment.userId !== userId || comment.episodeId !== episode.id) {
    throw new ApiError(409, 'id_taken', 'Another comment has this id.');
  }
  return present(comment);
}

export const eraseComment = (ctx: Context, id: string) =>
  ctx.db
    .updateTable('comments')
    .set({ deleted: true, text: '' })
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirst();

export async function deleteComment(ctx: Context, userId: string, id: string): Promise<void> {
  const { comment, role } = await requireComment(ctx, { id: userId }, id);
  if (comment.userId !== userId && !can(role, 'manage')) {
    throw new ApiError(403, 'forbidden', "Only its author and the episode's creator can delete a comment.");
  }
  await eraseComment(ctx, id);
}
