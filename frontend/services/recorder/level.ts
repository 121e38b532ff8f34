import { gainToDb } from '@mynah/core/audio/loudness';
import { clamp } from '@mynah/core/numbers';
import type { Reading } from '../drafts/readings';
import { UNSEEN } from './capture';

type Verdict = 'quiet' | 'good' | 'loud';

const METER_RANGE_DB = 60;
const QUIET_BELOW_DB = -30;
const LOUD_ABOVE_DB = -1.5;
/** Longer than the pause between two sentences, so the words do not flicker. */
const JUDGED_STEPS = 25;
const DEAD_STEPS = 20;

const seen = (readings: readonly Reading[]) => readings.filter((reading) => reading !== UNSEEN);

const highestOf = (readings: readonly Reading[], steps: number) =>
  Math.max(
    0,
    ...seen(readings)
      .slice(-steps)
      .map(({ peak }) => peak),
  );

/** How much of the meter is lit, from 0 to 1. */
export const meterFill = (readings: readonly Reading[]) =>
  clamp(1 + gainToDb(highestOf(readings, 2)) / METER_RANGE_DB, 0, 1);

export function verdictOn(readings: readonly Reading[]): Verdict {
  const peakDb = gainToDb(highestOf(readings, JUDGED_STEPS));
  if (peakDb > LOUD_ABOVE_DB) return 'loud';
  return peakDb < QUIET_BELOW_DB ? 'quiet' : 'good';
}

/** No room is this quiet. A muted microphone gives such silence, and so does Android during a call. */
export const isDeadSilent = (readings: readonly Reading[]) =>
  seen(readings).length >= DEAD_STEPS && highestOf(readings, DEAD_STEPS) === 0;
