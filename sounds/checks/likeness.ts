import { sum } from '@mynah/core/numbers';
import { bandsFrom, levelsIn, meanOf, powerIn, spectra } from '../render/dsp/spectrum';
import { dot, secondsOf, type Stereo } from '../render/dsp/stereo';

/** Rows in time, each a set of values from low to high pitch. */
export type Signature = number[][];

const C2_HZ = 65.406;
const SEMITONES = bandsFrom(C2_HZ, 60, 12);
const CHROMA_PER_SECOND = 4;
const COMPARED_FRAMES = 40 * CHROMA_PER_SECOND;

/** How much of each pitch class sounds, four times a second, less its own average: a shared key or drone counts for nothing. */
export function chromaOf(audio: Stereo): Signature {
  const frames = spectra(audio, Math.round(secondsOf(audio) * CHROMA_PER_SECOND), 16_384).map((spectrum) => {
    const classes = new Float32Array(12);
    SEMITONES.forEach((band, key) => (classes[key % 12]! += Math.sqrt(powerIn(spectrum, band))));
    const size = Math.sqrt(dot(classes, classes)) || 1;
    return classes.map((value) => value / size);
  });
  const mean = meanOf(frames);
  return frames.map((frame) => Array.from(frame, (value, key) => Math.round(100 * (value - mean[key]!))));
}

/** The highest correlation of two loops' chroma, over every shift in time and every key. */
export function bedLikeness(first: Signature, second: Signature): number {
  const frames = Math.min(COMPARED_FRAMES, first.length, second.length);
  const looped = Float32Array.from([...second, ...second].flat());
  const keys = Array.from({ length: 12 }, (_, key) =>
    Float32Array.from(first.slice(0, frames).flatMap((frame) => [...frame.slice(key), ...frame.slice(0, key)])),
  );
  const own = dot(keys[0]!, keys[0]!);
  const correlations = second.map((_, shift) => {
    const other = looped.subarray(12 * shift, 12 * (shift + frames));
    return Math.max(...keys.map((key) => dot(key, other))) / (Math.sqrt(own * dot(other, other)) || 1);
  });
  return Math.max(...correlations);
}

const STEPS_PER_OCTAVE = 12;
const OUTLINE_BANDS = bandsFrom(80, 88, STEPS_PER_OCTAVE, 1 / 3);
const OUTLINE_FRAMES = 32;
const OUTLINE_DEPTH_DB = 40;

/** A coarse spectrogram stretched to a fixed length, in decibels above its own floor. */
export function outlineOf(audio: Stereo): Signature {
  const frames = spectra(audio, OUTLINE_FRAMES * 4, 2048);
  const levels = Array.from({ length: OUTLINE_FRAMES }, (_, index) =>
    levelsIn(meanOf(frames.slice(4 * index, 4 * index + 4)), OUTLINE_BANDS),
  );
  const floor = Math.max(...levels.flat()) - OUTLINE_DEPTH_DB;
  return levels.map((frame) => frame.map((level) => Math.max(0, Math.round(level - floor))));
}

/** The mean difference of two outlines where either sounds, at whichever transposition within an octave fits best. */
export function effectDistanceDb(first: Signature, second: Signature): number {
  const distanceAt = (shift: number) => {
    let cells = 0;
    const differences = first.map((frame, index) => {
      const other = second[index]!;
      let difference = 0;
      for (let band = Math.max(0, -shift); band < frame.length - Math.max(0, shift); band++) {
        if (frame[band]! > 0 || other[band + shift]! > 0) cells++;
        difference += Math.abs(frame[band]! - other[band + shift]!);
      }
      return difference;
    });
    return cells > 0 ? sum(differences) / cells : OUTLINE_DEPTH_DB;
  };
  return Math.min(
    ...Array.from({ length: 2 * STEPS_PER_OCTAVE + 1 }, (_, step) => distanceAt(step - STEPS_PER_OCTAVE)),
  );
}
