/** Erases podcasts and episodes 30 days after they were deleted, with all media that nothing else uses. */
import { LIMITS } from '@mynah/core/limits';
import { transaction, type Context } from '../context';
import { anyOf } from '../db/any-of';
import { DAY, earlier } from '../time';
import { deleteUnusedMedia } from './clean-up-media';
import type { JobRun } from './queue';

type Table = 'podcasts' | 'episodes';

/** A noise-reduced copy comes after its original, which points at it. */
async function mediaOf({ db }: Context, table: Table, id: string): Promise<string[]> {
  const episodes = db.selectFrom('episodes').where(table === 'podcasts' ? 'podcastId' : 'id', '=', id);
  const uses = episodes
    .select('audioId as id')
    .union(db.selectFrom('podcasts').select('coverId as id').where('id', '=', id))
    .union(db.selectFrom('merges').select('mediaId as id').where('episodeId', 'in', episodes.select('id')))
    .union(db.selectFrom('episodeMedia').select('mediaId as id').where('episodeId', 'in', episodes.select('id')));
  const media = await db
    .selectFrom('media')
    .select(['id', 'cleanedId'])
    .where('id', 'in', uses.$castTo<{ id: string }>())
    .where('kind', '<>', 'clip')
    .execute();
  return [...media.map((each) => each.id), ...media.flatMap(({ cleanedId }) => cleanedId ?? [])];
}

async function purge(ctx: Context, table: Table, days: number, { signal }: JobRun): Promise<void> {
  const dueAt = earlier(ctx.now(), days * DAY);
  const due = await ctx.db.selectFrom(table).select(['id', 'deletedAt']).where('deletedAt', '<=', dueAt).execute();
  for (const { id, deletedAt } of due) {
    const mediaIds = await mediaOf(ctx, table, id);
    await transaction(ctx, async ({ db }) => {
      await db.updateTable('media').set({ unusedSince: deletedAt }).where('id', '=', anyOf(mediaIds)).execute();
      // An episode may have been restored meanwhile. Its media is then still in use, and stays too.
      await db.deleteFrom(table).where('id', '=', id).where('deletedAt', '<=', dueAt).execute();
    });
    await deleteUnusedMedia(ctx, mediaIds, signal);
  }
}

export const purgeDeletedPodcasts = (ctx: Context, _payload: object, run: JobRun) =>
  purge(ctx, 'podcasts', LIMITS.deletedPodcastDays, run);

export const purgeDeletedEpisodes = (ctx: Context, _payload: object, run: JobRun) =>
  purge(ctx, 'episodes', LIMITS.removedTakeDays, run);
