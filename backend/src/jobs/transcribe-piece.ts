import type { TranscriptLine } from '@mynah/core/api/transcripts';
import { readPiece } from '../ai/audio-pieces';
import { appendLines, wordsOf } from '../ai/lines';
import { transaction, type Context } from '../context';
import type { TranscriptionRow } from '../db/tables/transcripts';
import { beginWriting, failRuns, queueTranscribing, requireModel, updateRuns } from '../services/ai/ai-runs';
import { mediaKey } from '../services/media/media';
import { lockEpisode } from '../services/hosting/publishing';
import { attemptPiece } from './ai-attempts';
import type { JobRun } from './queue';

const waitingFor = (episodeId: string) => ({ episodeId, stage: 'transcribing' }) as const;

async function hearPiece(ctx: Context, { audioId, heardMs, language, lines }: TranscriptionRow, signal: AbortSignal) {
  const media = await ctx.db
    .selectFrom('media')
    .select(['bytes', 'durationMs'])
    .where('id', '=', audioId)
    .executeTakeFirstOrThrow();
  const merge = { key: mediaKey(audioId), bytes: media.bytes, durationMs: Math.ceil(media.durationMs) };
  const piece = await readPiece(ctx.integrations.storage, merge, heardMs, signal);
  const heard = piece.wav ? await requireModel(ctx, 'transcriber').transcribe(piece.wav, language, signal) : [];
  return { lines: appendLines(lines, heard, piece), heardMs: piece.endMs, progress: piece.endMs / merge.durationMs };
}

/** The new transcript takes the place of an unsaved one. A saved one stays until this one is saved. */
async function finish(tx: Context, { id, episodeId, audioId, language }: TranscriptionRow, lines: TranscriptLine[]) {
  await tx.db.deleteFrom('transcriptions').where('id', '=', id).execute();
  if (lines.length === 0) return failRuns(tx, waitingFor(episodeId), 'no_speech');
  await tx.db.deleteFrom('transcripts').where('episodeId', '=', episodeId).where('saved', '=', false).execute();
  await tx.db
    .insertInto('transcripts')
    .values({ id, episodeId, audioId, language, lines: JSON.stringify(lines), createdAt: tx.now() })
    .execute();
  await beginWriting(tx, episodeId, wordsOf(lines));
  await updateRuns(tx, waitingFor(episodeId)).set({ stage: 'done' }).execute();
}

async function advance(ctx: Context, transcription: TranscriptionRow, signal: AbortSignal): Promise<void> {
  const { id, episodeId } = transcription;
  const { lines, heardMs, progress } = await hearPiece(ctx, transcription, signal);
  await transaction(ctx, async (tx) => {
    await lockEpisode(tx, episodeId);
    const isCurrent = await tx.db
      .updateTable('transcriptions')
      .set({ lines: JSON.stringify(lines), heardMs, starts: 0 })
      .where((where) => where.and({ id, heardMs: transcription.heardMs }))
      .returning('id')
      .executeTakeFirst();
    if (!isCurrent) return;
    await updateRuns(tx, waitingFor(episodeId)).set({ progress }).execute();
    await (progress < 1 ? queueTranscribing(tx, episodeId) : finish(tx, transcription, lines));
  });
}

export async function transcribePiece(ctx: Context, { episodeId }: { episodeId: string }, { signal }: JobRun) {
  const waiting = ctx.db
    .selectFrom('aiRuns')
    .select('episodeId')
    .where((where) => where.and(waitingFor(episodeId)));
  const transcription = await ctx.db
    .updateTable('transcriptions')
    .set((row) => ({ starts: row('starts', '+', 1) }))
    .where('episodeId', 'in', waiting)
    .returningAll()
    .executeTakeFirst();
  if (!transcription) return;

  const { starts, heardMs } = transcription;
  const giveUp = () => failRuns(ctx, waitingFor(episodeId), 'ai_failed');
  await attemptPiece({ starts, isFirstPiece: heardMs === 0, signal, giveUp }, () =>
    advance(ctx, transcription, signal),
  );
}
