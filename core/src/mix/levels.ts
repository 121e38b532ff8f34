import { isVoice, type Segment } from '../arrangement/segment';
import { dbToGain, lufsToPower, powerToLufs } from '../audio/loudness';
import { levelsOf, waveformBars, type Measurement } from '../audio/source';
import { perObject } from '../memo';
import { firstPassing, sum } from '../numbers';

const VOICE_LUFS = -16;
const MUSIC_LUFS = -18;
/** Leaves half of an episode's tolerance for what fades and the limiter take. */
const QUIETEST_EPISODE_LUFS = -16.5;
export const MOST_BOOST_DB = 30;
/** Where the merge's limiter holds peaks. It leaves room under −1 dBTP for the noise that encoding adds. */
export const CEILING_DB = -2;
const HIGHEST_PEAK_DB = -1;
const MOST_MAKE_UP_DB = 4;
const MAKE_UP_STEP_DB = 0.1;

const readingsOf = perObject((source: Measurement) => {
  const powers = levelsOf(source).map(lufsToPower);
  return { powers, peaks: waveformBars(source, powers.length) };
});

/** What a peaky voice needs on top of its levelling, to be as loud as any other once the limiter has held its peaks. */
function makeUpDb(source: Measurement, lufs: number, heard: readonly number[]): number {
  const overshootDb = source.peakDb + VOICE_LUFS - lufs - CEILING_DB;
  if (overshootDb <= 0) return 0;
  const { powers, peaks } = readingsOf(source);
  const total = sum(heard.map((step) => powers[step]!));
  const lowestLimited = dbToGain(-overshootDb - MOST_MAKE_UP_DB);
  const steps = heard.filter((step) => peaks[step]! > lowestLimited);
  const lossDb = (extraDb: number) => {
    const ceiling = dbToGain(-overshootDb - extraDb);
    const lost = sum(steps.map((step) => powers[step]! * Math.max(0, 1 - (ceiling / peaks[step]!) ** 2)));
    return powerToLufs(total) - powerToLufs(total - lost);
  };
  const choices = Array.from({ length: MOST_MAKE_UP_DB / MAKE_UP_STEP_DB }, (_, step) => step * MAKE_UP_STEP_DB);
  const isEnough = (extraDb: number) => steps.length === 0 || lossDb(extraDb) < extraDb + MAKE_UP_STEP_DB;
  return choices[firstPassing(choices, isEnough)] ?? MOST_MAKE_UP_DB;
}

/** The change that brings the `heard` steps of a source, whose loudness is `lufs`, to the level of a voice. */
export const voiceLevellingDb = (source: Measurement, lufs: number, heard: readonly number[]) =>
  Math.min(VOICE_LUFS + makeUpDb(source, lufs, heard) - lufs, MOST_BOOST_DB);

const wholeVoiceDb = perObject((source: Measurement) =>
  source.lufs === null ? 0 : voiceLevellingDb(source, source.lufs, [...levelsOf(source).keys()]),
);

/** The level of music that plays between voices. Much of it would drag the episode down, so it then rises. */
export function musicLufsBeside(speechMs: number, musicMs: number): number {
  const missing = lufsToPower(QUIETEST_EPISODE_LUFS) * (speechMs + musicMs) - lufsToPower(VOICE_LUFS) * speechMs;
  return missing > lufsToPower(MUSIC_LUFS) * musicMs ? powerToLufs(missing / musicMs) : MUSIC_LUFS;
}

/** The change that brings a whole source to the level of its kind. Silence stays as it is. */
export function levellingDb(
  segment: Pick<Segment, 'kind' | 'bed'>,
  source: Measurement,
  musicLufs = MUSIC_LUFS,
): number {
  const { lufs, peakDb } = source;
  if (isVoice(segment)) return wholeVoiceDb(source);
  if (lufs === null) return 0;
  // A click or a knock is all peak: raising it to the loudness of music would only crush it in the limiter.
  const headroom = segment.kind === 'sfx' && !segment.bed ? Math.max(0, HIGHEST_PEAK_DB - peakDb) : Infinity;
  return Math.min(musicLufs - lufs, headroom, MOST_BOOST_DB);
}
