import { perObject } from '../memo';
import { clamp } from '../numbers';
import { LEVEL_STEP_MS } from './loudness';
import { levelsOf, type Measurement } from './source';
import { gapsIn, lengthOf, unite, type Stretch } from './stretch';

/** A quiet moment up to this long lies inside a word or between two, and is no pause. */
const WORD_GAP_MS = 200;
const SENTENCE_GAP_MS = 500;
/** A lone sound up to this long is a cough, or the tap on the button, and no sentence. */
const NOISE_MS = 300;
/** Room left beside speech by a cut, so that soft consonants survive. */
const BREATH_MS = 150;
const LONG_PAUSE_MS = 1200;
const SHORTENED_PAUSE_MS = 600;

/** Speech is what stands clear of the room's own noise, so a quiet guest counts beside a loud host. */
function speechThreshold(levels: readonly number[], lufs: number): number {
  const noiseFloor = Float32Array.from(levels).sort()[Math.floor(levels.length * 0.05)]!;
  return clamp(noiseFloor + 10, lufs - 35, lufs - 10);
}

/** Where someone is speaking. Audio that has not been measured counts as speech throughout. */
export const speechIn = perObject((measurement: Measurement): readonly Stretch[] => {
  const { lufs, durationMs } = measurement;
  const levels = levelsOf(measurement);
  if (levels.length === 0) return [{ startMs: 0, endMs: durationMs }];
  if (lufs === null) return [];
  const threshold = speechThreshold(levels, lufs);
  const loudSteps = levels.flatMap((level, step) =>
    level > threshold ? { startMs: step * LEVEL_STEP_MS, endMs: Math.min((step + 1) * LEVEL_STEP_MS, durationMs) } : [],
  );
  return unite(loudSteps, WORD_GAP_MS);
});

export const pausesIn = perObject((measurement: Measurement): readonly Stretch[] =>
  gapsIn(speechIn(measurement), { startMs: 0, endMs: measurement.durationMs }),
);

/** The nearest position inside a pause, if there is one within reach; otherwise the position as it is. */
export function snapToPause(measurement: Measurement, atMs: number, reachMs: number): number {
  let nearest = Infinity;
  for (const pause of pausesIn(measurement)) {
    const room = Math.min(BREATH_MS, lengthOf(pause) / 2);
    const earliest = pause.startMs === 0 ? 0 : pause.startMs + room;
    const latest = pause.endMs === measurement.durationMs ? pause.endMs : pause.endMs - room;
    const candidate = Math.round(clamp(atMs, earliest, latest));
    if (Math.abs(candidate - atMs) < Math.abs(nearest - atMs)) nearest = candidate;
  }
  return Math.abs(nearest - atMs) <= reachMs ? nearest : atMs;
}

/** The middle of each long pause: what can go while the pause still sounds like one. */
export function spareSilence(measurement: Measurement): Stretch[] {
  if (speechIn(measurement).length === 0) return [];
  const kept = SHORTENED_PAUSE_MS / 2;
  return pausesIn(measurement)
    .filter((pause) => lengthOf(pause) >= LONG_PAUSE_MS)
    .map(({ startMs, endMs }) => ({ startMs: startMs + kept, endMs: endMs - kept }));
}

/** The cut that takes back the last sentence not yet cut: from the pause before it to the end. */
export function lastSentence(measurement: Measurement, cuts: readonly Stretch[]): Stretch | null {
  const gone = unite(cuts);
  const kept = speechIn(measurement).flatMap((stretch) => gapsIn(gone, stretch));
  const sentence = unite(kept, SENTENCE_GAP_MS).findLast((sound) => lengthOf(sound) > NOISE_MS);
  return sentence ? { startMs: Math.max(0, sentence.startMs - BREATH_MS), endMs: measurement.durationMs } : null;
}
