import { AudioRejection } from '../audio/rejection';
import { transaction, type Context } from '../context';
import { CoverRejection } from '../covers/photo';
import type { MediaRow } from '../db/tables/media';
import { takeInCover } from '../services/hosting/covers';
import { joinParts } from '../services/media/joined-takes';
import { findMedia, measuredColumns, mediaKey, originalOf, queuePreview } from '../services/media/media';
import type { JobRun } from './queue';

const OUR_FAULT = { code: 'processing_failed', message: 'This file could not be read on our side. Upload it again.' };

const updateWhileProcessing = (ctx: Context, id: string) =>
  ctx.db.updateTable('media').where('id', '=', id).where('status', '=', 'processing').returning('id');

async function takeInAudio(ctx: Context, media: MediaRow, signal: AbortSignal) {
  await joinParts(ctx, media, signal);
  const measured = measuredColumns(media.kind, await ctx.integrations.pcm.measure(originalOf(ctx, media), signal));
  await transaction(ctx, async (tx) => {
    await updateWhileProcessing(tx, media.id).set(measured).execute();
    await queuePreview(tx, { ...media, ...measured });
  });
}

/** For each kind of content, what checks it and makes it `ready`. */
const INTAKES: Partial<Record<MediaRow['kind'], typeof takeInAudio>> = { audio: takeInAudio, cover: takeInCover };

const reject = (ctx: Context, id: string, { code, message }: typeof OUR_FAULT) =>
  updateWhileProcessing(ctx, id).set({ status: 'rejected', reason: message, reasonCode: code }).executeTakeFirst();

/** Judges a finished upload by its content, and leaves it `ready` or `rejected`. */
export async function takeInUpload(ctx: Context, { id }: { id: string }, { signal, isLastAttempt }: JobRun) {
  const media = await findMedia(ctx, id);
  if (media?.status !== 'processing') return;
  try {
    await INTAKES[media.kind]?.(ctx, media, signal);
  } catch (error) {
    if (!(error instanceof AudioRejection || error instanceof CoverRejection)) {
      if (isLastAttempt) await reject(ctx, id, OUR_FAULT);
      throw error;
    }
    await transaction(ctx, async (tx) => {
      if (await reject(tx, id, error)) await tx.integrations.storage.remove(mediaKey(id));
    });
  }
}
