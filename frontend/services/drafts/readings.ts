import { LEVEL_STEP_MS } from '@mynah/core/audio/loudness';
import { toMeasurement, type Measurement } from '@mynah/core/audio/source';
import { files } from '../files';

/** What the recorder's meter showed during one step of a take. */
export interface Reading {
  lufs: number;
  /** 1 is full scale. */
  peak: number;
}

const pathOf = (takeId: string) => `readings/${takeId}.csv`;

export const measurementFrom = (readings: readonly Reading[]): Measurement =>
  toMeasurement(
    readings.length * LEVEL_STEP_MS,
    readings.map(({ lufs }) => lufs),
    readings.map(({ peak }) => peak),
  );

export const appendReadings = (takeId: string, readings: readonly Reading[]) =>
  files.appendText(
    pathOf(takeId),
    readings.map(({ lufs, peak }) => `${lufs.toFixed(1)},${peak.toFixed(4)}\n`).join(''),
  );

/** Leaves out a last line that was cut short. */
export async function storedReadings(takeId: string): Promise<Reading[]> {
  const lines = (await files.readText(pathOf(takeId))).split('\n').slice(0, -1);
  return lines.map((line) => line.split(',')).map(([lufs, peak]) => ({ lufs: Number(lufs), peak: Number(peak) }));
}

export const removeReadings = (takeId: string) => files.remove(pathOf(takeId));
