import { SAMPLE_RATE } from '@mynah/core/audio/loudness';
import { clamp } from '@mynah/core/numbers';
import { CURVE_STEP, geometric, readerOf, type Curve } from './curve';
import { copyOf, perChannel, type Stereo } from './stereo';

/** Keeps feedback out of the denormal range, where arithmetic is many times slower. */
export const DENORMAL_BIAS = 1e-18;

interface Shape {
  /** How much of the input, the band-pass and the low-pass make up the output. */
  blend: [input: number, band: number, low: number];
  damping?: number;
  tuning?: number;
}

/** `k` is 1/Q, and `a` the square root of the gain. */
const SHAPES = {
  lowpass: () => ({ blend: [0, 0, 1] }),
  highpass: (k) => ({ blend: [1, -k, -1] }),
  bandpass: (k) => ({ blend: [0, k, 0] }),
  bell: (k, a) => ({ blend: [1, (k / a) * (a * a - 1), 0], damping: k / a }),
  lowShelf: (k, a) => ({ blend: [1, k * (a - 1), a * a - 1], tuning: 1 / Math.sqrt(a) }),
  highShelf: (k, a) => ({ blend: [a * a, k * (1 - a) * a, 1 - a * a], tuning: Math.sqrt(a) }),
} satisfies Record<string, (k: number, a: number) => Shape>;

/** A state-variable filter of 12 dB per octave, which stays stable however fast it is swept. */
export function filter(audio: Stereo, kind: keyof typeof SHAPES, hz: Curve, q = Math.SQRT1_2, db = 0): Stereo {
  const shape: Shape = SHAPES[kind](1 / q, 10 ** (db / 40));
  return perChannel(audio, (channel) => run(channel, hz, { damping: 1 / q, tuning: 1, ...shape }));
}

export const filtered: typeof filter = (audio, ...setting) => filter(copyOf(audio), ...setting);

function run(channel: Float32Array, hz: Curve, { blend, damping, tuning }: Required<Shape>): Float32Array {
  const ofInput = blend[0];
  const ofBand = blend[1] / 2;
  const ofLow = blend[2] / 2;
  const hzAt = readerOf(hz, geometric);
  const step = typeof hz === 'number' ? 4096 : CURVE_STEP * 2;
  const bias = DENORMAL_BIAS;
  let bandState = 0;
  let lowState = 0;
  for (let start = 0; start < channel.length; start += step) {
    const g = tuning * Math.tan((Math.PI * clamp(hzAt(start / SAMPLE_RATE), 5, 20_000)) / SAMPLE_RATE);
    const a1 = 2 / (1 + g * (g + damping));
    const a2 = g * a1;
    const a3 = g * a2;
    const kept = a1 - 1;
    // The states are stepped directly, so that each sample waits for as few sums as can be. An output is their mean.
    for (let i = start, end = Math.min(start + step, channel.length); i < end; i++) {
      const sample = channel[i]!;
      const drive = sample + bias - lowState;
      const nextBand = kept * bandState + a2 * drive;
      const nextLow = lowState + a2 * bandState + a3 * drive;
      channel[i] = ofInput * sample + ofBand * (bandState + nextBand) + ofLow * (lowState + nextLow);
      bandState = nextBand;
      lowState = nextLow;
    }
  }
  return channel;
}
