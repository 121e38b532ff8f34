import { randomUUID } from 'node:crypto';
import type { Page } from '@mynah/core/api/common';
import type { Message, NewMessage, Thread } from '@mynah/core/api/messages';
import { transaction, type Context } from '../../context';
import { anyOf } from '../../db/any-of';
import { lockRow } from '../../db/lock-row';
import { readPage } from '../../db/paging';
import type { MessageRow } from '../../db/tables/social';
import { ApiError, notFound } from '../../errors';
import { findAccess } from '../access';
import { hasBlocked } from './blocks';

type Parties = Pick<Thread, 'id' | 'listenerId' | 'creatorId' | 'podcastId'>;

const present = (message: MessageRow): Message => ({ ...message, sentAt: message.sentAt.toISOString() });

export const readMessage = (ctx: Context, id: string) =>
  ctx.db
    .selectFrom('messages')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('message'));

export async function listMessages(ctx: Context, threadId: string, page: number): Promise<Page<Message>> {
  const all = ctx.db.selectFrom('messages').selectAll().where('threadId', '=', threadId);
  const { items, nextPage } = await readPage(all.orderBy('position', 'desc'), page);
  return { items: items.map(present), nextPage };
}

export async function lastMessagesOf(ctx: Context, threadIds: string[]): Promise<Message[]> {
  const messages = await ctx.db
    .selectFrom('threads')
    .crossJoinLateral((thread) =>
      thread
        .selectFrom('messages')
        .selectAll('messages')
        .whereRef('threadId', '=', 'threads.id')
        .orderBy('position', 'desc')
        .limit(1)
        .as('last'),
    )
    .selectAll('last')
    .where('threads.id', '=', anyOf(threadIds))
    .execute();
  return messages.map(present);
}

/** One answer for every cause, so that nobody is told that they were blocked. */
async function requireOpen(ctx: Context, { listenerId, creatorId, podcastId }: Parties): Promise<void> {
  const [access, ...blocks] = await Promise.all([
    findAccess(ctx, { id: listenerId }, podcastId),
    hasBlocked(ctx, listenerId, creatorId),
    hasBlocked(ctx, creatorId, listenerId),
  ]);
  if (!access || blocks.includes(true)) {
    throw new ApiError(403, 'thread_closed', 'This conversation takes no more messages.');
  }
}

/** Repeated with the same id, it changes nothing and gives the message as it now is. */
export async function sendMessage(
  ctx: Context,
  senderId: string,
  thread: Parties,
  { id = randomUUID(), text }: NewMessage,
): Promise<Message> {
  await requireOpen(ctx, thread);
  const message = await transaction(ctx, async (tx) => {
    // One at a time, so that no message can appear behind one that has already been read.
    await lockRow(tx, 'threads', thread.id);
    const added = await tx.db
      .insertInto('messages')
      .values({ id, threadId: thread.id, senderId, text, sentAt: tx.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!added) return readMessage(tx, id);
    await tx.db.updateTable('threads').set({ lastSentAt: added.sentAt }).where('id', '=', thread.id).execute();
    return added;
  });
  if (message.senderId !== senderId || message.threadId !== thread.id) {
    throw new ApiError(409, 'id_taken', 'Another message has this id.');
  }
  return present(message);
}

/** Marks what the other person sent as read: all of it, or as far as the message that the reader has seen. */
export async function markRead(ctx: Context, readerId: string, threadId: string, upToId?: string): Promise<void> {
  const seen = ctx.db
    .selectFrom('messages')
    .select('position')
    .where('id', '=', upToId ?? null);
  await ctx.db
    .updateTable('messages')
    .set({ read: true })
    .where('threadId', '=', threadId)
    .where('senderId', '<>', readerId)
    .where((is) => is.not('read'))
    .$if(!!upToId, (unread) => unread.where('position', '<=', seen))
    .execute();
}
