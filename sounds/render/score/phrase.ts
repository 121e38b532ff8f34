import { Note as Pitch } from 'tonal';
import type { Point } from '../dsp/curve';
import type { Instrument } from '../sources/palette';
import type { Stroke } from '../sources/tabla';
import { barsIn, readGrid, TINY, type Cell } from './grid';
import type { Harmony } from './harmony';

/** A written note, in beats from the start of its section. */
export interface Note {
  beat: number;
  beats: number;
  key: number;
  velocity: number;
  stroke?: Stroke;
  /** The pitches that it slides to, as [beats into the note, semitones from the key]. */
  glides?: Point[];
  /** Semitones from the key that it is flicked from. */
  grace?: number;
  /** Stretches of vibrato, or of the wide oscillation of a gamaka, in beats into the note. */
  shakes?: { from: number; to: number; reach: 'vibrato' | number }[];
  swells?: boolean;
  /** How long after its beat a string of a strum sounds. */
  lateSeconds?: number;
  /** Its length without the pedal. Only a note whose pitch was written out, and so can be wrong, has one. */
  writtenBeats?: number;
}

/** What a phrase knows of the section that it is played in. */
export interface Setting {
  bars: number;
  beatsPerBar: number;
  harmony: readonly Harmony[];
  instrument: Instrument;
  bpm: number;
  sa?: number;
  /** The raga's notes, in semitones above Sa. */
  scale?: readonly number[];
}

/** What one part plays in a section. It repeats until the section is full. */
export interface Phrase {
  bars: number;
  notes(setting: Setting): Note[];
}

export function keyOf(name: string): number {
  const key = /^[A-G]/.test(name) ? Pitch.midi(name) : null;
  if (key === null) throw new Error(`"${name}" is not a note such as C4 or F#3.`);
  return key;
}

export function saOf({ sa }: Setting): number {
  if (sa === undefined) throw new Error('Sargam, bols and the tanpura need the piece to name its `sa`.');
  return sa;
}

/** The text's cells, repeated until the section ends. */
export function cellsThrough(text: string, { bars, beatsPerBar }: Setting, step?: number): Cell[] {
  const own = barsIn(text).length;
  const cells = readGrid(text, beatsPerBar, step);
  const repeats = Array.from({ length: Math.ceil(bars / own) }, (_, repeat) =>
    cells.map((cell) => ({ ...cell, beat: cell.beat + repeat * own * beatsPerBar })),
  );
  return repeats.flat().filter(({ beat }) => beat < bars * beatsPerBar - TINY);
}

/** Splits off the marks that follow a symbol: `!` accent, `?` soft, `*` staccato, `<` swell, `~` and `~~` shakes. */
export function articulate({ text, beat, beats, velocity }: Cell) {
  const symbol = text.replace(/[!?*<~]+$/, '');
  const marks = text.slice(symbol.length);
  const isShort = marks.includes('*');
  const touch = {
    beat,
    beats: isShort ? Math.min(beats / 2, 0.4) : beats,
    velocity: velocity * (marks.includes('!') ? 1.18 : 1) * (marks.includes('?') ? 0.72 : 1),
    swells: marks.includes('<'),
  };
  return { symbol, marks, isShort, touch };
}
