import { writePreview } from '../audio/preview';
import type { Context } from '../context';
import { withScratchFile } from '../scratch';
import { findMedia, originalOf, previewKey, storeFile } from '../services/media/media';
import type { JobRun } from './queue';

export async function makePreview(ctx: Context, { id }: { id: string }, { signal }: JobRun): Promise<void> {
  const media = await findMedia(ctx, id);
  if (media?.previewBytes !== null) return;
  const previewBytes = await withScratchFile(async (path) => {
    await writePreview(ctx.integrations.pcm, originalOf(ctx, media), path, signal);
    return storeFile(ctx, previewKey(id), path);
  });
  await ctx.db.updateTable('media').set({ previewBytes }).where('id', '=', id).execute();
}
