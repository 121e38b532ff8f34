import { sql } from 'kysely';
import type { Context } from '../context';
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
    )`.execute(ctx.db);
}
