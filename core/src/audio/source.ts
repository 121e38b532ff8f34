import { fromByteArray, toByteArray } from 'base64-js';
import { z } from 'zod';
import { perObject } from '../memo';
import { clamp } from '../numbers';
import { gainToDb, integratedLufs } from './loudness';
import { lengthOf, stretchSchema, type Stretch } from './stretch';

export const measurementSchema = z.object({
  durationMs: z.int().min(0),
  /** Loudness as heard in both ears. Null for silence. */
  lufs: z.number().nullable(),
  peakDb: z.number(),
  /** Base64, one byte of loudness per 100 ms. Empty where speech is not looked for. */
  levels: z.string(),
  /** Base64, one byte per waveform peak, spread evenly over the length. */
  peaks: z.string(),
});
export type Measurement = z.infer<typeof measurementSchema>;

/** What the mix plan needs to know of one audio file. Its id is its media id. */
export const sourceSchema = measurementSchema.extend({
  id: z.guid(),
  /** The stretch that repeats without a seam. Fractions of a millisecond keep it exact to the sample. */
  loopPoints: stretchSchema.optional(),
  barMs: z.number().positive().optional(),
  /** The same audio with its noise reduced, once the server has made it. */
  cleanedId: z.guid().optional(),
});
export type Source = z.infer<typeof sourceSchema>;

/** Sources by id. */
export type Sources = Readonly<Record<string, Source | undefined>>;

const QUIETEST_DB = -110;
const STEPS_PER_DB = 2;

const toBase64 = (values: readonly number[], toByte: (value: number) => number) =>
  fromByteArray(Uint8Array.from(values, (value) => clamp(Math.round(toByte(value)), 0, 255)));

/** Packs readings: `levels` in LUFS per 100 ms, and evenly spaced `peaks` where 1 is full scale. */
export function toMeasurement(durationMs: number, levels: readonly number[], peaks: readonly number[]): Measurement {
  const highest = peaks.reduce((most, peak) => Math.max(most, peak), 0);
  return {
    durationMs: Math.round(durationMs),
    lufs: integratedLufs(levels),
    peakDb: Math.max(gainToDb(highest), QUIETEST_DB),
    levels: toBase64(levels, (lufs) => (lufs - QUIETEST_DB) * STEPS_PER_DB),
    peaks: toBase64(peaks, (peak) => (highest > 0 ? (peak / highest) * 255 : 0)),
  };
}

/** Loudness per 100 ms, in LUFS. */
export const levelsOf = perObject((measurement: Measurement): readonly number[] =>
  Array.from(toByteArray(measurement.levels), (byte) => byte / STEPS_PER_DB + QUIETEST_DB),
);

export type Outline = Pick<Measurement, 'durationMs' | 'peaks'>;

const peakBytesOf = perObject((outline: Outline) => toByteArray(outline.peaks));

/** Bar heights for drawing a stretch of a source, where 1 is the source's highest peak. */
export function waveformBars(outline: Outline, count: number, stretch?: Stretch): number[] {
  const bytes = peakBytesOf(outline);
  const shown = stretch ?? { startMs: 0, endMs: outline.durationMs };
  const indexOfBar = (bar: number) =>
    Math.floor(((shown.startMs + (lengthOf(shown) * bar) / count) * bytes.length) / outline.durationMs);
  return Array.from({ length: count }, (_, bar) => {
    const first = indexOfBar(bar);
    const covered = bytes.subarray(first, Math.max(first + 1, indexOfBar(bar + 1)));
    return covered.reduce((most, byte) => Math.max(most, byte), 0) / 255;
  });
}

const SMALL_WAVEFORM_BARS = 48;

/** The few dozen peaks that a list draws, packed as a measurement's are. */
export const smallWaveform = (outline: Outline) =>
  toBase64(waveformBars(outline, SMALL_WAVEFORM_BARS), (bar) => bar * 255);
