import { LIMITS } from '@mynah/core/limits';
import { transaction, type Context } from '../context';
import { anyOf } from '../db/any-of';
import { DAY, earlier } from '../time';
import { deleteUnusedMedia } from './clean-up-media';
import type { JobRun } from './queue';

/** A noise-reduced copy comes after its original, which points at it. */
async function mediaOf({ db }: Context, podcastId: string): Promise<string[]> {
  const episodes = db.selectFrom('episodes').where('podcastId', '=', podcastId);
  const uses = episodes
    .select('audioId as id')
    .union(db.selectFrom('podcasts').select('coverId as id').where('id', '=', podcastId))
    .union(db.selectFrom('merges').select('mediaId as id').where('episodeId', 'in', episodes.select('id')))
    .union(db.selectFrom('episodeMedia').select('mediaId as id').where('episodeId', 'in', episodes.select('id')));
  const media = await db
    .selectFrom('media')
    .select(['id', 'cleanedId'])
    .where('id', 'in', uses.$castTo<{ id: string }>())
    .where('kind', '<>', 'clip')
    .execute();
  return [...media.map(({ id }) => id), ...media.flatMap(({ cleanedId }) => cleanedId ?? [])];
}

/** Erases podcasts 30 days after they were deleted, with all media that nothing else uses. */
export async function purgeDeletedPodcasts(ctx: Context, _payload: object, { signal }: JobRun): Promise<void> {
  const due = await ctx.db
    .selectFrom('podcasts')
    .select(['id', 'deletedAt'])
    .where('deletedAt', '<=', earlier(ctx.now(), LIMITS.deletedPodcastDays * DAY))
    .execute();
  for (const { id, deletedAt } of due) {
    const mediaIds = await mediaOf(ctx, id);
    await transaction(ctx, async ({ db }) => {
      await db.updateTable('media').set({ unusedSince: deletedAt }).where('id', '=', anyOf(mediaIds)).execute();
      await db.deleteFrom('podcasts').where('id', '=', id).execute();
    });
    await deleteUnusedMedia(ctx, mediaIds, signal);
  }
}
