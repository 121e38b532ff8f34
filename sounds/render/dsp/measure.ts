import { gainToDb } from '@mynah/core/audio/loudness';
import { ChannelMeter, measurementOf } from '@mynah/core/audio/meter';
import type { Measurement } from '@mynah/core/audio/source';
import { dot, energyOf, type Stereo } from './stereo';

export const powerToDb = (power: number) => 10 * Math.log10(Math.max(power, 1e-20));

export function measure([left, right]: Stereo): Measurement {
  const first = new ChannelMeter().read(left);
  return measurementOf(first, left === right ? first : new ChannelMeter().read(right));
}

export function peakOf(audio: Stereo): number {
  let peak = 0;
  for (const channel of audio) {
    for (let i = 0; i < channel.length; i++) if (Math.abs(channel[i]!) > peak) peak = Math.abs(channel[i]!);
  }
  return peak;
}

/** The first sample that reaches a level, and the one after the last. */
export function audibleRange([left, right]: Stereo, level: number): [from: number, to: number] {
  const isAudible = (sample: number, at: number) => Math.abs(sample) >= level || Math.abs(right[at]!) >= level;
  return [left.findIndex(isAudible), left.findLastIndex(isAudible) + 1];
}

export function sideToMidDb(audio: Stereo): number {
  const [total, shared] = [energyOf(audio), 2 * dot(...audio)];
  return powerToDb((total - shared) / (total + shared));
}

const REACH = 8;

/** Windowed sinc kernels for the three points between two samples. */
const BETWEEN_SAMPLES = [0.25, 0.5, 0.75].map((offset) =>
  Float32Array.from({ length: 2 * REACH }, (_, tap) => {
    const x = Math.PI * (tap - REACH + 1 - offset);
    return (Math.sin(x) / x) * (0.5 + 0.5 * Math.cos(x / REACH));
  }),
);

function peakAfter(channel: Float32Array, at: number): number {
  const around = channel.subarray(at - REACH + 1, at + REACH + 1);
  return Math.max(...BETWEEN_SAMPLES.map((kernel) => Math.abs(dot(kernel, around))));
}

/** The peak at four times the sample rate. Only the surroundings of high samples can hold it. */
export function truePeakDb(audio: Stereo): number {
  let peak = peakOf(audio);
  const high = peak * 0.6;
  for (const channel of audio) {
    for (let i = REACH; i < channel.length - REACH; i++) {
      if (Math.abs(channel[i]!) > high || Math.abs(channel[i + 1]!) > high)
        peak = Math.max(peak, peakAfter(channel, i));
    }
  }
  return gainToDb(peak);
}
