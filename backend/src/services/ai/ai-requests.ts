import type { AiRun, AiTask, EpisodeAi } from '@mynah/core/api/ai';
import { audioProblem } from '@mynah/core/publishing';
import { transaction, type Context } from '../../context';
import type { EpisodeRow } from '../../db/tables/podcasts';
import type { AiRunRow, TranscriptionRow } from '../../db/tables/transcripts';
import { ApiError } from '../../errors';
import type { EpisodeAccess } from '../access';
import { beginWriting, DAILY_RUNS, queueTranscribing, requireModel } from './ai-runs';
import { mergesOf } from '../studio/merge-status';
import { nameOwnersPlan, requireFeature } from '../pro/plans';
import { lockEpisode, refusal } from '../hosting/publishing';
import { spend, usesLeft } from '../rate-limits';
import { findWords, listTranscripts } from './transcripts';

const isPending = (stage?: AiRunRow['stage']) => stage === 'transcribing' || stage === 'writing';

const selectRuns = (ctx: Context, episodeId: string) =>
  ctx.db
    .selectFrom('aiRuns')
    .select(['task', 'stage', 'progress', 'reasonCode', 'notes'])
    .where('episodeId', '=', episodeId);

export async function describeAi(ctx: Context, episode: EpisodeRow): Promise<EpisodeAi> {
  const { transcriber, writer } = ctx.integrations;
  // Read before the transcripts, so that a run which is seen as done has its transcript listed.
  const runs = await selectRuns(ctx, episode.id).execute();
  const runOf = (task: AiTask) => runs.find((run) => run.task === task);

  async function describe(task: AiTask, available: boolean): Promise<AiRun> {
    const { stage, progress = 0, reasonCode = null } = runOf(task) ?? {};
    const run = { available, progress, reasonCode, runsLeft: await usesLeft(ctx, DAILY_RUNS[task], episode.id) };
    if (isPending(stage)) return { ...run, status: 'pending', step: stage };
    return { ...run, status: stage ?? 'none', step: null };
  }
  return {
    transcribe: await describe('transcribe', !!transcriber),
    shownotes: await describe('shownotes', !!transcriber && !!writer),
    suggestedNotes: runOf('shownotes')?.notes ?? null,
    transcripts: await listTranscripts(ctx, episode),
  };
}

/** The merge of the arrangement as it is, or else what listeners already have. */
async function requireAudioId(tx: Context, episode: EpisodeRow): Promise<string> {
  const merge = (await mergesOf(tx, [episode])).get(episode.id)!;
  const problem = audioProblem(merge);
  const audioId = problem ? episode.audioId : merge.mediaId;
  if (!audioId) throw refusal(problem ?? 'no_audio');
  return audioId;
}

async function beginTranscribing(tx: Context, wanted: Pick<TranscriptionRow, 'episodeId' | 'audioId' | 'language'>) {
  if (!requireModel(tx, 'transcriber').knows(wanted.language)) {
    throw new ApiError(400, 'language_unknown', "The AI cannot transcribe this podcast's language.");
  }
  await tx.db
    .deleteFrom('transcriptions')
    .where('episodeId', '=', wanted.episodeId)
    .where((where) => where.not(where.and(wanted)))
    .execute();
  await tx.db
    .insertInto('transcriptions')
    .values(wanted)
    .onConflict((conflict) => conflict.column('episodeId').doUpdateSet({ starts: 0 }))
    .execute();
  await queueTranscribing(tx, wanted.episodeId);
}

/** Stops a run, or forgets its failure or its suggested notes. */
export async function dismissRun(ctx: Context, episodeId: string, task: AiTask): Promise<void> {
  await ctx.db.deleteFrom('aiRuns').where('episodeId', '=', episodeId).where('task', '=', task).execute();
}

/** Starts a run, unless the task is already running. */
export async function requestRun(ctx: Context, access: EpisodeAccess, task: AiTask): Promise<void> {
  const { ownerId, language } = access.podcast;
  const episodeId = access.episode.id;
  await requireFeature(ctx, ownerId, 'ai').catch(nameOwnersPlan(access));
  requireModel(ctx, 'transcriber');
  if (task === 'shownotes') requireModel(ctx, 'writer');

  await transaction(ctx, async (tx) => {
    const episode = await lockEpisode(tx, episodeId);
    const last = await selectRuns(tx, episodeId).where('task', '=', task).executeTakeFirst();
    if (isPending(last?.stage)) return;
    const audioId = await requireAudioId(tx, episode);
    await spend(tx, DAILY_RUNS[task], episodeId);
    await dismissRun(tx, episodeId, task);
    await tx.db.insertInto('aiRuns').values({ episodeId, task, language, stage: 'transcribing' }).execute();

    const words = task === 'shownotes' ? await findWords(tx, episodeId, audioId) : [];
    if (words.length > 0) await beginWriting(tx, episodeId, words);
    else await beginTranscribing(tx, { episodeId, audioId, language });
  });
}
