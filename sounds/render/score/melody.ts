import type { Point } from '../dsp/curve';
import { barsIn } from './grid';
import { chordIndexAt, pitchClass } from './harmony';
import { articulate, cellsThrough, keyOf, saOf, type Note, type Phrase, type Setting } from './phrase';

interface MelodyOptions {
  /** Beats per step: 1 unless given. */
  step?: number;
  octave?: number;
  /** Holds each note until the chord changes, as a sustain pedal does. */
  pedal?: boolean;
}

const SWARAS = 'SrRgGmMPdDnN';

/** Semitones above Sa. Lower case is komal, `m` is shuddha Ma and `M` tivra; `'` is an octave up and `,` one down. */
export function swaraOf(name: string): number {
  if (!/^[SrRgGmMPdDnN]('*|,*)$/.test(name)) throw new Error(`"${name}" is not a swara such as S, g, P, or R'.`);
  return SWARAS.indexOf(name[0]!) + 12 * (name.length - 1) * (name.endsWith(',') ? -1 : 1);
}

/**
 * A line in note names: `C4+E4` sounds together, `(D4)E4` has a grace note, `C4>E4` slides within its step, and `>E4`
 * slides on from the note before with no new attack.
 */
export const melody = (text: string, options: MelodyOptions = {}) => line(text, options, keyOf);

/** The same as `melody`, in swaras above the piece's `sa`. */
export const sargam = (text: string, options: MelodyOptions = {}) =>
  line(text, options, (name, setting) => saOf(setting) + swaraOf(name));

function line(text: string, options: MelodyOptions, read: (name: string, setting: Setting) => number): Phrase {
  const { step = 1, octave = 0, pedal = false } = options;
  const bars = barsIn(text).length;
  return {
    bars,
    notes(setting) {
      if (setting.bars % bars !== 0)
        throw new Error(`A line of ${bars} bars does not fit a section of ${setting.bars}.`);
      const keyNamed = (name: string) => read(name, setting) + 12 * octave;
      const notes: Note[] = [];
      for (const { symbol, marks, touch } of cellsThrough(text, setting, step).map(articulate)) {
        for (const voice of symbol.split('+')) {
          const [, grace, slur, path] = /^(?:\((.+)\))?(>)?(.*)$/.exec(voice)!;
          const keys = path!.split('>').map(keyNamed);
          if (!slur) notes.push({ ...touch, key: keys[0]! });
          const note = notes.at(-1);
          if (!note) throw new Error(`"${voice}" has no note to slide from.`);
          if (grace) note.grace = keyNamed(grace) - note.key;
          const from = touch.beat - note.beat;
          note.beats = note.writtenBeats = from + touch.beats;
          const stops = keys.map((key, stop): Point => [from + (touch.beats * stop) / keys.length, key - note.key]);
          note.glides = [...(note.glides ?? []), ...stops.slice(slur ? 0 : 1)];
          if (!marks.includes('~')) continue;
          const reach = marks.includes('~~') ? gamakaReach(keys.at(-1)!, setting) : 'vibrato';
          note.shakes = [...(note.shakes ?? []), { from: stops.at(-1)![0], to: note.beats, reach }];
        }
      }
      return pedal ? notes.map((note) => pedalled(note, setting)) : notes;
    },
  };
}

/** A gamaka swings to the raga's next note up, where that is within a tone. */
function gamakaReach(key: number, { sa, scale }: Setting): number {
  if (sa === undefined || !scale) return 1;
  return [1, 2].find((step) => scale.includes(pitchClass(key + step - sa))) ?? 0.6;
}

function pedalled(note: Note, { harmony }: Setting): Note {
  const chord = harmony[chordIndexAt(harmony, note.beat)]!;
  return { ...note, beats: Math.max(note.beats, chord.beat + chord.beats - note.beat) };
}
