import type { Context } from '../context';
import { isLostUpload } from '../integrations/storage/storage';
import { findMedia, mediaKey } from '../services/media/media';
import { isUploadLocked, withUploadLock } from '../services/media/upload-locks';
import { finishUpload, lookAgainLater } from '../services/media/uploads';

/** Finishes an upload whose server died after storing its last byte. */
export async function recoverUpload(ctx: Context, { id }: { id: string }): Promise<void> {
  if (await isUploadLocked(ctx, id)) return lookAgainLater(ctx, id);
  await withUploadLock(ctx, id, async () => {
    const media = await findMedia(ctx, id);
    if (media?.status !== 'uploading') return;
    try {
      const { offset } = await ctx.integrations.storage.uploads().getUpload(mediaKey(id));
      if (offset === media.bytes) await finishUpload(ctx, media);
    } catch (error) {
      if (!isLostUpload(error)) throw error;
    }
  });
}
