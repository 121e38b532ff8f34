import { dbToGain, SAMPLE_RATE } from '@mynah/core/audio/loudness';
import type { Stretch } from '@mynah/core/audio/stretch';
import { sum } from '@mynah/core/numbers';
import { HIGHEST_TRUE_PEAK_DB } from '../render/dsp/level';
import { wrapped } from '../render/dsp/loop';
import { truePeakDb } from '../render/dsp/measure';
import { scaled, toSamples, type Stereo } from '../render/dsp/stereo';
import { decode, encode } from '../render/ffmpeg';

/** An encoder smears a file's first and last moments, so a loop's own edges are kept away from them. */
const LOOP_MARGIN = toSamples(0.2);
const LOOP_SEARCH = toSamples(0.025);
/** MP3 does not raise a peak by as much as this. */
const SAFE_HEADROOM_DB = 3;

/** Writes an MP3 that keeps to the peak limit once decoded. For a loop, gives the stretch that repeats. */
export function writeMp3(audio: Stereo, file: string, kbps: number, isLoop: boolean): Stretch | undefined {
  encode(isLoop ? wrapped(audio, LOOP_MARGIN) : audio, file, kbps);
  if (!isLoop && truePeakDb(audio) < HIGHEST_TRUE_PEAK_DB - SAFE_HEADROOM_DB) return undefined;
  const decoded = decode(file);
  const excessDb = truePeakDb(decoded) - HIGHEST_TRUE_PEAK_DB;
  if (excessDb > 0) return writeMp3(scaled(audio, dbToGain(-excessDb - 0.1)), file, kbps, isLoop);
  return isLoop ? smoothestLoop(decoded, audio[0].length) : undefined;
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
