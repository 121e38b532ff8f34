import { writeMp3 } from './mp3/lame';
import type { Original, PcmCache } from './pcm-cache';

const KBPS_PER_CHANNEL = 64;

/** Writes a compact MP3 of a source as the merge hears it, with the same length, timing and level. */
export function writePreview(cache: PcmCache, original: Original, path: string, signal?: AbortSignal): Promise<void> {
  return cache.use(
    original,
    (pcm) => {
      const { channels, length } = pcm;
      return writeMp3({ blocks: pcm.blocks(), channels, length }, KBPS_PER_CHANNEL * channels, path, signal);
    },
    signal,
  );
}
