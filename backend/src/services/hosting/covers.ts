import { buffer } from 'node:stream/consumers';
import { FULL_COVER_SIZE, type CoverSize } from '@mynah/core/covers';
import { LRUCache } from 'lru-cache';
import sharp from 'sharp';
import type { Context } from '../../context';
import { drawCover, JPEG } from '../../covers/draw';
import { coverFromPhoto } from '../../covers/photo';
import { watermark } from '../../covers/watermark';
import type { MediaRow } from '../../db/tables/media';
import type { PodcastRow } from '../../db/tables/podcasts';
import { ApiError } from '../../errors';
import { findMedia, mediaKey } from '../media/media';
import { coverVersion } from './podcast-addresses';

interface Wanted {
  podcast: PodcastRow;
  size: CoverSize;
  watermarked: boolean;
}

const readStored = async (ctx: Context, id: string) => buffer(await ctx.integrations.storage.read(mediaKey(id)));

async function make(ctx: Context, wanted: Wanted): Promise<Buffer> {
  const { podcast, size, watermarked } = wanted;
  if (size !== FULL_COVER_SIZE) {
    const full = await coverOf(ctx, { ...wanted, size: FULL_COVER_SIZE });
    return sharp(full).resize(size).jpeg(JPEG).toBuffer();
  }
  if (watermarked) return watermark(await coverOf(ctx, { ...wanted, watermarked: false }));
  return podcast.coverId ? readStored(ctx, podcast.coverId) : drawCover(podcast);
}

const made = new LRUCache<string, Buffer, () => Promise<Buffer>>({
  maxSize: 64 * 1024 * 1024,
  sizeCalculation: (picture) => picture.length,
  ignoreFetchAbort: true,
  fetchMethod: (_key, _stale, { context }) => context(),
});

/** A podcast's cover as a JPEG: the creator's own, or one drawn from the title. */
export function coverOf(ctx: Context, wanted: Wanted): Promise<Buffer> {
  const key = [wanted.podcast.id, coverVersion(wanted.podcast, wanted.watermarked), wanted.size].join('/');
  return made.forceFetch(key, { context: () => make(ctx, wanted) });
}

/** The cover replaces the uploaded file, so that where a photo was taken is not kept. */
export async function takeInCover(ctx: Context, { id }: MediaRow): Promise<void> {
  const cover = await coverFromPhoto(await readStored(ctx, id));
  await ctx.integrations.storage.put(mediaKey(id), cover);
  await ctx.db
    .updateTable('media')
    .set({ status: 'ready', contentType: 'image/jpeg', extension: 'jpg' })
    .where('id', '=', id)
    .execute();
}

export async function requireOwnCover(ctx: Context, ownerId: string, id: string): Promise<void> {
  const media = await findMedia(ctx, id);
  if (media?.kind === 'cover' && media.status === 'ready' && media.ownerId === ownerId) return;
  throw new ApiError(400, 'unknown_cover', 'coverId: Give the id of your own ready upload of kind "cover".');
}
