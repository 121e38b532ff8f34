import { isInSequence, isVoice, type Arrangement, type Segment } from '../arrangement/segment';
import { sourceIdOf } from '../arrangement/source-url';
import { keptStretches, type Slot } from '../arrangement/timeline';
import type { Measurement } from '../audio/source';
import { lengthOf, unite, type Stretch } from '../audio/stretch';
import { sum } from '../numbers';
import { levellingDb, musicLufsBeside } from './levels';
import { wholeTakeLevel, wordLevelOf } from './voice-levels';

/** An edit changes what is kept of one take at most, so each remembers its last answer. */
const lastAnswers = new WeakMap<Measurement, { kept: string; db: number }>();

function rememberedDb(source: Measurement, stretches: readonly Stretch[]): number {
  const kept = JSON.stringify(stretches);
  const last = lastAnswers.get(source);
  const db = last?.kept === kept ? last.db : wordLevelOf(source, stretches).db;
  lastAnswers.set(source, { kept, db });
  return db;
}

/** The change, in dB, that brings a segment to the level of its kind. */
type Levelling = (segment: Segment, source: Measurement) => number;

/** All the parts of one take share a level, so that a split changes nothing. */
function voiceLevelling(voices: Arrangement): Levelling {
  const parts = new Map<string | undefined, Segment[]>();
  for (const segment of voices) {
    const id = sourceIdOf(segment.sourceUrl);
    parts.set(id, [...(parts.get(id) ?? []), segment]);
  }
  const answers = new Map<Measurement, number>();
  return (segment, source) => {
    if (segment.evenVoices) return wholeTakeLevel(source).db;
    if (!answers.has(source)) {
      const kept = unite(parts.get(sourceIdOf(segment.sourceUrl))!.flatMap(keptStretches));
      answers.set(source, rememberedDb(source, kept));
    }
    return answers.get(source)!;
  };
}

export function levellingFor(segments: Arrangement, sequence: readonly Slot[], speech: readonly Stretch[]): Levelling {
  const ofVoice = voiceLevelling(segments.filter(isVoice));
  const music = sequence.filter(({ segment }) => !isVoice(segment));
  const musicLufs = musicLufsBeside(sum(speech.map(lengthOf)), sum(music.map(lengthOf)));
  return (segment, source) => {
    if (isVoice(segment)) return ofVoice(segment, source);
    return levellingDb(segment, source, isInSequence(segment) ? musicLufs : undefined);
  };
}
