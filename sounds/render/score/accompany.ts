import { barsIn } from './grid';
import { chordIndexAt, leadVoices, pitchClass, type Harmony } from './harmony';
import { articulate, cellsThrough, keyOf, type Phrase } from './phrase';

interface AccompanyOptions {
  /** Beats per step: 1 unless given. */
  step?: number;
  /** The middle of the voicing: C4 unless given. */
  around?: string;
  /** Notes in the voicing: 4 unless given. */
  voices?: number;
  /** Bass notes lie in the octave from this one: E1 on a bass, otherwise E2, unless given. */
  bassFrom?: string;
  /** Lets each note ring until the chord changes, as a sustain pedal or an open string does. */
  pedal?: boolean;
  /** Seconds from one string of a strum to the next. */
  strumSeconds?: number;
}

interface Hand {
  chord: Harmony;
  voicing: readonly number[];
  bass: number;
  nextBass: number;
  lowest: number;
}

/** Below this a bass note is a rumble, and a phone does not play it at all. */
const LOWEST_CLEAR_BASS = keyOf('E1');

const above = (key: number, tone: number) => key + pitchClass(tone - key);

/** The first of these degrees that the chord has, above its bass. The root stands in for one that is in the bass. */
function degreeAbove({ chord, bass }: Hand, ...degrees: number[]): number {
  const tone = degrees.map((degree) => chord.tones.get(degree)).find((found) => found !== undefined);
  return above(bass + 1, tone === undefined || tone === chord.bass ? chord.root : tone);
}

const SYMBOLS: Record<string, (hand: Hand) => readonly number[]> = {
  X: ({ voicing }) => voicing,
  D: ({ voicing }) => voicing,
  U: ({ voicing }) => voicing.slice(-3).reverse(),
  B: ({ bass }) => [bass],
  O: ({ bass }) => [bass + 12],
  T: (hand) => [degreeAbove(hand, 3, 4, 2)],
  F: (hand) => [degreeAbove(hand, 5)],
  S: (hand) => [degreeAbove(hand, 7, 6)],
  L: (hand) => [degreeAbove(hand, 5) - (degreeAbove(hand, 5) - 12 >= hand.lowest ? 12 : 0)],
  A: ({ nextBass, lowest }) => [nextBass > lowest ? nextBass - 1 : nextBass + 1],
};

function keysOf(symbol: string, hand: Hand): readonly number[] {
  if (/^[1-9]$/.test(symbol)) {
    const [voice, { length }] = [Number(symbol) - 1, hand.voicing];
    return [hand.voicing[voice % length]! + 12 * Math.floor(voice / length)];
  }
  const keys = SYMBOLS[symbol]?.(hand);
  if (!keys) throw new Error(`"${symbol}" is not one of 1-9, ${Object.keys(SYMBOLS).join(', ')}.`);
  return keys;
}

/**
 * A pattern that follows the section's chords. `1`–`9` are the voicing's notes from the bottom, `X` all of them, `D`
 * and `U` strums. `B` is the bass, with `T`, `F`, `S` and `O` its third, fifth, seventh and octave, `L` the fifth below
 * and `A` the semitone that leads to the next bass. `^` before a symbol takes it from the coming chord.
 */
export function accompany(text: string, options: AccompanyOptions = {}): Phrase {
  const { step = 1, around = 'C4', voices = 4, pedal = false, strumSeconds = 0.012 } = options;
  return {
    bars: barsIn(text).length,
    notes(setting) {
      const { harmony, instrument } = setting;
      const [deepest = 0, highest = 127] = instrument.range?.map(keyOf) ?? [];
      const lowest = Math.max(deepest, Math.min(LOWEST_CLEAR_BASS, keyOf(options.bassFrom ?? 'E1')));
      const bassFrom = Math.max(lowest, keyOf(options.bassFrom ?? (highest <= keyOf('F4') ? 'E1' : 'E2')));
      const voicings = leadVoices(harmony, keyOf(around), voices, [lowest, highest]);
      const bassOf = (index: number) => above(bassFrom, harmony[index % harmony.length]!.bass);
      return cellsThrough(text, setting, step).flatMap((cell) => {
        const { symbol, touch, isShort } = articulate(cell);
        const ahead = symbol.startsWith('^') ? 1 : 0;
        const index = Math.min(chordIndexAt(harmony, cell.beat) + ahead, harmony.length - 1);
        const chord = harmony[index]!;
        const hand = { chord, voicing: voicings[index]!, bass: bassOf(index), nextBass: bassOf(index + 1), lowest };
        const untilChange = chord.beat + chord.beats - cell.beat;
        const beats = pedal && !isShort ? untilChange : Math.min(touch.beats, untilChange);
        const velocity = touch.velocity * (symbol.includes('U') ? 0.84 : 1);
        const spacing = /[DU]/.test(symbol) ? strumSeconds : 0;
        const names = symbol.slice(ahead).split('+');
        const keys = new Set(names.flatMap((name) => keysOf(name, hand)));
        return [...keys].map((key, string) => ({ ...touch, key, beats, velocity, lateSeconds: string * spacing }));
      });
    },
  };
}

/** Holds each of the section's chords, or with `symbol` any part of it (`B`, `B+X`, `X<`), for as long as it lasts. */
export function sustain(symbol = 'X', options: Omit<AccompanyOptions, 'step' | 'pedal'> = {}): Phrase {
  return {
    bars: 1,
    notes(setting) {
      const { harmony, bars, beatsPerBar } = setting;
      chordIndexAt(harmony, 0);
      const text = harmony.map(({ beats }) => `${symbol}:${beats}`).join(' ');
      return accompany(text, options).notes({ ...setting, bars: 1, beatsPerBar: bars * beatsPerBar });
    },
  };
}
