import type { Context } from '../../context';
import type { UserRow } from '../../db/tables/accounts';
import { DAY, later } from '../../time';
import { keyedHash, randomToken } from '../secrets';

/** A session ends after this long without use. */
const IDLE_LIFETIME = 90 * DAY;

export const sessionHashOf = (ctx: Context, token: string) => keyedHash(ctx, 'session', token);

export async function startSession(ctx: Context, userId: string): Promise<string> {
  const token = randomToken();
  await ctx.db
    .insertInto('sessions')
    .values({ tokenHash: sessionHashOf(ctx, token), userId, expiresAt: later(ctx.now(), IDLE_LIFETIME) })
    .execute();
  return token;
}

/** The token's user, if its session is live. Use renews the session, at the cost of one write a day. */
export async function resumeSession(ctx: Context, token: string): Promise<UserRow | null> {
  const tokenHash = sessionHashOf(ctx, token);
  const found = await ctx.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select('sessions.expiresAt')
    .where('tokenHash', '=', tokenHash)
    .where('sessions.expiresAt', '>', ctx.now())
    .executeTakeFirst();
  if (!found) return null;

  const { expiresAt, ...user } = found;
  const renewed = later(ctx.now(), IDLE_LIFETIME);
  if (later(expiresAt, DAY) < renewed) {
    await ctx.db.updateTable('sessions').set({ expiresAt: renewed }).where('tokenHash', '=', tokenHash).execute();
  }
  return user;
}

export async function endSession(ctx: Context, token: string): Promise<void> {
  await ctx.db.deleteFrom('sessions').where('tokenHash', '=', sessionHashOf(ctx, token)).execute();
}

export async function endAllSessions(ctx: Context, userId: string): Promise<void> {
  await ctx.db.deleteFrom('sessions').where('userId', '=', userId).execute();
}
