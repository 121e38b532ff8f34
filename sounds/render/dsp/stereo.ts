import { SAMPLE_RATE } from '@mynah/core/audio/loudness';

export type Stereo = readonly [left: Float32Array, right: Float32Array];

export const toSamples = (seconds: number) => Math.round(seconds * SAMPLE_RATE);

export const secondsOf = (audio: Stereo) => audio[0].length / SAMPLE_RATE;

export const silence = (samples: number): Stereo => [new Float32Array(samples), new Float32Array(samples)];

/** Audio that is the same in both ears shares one array, and is processed once. */
export function perChannel([left, right]: Stereo, process: (channel: Float32Array) => Float32Array): Stereo {
  const first = process(left);
  return [first, left === right ? first : process(right)];
}

/** A copy of a stretch, with silence where the audio has run out. */
export const excerpt = (audio: Stereo, from: number, length: number) =>
  perChannel(audio, (channel) => {
    const copy = new Float32Array(length);
    copy.set(channel.subarray(from, from + length));
    return copy;
  });

/** The renderer's busiest loop. Taking four samples a turn nearly halves its time. */
export function addChannel(target: Float32Array, source: Float32Array, at: number, gain: number) {
  const [to, from] = [target.subarray(Math.max(0, at)), source.subarray(Math.max(0, -at))];
  const count = Math.min(to.length, from.length);
  let i = 0;
  for (; i + 3 < count; i += 4) {
    to[i]! += from[i]! * gain;
    to[i + 1]! += from[i + 1]! * gain;
    to[i + 2]! += from[i + 2]! * gain;
    to[i + 3]! += from[i + 3]! * gain;
  }
  for (; i < count; i++) to[i]! += from[i]! * gain;
}

export function addInto(target: Stereo, source: Stereo, at = 0, leftGain = 1, rightGain = leftGain) {
  addChannel(target[0], source[0], at, leftGain);
  addChannel(target[1], source[1], at, rightGain);
}

export const copyOf = (audio: Stereo) => perChannel(audio, (channel) => channel.slice());

function scaleChannel(channel: Float32Array, gain: number): Float32Array {
  for (let i = 0; i < channel.length; i++) channel[i]! *= gain;
  return channel;
}

/** In place, as are `filter`, `level` and `master`: allocating audio costs more than a pass over it. */
export const scale = (audio: Stereo, gain: number) => perChannel(audio, (channel) => scaleChannel(channel, gain));

export const scaled = (audio: Stereo, gain: number) => scale(copyOf(audio), gain);

/** Constant-power gains for a position from −1 (left) to 1 (right). The centre leaves both at 1. */
export function panGains(pan: number): [number, number] {
  const angle = ((pan + 1) * Math.PI) / 4;
  return [Math.SQRT2 * Math.cos(angle), Math.SQRT2 * Math.sin(angle)];
}

/** Scales the difference between the ears: 0 is mono, 1 is unchanged. */
export function widened([left, right]: Stereo, width: number): Stereo {
  const result = silence(left.length);
  addInto(result, [left, right], 0, (1 + width) / 2);
  addInto(result, [right, left], 0, (1 - width) / 2);
  return result;
}

export function dot(a: Float32Array, b: Float32Array): number {
  let total = 0;
  for (let i = 0; i < a.length; i++) total += a[i]! * b[i]!;
  return total;
}

export const energyOf = ([left, right]: Stereo) => dot(left, left) + dot(right, right);
