import { SAMPLE_RATE } from '@mynah/core/audio/loudness';
import { CURVE_STEP, geometric, readerOf, type Curve } from './curve';
import type { Random } from './random';
import { toSamples } from './stereo';

/** Each colour is white noise through one-pole low-passes, given as [hertz, gain]. */
const NOISE_POLES = {
  white: [[40_000, 0.5]],
  pink: [
    [30, 4.4],
    [270, 1.15],
    [2400, 0.39],
    [20_000, 0.13],
  ],
  brown: [[40, 9]],
} as const;
export type NoiseColour = keyof typeof NOISE_POLES;

export function noiseChannel(seconds: number, colour: NoiseColour, random: Random): Float32Array {
  const white = new Float32Array(toSamples(seconds));
  for (let i = 0; i < white.length; i++) white[i] = 2 * random.next() - 1;
  const output = new Float32Array(white.length);
  for (const [hz, gain] of NOISE_POLES[colour]) {
    const kept = Math.exp((-2 * Math.PI * hz) / SAMPLE_RATE);
    const speed = 1 - kept;
    for (let i = 0, state = 0; i < output.length; i++) {
      state = kept * state + speed * white[i]!;
      output[i]! += state * gain;
    }
  }
  return output;
}

/** Rounds the jump of a waveform over two samples, which removes most of its aliasing. */
function jumpCorrection(phase: number, step: number): number {
  if (phase < step) return -((1 - phase / step) ** 2);
  return phase > 1 - step ? (1 + (phase - 1) / step) ** 2 : 0;
}

const saw = (phase: number, step: number) => 2 * phase - 1 - jumpCorrection(phase, step);

const WAVES = {
  sine: (phase: number) => Math.sin(2 * Math.PI * phase),
  triangle: (phase: number) => 1 - 4 * Math.abs(((phase + 0.25) % 1) - 0.5),
  saw,
  square: (phase: number, step: number) => saw((phase + 0.5) % 1, step) - saw(phase, step),
};
export type Wave = keyof typeof WAVES;

export function toneChannel(seconds: number, hz: Curve, wave: Wave): Float32Array {
  const hzAt = readerOf(hz, geometric);
  const valueAt = WAVES[wave];
  const output = new Float32Array(toSamples(seconds));
  for (let i = 0, phase = 0, step = 0; i < output.length; i++) {
    if (i % CURVE_STEP === 0) step = Math.abs(hzAt(i / SAMPLE_RATE)) / SAMPLE_RATE;
    output[i] = 0.5 * valueAt(phase, step);
    phase += step;
    if (phase >= 1) phase -= 1;
  }
  return output;
}

const PARTIAL_STEP = 64;
const HIGHEST_PARTIAL_HZ = 19_000;

/** Adds a steady sine with a moving level. A recurrence replaces `Math.sin`, so hundreds of partials stay cheap. */
export function addPartial(output: Float32Array, hz: number, gainAt: (seconds: number) => number) {
  if (hz > HIGHEST_PARTIAL_HZ) return;
  const angle = (2 * Math.PI * hz) / SAMPLE_RATE;
  const turn = 2 * Math.cos(angle);
  let value = 0;
  let previous = -Math.sin(angle);
  let gain = gainAt(0);
  for (let start = 0; start < output.length; start += PARTIAL_STEP) {
    const end = Math.min(start + PARTIAL_STEP, output.length);
    const slope = (gainAt(end / SAMPLE_RATE) - gain) / (end - start);
    for (let i = start; i < end; i++, gain += slope) {
      output[i]! += value * gain;
      const next = turn * value - previous;
      previous = value;
      value = next;
    }
  }
}
