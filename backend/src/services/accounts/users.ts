import type { User, UserChange } from '@mynah/core/api/accounts';
import type { Context } from '../../context';
import type { UserRow } from '../../db/tables/accounts';
import { indexShowsOf } from '../listening/search-entries';

/** The plan in force now. Pro with no end date lasts until it is ended. */
export function planOf(ctx: Context, { plan, proExpiresAt }: Pick<UserRow, 'plan' | 'proExpiresAt'>): User['plan'] {
  return proExpiresAt && proExpiresAt <= ctx.now() ? 'free' : plan;
}

export const presentUser = (ctx: Context, user: UserRow): User => ({
  ...user,
  plan: planOf(ctx, user),
  proExpiresAt: user.proExpiresAt?.toISOString() ?? null,
  createdAt: user.createdAt.toISOString(),
});

/** The account of an address that its owner has just proved to be theirs, made if there is none. */
export function userWithEmail(ctx: Context, email: string): Promise<UserRow> {
  return ctx.db
    .insertInto('users')
    .values({ email, createdAt: ctx.now() })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function changeUser(ctx: Context, user: UserRow, change: UserChange): Promise<UserRow> {
  if (Object.keys(change).length === 0) return user;
  const changed = await ctx.db
    .updateTable('users')
    .set(change)
    .where('id', '=', user.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (change.displayName) await indexShowsOf(ctx, user.id);
  return changed;
}
