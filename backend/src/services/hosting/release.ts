import { sql } from 'kysely';
import type { Context } from '../../context';
import type { EpisodeRow } from '../../db/tables/podcasts';
import { isMissingObject } from '../../integrations/storage/storage';
import { SECOND } from '../../time';
import { announce } from '../listening/announcements';
import { updateEpisode } from './episodes';
import { mediaKey } from '../media/media';

async function isStored({ integrations: { storage } }: Context, mediaId: string): Promise<boolean> {
  try {
    await (await storage.read(mediaKey(mediaId), { start: 0, end: 0 })).toArray();
    return true;
  } catch (error) {
    if (isMissingObject(error)) return false;
    throw error;
  }
}

/**
 * Drops a merge whose file is gone from the store, so that the episode can be merged again. Call it before releasing
 * audio, outside the transaction: a slow store must hold no lock and no connection.
 */
export async function forgetLostMerge(ctx: Context, episodeId: string): Promise<void> {
  const merge = await ctx.db
    .selectFrom('merges')
    .select('mediaId')
    .where('episodeId', '=', episodeId)
    .executeTakeFirst();
  if (!merge || (await isStored(ctx, merge.mediaId))) return;
  ctx.log.warn({ episodeId, ...merge }, 'a merge is missing from the store');
  await ctx.db.deleteFrom('merges').where('mediaId', '=', merge.mediaId).execute();
}

/** The last finished merge, as the columns that pin it to an episode. An episode that was emptied since has none. */
export async function findReleasableAudio(ctx: Context, episodeId: string) {
  const merge = await ctx.db
    .selectFrom('merges')
    .innerJoin('media', 'media.id', 'merges.mediaId')
    .innerJoin('arrangements', 'arrangements.episodeId', 'merges.episodeId')
    .select(['media.id', 'media.bytes', 'media.durationMs', 'media.chapters'])
    .where('merges.episodeId', '=', episodeId)
    .where(sql`jsonb_array_length(arrangements.segments)`, '>', 0)
    .executeTakeFirst();
  if (!merge) return undefined;
  return {
    audioId: merge.id,
    audioBytes: merge.bytes,
    durationSec: Math.round(merge.durationMs / SECOND),
    chapters: JSON.stringify(merge.chapters ?? []),
  };
}

type ReleasableAudio = NonNullable<Awaited<ReturnType<typeof findReleasableAudio>>>;

/**
 * The one way that an episode reaches listeners, at once or on schedule. `tx` holds the episode's lock, so what is
 * queued here happens exactly once. `episode.publishedAt` is null unless it has been out before.
 */
export async function release(tx: Context, episode: EpisodeRow, audio: ReleasableAudio, at: Date): Promise<EpisodeRow> {
  const change = { ...audio, status: 'published', publishedAt: at, scheduledAt: null } as const;
  const published = await updateEpisode(tx, episode.id, change);
  const isFirst = episode.publishedAt === null;
  if (isFirst) await announce(tx, episode.id);
  tx.log.info({ episodeId: episode.id, isFirst }, 'published an episode');
  return published;
}
