import type { RemovedTake } from '@mynah/core/api/segments';
import { goneFrom, isStillIn, lostTakes } from '@mynah/core/arrangement/removed';
import type { Arrangement } from '@mynah/core/arrangement/segment';
import { sourceUrlOf } from '@mynah/core/arrangement/source-url';
import { LIMITS } from '@mynah/core/limits';
import type { Context } from '../../context';
import { anyOf } from '../../db/any-of';
import { DAY, earlier } from '../../time';
import { mediaIdsOf, playableAddresses } from '../media/episode-media';

const oldestKept = (ctx: Context) => earlier(ctx.now(), LIMITS.removedTakeDays * DAY);

/** A take is any recording or import, also one marked as music. A library clip can simply be added again. */
export async function keepRemovedTakes(ctx: Context, episodeId: string, before: Arrangement, after: Arrangement) {
  const gone = goneFrom(before, after);
  if (gone.length === 0) return;

  const uploads = await ctx.db
    .selectFrom('media')
    .select('id')
    .where('id', '=', anyOf(mediaIdsOf(gone)))
    .where('kind', '=', 'audio')
    .execute();
  const uploaded = new Set(uploads.map(({ id }) => sourceUrlOf(id)));
  const takes = lostTakes(gone, after, ({ sourceUrl }) => uploaded.has(sourceUrl));
  if (takes.length === 0) return;

  const rows = takes.map(({ segment, layers }) => ({
    episodeId,
    segmentId: segment.id,
    segment: JSON.stringify(segment),
    layers: JSON.stringify(layers),
    removedAt: ctx.now(),
  }));
  const earlierRemovals = ctx.db.deleteFrom('removedTakes').where('episodeId', '=', episodeId);
  await earlierRemovals.where('segmentId', '=', anyOf(rows.map(({ segmentId }) => segmentId))).execute();
  await ctx.db.insertInto('removedTakes').values(rows).execute();
}

/** The latest first, leaving out those that are back among the `present` segments. */
export async function listRemovedTakes(
  ctx: Context,
  userId: string,
  episodeId: string,
  present: Arrangement,
): Promise<RemovedTake[]> {
  const rows = await ctx.db
    .selectFrom('removedTakes')
    .select(['segment', 'layers', 'removedAt'])
    .where('episodeId', '=', episodeId)
    .where('removedAt', '>', oldestKept(ctx))
    .orderBy('removedAt', 'desc')
    .orderBy('segmentId')
    .execute();
  const removed = rows.filter(({ segment }) => !isStillIn(present, segment));
  const playable = await playableAddresses(
    ctx,
    userId,
    removed.flatMap(({ segment, layers }) => [segment, ...layers]),
  );
  return removed.map(({ segment, layers, removedAt }) => ({
    segment: playable(segment),
    layers: layers.map(playable),
    removedAt: removedAt.toISOString(),
  }));
}

export async function forgetRemovedTakes(ctx: Context): Promise<void> {
  await ctx.db.deleteFrom('removedTakes').where('removedAt', '<=', oldestKept(ctx)).execute();
  await ctx.db.deleteFrom('episodeMedia').where('removedAt', '<=', oldestKept(ctx)).execute();
}
