import type { MusicCut } from '@mynah/core/library/vocabulary';
import { Note as Pitch } from 'tonal';
import { straight } from '../dsp/curve';
import { INSTRUMENTS, type Instrument } from '../sources/palette';
import { barsIn, DYNAMICS, velocityOf } from './grid';
import { readChords, type Harmony } from './harmony';
import { swaraOf } from './melody';
import { keyOf, type Note, type Phrase, type Setting } from './phrase';
import type { Directions, Score } from './piece';

/** A section with its phrases worked out into notes. */
export interface Passage {
  label: string;
  beats: number;
  slowTo: number;
  harmony: readonly Harmony[];
  notes: ReadonlyMap<string, readonly Note[]>;
}

export const beatsPerBarOf = (score: Score) => score.beatsPerBar ?? 4;

export const tuningOf = ({ sa, raga }: Score): Pick<Setting, 'sa' | 'scale'> => ({
  sa: sa === undefined ? undefined : keyOf(sa),
  scale: raga?.split(' ').map(swaraOf),
});

function at<T>(place: string, work: () => T): T {
  try {
    return work();
  } catch (cause) {
    throw new Error(`${place}: ${(cause as Error).message}`, { cause });
  }
}

export function arrange(score: Score, cut: MusicCut): Passage[] {
  return score[cut].map((section, index) => {
    const label = `${cut} section ${index + 1}`;
    if (cut === 'bed' && section.slowTo) throw new Error(`${label}: A bed keeps one tempo.`);
    return { label, ...at(label, () => workOut(score, section)) };
  });
}

function workOut(score: Score, { chords, bars: stated, dynamic = 'mf', slowTo = 1, ...rest }: Directions) {
  const phrases = Object.entries<Phrase | undefined>(rest).flatMap(([name, phrase]) =>
    phrase ? { name, phrase } : [],
  );
  const beatsPerBar = beatsPerBarOf(score);
  const bars = chords ? barsIn(chords).length : (stated ?? Math.max(...phrases.map(({ phrase }) => phrase.bars)));
  const beats = bars * beatsPerBar;
  const harmony = readChords(chords ?? '', beatsPerBar);
  const [from, to = from] = dynamic.split(' ').map((mark) => velocityOf(mark) / DYNAMICS.mf);
  const play = (name: string, phrase: Phrase) => {
    const part = score.parts[name];
    if (!part) throw new Error('The piece has no such part.');
    const instrument: Instrument = INSTRUMENTS[part.instrument];
    const notes = phrase.notes({ bars, beatsPerBar, harmony, instrument, bpm: score.bpm, ...tuningOf(score) });
    requireInRange(notes, instrument);
    return notes.map((note) => ({ ...note, velocity: note.velocity * straight(from!, to!, note.beat / beats) }));
  };
  const notes = new Map(phrases.map(({ name, phrase }) => [name, at(name, () => play(name, phrase))]));
  return { beats, slowTo, harmony, notes };
}

function requireInRange(notes: readonly Note[], { range }: Instrument) {
  if (!range) return;
  const stray = notes.find(({ key }) => key < keyOf(range[0]) || key > keyOf(range[1]));
  if (stray) throw new Error(`${Pitch.fromMidi(stray.key)} is outside the instrument's range, ${range.join(' to ')}.`);
}
