import { SAMPLE_RATE } from '@mynah/core/audio/loudness';
import FFT from 'fft.js';
import { powerToDb } from './measure';
import { addChannel, secondsOf, type Stereo } from './stereo';

export type Band = readonly [lowHz: number, highHz: number];

export const BASS_BAND: Band = [20, 180];
export const VOICE_BAND: Band = [1000, 4000];

/** Power spectra of the sum of both ears, in `count` windows spread evenly over the audio. */
export function spectra([left, right]: Stereo, count: number, size: number): Float32Array[] {
  const fft = new FFT(size);
  const window = Float32Array.from({ length: size }, (_, i) => Math.sin((Math.PI * i) / size) ** 2 / size);
  const [frame, bins] = [new Float64Array(size), new Float64Array(2 * size)];
  return Array.from({ length: count }, (_, index) => {
    const start = Math.round(((index + 0.5) * left.length) / count - size / 2);
    frame.fill(0);
    for (let i = Math.max(0, -start), end = Math.min(size, left.length - start); i < end; i++) {
      frame[i] = (left[start + i]! + right[start + i]!) * window[i]!;
    }
    fft.realTransform(bins, frame);
    const powers = new Float32Array(size / 2);
    for (let bin = 0; bin < powers.length; bin++) powers[bin] = bins[2 * bin]! ** 2 + bins[2 * bin + 1]! ** 2;
    return powers;
  });
}

export function meanOf(rows: readonly Float32Array[]): Float32Array {
  const mean = new Float32Array(rows[0]!.length);
  for (const row of rows) addChannel(mean, row, 0, 1 / rows.length);
  return mean;
}

export const averageSpectrum = (audio: Stereo) => meanOf(spectra(audio, Math.ceil(secondsOf(audio) * 7), 4096));

/** A bin that lies partly in the band counts in part. */
export function powerIn(spectrum: Float32Array, band: Band): number {
  const [from, to] = band.map((hz) => Math.min((2 * hz * spectrum.length) / SAMPLE_RATE + 0.5, spectrum.length));
  let power = 0;
  for (let bin = Math.floor(from!); bin < to!; bin++) {
    power += spectrum[bin]! * (Math.min(bin + 1, to!) - Math.max(bin, from!));
  }
  return power;
}

export const shareDb = (spectrum: Float32Array, band: Band) =>
  powerToDb(powerIn(spectrum, band) / powerIn(spectrum, [20, 20_000]));

/** `count` bands whose centres rise from `lowestHz` in even musical steps. */
export const bandsFrom = (lowestHz: number, count: number, perOctave: number, octavesWide = 1 / perOctave) =>
  Array.from({ length: count }, (_, index): Band => {
    const centre = lowestHz * 2 ** (index / perOctave);
    return [centre * 2 ** (-octavesWide / 2), centre * 2 ** (octavesWide / 2)];
  });

export const levelsIn = (spectrum: Float32Array, bands: readonly Band[]) =>
  bands.map((band) => powerToDb(powerIn(spectrum, band)));
