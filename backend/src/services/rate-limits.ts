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
}

// Hashed, so that no email or network address is kept.
const keyOf = (ctx: Context, limit: RateLimit, subject: string) =>
  keyedHash(ctx, 'rate-limit', limit.name, limit.windowMs, subject);

function inWords(waitMs: number): string {
  const words = new Intl.RelativeTimeFormat('en');
  if (waitMs > 2 * HOUR) return words.format(Math.ceil(waitMs / HOUR), 'hour');
  return words.format(Math.ceil(waitMs / MINUTE), 'minute');
}

/** Counts one use by `subject` (a user's id, an email, an address) across all processes, and refuses past the limit. */
export async function spend(ctx: Context, limit: RateLimit, subject: string): Promise<void> {
  const now = ctx.now();
  const isOpen = sql<boolean>`rate_limits.resets_at > ${now}`;
  const { count, resetsAt } = await ctx.db
    .insertInto('rateLimits')
    .values({ key: keyOf(ctx, limit, subject), count: 1, resetsAt: later(now, limit.windowMs) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${isOpen} then least(rate_limits.count, ${limit.max}) + 1 else 1 end`,
        resetsAt: sql`case when ${isOpen} then rate_limits.resets_at else excluded.resets_at end`,
      }),
    )
    .returning(['count', 'resetsAt'])
    .executeTakeFirstOrThrow();
  if (count <= limit.max) return;

  const waitMs = resetsAt.getTime() - now.getTime();
  throw new ApiError(429, 'rate_limited', `Too many ${limit.name}. Try again ${inWords(waitMs)}.`, {
    headers: { 'retry-after': String(Math.ceil(waitMs / SECOND)) },
  });
}

export async function usesLeft(ctx: Context, limit: RateLimit, subject: string): Promise<number> {
  const used = await ctx.db
    .selectFrom('rateLimits')
    .select('count')
    .where('key', '=', keyOf(ctx, limit, subject))
    .where('resetsAt', '>', ctx.now())
    .executeTakeFirst();
  return Math.max(limit.max - (used?.count ?? 0), 0);
}

/** Gives back a use that should not count, such as one that failed through no fault of the subject. */
export async function refund(ctx: Context, limit: RateLimit, subject: string): Promise<void> {
  await ctx.db
    .updateTable('rateLimits')
    .set({ count: sql`greatest(least(count, ${limit.max}) - 1, 0)` })
    .where('key', '=', keyOf(ctx, limit, subject))
    .execute();
}
