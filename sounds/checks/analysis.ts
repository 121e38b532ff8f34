import { dbToGain, gainToDb, SAMPLE_RATE } from '@mynah/core/audio/loudness';
import type { Stretch } from '@mynah/core/audio/stretch';
import { sum } from '@mynah/core/numbers';
import { wrapped } from '../render/dsp/loop';
import { audibleRange, measure, peakOf, sideToMidDb, truePeakDb } from '../render/dsp/measure';
import { bandsFrom, BASS_BAND, levelsIn, meanOf, shareDb, spectra, VOICE_BAND } from '../render/dsp/spectrum';
import { excerpt, secondsOf, toSamples, type Stereo } from '../render/dsp/stereo';

const THIRD_OCTAVES = bandsFrom(31.25, 28, 3);
const FRAMES_PER_SECOND = 10;
const SECTION_SECONDS = 8;
const SEAM_REACH = toSamples(0.05);
const SILENT_DB = -120;

export const loopOf = (audio: Stereo, { startMs, endMs }: Stretch) =>
  excerpt(audio, toSamples(startMs / 1000), toSamples((endMs - startMs) / 1000));

/** The second difference where a loop's end meets its start, over the 99th percentile of those around it. */
export function seamScore(loop: Stereo): number {
  const scores = excerpt(wrapped(loop, SEAM_REACH), 0, 2 * SEAM_REACH).map((samples) => {
    const kinks = samples.subarray(2).map((sample, at) => Math.abs(sample - 2 * samples[at + 1]! + samples[at]!));
    const usual = kinks.toSorted()[Math.floor(kinks.length * 0.99)]!;
    return Math.max(kinks[SEAM_REACH - 2]!, kinks[SEAM_REACH - 1]!) / Math.max(usual, 1e-6);
  });
  return Math.max(...scores);
}

/** How far apart the two least alike stretches are: the RMS difference of their third-octave levels. */
function contrastDb(frames: readonly Float32Array[], overall: readonly number[]): number {
  const floor = Math.max(...overall) - 40;
  const heard = overall.flatMap((level, band) => (level > floor ? band : []));
  const length = SECTION_SECONDS * FRAMES_PER_SECOND;
  const stretches: number[][] = [];
  for (let from = 0; from + length <= frames.length; from += length / 4) {
    const levels = levelsIn(meanOf(frames.slice(from, from + length)), THIRD_OCTAVES);
    stretches.push(heard.map((band) => Math.max(levels[band]!, floor - 6)));
  }
  const distance = (a: number[], b: number[]) => Math.sqrt(sum(a.map((level, i) => (level - b[i]!) ** 2)) / a.length);
  return Math.max(0, ...stretches.flatMap((a) => stretches.map((b) => distance(a, b))));
}

/** Measures a decoded file. Of a loop, only the peak is taken from the whole file. */
export function analyse(file: Stereo, loopPoints?: Stretch) {
  const audio = loopPoints ? loopOf(file, loopPoints) : file;
  const seconds = secondsOf(audio);
  const frames = spectra(audio, Math.ceil(seconds * FRAMES_PER_SECOND), 4096);
  const spectrum = meanOf(frames);
  const levels = levelsIn(spectrum, THIRD_OCTAVES);
  const [onset] = audibleRange(audio, peakOf(audio) * dbToGain(-40));
  const [, end] = audibleRange(audio, dbToGain(-60));
  const closing = toSamples(0.001);
  return {
    seconds,
    lufs: measure(audio).lufs ?? SILENT_DB,
    peakDb: Math.max(truePeakDb(file), SILENT_DB),
    sideDb: sideToMidDb(audio),
    bands: levels.filter((level) => level > Math.max(...levels) - 30).length,
    bassDb: shareDb(spectrum, BASS_BAND),
    voiceDb: shareDb(spectrum, VOICE_BAND),
    contrastDb: contrastDb(frames, levels),
    seam: loopPoints ? seamScore(audio) : 0,
    onsetMs: (onset * 1000) / SAMPLE_RATE,
    /** The level of the last millisecond that can be heard. */
    endDb: Math.max(gainToDb(peakOf(excerpt(audio, Math.max(0, end - closing), closing))), SILENT_DB),
  };
}
export type Analysis = ReturnType<typeof analyse>;
