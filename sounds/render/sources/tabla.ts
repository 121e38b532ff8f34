import { dbToGain } from '@mynah/core/audio/loudness';
import { dying, shaped } from '../dsp/curve';
import { audibleRange, peakOf } from '../dsp/measure';
import { excerpt, scaled, toSamples, type Stereo } from '../dsp/stereo';
import { semitonesToRatio, varispeed } from '../dsp/varispeed';
import { recording } from './samples';

/** The right drum (dayan) is tuned to the piece; the left (bayan) is the bass. */
export const STROKES = {
  na: { drum: 'dayan', takes: ['na'], db: 0 },
  shortNa: { drum: 'dayan', takes: ['na_s'], db: 0 },
  tin: { drum: 'dayan', takes: ['tas2', 'tas3'], db: 1 },
  tun: { drum: 'dayan', takes: ['tun1', 'tun3'], db: -8 },
  te: { drum: 'dayan', takes: ['te1', 'te2'], db: -3 },
  re: { drum: 'dayan', takes: ['te_m', 're'], db: -3 },
  ne: { drum: 'dayan', takes: ['te_ne'], db: -5 },
  ge: { drum: 'bayan', takes: ['ghe5', 'ghe6'], db: -6 },
  pressedGe: { drum: 'bayan', takes: ['ghe4', 'ghe8'], db: -8 },
  slidingGe: { drum: 'bayan', takes: ['ghe2', 'ghe3'], db: -7 },
  ke: { drum: 'bayan', takes: ['ke1', 'ke2', 'ke3'], db: -4 },
} as const;
export type Stroke = keyof typeof STROKES;

const recordingOf = (take: string) => `tabla_${take}`;
const RECORDINGS = Object.values(STROKES).flatMap(({ takes }) => takes.map(recordingOf));

const SPOKEN: [syllables: string, ...strokes: Stroke[]][] = [
  ['dha', 'na', 'ge'],
  ['dhin dheem', 'tin', 'slidingGe'],
  ['dhi', 'tin', 'pressedGe'],
  ['dhun', 'tun', 'ge'],
  ['dhe dhet', 'te', 'pressedGe'],
  ['na ta nam', 'na'],
  ['tak cha', 'shortNa'],
  ['tin din', 'tin'],
  ['tun tu', 'tun'],
  ['ti te di', 'te'],
  ['ra re ri', 're'],
  ['ne mi', 'ne'],
  ['ge thom', 'ge'],
  ['ga gi', 'pressedGe'],
  ['ghe', 'slidingGe'],
  ['ka ke ki tha', 'ke'],
  ['kat', 'ke', 'te'],
];

/** What the hands play for each spoken syllable, Hindustani or Carnatic. */
export const BOLS = new Map(
  SPOKEN.flatMap(([syllables, ...strokes]) => syllables.split(' ').map((bol) => [bol, strokes] as const)),
);

/** The recorded dayan rings at 281 Hz, a little above C sharp. */
const RECORDED_KEY = 61.24;
const FURTHEST_RETUNING = 4;
/** Left to ring as recorded, the untuned bayan would hum against the drone. */
const BAYAN_DECAY_SECONDS = 2.5;

/** To Sa where the drum can reach it, and otherwise to Pa. */
function retuning(sa: number): number {
  const towards = (key: number) => key - RECORDED_KEY - 12 * Math.round((key - RECORDED_KEY) / 12);
  return Math.abs(towards(sa)) <= FURTHEST_RETUNING ? towards(sa) : towards(sa + 7);
}

export function tablaStroke(stroke: Stroke, take: string, sa: number): Stereo {
  const { drum, db } = STROKES[stroke];
  const whole = recording(recordingOf(take), RECORDINGS);
  const start = Math.max(0, audibleRange(whole, peakOf(whole) / 10)[0] - toSamples(0.002));
  const audio = scaled(excerpt(whole, start, whole[0].length - start), dbToGain(db));
  if (drum === 'dayan') return varispeed(audio, semitonesToRatio(retuning(sa)));
  return shaped(audio, (seconds) => dying(seconds, BAYAN_DECAY_SECONDS));
}
