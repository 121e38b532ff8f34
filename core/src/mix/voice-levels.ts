import { isVoice, type Arrangement, type Segment } from '../arrangement/segment';
import { sourceIdOf } from '../arrangement/source-url';
import { keptStretches } from '../arrangement/timeline';
import { integratedLufs, LEVEL_STEP_MS } from '../audio/loudness';
import { levelsOf, type Measurement } from '../audio/source';
import { speechIn } from '../audio/speech';
import { unite, within, type Stretch } from '../audio/stretch';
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

/** Levels a take by the words that are kept. What was cut away, and a clap or a bump of the microphone, do not count. */
function heardLevellingDb(source: Measurement, kept: readonly Stretch[]): number | undefined {
  const levels = levelsOf(source);
  const levelAt = (step: number) => levels[step]!;
  const speech = stepsOf(
    kept.flatMap((stretch) => within(speechIn(source), stretch)),
    levels.length,
  );
  if (speech.length < LEAST_SPEECH_STEPS) return undefined;
  const knock = knockLufs(speech.map(levelAt));
  const steps = stepsOf(kept, levels.length).filter((step) => levelAt(step) <= knock);
  const lufs = integratedLufs(steps.map(levelAt));
  if (lufs === null || source.lufs === null || Math.abs(lufs - source.lufs) < NOTICEABLE_DB) return undefined;
  return voiceLevellingDb(source, lufs, steps);
}

/** An edit changes what is kept of one take at most, so each remembers its last answer. */
const lastAnswers = new WeakMap<Measurement, { kept: string; db: number | undefined }>();

function rememberedDb(source: Measurement, stretches: readonly Stretch[]): number | undefined {
  const kept = JSON.stringify(stretches);
  const last = lastAnswers.get(source);
  const db = last?.kept === kept ? last.db : heardLevellingDb(source, stretches);
  lastAnswers.set(source, { kept, db });
  return db;
}

/** The change, in dB, that brings a segment to the level of its kind. */
export type Levelling = (segment: Segment, source: Measurement) => number;

/** All the parts of one take share a level, so that a split changes nothing. */
export function levellingFor(segments: Arrangement): Levelling {
  const parts = new Map<string | undefined, Segment[]>();
  for (const segment of segments.filter(isVoice)) {
    const id = sourceIdOf(segment.sourceUrl);
    parts.set(id, [...(parts.get(id) ?? []), segment]);
  }
  const answers = new Map<Measurement, number | undefined>();
  return (segment, source) => {
    // Evening out has already brought each phrase to the loudness of the whole take.
    if (!isVoice(segment) || segment.evenVoices) return levellingDb(segment, source);
    if (!answers.has(source)) {
      const kept = unite(parts.get(sourceIdOf(segment.sourceUrl))!.flatMap(keptStretches));
      answers.set(source, rememberedDb(source, kept));
    }
    return answers.get(source) ?? levellingDb(segment, source);
  };
}
