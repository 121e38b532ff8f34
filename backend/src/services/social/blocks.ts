import type { Page } from '@mynah/core/api/common';
import type { Person } from '@mynah/core/api/moderation';
import type { Context } from '../../context';
import { readPage } from '../../db/paging';
import { ApiError, notFound } from '../../errors';

export const selectBlockedBy = (ctx: Context, userId: string) =>
  ctx.db.selectFrom('blocks').select('blocks.blockedId').where('blocks.userId', '=', userId);

export const hasBlocked = async (ctx: Context, userId: string, otherId: string) =>
  !!(await selectBlockedBy(ctx, userId).where('blockedId', '=', otherId).executeTakeFirst());

const requirePerson = (ctx: Context, id: string) =>
  ctx.db
    .selectFrom('users')
    .select('id')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('person'));

export async function block(ctx: Context, userId: string, blockedId: string): Promise<void> {
  if (blockedId === userId) throw new ApiError(400, 'own_account', 'You cannot block yourself.');
  await requirePerson(ctx, blockedId);
  await ctx.db
    .insertInto('blocks')
    .values({ userId, blockedId, createdAt: ctx.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function unblock(ctx: Context, userId: string, blockedId: string): Promise<void> {
  await requirePerson(ctx, blockedId);
  await ctx.db.deleteFrom('blocks').where('userId', '=', userId).where('blockedId', '=', blockedId).execute();
}

export function listBlocked(ctx: Context, userId: string, page: number): Promise<Page<Person>> {
  const newestFirst = ctx.db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select(['users.id', 'users.displayName'])
    .where('blocks.userId', '=', userId)
    .orderBy('blocks.createdAt', 'desc')
    .orderBy('users.id');
  return readPage(newestFirst, page);
}
