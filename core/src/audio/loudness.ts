import { sum } from '../numbers';

export const SAMPLE_RATE = 44_100;

/** A source's loudness is kept once per step of this length. */
export const LEVEL_STEP_MS = 100;

const STEPS_PER_BLOCK = 4;
const ABSOLUTE_GATE_LUFS = -70;
const RELATIVE_GATE_LU = -10;
const LUFS_OFFSET = -0.691;

export const dbToGain = (db: number) => 10 ** (db / 20);

export const gainToDb = (gain: number) => 20 * Math.log10(gain);

/** `power` is the mean square of K-weighted samples, added up over both channels. */
export const powerToLufs = (power: number) => LUFS_OFFSET + 10 * Math.log10(power);

export const lufsToPower = (lufs: number) => 10 ** ((lufs - LUFS_OFFSET) / 10);

const mean = (values: readonly number[]) => sum(values) / values.length;

export const averageLufs = (levels: readonly number[]) => powerToLufs(mean(levels.map(lufsToPower)));

/** Gated loudness (ITU-R BS.1770) from the loudness of each step. Null for silence. */
export function integratedLufs(levels: readonly number[]): number | null {
  const powers = levels.map(lufsToPower);
  const blocks = Array.from(
    { length: Math.max(1, powers.length - STEPS_PER_BLOCK + 1) },
    (_, step) => sum(powers.slice(step, step + STEPS_PER_BLOCK)) / STEPS_PER_BLOCK,
  );
  const absoluteGate = lufsToPower(ABSOLUTE_GATE_LUFS);
  const audible = blocks.filter((power) => power > absoluteGate);
  if (audible.length === 0) return null;
  const relativeGate = lufsToPower(powerToLufs(mean(audible)) + RELATIVE_GATE_LU);
  return powerToLufs(mean(audible.filter((power) => power > relativeGate)));
}
