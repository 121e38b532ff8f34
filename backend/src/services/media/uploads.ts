/** The life of an upload. Whoever calls these holds its lock. */
import { LIMITS } from '@mynah/core/limits';
import { transaction, type Context } from '../../context';
import type { MediaRow } from '../../db/tables/media';
import { ApiError } from '../../errors';
import { enqueue } from '../../jobs/queue';
import { DAY, later, MINUTE } from '../../time';
import { spend, type RateLimit } from '../rate-limits';
import { findMedia, mediaKey } from './media';

/** Up to this size a file is measured in seconds, and should not wait behind other people's merges. */
const QUICK_BYTES = 64 * 1024 * 1024;

const KB = 1024;

const DAILY_UPLOADS: RateLimit = {
  name: 'kilobytes uploaded',
  max: LIMITS.dailyUploadBytes / KB,
  windowMs: DAY,
  refusal: { code: 'daily_uploads', message: `An account can upload ${LIMITS.dailyUploadBytes / KB ** 3} GB a day.` },
};

export const idTaken = () => new ApiError(409, 'id_taken', 'Other media already has this id.');

/** A server can die between storing the last byte and saying so. This look finds such an upload. */
export const lookAgainLater = (ctx: Context, id: string) =>
  enqueue(ctx, 'recoverUpload', { id }, { key: id, runAt: later(ctx.now(), MINUTE), attempts: 25 });

export const queueIntake = (ctx: Context, { id, bytes }: Pick<MediaRow, 'id' | 'bytes'>) =>
  enqueue(ctx, bytes > QUICK_BYTES ? 'takeInLargeUpload' : 'takeInUpload', { id }, { key: id, priority: -1 });

/** Call before storing any bytes of an upload. */
export async function expectBytes(ctx: Context, id: string): Promise<void> {
  await ctx.db.updateTable('media').set({ unusedSince: ctx.now() }).where('id', '=', id).execute();
  await lookAgainLater(ctx, id);
}

type NewUpload = Pick<MediaRow, 'id' | 'kind' | 'bytes' | 'status'> & { ownerId: string };

/** Takes an id for new media. Its owner can use it afresh for as long as nothing was accepted under it. */
export async function claimId(ctx: Context, upload: NewUpload): Promise<boolean> {
  const row = { ...upload, reason: null, reasonCode: null, unusedSince: ctx.now() };
  const claimed = await ctx.db
    .insertInto('media')
    .values(row)
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet(row)
        .where('media.ownerId', '=', upload.ownerId)
        .where('media.status', 'in', ['uploading', 'rejected']),
    )
    .returning('id')
    .executeTakeFirst();
  return claimed !== undefined;
}

export async function beginUpload(ctx: Context, upload: Omit<NewUpload, 'status'>): Promise<void> {
  await transaction(ctx, async (tx) => {
    // Beginning again replaces what was sent, so the retries of an outage use up nothing.
    const addedBytes = upload.bytes - ((await findMedia(tx, upload.id))?.bytes ?? 0);
    if (!(await claimId(tx, { ...upload, status: 'uploading' }))) throw idTaken();
    if (addedBytes > 0) await spend(tx, DAILY_UPLOADS, upload.ownerId, Math.ceil(addedBytes / KB));
  });
  await ctx.integrations.storage.remove(mediaKey(upload.id));
  await lookAgainLater(ctx, upload.id);
}

/** Call when all its bytes have arrived. A part has nothing to be judged by until it is joined. */
export async function finishUpload(ctx: Context, media: Pick<MediaRow, 'id' | 'kind' | 'bytes'>): Promise<void> {
  await ctx.integrations.storage.keepUpload(mediaKey(media.id));
  const status = media.kind === 'part' ? 'ready' : 'processing';
  await transaction(ctx, async (tx) => {
    await tx.db.updateTable('media').set({ status }).where('id', '=', media.id).execute();
    if (status === 'processing') await queueIntake(tx, media);
  });
}
