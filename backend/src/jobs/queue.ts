import { makeWorkerUtils } from 'graphile-worker';
import { sql } from 'kysely';
import { transaction, type Context } from '../context';
import { queueLogger } from './logger';
import type { JobName, JobPayloads } from './payloads';

export interface JobRun {
  /** Aborts when the worker is shutting down. */
  signal: AbortSignal;
  /** If this run throws, there will be no other. */
  isLastAttempt: boolean;
}

/** A job runs at least once, so running it again must do no harm. */
export interface Job<Name extends JobName> {
  run: (ctx: Context, payload: JobPayloads[Name], run: JobRun) => Promise<unknown>;
  /** Work of minutes. It has workers of its own, so that mail and publishing never wait behind it. */
  heavy?: boolean;
  /** Also runs on this cron schedule, in UTC, once among all workers. */
  cron?: string;
}

interface JobOptions {
  runAt?: Date;
  /** A waiting job of the same name and key is replaced. */
  key?: string;
  /** Jobs in the same series run one at a time. */
  series?: string;
  attempts?: number;
  /** Lower runs first; the default is 0. */
  priority?: number;
}

/** Keeps a series from being forgotten while a job is joining it, which would leave that job waiting for ever. */
const SERIES_LOCK = sql`hashtext('mynah.series')`;

/** Queues a job. Given a transaction's context, the job exists only if that commits. */
export async function enqueue<Name extends JobName>(
  ctx: Context,
  name: Name,
  payload: JobPayloads[Name],
  { runAt, key, series, attempts = 10, priority = 0 }: JobOptions = {},
): Promise<void> {
  await sql`
    select graphile_worker.add_job(
      ${name}, ${JSON.stringify(payload)}::json, queue_name => ${series ?? null}, run_at => ${runAt ?? null},
      job_key => ${key ? `${name}:${key}` : null}, max_attempts => ${attempts}, priority => ${priority}
    ) from pg_advisory_xact_lock_shared(${SERIES_LOCK})`.execute(ctx.db);
}

/** The queue keeps a row for every series there has been, and goes through them all for each job that it takes. */
export function forgetEmptySeries(ctx: Context): Promise<void> {
  return transaction(ctx, async ({ db, settings, log }) => {
    const utils = await makeWorkerUtils({ connectionString: settings.databaseUrl, logger: queueLogger(log) });
    try {
      await sql`select pg_advisory_xact_lock(${SERIES_LOCK})`.execute(db);
      await utils.cleanup({ tasks: ['GC_JOB_QUEUES'] });
    } finally {
      await utils.release();
    }
  });
}
