import { can } from '@mynah/core/roles';
import type { Context } from '../../context';
import { anyOf } from '../../db/any-of';
import type { MediaRow } from '../../db/tables/media';
import { notFound } from '../../errors';
import { findAccess, type Caller } from '../access';
import { findMedia, isSource, selectMedia } from './media';
import { isPublic } from './media-addresses';
import { idTaken } from './uploads';

const selectUses = (ctx: Context) =>
  ctx.db.selectFrom('episodeMedia').innerJoin('episodes', 'episodes.id', 'episodeMedia.episodeId');

const isOpenTo = (caller: Caller, media: MediaRow) => isPublic(media) || media.ownerId === caller?.id;

/** A noise-reduced copy goes wherever its original does. */
async function editsEpisodeWith(ctx: Context, caller: Caller, id: string): Promise<boolean> {
  const originals = await ctx.db.selectFrom('media').select('id').where('cleanedId', '=', id).execute();
  const ids = [id, ...originals.map((original) => original.id)];
  const merges = ctx.db.selectFrom('merges').innerJoin('episodes', 'episodes.id', 'merges.episodeId');
  const uses = await selectUses(ctx)
    .select('podcastId')
    .where('mediaId', '=', anyOf(ids))
    .union(merges.select('podcastId').where('mediaId', '=', id))
    .execute();
  for (const { podcastId } of uses) {
    const access = await findAccess(ctx, caller, podcastId);
    if (access && can(access.role, 'edit')) return true;
  }
  return false;
}

/** Library audio, the caller's own media, or that of an episode which they may work on. */
export async function requireMedia(ctx: Context, caller: Caller, id: string): Promise<MediaRow> {
  const media = await findMedia(ctx, id);
  if (media && (isOpenTo(caller, media) || (await editsEpisodeWith(ctx, caller, id)))) return media;
  throw notFound('file');
}

export async function requireOwnMedia(ctx: Context, caller: Caller, id: string): Promise<MediaRow> {
  const media = await findMedia(ctx, id);
  if (media && media.ownerId === caller?.id) return media;
  throw notFound('upload');
}

export async function requireFreeOrOwnId(ctx: Context, caller: Caller, id: string): Promise<void> {
  const media = await findMedia(ctx, id);
  if (media && media.ownerId !== caller?.id) throw idTaken();
}

/** Those of these media that someone who edits this podcast may put into its episodes. */
export async function usableSources(
  ctx: Context,
  caller: Caller,
  podcastId: string,
  ids: readonly string[],
): Promise<MediaRow[]> {
  const sources = (await selectMedia(ctx).where('id', '=', anyOf(ids)).execute()).filter(isSource);
  if (sources.every((media) => isOpenTo(caller, media))) return sources;
  const uses = await selectUses(ctx)
    .select('mediaId')
    .distinct()
    .where('podcastId', '=', podcastId)
    .where('mediaId', '=', anyOf(ids))
    .execute();
  const used = new Set(uses.map(({ mediaId }) => mediaId));
  return sources.filter((media) => isOpenTo(caller, media) || used.has(media.id));
}
