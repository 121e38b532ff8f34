import { dbToGain, SAMPLE_RATE } from '@mynah/core/audio/loudness';
import type { Stretch } from '@mynah/core/audio/stretch';
import { sum } from '@mynah/core/numbers';
import { HIGHEST_TRUE_PEAK_DB } from '../render/dsp/level';
import { wrapped } from '../render/dsp/loop';
import { truePeakDb } from '../render/dsp/measure';
import { scaled, toSamples, type Stereo } from '../render/dsp/stereo';
import { decodeAll, encodeAll } from '../render/ffmpeg';

/** An encoder smears a file's first and last moments, so a loop's own edges are kept away from them. */
const LOOP_MARGIN = toSamples(0.2);
const LOOP_SEARCH = toSamples(0.025);

interface Track {
  audio: Stereo;
  kbps: number;
  isLoop: boolean;
}

export interface Mp3 {
  bytes: Buffer;
  /** For a loop, the stretch that repeats. */
  loopPoints?: Stretch;
}

/** MP3s that keep to the peak limit once decoded. */
export function toMp3s(tracks: readonly Track[]): Mp3[] {
  if (tracks.length === 0) return [];
  const files = encodeAll(
    tracks.map(({ audio, kbps, isLoop }) => ({ audio: isLoop ? wrapped(audio, LOOP_MARGIN) : audio, kbps })),
  );
  const tried = decodeAll(files).map((decoded, index) => {
    return { ...tracks[index]!, bytes: files[index]!, decoded, excessDb: truePeakDb(decoded) - HIGHEST_TRUE_PEAK_DB };
  });
  const tooHigh = tried.filter(({ excessDb }) => excessDb > 0);
  const lowered = toMp3s(
    tooHigh.map((each) => ({ ...each, audio: scaled(each.audio, dbToGain(-each.excessDb - 0.1)) })),
  );
  return tried.map(({ audio, isLoop, bytes, decoded, excessDb }) =>
    excessDb > 0
      ? lowered.shift()!
      : { bytes, loopPoints: isLoop ? smoothestLoop(decoded, audio[0].length) : undefined },
  );
}

/** Coding noise differs at the two ends. Just before the first beat, finds the sample where they agree best. */
function smoothestLoop(decoded: Stereo, length: number): Stretch {
  const kink = (before: number, at: number, after: number) => Math.abs(before - 2 * at + after);
  const roughness = (start: number) =>
    sum(
      decoded.map((samples) => {
        const end = start + length;
        const last = samples[end - 1]!;
        return kink(samples[end - 2]!, last, samples[start]!) + kink(last, samples[start]!, samples[start + 1]!);
      }),
    );
  const starts = Array.from({ length: LOOP_SEARCH }, (_, back) => LOOP_MARGIN - back);
  const start = starts.reduce((best, other) => (roughness(other) < roughness(best) ? other : best));
  return { startMs: (start * 1000) / SAMPLE_RATE, endMs: ((start + length) * 1000) / SAMPLE_RATE };
}
