import { MUSIC_CUTS } from '@mynah/core/library/vocabulary';
import { Note as Pitch } from 'tonal';
import { arrange, beatsPerBarOf, tuningOf } from './arrange';
import { TINY } from './grid';
import { pitchClass, type Harmony } from './harmony';
import type { Note } from './phrase';
import type { Score } from './piece';

/** A clash that is no longer than a beat, or than this, is heard as a passing note. */
const PASSING_SECONDS = 0.5;

type Held = Pick<Note, 'beat' | 'beats' | 'key'>;

/** Each pitch that a note touches, with the time it stays there. */
function pitchesOf({ beat, beats, key, grace, glides = [] }: Note): Held[] {
  const stops = [...(grace ? [[0, grace] as const] : []), [0, 0] as const, ...glides];
  return stops.map(([from, semitones], index) => ({
    beat: beat + from,
    beats: (stops[index + 1]?.[0] ?? beats) - from,
    key: key + semitones,
  }));
}

/** A semitone above a chord tone, or the minor form of the chord's major third or seventh. */
function clashes(key: number, { tones, root, bass }: Harmony): boolean {
  const has = (other: number) => [bass, ...tones.values()].includes(pitchClass(other));
  return !has(key) && (has(key - 1) || ([3, 10].includes(pitchClass(key - root)) && has(key + 1)));
}

const sharedBeats = (a: Held, b: Harmony) => Math.min(a.beat + a.beats, b.beat + b.beats) - Math.max(a.beat, b.beat);

/** Slips that a listener would hear: held notes that fight the chord, and notes outside the raga. */
export function proofread(score: Score): string[] {
  const { sa = 0, scale } = tuningOf(score);
  const passingBeats = Math.max(1, (PASSING_SECONDS * score.bpm) / 60) + TINY;
  const faultOf = (held: Held, harmony: readonly Harmony[]) => {
    if (scale && !scale.includes(pitchClass(held.key - sa))) return 'is outside the raga';
    const chord = harmony.find((each) => sharedBeats(held, each) > passingBeats && clashes(held.key, each));
    return chord && `is held a semitone off ${chord.symbol}`;
  };
  return MUSIC_CUTS.flatMap((cut) => arrange(score, cut)).flatMap(({ label, harmony, notes }) =>
    [...notes].flatMap(([part, line]) =>
      line
        .flatMap((note) => (note.writtenBeats ? pitchesOf({ ...note, beats: note.writtenBeats }) : []))
        .flatMap((held) => {
          const fault = faultOf(held, harmony);
          const bar = Math.floor(held.beat / beatsPerBarOf(score) + TINY) + 1;
          return fault ? `${label}, ${part}, bar ${bar}: ${Pitch.fromMidi(held.key)} ${fault}` : [];
        }),
    ),
  );
}
