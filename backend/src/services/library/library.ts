import type { Clip } from '@mynah/core/api/library';
import type { PackClip } from '@mynah/core/library/pack';
import type { Context } from '../../context';
import { anyOf } from '../../db/any-of';
import { SECOND } from '../../time';
import { selectMedia } from '../media/media';
import { audioUrlOf, previewUrlOf } from '../media/media-addresses';

interface Entry {
  mediaId: string;
  details: Omit<PackClip, 'file'>;
}

/** Adds to each entry its audio's address and measurements. */
export async function presentClips(ctx: Context, entries: Entry[]): Promise<Clip[]> {
  const ids = entries.map(({ mediaId }) => mediaId);
  const rows = await selectMedia(ctx).where('id', '=', anyOf(ids)).execute();
  const mediaById = new Map(rows.map((media) => [media.id, media]));
  return entries.flatMap(({ mediaId, details }) => {
    const media = mediaById.get(mediaId);
    if (!media) return [];
    const { durationMs, lufs, peakDb, waveform } = media;
    return {
      ...details,
      url: previewUrlOf(ctx, media) ?? audioUrlOf(ctx, media),
      sourceId: mediaId,
      durationSec: Math.max(1, Math.round(durationMs / SECOND)),
      durationMs,
      lufs,
      peakDb,
      waveform,
    };
  });
}

/** Changes whenever a pack does. */
export async function libraryVersion({ db }: Context): Promise<string> {
  const packs = await db.selectFrom('packs').select('digest').orderBy('name').execute();
  return packs.map(({ digest }) => digest).join();
}

/** In the order of their manifests, an operator's own packs first. */
export async function listClips(ctx: Context, kind?: Clip['kind']): Promise<Clip[]> {
  const winners = ctx.db
    .selectFrom('clips')
    .innerJoin('packs', 'packs.name', 'clips.pack')
    .distinctOn('id')
    .select(['mediaId', 'details', 'rank', 'pack', 'position'])
    .orderBy('id')
    .orderBy('rank', 'desc')
    .orderBy('pack');
  const entries = await ctx.db
    .selectFrom(winners.as('winners'))
    .select(['mediaId', 'details'])
    .orderBy('rank', 'desc')
    .orderBy('pack')
    .orderBy('position')
    .execute();
  return presentClips(ctx, kind ? entries.filter(({ details }) => details.kind === kind) : entries);
}
