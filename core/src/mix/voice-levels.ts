import { integratedLufs, LEVEL_STEP_MS } from '../audio/loudness';
import { levelsOf, type Measurement } from '../audio/source';
import { speechIn } from '../audio/speech';
import { within, type Stretch } from '../audio/stretch';
import { perObject } from '../memo';
import { clamp } from '../numbers';
import { levellingDb, voiceLevellingDb } from './levels';

/** Less speech than this may be a breath or the room alone, which must not be raised to the level of a voice. */
const LEAST_SPEECH_STEPS = 1500 / LEVEL_STEP_MS;
/** A knock stands this far above even the loudest words. */
const KNOCK_DB = 10;
/** A smaller difference is not heard, so ordinary edits leave a take's level as it is. */
const NOTICEABLE_DB = 0.5;

function stepsOf(stretches: readonly Stretch[], count: number): number[] {
  const steps: number[] = [];
  for (const { startMs, endMs } of stretches) {
    const end = Math.min(Math.floor(endMs / LEVEL_STEP_MS), count);
    for (let step = Math.ceil(startMs / LEVEL_STEP_MS); step < end; step++) steps.push(step);
  }
  return steps;
}

/** Above this level a sound is a knock. They are rare: a second in all, more in a long take and less in a short one. */
function knockLufs(speechLevels: number[]): number {
  const mostKnocks = Math.floor(clamp(1000 / LEVEL_STEP_MS, speechLevels.length / 100, speechLevels.length / 4));
  const rising = Float32Array.from(speechLevels).sort();
  return rising[rising.length - 1 - mostKnocks]! + KNOCK_DB;
}

interface WordLevel {
  /** Null for silence. */
  lufs: number | null;
  /** A step that is louder than this does not count. */
  knock: number;
  /** The change that brings the words to the level of a voice. */
  db: number;
}

/** Levels a take by the words that are kept. What was cut away, and a clap or a bump of the microphone, do not count. */
export function wordLevelOf(source: Measurement, kept: readonly Stretch[]): WordLevel {
  const asMeasured = { lufs: source.lufs, knock: Infinity, db: levellingDb({ kind: 'recording' }, source) };
  const levels = levelsOf(source);
  const levelAt = (step: number) => levels[step]!;
  const speech = stepsOf(
    kept.flatMap((stretch) => within(speechIn(source), stretch)),
    levels.length,
  );
  if (speech.length < LEAST_SPEECH_STEPS) return asMeasured;
  const knock = knockLufs(speech.map(levelAt));
  const steps = stepsOf(kept, levels.length).filter((step) => levelAt(step) <= knock);
  const lufs = integratedLufs(steps.map(levelAt));
  if (lufs === null || source.lufs === null || Math.abs(lufs - source.lufs) < NOTICEABLE_DB) return asMeasured;
  return { lufs, knock, db: voiceLevellingDb(source, lufs, steps) };
}

/** For evening out, which works on all of a take whatever is kept of it. */
export const wholeTakeLevel = perObject((source: Measurement) =>
  wordLevelOf(source, [{ startMs: 0, endMs: source.durationMs }]),
);
