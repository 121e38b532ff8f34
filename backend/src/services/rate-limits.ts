import { sql } from 'kysely';
import type { Context } from '../context';
import { ApiError } from '../errors';
import { HOUR, later, MINUTE, SECOND } from '../time';
import { keyedHash } from './secrets';

/** At most `max` in a window of `windowMs`, which opens at the first use. */
export interface RateLimit {
  /** What is counted, in the plural: it completes "Too many …". Limits alike in name and window share a count. */
  name: string;
  max: number;
  windowMs: number;
  /** In place of `rate_limited` and "Too many …", for a limit that the app explains. */
  refusal?: { code: string; message: string };
}

// Hashed, so that no email or network address is kept.
const keyOf = (ctx: Context, limit: RateLimit, subject: string) =>
  keyedHash(ctx, 'rate-limit', limit.name, limit.windowMs, subject);

function inWords(waitMs: number): string {
  const words = new Intl.RelativeTimeFormat('en');
  if (waitMs > 2 * HOUR) return words.format(Math.ceil(waitMs / HOUR), 'hour');
  return words.format(Math.ceil(waitMs / MINUTE), 'minute');
}

const findWindow = (ctx: Context, limit: RateLimit, subject: string) =>
  ctx.db
    .selectFrom('rateLimits')
    .select(['count', 'resetsAt'])
    .where('key', '=', keyOf(ctx, limit, subject))
    .where('resetsAt', '>', ctx.now())
    .executeTakeFirst();

/**
 * Counts uses by `subject` (a user's id, an email, an address) across all processes. Those that would pass the limit are
 * refused, and not counted.
 */
export async function spend(ctx: Context, limit: RateLimit, subject: string, uses = 1): Promise<void> {
  const now = ctx.now();
  const isOpen = sql<boolean>`rate_limits.resets_at > ${now}`;
  const count = sql<number>`excluded.count + case when ${isOpen} then rate_limits.count else 0 end`;
  const resetsAt = sql<Date>`case when ${isOpen} then rate_limits.resets_at else excluded.resets_at end`;
  const counted = await ctx.db
    .insertInto('rateLimits')
    .values({ key: keyOf(ctx, limit, subject), count: uses, resetsAt: later(now, limit.windowMs) })
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ count, resetsAt }).where(count, '<=', limit.max))
    .returning('count')
    .executeTakeFirst();
  if (counted) return;

  const waitMs = ((await findWindow(ctx, limit, subject))?.resetsAt ?? now).getTime() - now.getTime();
  const { code, message } = limit.refusal ?? { code: 'rate_limited', message: `Too many ${limit.name}.` };
  throw new ApiError(429, code, `${message} Try again ${inWords(waitMs)}.`, {
    headers: { 'retry-after': String(Math.ceil(waitMs / SECOND)) },
  });
}

export const usesLeft = async (ctx: Context, limit: RateLimit, subject: string) =>
  Math.max(limit.max - ((await findWindow(ctx, limit, subject))?.count ?? 0), 0);

/** Gives back a use that should not count, such as one that failed through no fault of the subject. */
export async function refund(ctx: Context, limit: RateLimit, subject: string): Promise<void> {
  await ctx.db
    .updateTable('rateLimits')
    .set({ count: sql`greatest(count - 1, 0)` })
    .where('key', '=', keyOf(ctx, limit, subject))
    .execute();
}
