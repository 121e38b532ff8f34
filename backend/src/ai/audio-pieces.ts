import { readFile, writeFile } from 'node:fs/promises';
import { snapToPause, speechIn } from '@mynah/core/audio/speech';
import type { Stretch } from '@mynah/core/audio/stretch';
import { decode } from '../audio/decode';
import { run } from '../audio/ffmpeg';
import { guardedInput } from '../audio/formats';
import { EPISODE_KBPS, UNPADDED_FRAME_BYTES } from '../audio/mp3/frames';
import type { ByteRange, Storage } from '../integrations/storage/storage';
import { withScratchFile } from '../scratch';
import { MINUTE, SECOND } from '../time';

/** With the reach, at most 6.4 MB as a WAV. Servers commonly take 25. */
const PIECE_MS = 3 * MINUTE;
const PAUSE_REACH_MS = 20 * SECOND;
const TIME_LIMIT_MS = 5 * MINUTE;

interface StoredMerge {
  key: string;
  bytes: number;
  durationMs: number;
}

interface AudioPiece extends Stretch {
  /** Missing if the piece is silent, where a recogniser would make words up. */
  wav?: Blob;
}

/**
 * A merge has a constant bit rate and its tags in front, so a moment is found, to within a frame or two, by counting
 * back from its end. Decoding all of it instead would push every take out of the PCM cache.
 */
function rangeOf({ bytes, durationMs }: StoredMerge, { startMs, endMs }: Stretch): ByteRange {
  const byteAt = (ms: number) => bytes - Math.round(((durationMs - ms) * EPISODE_KBPS) / 8);
  return { start: startMs === 0 ? 0 : byteAt(startMs) - UNPADDED_FRAME_BYTES, end: byteAt(endMs) - 1 };
}

async function toSpeechWav(path: string, lengthMs: number, signal: AbortSignal): Promise<Blob> {
  const output = ['-t', `${lengthMs}ms`, '-ar', '16000', '-ac', '1', '-map_metadata', '-1', '-bitexact'];
  await run('ffmpeg', [...guardedInput(path), ...output, `file:${path}.wav`], { timeLimitMs: TIME_LIMIT_MS, signal });
  return new Blob([await readFile(`${path}.wav`)], { type: 'audio/wav' });
}

/** The next few minutes of a merge, ending in a pause so that no word is cut in two. */
export function readPiece(
  storage: Storage,
  merge: StoredMerge,
  startMs: number,
  signal: AbortSignal,
): Promise<AudioPiece> {
  const furthestMs = Math.min(startMs + PIECE_MS + PAUSE_REACH_MS, merge.durationMs);
  return withScratchFile(async (pcmPath) => {
    const path = `${pcmPath}.mp3`;
    await writeFile(path, await storage.read(merge.key, rangeOf(merge, { startMs, endMs: furthestMs })), { signal });
    const { measurement } = (await decode(path, pcmPath, { mastered: true, signal })).measured;
    const isLast = furthestMs === merge.durationMs;
    const lengthMs = isLast ? furthestMs - startMs : snapToPause(measurement, PIECE_MS, PAUSE_REACH_MS - SECOND);
    const hasSound = speechIn(measurement).some((sound) => sound.startMs < lengthMs);
    const wav = hasSound ? await toSpeechWav(path, lengthMs, signal) : undefined;
    return { startMs, endMs: startMs + lengthMs, wav };
  });
}
