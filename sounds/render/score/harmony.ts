import { sum } from '@mynah/core/numbers';
import { Chord, Interval, Note as Pitch } from 'tonal';
import { readGrid, TINY } from './grid';

/** A chord and the beats that it sounds for. Pitches are classes from 0 (C) to 11. */
export interface Harmony {
  symbol: string;
  beat: number;
  beats: number;
  root: number;
  bass: number;
  /** By degree: 1 is the root, 3 the third, 9 the ninth. */
  tones: ReadonlyMap<number, number>;
}

export const pitchClass = (key: number) => ((key % 12) + 12) % 12;

export function readChords(text: string, beatsPerBar: number): Harmony[] {
  return readGrid(text, beatsPerBar).map(({ text: symbol, beat, beats }) => {
    const [name, over] = symbol.split(/\/(?=[A-G][#b]?$)/);
    const { tonic, intervals } = Chord.get(name!);
    if (!tonic) throw new Error(`"${symbol}" is not a chord.`);
    const root = Pitch.chroma(tonic);
    const tones = new Map(intervals.map((step) => [Interval.num(step), pitchClass(root + Interval.semitones(step))]));
    return { symbol, beat, beats, root, bass: over ? Pitch.chroma(over) : root, tones };
  });
}

export function chordIndexAt(harmony: readonly Harmony[], beat: number): number {
  const index = harmony.findLastIndex((chord) => chord.beat <= beat + TINY);
  if (index < 0) throw new Error('This phrase needs the section to have `chords`.');
  return index;
}

/** When there are fewer voices than tones, those that give the chord its colour are kept. */
const DEGREES_BY_WEIGHT = [3, 4, 2, 7, 6, 13, 11, 9, 1, 5];
/** These blur the bass if they lie at the bottom of a voicing. */
const EXTENSIONS = [9, 11, 13];
const REACH = 10;

function essentialTones({ tones, root }: Harmony, voices: number): number[] {
  const hasAlteredFifth = tones.has(5) && tones.get(5) !== pitchClass(root + 7);
  const degrees = new Set(hasAlteredFifth ? [3, 5, ...DEGREES_BY_WEIGHT] : DEGREES_BY_WEIGHT);
  // A chord of five or more tones is clearer with its root left to the bass.
  if (tones.size >= 5) for (const degree of hasAlteredFifth ? [1] : [1, 5]) degrees.delete(degree);
  return [...degrees].flatMap((degree) => tones.get(degree) ?? []).slice(0, voices);
}

function choices(keys: readonly number[], count: number): number[][] {
  if (count === 0) return [[]];
  return keys.flatMap((key, index) => choices(keys.slice(index + 1), count - 1).map((rest) => [key, ...rest]));
}

/** Close intervals are muddy low down, a semitone is harsh on top, a minor ninth anywhere, and wide gaps are hollow. */
function roughness(keys: readonly number[]): number {
  const gaps = keys.slice(1).map((key, below) => {
    const gap = key - keys[below]!;
    const isMuddy = (gap <= 2 && key < 57) || (gap <= 4 && key < 50);
    const harshness = gap === 1 ? (key === keys.at(-1) ? 14 : 4) : 0;
    return (isMuddy ? 10 : 0) + harshness + (keys.includes(key - 13) ? 12 : 0) + Math.max(0, gap - 7) * 2;
  });
  const clusters = keys.filter((key, index) => index >= 2 && key - keys[index - 2]! <= 4);
  return sum(gaps) + 8 * clusters.length;
}

/** Voices each chord near `centre`, moving every voice as little as it can from the chord before. */
export function leadVoices(harmony: readonly Harmony[], centre: number, voices: number, range: readonly number[]) {
  const [lowest = 0, highest = 127] = range;
  const reach = REACH + 2 * Math.max(0, voices - 4);
  const from = Math.max(lowest, Math.min(centre - reach, highest - 2 * reach));
  const window = Array.from({ length: 2 * reach + 1 }, (_, offset) => from + offset);
  let previous: number[] | undefined;
  return harmony.map((chord) => {
    const tones = [...chord.tones.values()];
    const essential = essentialTones(chord, voices);
    const cost = (keys: number[]) =>
      roughness(keys) +
      8 * (voices - new Set(keys.map(pitchClass)).size) +
      (EXTENSIONS.some((degree) => chord.tones.get(degree) === pitchClass(keys[0]!)) ? 8 : 0) +
      1.5 * Math.abs(sum(keys) / voices - centre) +
      sum(keys.map((key, voice) => Math.abs(key - (previous?.[voice] ?? key)))) +
      100 * essential.filter((tone) => !keys.some((key) => pitchClass(key) === tone)).length;
    const playable = window.filter((key) => tones.includes(pitchClass(key)));
    if (playable.length < voices) throw new Error(`${chord.symbol} has too few notes for ${voices} voices.`);
    previous = choices(playable, voices).reduce((best, keys) => (cost(keys) < cost(best) ? keys : best));
    return previous;
  });
}
