/** A run is a chain of jobs, one for each piece. So episodes take turns, and a restart loses one piece at most. */
import { AI_RUNS_A_DAY, type AiFailure, type AiTask } from '@mynah/core/api/ai';
import { startDigest } from '../../ai/digest';
import { transaction, type Context } from '../../context';
import type { AiRunRow } from '../../db/tables/transcripts';
import { ApiError } from '../../errors';
import { enqueue } from '../../jobs/queue';
import { DAY } from '../../time';
import { refund, type RateLimit } from '../rate-limits';

export const DAILY_RUNS: Record<AiTask, RateLimit> = {
  transcribe: { name: 'transcripts of this episode in a day', max: AI_RUNS_A_DAY, windowMs: DAY },
  shownotes: { name: 'show notes for this episode in a day', max: AI_RUNS_A_DAY, windowMs: DAY },
};

export function requireModel<Name extends 'transcriber' | 'writer'>({ integrations }: Context, name: Name) {
  const model = integrations[name];
  if (!model) throw new ApiError(503, 'ai_not_set_up', 'AI is not set up on this server.');
  return model;
}

// A series for each AI server: it gets one request at a time, and the other workers stay free for merges.
export const queueTranscribing = (tx: Context, episodeId: string) =>
  enqueue(tx, 'transcribePiece', { episodeId }, { key: episodeId, series: 'transcriber' });

export const queueWriting = (tx: Context, id: string) => enqueue(tx, 'writeNotesPiece', { id }, { series: 'writer' });

type RunFilter = Partial<Pick<AiRunRow, 'id' | 'episodeId' | 'task' | 'stage'>>;

export const updateRuns = (ctx: Context, filter: RunFilter) =>
  ctx.db.updateTable('aiRuns').where((where) => where.and(filter));

/** For a deleted episode or podcast, so that no more of it goes to an AI server. */
export async function stopRuns({ db }: Context, of: { id: string } | { podcastId: string }): Promise<void> {
  const episodes = db
    .selectFrom('episodes')
    .select('id')
    .where((episode) => episode.and(of));
  await db.deleteFrom('aiRuns').where('episodeId', 'in', episodes).execute();
}

/** Hands a transcript's words to the show notes that wait for them, if any do. */
export async function beginWriting(tx: Context, episodeId: string, words: string[]): Promise<void> {
  const run = await updateRuns(tx, { episodeId, task: 'shownotes', stage: 'transcribing' })
    .set({ stage: 'writing', progress: 0 })
    .returning('id')
    .executeTakeFirst();
  if (!run) return;
  const digest = JSON.stringify(startDigest(requireModel(tx, 'writer'), words));
  await updateRuns(tx, run).set({ digest }).execute();
  await queueWriting(tx, run.id);
}

/** A run that fails through a fault on our side is not counted towards the day's. */
export function failRuns(ctx: Context, filter: RunFilter, reasonCode: AiFailure): Promise<void> {
  return transaction(ctx, async (tx) => {
    const failed = await updateRuns(tx, filter)
      .set({ stage: 'error', reasonCode, digest: null })
      .returning(['task', 'episodeId'])
      .execute();
    if (reasonCode !== 'ai_failed') return;
    for (const { task, episodeId } of failed) await refund(tx, DAILY_RUNS[task], episodeId);
  });
}
