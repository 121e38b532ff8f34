import { parseCronItems, run, type Task, type TaskList } from 'graphile-worker';
import type { Context } from '../context';
import { openPool } from '../db/database';
import { queueLogger } from './logger';
import { JOBS } from './registry';

type Entry = [string, (typeof JOBS)[keyof typeof JOBS]];

export function taskList(ctx: Context, jobs: Entry[] = Object.entries(JOBS)): TaskList {
  const tasks = jobs.map(([name, job]): [string, Task] => [
    name,
    async (payload, { abortSignal, job: { id, attempts, max_attempts } }) => {
      const log = ctx.log.child({ job: name, jobId: id });
      await job.run({ ...ctx, log }, payload as never, {
        signal: abortSignal,
        isLastAttempt: attempts >= max_attempts,
      });
    },
  ]);
  return Object.fromEntries(tasks);
}

export async function startWorker(ctx: Context): Promise<{ stop: () => Promise<void> }> {
  const pgPool = openPool(ctx.settings, ctx.log, 4);
  const runner = await run({
    pgPool,
    logger: queueLogger(ctx.log),
    noHandleSignals: true,
    concurrency: 4,
    taskList: taskList(ctx),
    parsedCronItems: parseCronItems(
      Object.entries(JOBS).flatMap(([task, { cron }]) => (cron ? [{ task, match: cron }] : [])),
    ),
  });
  return {
    async stop() {
      await runner.stop();
      await pgPool.end();
    },
  };
}
