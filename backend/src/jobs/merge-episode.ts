import type { Work } from '../audio/work';
import type { Context } from '../context';
import { deleteMedia } from '../services/media/media';
import { storeMergedAudio } from '../services/studio/merged-audio';
import { finishMerge } from '../services/studio/merges';
import { pause } from '../time';
import type { JobRun } from './queue';

const REPORT_EVERY_MS = 250;
/** Counted on the run, and fewer than the queue's attempts, so that a merge which kills its worker also ends as failed. */
const MOST_STARTS = 3;
/** The rest is for storing the file. */
const PROGRESS_WHEN_ENCODED = 0.99;

const updateRun = (ctx: Context, id: string) =>
  ctx.db.updateTable('mergeRuns').where('id', '=', id).where('failed', '=', false);

/** Keeps writing a run's progress. A write that finds no row is how a cancel arrives, from whichever process. */
function follow(ctx: Context, id: string, workerSignal: AbortSignal): Required<Work> & { stop: () => Promise<void> } {
  const ending = new AbortController();
  const { signal } = ending;
  let progress = 0;

  async function report() {
    await pause(REPORT_EVERY_MS, signal);
    if (signal.aborted) return;
    const isWanted =
      !workerSignal.aborted && (await updateRun(ctx, id).set({ progress }).returning('id').executeTakeFirst());
    if (!isWanted) ending.abort();
  }

  const reporting = (async () => {
    while (!signal.aborted) await report().catch((err: unknown) => ctx.log.warn({ err }, 'could not report progress'));
  })();

  return {
    signal,
    onProgress: (done) => (progress = done * PROGRESS_WHEN_ENCODED),
    async stop() {
      ending.abort();
      await reporting;
    },
  };
}

export async function mergeEpisode(ctx: Context, { id }: { id: string }, { signal }: JobRun): Promise<void> {
  const run = await updateRun(ctx, id)
    .set((row) => ({ starts: row('starts', '+', 1), failed: row('starts', '>=', MOST_STARTS).$castTo<boolean>() }))
    .returningAll()
    .executeTakeFirst();
  if (!run || run.failed) return;

  const work = follow(ctx, id, signal);
  try {
    const mediaId = await storeMergedAudio(ctx, run, work);
    if (!(await finishMerge(ctx, run, mediaId))) await deleteMedia(ctx, mediaId);
  } catch (error) {
    const isCancelled = work.signal.aborted && !signal.aborted;
    if (isCancelled) return;
    // A worker that is shutting down hands the merge on, and that start is not held against it.
    const outcome = signal.aborted ? { starts: run.starts - 1 } : { failed: run.starts >= MOST_STARTS };
    await updateRun(ctx, id).set(outcome).execute();
    throw error;
  } finally {
    await work.stop();
  }
}
