/** The queue keeps a killed worker's jobs locked for hours. Workers report in, so that others can free them sooner. */
import { sql } from 'kysely';
import type { Context } from '../context';
import { pause, SECOND } from '../time';

const BEAT_MS = 5 * SECOND;

// By the database's clock, the only one that all machines share.
const SILENT_SINCE = sql<Date>`now() - interval '30 seconds'`;

/** After an outage every worker looks silent, so none is judged until all have had time to report again. */
const BEATS_BEFORE_JUDGING = 3;

export async function reportAlive(ctx: Context, id: string): Promise<void> {
  await ctx.db
    .insertInto('workers')
    .values({ id })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ seenAt: sql`now()` }))
    .execute();
}

export async function freeJobsOf(ctx: Context, id: string): Promise<void> {
  await sql`select graphile_worker.force_unlock_workers(array[${id}])`.execute(ctx.db);
}

export async function freeAbandonedJobs(ctx: Context): Promise<void> {
  await sql`
    with silent as (delete from workers where seen_at < ${SILENT_SINCE} returning id)
    select graphile_worker.force_unlock_workers(array[id]) from silent`.execute(ctx.db);
}

/** Reports for the workers in `ids`, and frees the jobs of silent ones, until the signal aborts. */
export async function keepBeating(ctx: Context, ids: ReadonlySet<string>, signal: AbortSignal): Promise<void> {
  let beatsInARow = 0;
  while (!signal.aborted) {
    try {
      for (const id of ids) await reportAlive(ctx, id);
      if (++beatsInARow > BEATS_BEFORE_JUDGING) await freeAbandonedJobs(ctx);
    } catch (err) {
      beatsInARow = 0;
      ctx.log.warn({ err }, 'missed a heartbeat');
    }
    await pause(BEAT_MS, signal);
  }
}
