import { dbToGain } from '@mynah/core/audio/loudness';
import { clamp } from '@mynah/core/numbers';
import { sine } from '../dsp/curve';
import { filter } from '../dsp/filter';
import { level } from '../dsp/level';
import { sideToMidDb } from '../dsp/measure';
import { Random } from '../dsp/random';
import { averageSpectrum, BASS_BAND, shareDb, VOICE_BAND } from '../dsp/spectrum';
import { addInto, excerpt, secondsOf, silence, widened, type Stereo } from '../dsp/stereo';
import { semitonesToRatio, varispeed } from '../dsp/varispeed';
import type { Colour } from './piece';

const AIR_BAND = [5000, 16_000] as const;
const LIMITING_DB = 8;
const UNHEARD_DB = 0.5;
const CRACKLES_PER_SECOND = 30;

/** The corrections that bring a mix to the library's balance. Found on the bed, and used on every cut. */
export function toneOf(bed: Stereo) {
  const spectrum = averageSpectrum(bed);
  const width = sideToMidDb(bed);
  const bass = shareDb(spectrum, BASS_BAND);
  return {
    bassDb: clamp(1.5 * (clamp(bass, -7, -2.5) - bass), -4, 6),
    voiceDb: clamp(1.3 * (-14 - shareDb(spectrum, VOICE_BAND)), -8, 0),
    airDb: clamp(-28 - shareDb(spectrum, AIR_BAND), -3, 5),
    width: dbToGain(clamp(clamp(width, -13, -5) - width, -9, 5)),
  };
}
export type Tone = ReturnType<typeof toneOf>;

/** Dust on a record: many faint ticks, and a few that stand out. */
export function withCrackle(audio: Stereo, seed: string): Stereo {
  const random = new Random(seed);
  const dust = silence(audio[0].length);
  for (let count = secondsOf(audio) * CRACKLES_PER_SECOND; count > 0; count--) {
    const [at, size] = [Math.floor(random.next() * dust[0].length), 0.008 + 0.09 * random.next() ** 9];
    for (const channel of dust) channel[at] = size * random.between(-1, 1);
  }
  const result = filter(dust, 'bandpass', 2400, 0.5);
  addInto(result, audio);
  return result;
}

/** Whole cycles fit in `periodSeconds`, so that a loop ends at the speed and place where it began. */
function wobbled(audio: Stereo, cents: number, periodSeconds: number): Stereo {
  const [wow, flutter] = [0.55, 3.1].map((hz) => Math.round(hz * periodSeconds) / periodSeconds);
  const depth = semitonesToRatio(cents / 100) - 1;
  const speed = (seconds: number) => 1 + depth * (sine(wow!, seconds) + 0.25 * sine(flutter!, seconds));
  return excerpt(varispeed(audio, speed, secondsOf(audio)), 0, audio[0].length);
}

export function master(mix: Stereo, tone: Tone, { wobbleCents, lowpassHz }: Colour, periodSeconds: number): Stereo {
  let audio = filter(mix, 'highpass', 28);
  if (Math.abs(tone.bassDb) > UNHEARD_DB) filter(audio, 'lowShelf', 170, undefined, tone.bassDb);
  if (Math.abs(tone.voiceDb) > UNHEARD_DB) filter(audio, 'bell', 2000, 0.6, tone.voiceDb);
  if (lowpassHz) filter(audio, 'lowpass', lowpassHz);
  else if (Math.abs(tone.airDb) > UNHEARD_DB) filter(audio, 'highShelf', 5000, undefined, tone.airDb);
  if (tone.width !== 1) audio = widened(audio, tone.width);
  if (wobbleCents) audio = wobbled(audio, wobbleCents, periodSeconds);
  return level(audio, LIMITING_DB);
}
