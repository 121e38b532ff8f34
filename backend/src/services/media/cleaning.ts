import { randomUUID } from 'node:crypto';
import type { Arrangement } from '@mynah/core/arrangement/segment';
import { writeCleaned } from '../../audio/noise-reduction';
import type { Work } from '../../audio/work';
import { transaction, type Context } from '../../context';
import { anyOf } from '../../db/any-of';
import type { MediaRow } from '../../db/tables/media';
import { ApiError } from '../../errors';
import { enqueue } from '../../jobs/queue';
import { withScratchFile } from '../../scratch';
import { MINUTE } from '../../time';
import { mediaIdsOf } from './episode-media';
import { loadSources, measuredColumns, mediaKey, originalOf, selectMedia, storeFile } from './media';

/** A longer take goes to the lane of heavy jobs. */
const LONGEST_QUICK_TAKE_MS = 30 * MINUTE;

/** The takes that an arrangement wants to hear with less noise, and whose cleaned copy is not made yet. */
export function takesToClean(ctx: Context, segments: Arrangement) {
  return ctx.db
    .selectFrom('media as take')
    .leftJoin('media as copy', (join) => join.onRef('copy.id', '=', 'take.cleanedId').on('copy.status', '=', 'ready'))
    .select(['take.id', 'take.durationMs'])
    .where('take.id', '=', anyOf(mediaIdsOf(segments.filter(({ reduceNoise }) => reduceNoise))))
    .where('take.kind', '=', 'audio')
    .where('copy.id', 'is', null)
    .execute();
}

/** A take has one cleaned copy, whose row is made the first time that it is wanted. */
function cleanedCopyOf(ctx: Context, takeId: string): Promise<MediaRow> {
  return transaction(ctx, async (tx) => {
    const take = await selectMedia(tx).where('id', '=', takeId).forNoKeyUpdate().executeTakeFirstOrThrow();
    const id = take.cleanedId ?? randomUUID();
    if (!take.cleanedId) {
      const { ownerId } = take;
      await tx.db
        .insertInto('media')
        .values({ id, ownerId, kind: 'cleaned', status: 'processing', bytes: 0 })
        .execute();
      await tx.db.updateTable('media').set({ cleanedId: id }).where('id', '=', takeId).execute();
    }
    return selectMedia(tx).where('id', '=', id).executeTakeFirstOrThrow();
  });
}

const updateUnfinished = (ctx: Context, id: string) =>
  ctx.db.updateTable('media').where('id', '=', id).where('status', '<>', 'ready');

const NO_REASON = { reason: null, reasonCode: null };

/** Returns a take's cleaned copy, and queues the making of it unless it is ready. */
export async function requestCleaned(ctx: Context, take: MediaRow): Promise<MediaRow> {
  if (take.kind !== 'audio' || take.status !== 'ready') {
    throw new ApiError(
      400,
      'not_a_take',
      'Noise can be reduced only in a recording or an import that has been uploaded.',
    );
  }
  return transaction(ctx, async (tx) => {
    const copy = await cleanedCopyOf(tx, take.id);
    if (copy.status === 'ready') return copy;
    const processing = { status: 'processing' as const, ...NO_REASON };
    await updateUnfinished(tx, copy.id).set(processing).execute();
    const job = take.durationMs > LONGEST_QUICK_TAKE_MS ? 'cleanLongTake' : 'cleanTake';
    await enqueue(tx, job, { id: take.id }, { key: take.id, series: `${job}:${take.ownerId}`, attempts: 3 });
    return { ...copy, ...processing };
  });
}

/** Makes a take's cleaned copy, unless it is there. Two runs at once write the same bytes. */
export async function makeCleaned(ctx: Context, takeId: string, work: Work): Promise<void> {
  const [take] = await loadSources(ctx, [takeId]);
  if (!take) return;
  const copy = await cleanedCopyOf(ctx, takeId);
  if (copy.status === 'ready') return;
  const cache = ctx.integrations.pcm;
  await withScratchFile(async (path) => {
    await cache.use(originalOf(ctx, take.media), (pcm) => writeCleaned(pcm, take.source, path, work), work.signal);
    const measured = await cache.measure({ ...originalOf(ctx, copy), withFile: (use) => use(path) }, work.signal);
    const bytes = await storeFile(ctx, mediaKey(copy.id), path);
    await updateUnfinished(ctx, copy.id)
      .set({ ...measuredColumns(copy.kind, measured), ...NO_REASON, bytes })
      .execute();
  });
}

export async function giveUpCleaning(ctx: Context, takeId: string): Promise<void> {
  const { id } = await cleanedCopyOf(ctx, takeId);
  const reason = 'Reducing the noise failed on our side. Try again.';
  await updateUnfinished(ctx, id).set({ status: 'rejected', reason, reasonCode: 'cleaning_failed' }).execute();
}
