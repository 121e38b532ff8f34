/** "Mine": recordings and imports that their owner keeps for use in any episode. */
import type { Clip, NewSound, SoundChange } from '@mynah/core/api/library';
import { newSegment } from '@mynah/core/arrangement/placing';
import { problemWith, withExactEnds } from '@mynah/core/arrangement/problems';
import type { Part } from '@mynah/core/arrangement/segment';
import type { Source } from '@mynah/core/audio/source';
import { LIMITS } from '@mynah/core/limits';
import type { Context } from '../../context';
import type { SavedSoundRow } from '../../db/tables/library';
import { ApiError, notFound } from '../../errors';
import { presentClips } from './library';
import { findMedia, isSource, toSource } from '../media/media';

const entryOf = ({ id, name, kind, mediaId, trimStartMs, trimEndMs, cuts }: SavedSoundRow) => ({
  mediaId,
  details: {
    id,
    name,
    kind,
    category: 'mine',
    tags: [],
    licence: 'Your own',
    loop: false,
    part: { trimStartMs, trimEndMs, cuts },
  },
});

async function presentSound(ctx: Context, sound: SavedSoundRow | undefined): Promise<Clip> {
  const [clip] = sound ? await presentClips(ctx, [entryOf(sound)]) : [];
  if (!clip) throw notFound('sound');
  return clip;
}

const soundsOf = (ctx: Context, ownerId: string) => ctx.db.selectFrom('savedSounds').where('ownerId', '=', ownerId);

export async function listSounds(ctx: Context, ownerId: string): Promise<Clip[]> {
  const sounds = await soundsOf(ctx, ownerId).selectAll().orderBy('createdAt', 'desc').execute();
  return presentClips(ctx, sounds.map(entryOf));
}

/** A sound's part follows the rules of a segment's. */
function checkedPart(source: Source, part: Part | undefined): Part {
  const sources = { [source.id]: source };
  const segments = withExactEnds([newSegment(source.id, { source, kind: 'sfx', label: '', part })], sources);
  const problem = problemWith(segments, sources);
  if (problem) throw new ApiError(400, problem.code, problem.message);
  return segments[0]!;
}

export async function saveSound(
  ctx: Context,
  ownerId: string,
  { sourceId, part, name, kind }: NewSound,
): Promise<Clip> {
  const media = await findMedia(ctx, sourceId);
  if (media?.ownerId !== ownerId || !isSource(media)) {
    throw new ApiError(400, 'unknown_source', 'Only a finished upload of yours can be saved as a sound.');
  }
  const { trimStartMs, trimEndMs, cuts = [] } = checkedPart(toSource(media), part);
  const crop = { mediaId: sourceId, trimStartMs, trimEndMs };
  const details = { name, kind, cuts: JSON.stringify(cuts) };
  const others = await soundsOf(ctx, ownerId)
    .select('id')
    .where((where) => where.not(where.and(crop)))
    .execute();
  if (others.length >= LIMITS.savedSounds) {
    throw new ApiError(409, 'too_many_sounds', `You can keep ${LIMITS.savedSounds} sounds. Remove one first.`);
  }
  const sound = await ctx.db
    .insertInto('savedSounds')
    .values({ ...details, ...crop, ownerId, createdAt: ctx.now() })
    .onConflict((conflict) => conflict.columns(['ownerId', 'mediaId', 'trimStartMs', 'trimEndMs']).doUpdateSet(details))
    .returningAll()
    .executeTakeFirst();
  return presentSound(ctx, sound);
}

export async function changeSound(ctx: Context, ownerId: string, id: string, change: SoundChange): Promise<Clip> {
  const sound = await ctx.db
    .updateTable('savedSounds')
    .set((row) => ({ name: change.name ?? row.ref('name'), kind: change.kind }))
    .where((where) => where.and({ id, ownerId }))
    .returningAll()
    .executeTakeFirst();
  return presentSound(ctx, sound);
}

/** Episodes that use the sound keep its audio. */
export async function deleteSound(ctx: Context, ownerId: string, id: string): Promise<void> {
  await ctx.db
    .deleteFrom('savedSounds')
    .where((where) => where.and({ id, ownerId }))
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('sound'));
}
