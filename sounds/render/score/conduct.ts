import type { MusicCut } from '@mynah/core/library/vocabulary';
import { Random } from '../dsp/random';
import { INSTRUMENTS, type Instrument } from '../sources/palette';
import type { Played } from '../sources/player';
import { arrange, beatsPerBarOf } from './arrange';
import { clockOf, loosened, restruck, stressAt, timed, withFermata, withStruckGrace } from './perform';
import { ROLES, type Part, type Score } from './piece';

/** Room before the first beat for notes that come early. */
export const LEAD_IN_SECONDS = 0.2;

/** General MIDI's keyboards, mallets and organs come before this program, and none of them can bend a note. */
const FIRST_BENDING_PROGRAM = 22;

export interface Performance {
  /** From the first beat to the last bar line. */
  seconds: number;
  parts: { name: string; part: Part; notes: Played[] }[];
}

/** Places every note of a cut in time, with swing, slowing and a player's small inexactness. */
export function conduct(score: Score, cut: MusicCut): Performance {
  const { human = 1 } = score;
  let [start, bpm] = [LEAD_IN_SECONDS, score.bpm];
  const passages = arrange(score, cut).map(({ notes, beats, slowTo }) => {
    const clock = clockOf(start, bpm, beats, slowTo, score.swing);
    [start, bpm] = [clock(beats), bpm * slowTo];
    return { notes, clock };
  });
  const parts = Object.entries(score.parts).map(([name, part]) => {
    const random = new Random(`${score.name} ${cut} ${name}`);
    const { source, range }: Instrument = INSTRUMENTS[part.instrument];
    const canBend = typeof source === 'string' || source[1] >= FIRST_BENDING_PROGRAM;
    const notes = passages.flatMap(({ notes, clock }) =>
      (notes.get(name) ?? []).flatMap((note) => {
        const touch = human * (stressAt(note.beat, beatsPerBarOf(score)) + random.around(0.08));
        const played = canBend ? [timed(note, clock)] : withStruckGrace(note, clock);
        return played.map((each) => loosened(each, human * ROLES[part.role].looseSeconds, touch, random));
      }),
    );
    if (!range || source === 'tanpura') return { name, part, notes };
    return { name, part, notes: restruck(cut === 'bed' ? notes : notes.map((note) => withFermata(note, start))) };
  });
  return { seconds: start - LEAD_IN_SECONDS, parts: parts.filter(({ notes }) => notes.length > 0) };
}
