import { DRUM_KEYS, type Drum } from '../sources/palette';
import { BOLS, STROKES } from '../sources/tabla';
import { barsIn, DYNAMICS } from './grid';
import { swaraOf } from './melody';
import { articulate, cellsThrough, saOf, type Note, type Phrase } from './phrase';

/** Plays several phrases on one part, such as a pianist's two hands. */
export const together = (...phrases: Phrase[]): Phrase => ({
  bars: Math.max(...phrases.map(({ bars }) => bars)),
  notes: (setting) => phrases.flatMap((phrase) => phrase.notes(setting)),
});

const HITS: Record<string, number> = { X: 108, x: 86, o: 58 };
const RING_SECONDS = 3;
const OPEN_HAT_BEATS = 0.5;

/** A row per drum and a character per step: `x` hit, `X` accent, `o` ghost, `.` rest. Steps share their bar evenly. */
export const drums = (rows: Partial<Record<Drum, string>>) =>
  together(...Object.entries(rows).map(([drum, row]) => drumRow(drum as Drum, row)));

function drumRow(drum: Drum, row: string): Phrase {
  const bars = barsIn(row).map((bar) => [...bar.replace(/\s/g, '')]);
  return {
    bars: bars.length,
    notes(setting) {
      const uneven = bars.find(({ length }) => length % setting.beatsPerBar && setting.beatsPerBar % length);
      if (uneven) throw new Error(`${drum} "${uneven.join('')}" does not divide into ${setting.beatsPerBar} beats.`);
      const beats = drum === 'openHat' ? OPEN_HAT_BEATS : (RING_SECONDS * setting.bpm) / 60;
      return cellsThrough(bars.map((bar) => bar.join(' ')).join('|'), setting).map(({ text, beat }) => {
        const velocity = HITS[text];
        if (!velocity) throw new Error(`"${text}" in the ${drum} row is not x, X, o or a dot.`);
        return { beat, beats: drum === 'brushSwirl' ? 1 : beats, key: DRUM_KEYS[drum], velocity };
      });
    },
  };
}

/** Tabla strokes as they are spoken: `dha dhin [dha ge] [ti ra ki te]`. Each rings until its drum is struck again. */
export function bols(text: string, { step = 1 } = {}): Phrase {
  return {
    bars: barsIn(text).length,
    notes(setting) {
      const ringing: Partial<Record<string, Note>> = {};
      return cellsThrough(text, setting, step).flatMap((cell) => {
        const { symbol, touch } = articulate(cell);
        const strokes = BOLS.get(symbol.toLowerCase());
        if (!strokes) throw new Error(`"${symbol}" is not one of the bols ${[...BOLS.keys()].join(', ')}.`);
        return strokes.map((stroke) => {
          const { drum } = STROKES[stroke];
          const before = ringing[drum];
          if (before) before.beats = Math.min(before.beats, cell.beat - before.beat);
          return (ringing[drum] = { ...touch, beats: (1.5 * setting.bpm) / 60, key: saOf(setting), stroke });
        });
      });
    },
  };
}

const TANPURA_CYCLE_SECONDS = 4.6;
const LOWEST_TANPURA_SA = 47;

/** The tanpura's four strings in their own unhurried time: `first` (Pa, or Ma or Ni), Sa, Sa and the low Sa. */
export function drone(first = 'P'): Phrase {
  return {
    bars: 1,
    notes(setting) {
      const sa = LOWEST_TANPURA_SA + ((saOf(setting) + 120 - LOWEST_TANPURA_SA) % 12);
      const strings = [sa - 12 + swaraOf(first), sa, sa, sa - 12];
      const total = setting.bars * setting.beatsPerBar;
      const beats = (TANPURA_CYCLE_SECONDS * setting.bpm) / 60;
      const cycles = Math.max(1, Math.round(total / beats));
      return Array.from({ length: cycles }, (_, cycle) =>
        strings.map((key, string) => ({
          beat: ((cycle + string / 5) * total) / cycles,
          beats,
          key,
          velocity: DYNAMICS.mf,
        })),
      ).flat();
    },
  };
}
