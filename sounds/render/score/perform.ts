import { clamp } from '@mynah/core/numbers';
import { eased, readerOf, sine, type Point } from '../dsp/curve';
import type { Random } from '../dsp/random';
import type { Played } from '../sources/player';
import type { Note } from './phrase';
import type { Settings } from './piece';

/** Turns a section's beats into seconds. */
export type Clock = (beat: number) => number;

const GLIDE_SECONDS = 0.2;
const GRACE_SECONDS = 0.07;
const VIBRATO = { hz: 5.3, semitones: 0.18, riseSeconds: 0.5 };
const GAMAKA_HZ = 3.6;
const FERMATA_SECONDS = 3.5;

function swung(beat: number, swing: Settings['swing']): number {
  if (!swing) return beat;
  const pair = 2 * swing.step;
  const share = (beat % pair) / pair;
  const moved = share < 0.5 ? 2 * share * swing.ratio : 1 - 2 * (1 - share) * (1 - swing.ratio);
  return beat + (moved - share) * pair;
}

/** Beats lengthen evenly through a section that slows, and keep their last length after it. */
export function clockOf(start: number, bpm: number, beats: number, slowTo: number, swing?: Settings['swing']): Clock {
  const growth = 1 / slowTo - 1;
  return (written) => {
    const beat = swung(written, swing);
    const inside = Math.min(beat, beats);
    return start + (60 / bpm) * (inside + (growth * inside ** 2) / (2 * beats) + (beat - inside) / slowTo);
  };
}

/** A slide leaves one pitch shortly before the next is due, so that it arrives on time. */
function pitchPath({ grace, glides = [] }: Note, secondsAt: Clock): Point[] {
  const path: Point[] = [[0, grace ?? 0]];
  if (grace) path.push([GRACE_SECONDS / 2, grace], [GRACE_SECONDS * 1.5, 0]);
  for (const [beat, semitones] of glides) {
    const [since, pitch] = path.at(-1)!;
    const due = Math.max(secondsAt(beat), since + 0.02);
    const travel = Math.min(GLIDE_SECONDS * Math.sqrt(Math.abs(semitones - pitch) / 2), (due - since) * 0.7);
    path.push([due - travel * 0.75, pitch], [due + travel * 0.25, semitones]);
  }
  return path;
}

function bendOf(note: Note, secondsAt: Clock): Played['bend'] {
  if (!note.grace && !note.glides?.length && !note.shakes) return undefined;
  const pathAt = readerOf(pitchPath(note, secondsAt), eased);
  const shakes = (note.shakes ?? []).map(({ from, to, reach }) => ({
    from: secondsAt(from),
    to: secondsAt(to),
    reach,
  }));
  return (seconds) => {
    const shake = shakes.find(({ from, to }) => from <= seconds && seconds < to);
    if (!shake) return pathAt(seconds);
    const [elapsed, length] = [seconds - shake.from, shake.to - shake.from];
    if (shake.reach === 'vibrato') {
      const depth = Math.min(1, elapsed / VIBRATO.riseSeconds, (length - elapsed) / 0.05);
      return pathAt(seconds) + VIBRATO.semitones * depth * sine(VIBRATO.hz, elapsed);
    }
    const swings = Math.max(1, Math.round(length * GAMAKA_HZ));
    return pathAt(seconds) + shake.reach * sine(swings / length / 2, elapsed) ** 4;
  };
}

/** A note exactly as written. */
export function timed(note: Note, clock: Clock): Played {
  const { key, velocity, stroke, swells, lateSeconds = 0 } = note;
  const secondsAt: Clock = (beats) => clock(note.beat + beats) - clock(note.beat);
  const seconds = Math.max(0.02, secondsAt(note.beats) - lateSeconds);
  return { at: clock(note.beat) + lateSeconds, seconds, key, velocity, stroke, swells, bend: bendOf(note, secondsAt) };
}

/** An instrument that cannot bend strikes its grace note just before the beat. */
export function withStruckGrace(note: Note, clock: Clock): Played[] {
  const main = timed({ ...note, grace: undefined }, clock);
  if (!note.grace) return [main];
  const grace = { at: main.at - GRACE_SECONDS, seconds: GRACE_SECONDS, key: note.key + note.grace };
  return [{ ...grace, velocity: note.velocity * 0.75 }, main];
}

/** Leans on the first beat of a bar, and lightens the notes between beats. */
export function stressAt(beat: number, beatsPerBar: number): number {
  if (Math.abs(beat - Math.round(beat)) > 0.01) return -0.05;
  return Math.round(beat) % beatsPerBar === 0 ? 0.05 : 0;
}

export function loosened(note: Played, seconds: number, touch: number, random: Random): Played {
  const velocity = clamp(note.velocity * (1 + touch), 10, 127);
  return { ...note, at: note.at + random.around(seconds), velocity };
}

/** A note that lasts to the final bar line rings on through the cut's tail. */
export const withFermata = (note: Played, end: number): Played =>
  note.at + note.seconds > end - GRACE_SECONDS / 2
    ? { ...note, seconds: Math.max(note.seconds, FERMATA_SECONDS) }
    : note;

/** A string or key that is played again stops its earlier note. */
export function restruck(notes: readonly Played[]): Played[] {
  const nextAt = new Map<number, number>();
  return notes
    .toSorted((a, b) => b.at - a.at)
    .map((note) => {
      const seconds = Math.min(note.seconds, (nextAt.get(note.key) ?? Infinity) - note.at);
      nextAt.set(note.key, note.at);
      return seconds < GRACE_SECONDS ? note : { ...note, seconds };
    })
    .reverse();
}
