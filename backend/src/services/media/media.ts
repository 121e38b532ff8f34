import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { Media } from '@mynah/core/api/media';
import { smallWaveform, type Measurement, type Source } from '@mynah/core/audio/source';
import type { MeasuredAudio } from '../../audio/decode';
import type { Original } from '../../audio/pcm-cache';
import { transaction, type Context } from '../../context';
import { anyOf } from '../../db/any-of';
import type { MediaRow } from '../../db/tables/media';
import { enqueue } from '../../jobs/queue';
import { audioUrlOf, previewUrlOf } from './media-addresses';

const ROW_COLUMNS = [
  ...(['id', 'kind', 'ownerId', 'status', 'reason', 'reasonCode', 'bytes', 'contentType', 'extension'] as const),
  ...(['durationMs', 'lufs', 'peakDb', 'waveform', 'loopPoints', 'barMs'] as const),
  ...(['needsPreview', 'previewBytes', 'cleanedId'] as const),
];

const STORED_AT_ONCE_BYTES = 1024 * 1024;

export const mediaKey = (id: string) => `media/${id}`;

export const previewKey = (id: string) => `previews/${id}`;

export const selectMedia = (ctx: Context) => ctx.db.selectFrom('media').select(ROW_COLUMNS);

export const findMedia = (ctx: Context, id: string): Promise<MediaRow | undefined> =>
  selectMedia(ctx).where('id', '=', id).executeTakeFirst();

/** Measured audio, which a segment can play. */
export const isSource = ({ status, kind }: MediaRow) =>
  status === 'ready' && ['audio', 'clip', 'cleaned'].includes(kind);

/** Without `readings` it has no waveform and no speech, which is enough to check an arrangement. */
export function toSource(media: MediaRow, readings?: Pick<Measurement, 'levels' | 'peaks'>): Source {
  const { id, durationMs, lufs, peakDb } = media;
  return {
    id,
    durationMs,
    lufs,
    peakDb,
    levels: readings?.levels ?? '',
    peaks: readings?.peaks ?? '',
    loopPoints: media.loopPoints ?? undefined,
    barMs: media.barMs ?? undefined,
    cleanedId: media.cleanedId ?? undefined,
  };
}

/** Stored audio as the PCM cache takes it. */
export const originalOf = (ctx: Context, { id, kind }: Pick<MediaRow, 'id' | 'kind'>): Original => ({
  id,
  mastered: kind !== 'audio',
  withFile: (use) => ctx.integrations.storage.withFile(mediaKey(id), use),
});

/** Those of these media that are measured audio, with all their readings. */
export async function loadSources(
  ctx: Context,
  ids: readonly string[],
): Promise<{ media: MediaRow; source: Source }[]> {
  const rows = await selectMedia(ctx).select(['levels', 'peaks']).where('id', '=', anyOf(ids)).execute();
  return rows.filter(isSource).map((row) => ({ media: row, source: toSource(row, row) }));
}

export async function describeMedia(ctx: Context, userId: string, media: MediaRow): Promise<Media> {
  const { id, status, reason, reasonCode } = media;
  const source = isSource(media) ? ((await loadSources(ctx, [id]))[0]?.source ?? null) : null;
  return {
    id,
    status,
    reason,
    reasonCode,
    source,
    durationMs: source && source.durationMs,
    audioUrl: source && audioUrlOf(ctx, media, userId),
    previewUrl: source && previewUrlOf(ctx, media, userId),
  };
}

export function measuredColumns(kind: MediaRow['kind'], { measurement, playsEverywhere, ...format }: MeasuredAudio) {
  // Nobody cuts a library clip to a word, so it only has to play.
  const plays = playsEverywhere || (kind === 'clip' && format.extension === 'mp3');
  return {
    ...measurement,
    ...format,
    status: 'ready' as const,
    waveform: smallWaveform(measurement),
    needsPreview: !plays,
  };
}

/** Behind merges, and one at a time for an owner. Owners share 16 series, as each one slows the whole queue a little. */
export async function queuePreview(ctx: Context, media: Pick<MediaRow, 'id' | 'ownerId' | 'needsPreview'>) {
  const { id, ownerId, needsPreview } = media;
  const series = `previews:${ownerId?.[0] ?? 'library'}`;
  if (needsPreview) await enqueue(ctx, 'makePreview', { id }, { key: id, priority: 10, series });
}

/** Stores a local file, and returns its size. */
export async function storeFile(ctx: Context, key: string, path: string): Promise<number> {
  const { size } = await stat(path);
  await ctx.integrations.storage.put(key, createReadStream(path, { highWaterMark: STORED_AT_ONCE_BYTES }));
  return size;
}

type NewAudio = Pick<MediaRow, 'id' | 'kind' | 'ownerId'> & Pick<Source, 'loopPoints' | 'barMs'>;

export async function addMeasuredAudio(ctx: Context, audio: NewAudio, path: string, measured: MeasuredAudio) {
  const bytes = await storeFile(ctx, mediaKey(audio.id), path);
  const row = { ...audio, ...measuredColumns(audio.kind, measured), bytes, unusedSince: ctx.now() };
  await transaction(ctx, async (tx) => {
    await tx.db
      .insertInto('media')
      .values(row)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await queuePreview(tx, row);
  });
}

/**
 * Fails, and keeps the files, if anything refers to the media. The row stays locked until they are gone, so nothing can
 * begin to use it meanwhile, and a store that is down leaves it for the next try.
 */
export function deleteMedia(ctx: Context, id: string): Promise<void> {
  return transaction(ctx, async ({ db, integrations: { storage, pcm } }) => {
    await db.deleteFrom('media').where('id', '=', id).execute();
    await storage.remove(previewKey(id));
    await storage.remove(mediaKey(id));
    await pcm.forget(id);
  });
}
