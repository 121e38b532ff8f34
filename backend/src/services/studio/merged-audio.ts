import { randomUUID } from 'node:crypto';
import { chaptersOf } from '@mynah/core/arrangement/chapters';
import type { Arrangement } from '@mynah/core/arrangement/segment';
import { timelineOf } from '@mynah/core/arrangement/timeline';
import { planMix } from '@mynah/core/mix/plan';
import { sum } from '@mynah/core/numbers';
import { CONTAINERS } from '../../audio/formats';
import { mergeToMp3 } from '../../audio/merge';
import type { Work } from '../../audio/work';
import type { Context } from '../../context';
import type { MergeRunRow } from '../../db/tables/merges';
import { withScratchFile } from '../../scratch';
import { makeCleaned, takesToClean } from '../media/cleaning';
import { mediaIdsOf } from '../media/episode-media';
import { loadSources, mediaKey, originalOf, storeFile } from '../media/media';

/** Makes the cleaned copies that are missing, and returns the work with what is left of its progress. */
async function cleanTakes(ctx: Context, segments: Arrangement, { signal, onProgress }: Work): Promise<Work> {
  const takes = await takesToClean(ctx, segments);
  const lengths = [...takes, timelineOf(segments)].map(({ durationMs }) => durationMs);
  const step = (index: number): Work => ({
    signal,
    onProgress: (progress) => onProgress?.((sum(lengths.slice(0, index)) + progress * lengths[index]!) / sum(lengths)),
  });
  for (const [index, { id }] of takes.entries()) await makeCleaned(ctx, id, step(index));
  return step(takes.length);
}

async function planOf(ctx: Context, segments: Arrangement) {
  const named = await loadSources(ctx, mediaIdsOf(segments));
  const all = [
    ...named,
    ...(await loadSources(
      ctx,
      named.flatMap(({ media }) => media.cleanedId ?? []),
    )),
  ];
  return {
    plan: planMix(segments, Object.fromEntries(all.map(({ source }) => [source.id, source]))),
    originals: new Map(all.map(({ media }) => [media.id, originalOf(ctx, media)])),
  };
}

/** Renders a run's arrangement and stores it as new media, which is not served until it is marked ready. Returns its id. */
export async function storeMergedAudio(
  ctx: Context,
  { episodeId, segments }: MergeRunRow,
  work: Work,
): Promise<string> {
  const merging = await cleanTakes(ctx, segments, work);
  const { plan, originals } = await planOf(ctx, segments);
  const { ownerId, ...titles } = await ctx.db
    .selectFrom('episodes')
    .innerJoin('podcasts', 'podcasts.id', 'episodes.podcastId')
    .select(['episodes.title', 'podcasts.title as podcastTitle', 'podcasts.ownerId'])
    .where('episodes.id', '=', episodeId)
    .executeTakeFirstOrThrow();
  const chapters = chaptersOf(segments);

  return withScratchFile(async (path) => {
    const bytes = await mergeToMp3(plan, path, {
      ...merging,
      tags: { ...titles, chapters },
      lease: (sourceId, signal) => ctx.integrations.pcm.lease(originals.get(sourceId)!, signal),
    });
    const id = randomUUID();
    const file = { ...CONTAINERS.mp3, bytes, durationMs: plan.durationMs, chapters: JSON.stringify(chapters) };
    // The row comes first, so that clean-up finds the file of a worker that is killed here.
    await ctx.db
      .insertInto('media')
      .values({ id, ownerId, kind: 'merge', status: 'processing', unusedSince: ctx.now(), ...file })
      .execute();
    await storeFile(ctx, mediaKey(id), path);
    return id;
  });
}
