/**
 * One request at a time works on an upload, across all servers. The lock is a lease that its holder keeps renewing, so
 * it holds no database connection while bytes trickle in, and ends by itself when a server dies. Leases go by the
 * database's clock, the one that all machines share.
 */
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { ApiError } from '../../errors';
import { SECOND } from '../../time';

const RENEW_MS = SECOND;
const RETRY_MS = 200;
const TRIES = (30 * SECOND) / RETRY_MS;

const NOW = sql<Date>`now()`;
const LEASE_END = sql<Date>`now() + interval '10 seconds'`;

interface Lease {
  mediaId: string;
  holder: string;
}

async function acquire({ db }: Context, lease: Lease): Promise<void> {
  const row = { ...lease, wanted: false, expiresAt: LEASE_END };
  for (let tries = 0; tries < TRIES; tries++) {
    const taken = await db
      .insertInto('uploadLocks')
      .values(row)
      .onConflict((conflict) => conflict.column('mediaId').doUpdateSet(row).where('uploadLocks.expiresAt', '<', NOW))
      .returning('holder')
      .executeTakeFirst();
    if (taken) return;
    await db.updateTable('uploadLocks').set({ wanted: true }).where('mediaId', '=', lease.mediaId).execute();
    await sleep(RETRY_MS);
  }
  throw new ApiError(423, 'upload_busy', 'Another request is still working on this upload. Try again shortly.');
}

/** False once the holder should stop: another request wants the lock, or has it. */
async function renew({ db }: Context, lease: Lease): Promise<boolean> {
  const held = await db
    .updateTable('uploadLocks')
    .set({ expiresAt: LEASE_END })
    .where((where) => where.and(lease))
    .returning('wanted')
    .executeTakeFirst();
  return held?.wanted === false;
}

/**
 * Runs `work` under the upload's lock. Its signal aborts when a later request wants the lock, which is how a sender
 * gets past their own stalled connection.
 */
export async function withUploadLock<Result>(
  ctx: Context,
  mediaId: string,
  work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const lease = { mediaId, holder: randomUUID() };
  await acquire(ctx, lease);
  const yielding = new AbortController();
  const renewal = setInterval(() => {
    void renew(ctx, lease)
      .catch(() => false)
      .then((mayGoOn) => mayGoOn || yielding.abort());
  }, RENEW_MS);
  try {
    return await work(yielding.signal);
  } finally {
    clearInterval(renewal);
    await ctx.db
      .deleteFrom('uploadLocks')
      .where((where) => where.and(lease))
      .execute()
      .catch((err: unknown) => ctx.log.warn({ err }, 'left an upload lock to expire'));
  }
}

export async function isUploadLocked({ db }: Context, mediaId: string): Promise<boolean> {
  const live = db.selectFrom('uploadLocks').select('holder').where('expiresAt', '>=', NOW);
  return (await live.where('mediaId', '=', mediaId).executeTakeFirst()) !== undefined;
}

export async function forgetExpiredLocks({ db }: Context): Promise<void> {
  await db.deleteFrom('uploadLocks').where('expiresAt', '<', NOW).execute();
}
