import { randomUUID } from 'node:crypto';
import { problemWith } from '@mynah/core/arrangement/problems';
import { isInSequence, type Arrangement } from '@mynah/core/arrangement/segment';
import { timelineOf } from '@mynah/core/arrangement/timeline';
import { sum } from '@mynah/core/numbers';
import { fingerprintOf } from '../../audio/fingerprint';
import { transaction, type Context } from '../../context';
import { anyOf } from '../../db/any-of';
import { lockRow } from '../../db/lock-row';
import type { MergeRunRow } from '../../db/tables/merges';
import { ApiError } from '../../errors';
import { enqueue } from '../../jobs/queue';
import { MINUTE, SECOND } from '../../time';
import { takesToClean } from '../media/cleaning';
import { mediaIdsOf } from '../media/episode-media';
import { isSource, selectMedia, toSource } from '../media/media';
import { readArrangement } from './segments';

/** Up to this much audio merges in seconds, and takes the lane of quick jobs, where no long merge is ahead of it. */
const LONGEST_QUICK_MERGE_MS = 45 * MINUTE;

async function requireMergeable(ctx: Context, segments: Arrangement): Promise<void> {
  if (!segments.some(isInSequence)) {
    throw new ApiError(400, 'nothing_to_merge', 'Record or import some audio before merging.');
  }
  const media = await selectMedia(ctx)
    .where('id', '=', anyOf(mediaIdsOf(segments)))
    .execute();
  const problem = problemWith(
    segments,
    Object.fromEntries(media.filter(isSource).map((row) => [row.id, toSource(row)])),
  );
  if (problem) throw new ApiError(400, problem.code, problem.message);
}

export async function cancelMerge(ctx: Context, episodeId: string): Promise<void> {
  await ctx.db.deleteFrom('mergeRuns').where('episodeId', '=', episodeId).execute();
}

async function queueRun(tx: Context, userId: string, id: string, segments: Arrangement): Promise<void> {
  const parts = [timelineOf(segments), ...(await takesToClean(tx, segments))];
  const isQuick = sum(parts.map(({ durationMs }) => durationMs)) <= LONGEST_QUICK_MERGE_MS;
  if (isQuick) await enqueue(tx, 'mergeEpisode', { id });
  else await enqueue(tx, 'mergeLongEpisode', { id }, { series: `merges:${userId}` });
}

/** Queues a merge of the arrangement as it is now, in place of any other, unless just that is merged or being merged. */
export function requestMerge(ctx: Context, userId: string, episodeId: string): Promise<void> {
  return transaction(ctx, async (tx) => {
    await lockRow(tx, 'episodes', episodeId);
    const { revision, segments } = await readArrangement(tx, episodeId);
    await requireMergeable(tx, segments);
    const same = { episodeId, fingerprint: fingerprintOf(segments) };
    const running = tx.db
      .selectFrom('mergeRuns')
      .select('id')
      .where((where) => where.and({ ...same, failed: false }));
    if (await running.executeTakeFirst()) return;
    await cancelMerge(tx, episodeId);
    const finished = tx.db
      .selectFrom('merges')
      .select('mediaId')
      .where((where) => where.and(same));
    if (await finished.executeTakeFirst()) return;

    const id = randomUUID();
    await tx.db
      .insertInto('mergeRuns')
      .values({ ...same, id, revision, segments: JSON.stringify(segments) })
      .execute();
    await queueRun(tx, userId, id, segments);
  });
}

/** Makes stored audio the episode's merge. False if the run was cancelled, or finished elsewhere, meanwhile. */
export function finishMerge(ctx: Context, run: MergeRunRow, mediaId: string): Promise<boolean> {
  const { id, episodeId, revision, fingerprint } = run;
  return transaction(ctx, async (tx) => {
    await lockRow(tx, 'episodes', episodeId);
    if (!(await tx.db.deleteFrom('mergeRuns').where('id', '=', id).returning('id').executeTakeFirst())) return false;
    const { durationMs } = await tx.db
      .updateTable('media')
      .set({ status: 'ready' })
      .where('id', '=', mediaId)
      .returning('durationMs')
      .executeTakeFirstOrThrow();
    const merge = { episodeId, mediaId, revision, fingerprint };
    await tx.db
      .insertInto('merges')
      .values(merge)
      .onConflict((conflict) => conflict.column('episodeId').doUpdateSet(merge))
      .execute();
    // A published episode's length is that of the audio which listeners have.
    await tx.db
      .updateTable('episodes')
      .set({ durationSec: Math.round(durationMs / SECOND) })
      .where('id', '=', episodeId)
      .where('status', '<>', 'published')
      .execute();
    return true;
  });
}
