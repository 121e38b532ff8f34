import { hash } from 'node:crypto';
import type { PackClip } from '@mynah/core/library/pack';
import { v5 } from 'uuid';
import { decode } from '../../audio/decode';
import { transaction, type Context } from '../../context';
import { anyOf } from '../../db/any-of';
import type { MediaRow } from '../../db/tables/media';
import { OperatorError } from '../../errors';
import { withScratchFile } from '../../scratch';
import { addMeasuredAudio, selectMedia } from '../media/media';
import { badPack, eachClip, findClipFiles, readManifest, type ClipFile } from './pack-folder';

const BUNDLED = 'bundled';
/** Where packs share a clip's id the later of these wins, and an operator's own over both. */
const BUILT_IN = [BUNDLED, 'library'];
const CLIPS_PER_INSERT = 1000;

interface LoadOptions {
  builtIn?: boolean;
  /** Lists what is ready each time that this many new files have been measured. */
  stageFiles?: number;
  signal?: AbortSignal;
}

const timingOf = ({ loopPoints, barMs }: PackClip | MediaRow) => [loopPoints?.startMs, loopPoints?.endMs, barMs].join();

async function storedTimings(ctx: Context, files: ClipFile[]): Promise<Map<string, string>> {
  const ids = files.map(({ audioId }) => audioId);
  const stored = await selectMedia(ctx).where('id', '=', anyOf(ids)).execute();
  return new Map(stored.map((media) => [media.id, timingOf(media)]));
}

/** Drafts rely on the loop points of their audio, so the same bytes with other ones become other media. */
async function withOwnTimings(ctx: Context, files: ClipFile[]): Promise<ClipFile[]> {
  const timings = await storedTimings(ctx, files);
  return files.map((file) => {
    const timing = timingOf(file.clip);
    if (!timings.has(file.audioId)) timings.set(file.audioId, timing);
    return timings.get(file.audioId) === timing ? file : { ...file, audioId: v5(timing, file.audioId) };
  });
}

async function addClipAudio(ctx: Context, { clip, path, audioId }: ClipFile, signal?: AbortSignal) {
  // Not through the PCM cache: a whole library, decoded, would push out the takes that are about to be merged.
  const { measured } = await withScratchFile((pcmPath) => decode(path, pcmPath, { mastered: true, signal }));
  const { loopPoints, barMs } = clip;
  const { durationMs } = measured.measurement;
  if (loopPoints && Math.round(loopPoints.endMs) > durationMs) {
    throw new OperatorError(`Its loopPoints reach past the end of the audio, at ${durationMs} ms.`);
  }
  await addMeasuredAudio(ctx, { id: audioId, kind: 'clip', ownerId: null, loopPoints, barMs }, path, measured);
}

async function replaceClips({ db }: Context, name: string, files: ClipFile[]): Promise<void> {
  const rows = files.map(({ clip: { file, ...details }, audioId }, position) => {
    return { pack: name, id: details.id, position, mediaId: audioId, details: JSON.stringify(details) };
  });
  const digest = hash('sha256', JSON.stringify(rows));
  const rank = BUILT_IN.includes(name) ? BUILT_IN.indexOf(name) : BUILT_IN.length;
  // Also locks the pack, so that servers which start together take turns.
  const changed = await db
    .insertInto('packs')
    .values({ name, rank, digest })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ digest }).where('packs.digest', '<>', digest))
    .returning('name')
    .executeTakeFirst();
  if (!changed) return;

  await db.deleteFrom('clips').where('pack', '=', name).execute();
  for (let at = 0; at < rows.length; at += CLIPS_PER_INSERT) {
    const batch = rows.slice(at, at + CLIPS_PER_INSERT);
    await db.insertInto('clips').values(batch).execute();
  }
  if (name === BUNDLED) {
    const ids = rows.map(({ mediaId }) => mediaId);
    await db.updateTable('media').set({ permanent: true }).where('id', '=', anyOf(ids)).execute();
  }
}

async function countClips({ db }: Context, name: string): Promise<number> {
  return (await db.selectFrom('clips').select('id').where('pack', '=', name).execute()).length;
}

/**
 * Replaces the pack of the same name with the one in this folder: wholly or not at all, unless it goes in stages. Only
 * new audio is measured.
 */
export async function loadPack(ctx: Context, folder: string, options: LoadOptions = {}) {
  const { builtIn, stageFiles = Infinity, signal } = options;
  const { name, clips } = await readManifest(folder);
  if (BUILT_IN.includes(name) && !builtIn) {
    throw badPack(folder, [`The name "${name}" belongs to the built-in sounds. Give the pack another.`]);
  }
  const files = await withOwnTimings(ctx, await findClipFiles(folder, clips, signal));
  const stored = await storedTimings(ctx, files);
  const fresh = new Map(files.filter(({ audioId }) => !stored.has(audioId)).map((file) => [file.audioId, file]));
  const newFiles = fresh.size;
  do {
    const stage = [...fresh.values()].slice(0, stageFiles);
    await eachClip(folder, stage, (file) => addClipAudio(ctx, file, signal));
    for (const { audioId } of stage) fresh.delete(audioId);
    const ready = files.filter(({ audioId }) => !fresh.has(audioId));
    // After an upgrade, the pack as it was stays until there is more to offer.
    const isWorthListing = fresh.size === 0 || ready.length > (await countClips(ctx, name));
    if (isWorthListing) await transaction(ctx, (tx) => replaceClips(tx, name, ready));
  } while (fresh.size > 0);
  return { name, clips: files.length, newFiles };
}
