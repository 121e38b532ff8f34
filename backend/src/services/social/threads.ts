import type { Page } from '@mynah/core/api/common';
import type { Thread, Unread } from '@mynah/core/api/messages';
import type { InferResult } from 'kysely';
import type { Context } from '../../context';
import { anyOf } from '../../db/any-of';
import { readPage } from '../../db/paging';
import { ApiError, notFound } from '../../errors';
import { mayHear, type PodcastAccess } from '../access';
import { selectBlockedBy } from './blocks';
import { lastMessagesOf } from './messages';
import { coverUrl } from '../hosting/podcast-addresses';

/** A thread belongs to its two people alone, and to each only while they may hear its show. */
const ownThreads = (ctx: Context, userId: string) =>
  ctx.db
    .selectFrom('threads')
    .innerJoin('podcasts', 'podcasts.id', 'threads.podcastId')
    .where((is) => is('listenerId', '=', userId).or('creatorId', '=', userId))
    .where(mayHear(ctx, { id: userId }));

const selectThreads = (ctx: Context, userId: string) =>
  ownThreads(ctx, userId).selectAll('threads').select(['podcasts.title', 'podcasts.coverId', 'podcasts.visibility']);

type ThreadRow = InferResult<ReturnType<typeof selectThreads>>[number];

const countingUnread = (ctx: Context, userId: string) =>
  ownThreads(ctx, userId)
    .innerJoin('messages', 'messages.threadId', 'threads.id')
    .select((rows) => rows.fn.countAll<number>().as('unreadCount'))
    .where((is) => is.not('messages.read'))
    .where('senderId', '<>', userId);

export const countUnread = (ctx: Context, userId: string): Promise<Unread> =>
  countingUnread(ctx, userId).executeTakeFirstOrThrow();

export const requireThread = (ctx: Context, userId: string, id: string): Promise<ThreadRow> =>
  selectThreads(ctx, userId)
    .where('threads.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('conversation'));

async function presentThreads(ctx: Context, userId: string, threads: ThreadRow[]): Promise<Thread[]> {
  if (threads.length === 0) return [];
  const ids = threads.map(({ id }) => id);
  const otherIn = ({ listenerId, creatorId }: ThreadRow) => (listenerId === userId ? creatorId : listenerId);
  const [lastMessages, unread, people] = await Promise.all([
    lastMessagesOf(ctx, ids),
    countingUnread(ctx, userId).select('threadId').where('threads.id', '=', anyOf(ids)).groupBy('threadId').execute(),
    ctx.db
      .selectFrom('users')
      .select((is) => ['id', 'displayName', is('id', 'in', selectBlockedBy(ctx, userId)).as('blocked')])
      .where('id', '=', anyOf(threads.map(otherIn)))
      .execute(),
  ]);
  return threads.map((thread) => {
    const other = people.find(({ id }) => id === otherIn(thread));
    return {
      ...thread,
      showTitle: thread.title,
      coverUrl: coverUrl(ctx, { podcast: { ...thread, id: thread.podcastId }, holderId: userId }),
      other: { id: otherIn(thread), displayName: other?.displayName ?? '' },
      blocked: !!other?.blocked,
      lastMessage: lastMessages.find(({ threadId }) => threadId === thread.id) ?? null,
      unreadCount: unread.find(({ threadId }) => threadId === thread.id)?.unreadCount ?? 0,
    };
  });
}

export async function readThread(ctx: Context, userId: string, id: string): Promise<Thread> {
  const [thread] = await presentThreads(ctx, userId, [await requireThread(ctx, userId, id)]);
  return thread!;
}

export async function listThreads(ctx: Context, userId: string, page: number): Promise<Page<Thread>> {
  const latestFirst = selectThreads(ctx, userId)
    .where('lastSentAt', 'is not', null)
    .orderBy('lastSentAt', 'desc')
    .orderBy('threads.id');
  const { items, nextPage } = await readPage(latestFirst, page);
  return { items: await presentThreads(ctx, userId, items), nextPage };
}

/** A listener's one thread with a show's creator, made if there is none. */
export async function openThread(ctx: Context, listenerId: string, { podcast }: PodcastAccess): Promise<Thread> {
  if (podcast.ownerId === listenerId) throw new ApiError(400, 'own_show', 'You cannot message your own show.');
  const { id } = await ctx.db
    .insertInto('threads')
    .values({ listenerId, creatorId: podcast.ownerId, podcastId: podcast.id })
    .onConflict((conflict) => conflict.columns(['podcastId', 'listenerId']).doUpdateSet({ listenerId }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return readThread(ctx, listenerId, id);
}
