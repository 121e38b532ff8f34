import { parseCronItems, run, type RunnerOptions, type Task, type TaskList } from 'graphile-worker';
import type { Context } from '../context';
import { openPool } from '../db/database';
import { pause, SECOND } from '../time';
import { freeJobsOf, keepBeating, reportAlive } from './heartbeat';
import { queueLogger } from './logger';
import { JOBS } from './registry';

const LIGHT_JOBS_AT_ONCE = 6;
const RESTART_MS = 3 * SECOND;

export function taskList(ctx: Context, jobs = Object.entries(JOBS)): TaskList {
  const tasks = jobs.map(([name, job]): [string, Task] => [
    name,
    async (payload, { abortSignal: signal, job: { id, attempts, max_attempts } }) => {
      const log = ctx.log.child({ job: name, jobId: id });
      await job.run({ ...ctx, log }, payload as never, { signal, isLastAttempt: attempts >= max_attempts });
    },
  ]);
  return Object.fromEntries(tasks);
}

/** Heavy and light jobs each have a lane of workers. */
function laneOptions(ctx: Context, heavy: boolean): RunnerOptions {
  const jobs = Object.entries(JOBS).filter(([, job]) => Boolean(job.heavy) === heavy);
  return {
    taskList: taskList(ctx, jobs),
    parsedCronItems: parseCronItems(jobs.flatMap(([task, { cron }]) => (cron ? [{ task, match: cron }] : []))),
    concurrency: heavy ? ctx.settings.heavyJobs : LIGHT_JOBS_AT_ONCE,
    logger: queueLogger(ctx.log),
    noHandleSignals: true,
  };
}

/** Runs a lane until the signal aborts or the queue gives up. Returns its id, which is in `alive` while it works. */
async function runLane(ctx: Context, options: RunnerOptions, alive: Set<string>, signal: AbortSignal): Promise<string> {
  let id = '';
  const reporting: GraphileConfig.Plugin = {
    name: 'ReportAlive',
    worker: {
      hooks: {
        async startWorker(_, { worker }) {
          alive.add((id = worker.workerPool.id));
          await reportAlive(ctx, id);
        },
      },
    },
  };
  // A batched result that cannot be saved ends the lane; an unbatched one would end the process.
  const preset = { plugins: [reporting], worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

  const runner = await run({ ...options, preset });
  const stop = () =>
    void runner.stop().catch((err: unknown) => ctx.log.debug({ err }, 'the queue was already stopping'));
  if (signal.aborted) stop();
  signal.addEventListener('abort', stop);
  await runner.promise;
  signal.removeEventListener('abort', stop);
  alive.delete(id);
  return id;
}

/** Takes jobs from the queue until stopped, through any outage of the database. Any number can run at once. */
export function startWorker(ctx: Context): { stop: () => Promise<void> } {
  const pgPool = openPool(ctx.settings, ctx.log, LIGHT_JOBS_AT_ONCE + ctx.settings.heavyJobs);
  const alive = new Set<string>();
  const working = new AbortController();
  const beating = new AbortController();

  const heartbeat = keepBeating(ctx, alive, beating.signal);
  const lanes = [false, true].map(async (heavy) => {
    let ended = '';
    while (!working.signal.aborted) {
      try {
        if (ended) await freeJobsOf(ctx, ended);
        ended = await runLane(ctx, { ...laneOptions(ctx, heavy), pgPool }, alive, working.signal);
      } catch (err) {
        ctx.log.warn({ err }, 'could not reach the job queue');
      }
      await pause(RESTART_MS, working.signal);
    }
  });

  return {
    async stop() {
      working.abort();
      await Promise.all(lanes);
      beating.abort();
      await Promise.all([heartbeat, pgPool.end()]);
    },
  };
}
