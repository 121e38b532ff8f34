import { open } from 'node:fs/promises';
import crc16 from 'crc/calculators/crc16';
import { UNPADDED_FRAME_BYTES } from './frames';
import { infoFrame, type AudioTotals } from './info-frame';
import { id3Tag, type EpisodeTags } from './tags';

interface Contents {
  tags: EpisodeTags;
  batches: AsyncIterable<Buffer[]>;
  /** The length that the frames decode to. */
  samples: number;
}

/** Writes tags, then frames as they come, and last the Info frame between the two. Returns the file's size. */
export async function writeEpisodeFile(path: string, { tags, batches, samples }: Contents): Promise<number> {
  const file = await open(path, 'w');
  try {
    const tag = id3Tag(tags);
    const totals: AudioTotals = { frames: 0, bytes: 0, checksum: 0 };
    await file.writeFile(Buffer.concat([tag, Buffer.alloc(UNPADDED_FRAME_BYTES)]));
    for await (const frames of batches) {
      const bytes = Buffer.concat(frames);
      totals.frames += frames.length;
      totals.bytes += bytes.length;
      totals.checksum = crc16(bytes, totals.checksum);
      await file.writeFile(bytes);
    }
    await file.write(infoFrame(totals, samples), 0, UNPADDED_FRAME_BYTES, tag.length);
    return (await file.stat()).size;
  } finally {
    await file.close();
  }
}
