import { averageLufs, dbToGain, gainToDb, integratedLufs, LEVEL_STEP_MS } from '../audio/loudness';
import { levelsOf, type Measurement } from '../audio/source';
import { speechIn } from '../audio/speech';
import { lengthOf, type Stretch } from '../audio/stretch';
import { perObject } from '../memo';
import { clamp } from '../numbers';
import { gainAt, type Curve, type GainPoint } from './curve';
import { MOST_BOOST_DB } from './levels';
import { wholeTakeLevel } from './voice-levels';

const POINT_EVERY_MS = 500;
/** Long enough to leave the stress of single words alone. */
const WINDOW_MS = 3000;
/** Anything shorter may be a breath or a knock, and is raised no more than the speech around it. */
const SHORTEST_PHRASE_MS = 700;
const MOST_LIFT_DB = 24;
const MOST_DROP_DB = -15;
const MOST_KNOCK_SHARE = 0.25;

/** A knock must not push down the words around it. What fills more of a window is a shout, and is turned down. */
function windowLufs(levels: readonly number[], knock: number): number {
  const words = levels.filter((level) => level <= knock);
  return averageLufs(words.length > levels.length * (1 - MOST_KNOCK_SHARE) ? words : levels);
}

function phrasePoints(phrase: Stretch, levels: readonly number[], lufs: number, knock: number): GainPoint[] {
  const count = Math.ceil(lengthOf(phrase) / POINT_EVERY_MS);
  const windowMs = Math.min(WINDOW_MS, lengthOf(phrase));
  return Array.from({ length: count + 1 }, (_, index) => {
    const atMs = phrase.startMs + (lengthOf(phrase) * index) / count;
    const fromMs = clamp(atMs - windowMs / 2, phrase.startMs, phrase.endMs - windowMs);
    const around = levels.slice(Math.floor(fromMs / LEVEL_STEP_MS), Math.ceil((fromMs + windowMs) / LEVEL_STEP_MS));
    return { atMs, gain: dbToGain(clamp(lufs - windowLufs(around, knock), MOST_DROP_DB, MOST_LIFT_DB)) };
  });
}

/** A curve over source time that brings each phrase to the loudness of all the words, which stays what it was. */
export const eveningCurve = perObject((source: Measurement): Curve => {
  const { lufs, knock, db } = wholeTakeLevel(source);
  const levels = levelsOf(source);
  if (lufs === null || levels.length === 0) return [];
  const phrases = speechIn(source)
    .filter((phrase) => lengthOf(phrase) > 0)
    .map((phrase) => ({
      isShort: lengthOf(phrase) < SHORTEST_PHRASE_MS,
      points: phrasePoints(phrase, levels, lufs, knock),
    }));
  const ofLongPhrases = phrases.flatMap(({ isShort, points }) => (isShort ? [] : points));
  const curve = phrases
    .flatMap(({ points }) => points)
    .map(({ atMs, gain }) => ({ atMs, gain: Math.min(gain, gainAt(ofLongPhrases, atMs)) }));
  const evened = levels
    .map((level, step) => level + gainToDb(gainAt(curve, (step + 0.5) * LEVEL_STEP_MS)))
    .filter((_, step) => levels[step]! <= knock);
  const correction = dbToGain(lufs - (integratedLufs(evened) ?? lufs));
  const highest = dbToGain(MOST_BOOST_DB - db);
  return curve.map(({ atMs, gain }) => ({ atMs, gain: Math.min(gain * correction, highest) }));
});
