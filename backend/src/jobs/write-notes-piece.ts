import { advanceDigest, progressOf } from '../ai/digest';
import { transaction, type Context } from '../context';
import type { AiRunRow } from '../db/tables/transcripts';
import { failRuns, queueWriting, requireModel, updateRuns } from '../services/ai/ai-runs';
import { attemptPiece } from './ai-attempts';
import type { JobRun } from './queue';

const writing = (id: string) => ({ id, stage: 'writing' }) as const;

async function advance(ctx: Context, { id, digest, language, progress }: AiRunRow, signal: AbortSignal): Promise<void> {
  const next = await advanceDigest(requireModel(ctx, 'writer'), digest!, language, signal);
  if (!next) return failRuns(ctx, writing(id), 'ai_refused');
  const isDone = 'notes' in next;
  const change = isDone
    ? { stage: 'done' as const, notes: next.notes, digest: null, progress: 1 }
    : { digest: JSON.stringify(next.digest), progress: Math.max(progress, progressOf(next.digest)), starts: 0 };
  await transaction(ctx, async (tx) => {
    await updateRuns(tx, writing(id)).set(change).execute();
    if (!isDone) await queueWriting(tx, id);
  });
}

export async function writeNotesPiece(ctx: Context, { id }: { id: string }, { signal }: JobRun): Promise<void> {
  const run = await updateRuns(ctx, writing(id))
    .set((row) => ({ starts: row('starts', '+', 1) }))
    .returningAll()
    .executeTakeFirst();
  if (!run) return;

  const { starts, progress } = run;
  const giveUp = () => failRuns(ctx, writing(id), 'ai_failed');
  await attemptPiece({ starts, isFirstPiece: progress === 0, signal, giveUp }, () => advance(ctx, run, signal));
}
