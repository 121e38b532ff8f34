import { randomUUID } from 'node:crypto';
import { segmentInputSchema } from '@mynah/core/arrangement/segment';
import { id3Tag } from '../../src/audio/mp3/tags';
import type { Context } from '../../src/context';
import { mediaKey } from '../../src/services/media/media';

/** A silent MP3 at 128 kbps and 44.1 kHz: frames with a header and nothing in them. */
export function silentMp3(seconds: number): Buffer {
  const frame = Buffer.alloc(418);
  frame.writeUInt32BE(0xfffb9200);
  return Buffer.alloc(frame.length * Math.round((seconds * 44_100) / 1152), frame);
}

/** Gives an episode a finished merge of silence, at no cost in ffmpeg. Its arrangement is not one to open. */
export async function attachMerge(
  { ctx }: { ctx: Context },
  episodeId: string,
  { seconds = 2, chapters = [] as object[] } = {},
) {
  const tag = id3Tag({ title: 'Silence', podcastTitle: 'Silence', chapters: [] });
  const [id, audio] = [randomUUID(), Buffer.concat([tag, silentMp3(seconds)])];
  await ctx.integrations.storage.put(mediaKey(id), audio);
  const file = { bytes: audio.length, contentType: 'audio/mpeg', extension: 'mp3', durationMs: seconds * 1000 };
  await ctx.db
    .insertInto('media')
    .values({ id, kind: 'merge', status: 'ready', chapters: JSON.stringify(chapters), ...file })
    .execute();
  const segment = segmentInputSchema.parse({
    id,
    sourceUrl: `media:${id}`,
    kind: 'recording',
    order: 0,
    trimEndMs: file.durationMs,
  });
  await ctx.db
    .insertInto('arrangements')
    .values({ episodeId, revision: 1, segments: JSON.stringify([segment]) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await ctx.db
    .insertInto('merges')
    .values({ episodeId, mediaId: id, revision: 1, fingerprint: id })
    .onConflict((conflict) => conflict.column('episodeId').doUpdateSet({ mediaId: id }))
    .execute();
  await ctx.db
    .updateTable('episodes')
    .set({ durationSec: seconds })
    .where('id', '=', episodeId)
    .where('status', '<>', 'published')
    .execute();
  return { id, audio };
}
