import { isVoice, type Segment } from '../arrangement/segment';
import { heardSourceOf } from '../arrangement/source-url';
import { sourceStretchOf, type Slot } from '../arrangement/timeline';
import { dbToGain } from '../audio/loudness';
import type { Sources } from '../audio/source';
import { speechIn } from '../audio/speech';
import { unite, within, type Stretch } from '../audio/stretch';
import { dips, steady, type Curve } from './curve';

/** Music stays down through a pause up to this long. */
const HELD_PAUSE_MS = 1500;
/** Music is fully down this long before a word and after it. */
const MARGIN_MS = 150;
const DOWN_MS = 350;
const UP_MS = 500;
const BED_DUCK_DB = -10;
/** Music that plays at full volume, such as an intro's tail, has further to go. */
const FOREGROUND_DUCK_DB = -12;

/** Where in the episode a slot speaks. */
export function speechOf({ segment, spans }: Slot, sources: Sources): Stretch[] {
  const source = heardSourceOf(segment, sources);
  if (!source || !isVoice(segment) || segment.volume === 0) return [];
  return spans.flatMap((span) => {
    const offsetMs = span.startMs - span.sourceMs;
    return within(speechIn(source), sourceStretchOf(span)).map(({ startMs, endMs }) => ({
      startMs: startMs + offsetMs,
      endMs: endMs + offsetMs,
    }));
  });
}

/** How a segment makes way for speech. */
export type Ducking = (segment: Segment) => Curve;

export function duckingFor(speech: readonly Stretch[]): Ducking {
  const held = unite(speech, HELD_PAUSE_MS).map(({ startMs, endMs }) => ({
    startMs: startMs - MARGIN_MS,
    endMs: endMs + MARGIN_MS,
  }));
  const bed = dips(held, dbToGain(BED_DUCK_DB), DOWN_MS, UP_MS);
  const foreground = dips(held, dbToGain(FOREGROUND_DUCK_DB), DOWN_MS, UP_MS);
  const ambience = steady(dbToGain(BED_DUCK_DB));
  return (segment) => {
    if (segment.kind === 'music') return segment.bed ? bed : foreground;
    return segment.bed ? ambience : [];
  };
}
