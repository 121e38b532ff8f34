import { SAMPLE_RATE } from '@mynah/core/audio/loudness';
import { clamp, firstPassing } from '@mynah/core/numbers';
import { perChannel, secondsOf, type Stereo } from './stereo';

export type Point = readonly [seconds: number, value: number];

/** A value over time: steady, drawn through points, or computed. */
export type Curve = number | readonly Point[] | ((seconds: number) => number);

/** Curves are read once per this many samples. */
export const CURVE_STEP = 16;

type Blend = (from: number, to: number, share: number) => number;

export const straight: Blend = (from, to, share) => from + (to - from) * share;

/** For frequencies, which the ear hears as ratios. */
export const geometric: Blend = (from, to, share) => from * (to / from) ** share;

export const eased: Blend = (from, to, share) => straight(from, to, share * share * (3 - 2 * share));

export function readerOf(curve: Curve, blend = straight): (seconds: number) => number {
  if (typeof curve === 'function') return curve;
  if (typeof curve === 'number') return () => curve;
  return (seconds) => {
    const next = firstPassing(curve, ([at]) => at > seconds);
    const [before, after] = [curve[next - 1], curve[next]];
    if (!before || !after) return (before ?? after)![1];
    return blend(before[1], after[1], (seconds - before[0]) / (after[0] - before[0]));
  };
}

export function shapedChannel(channel: Float32Array, gain: Curve): Float32Array {
  const gainAt = readerOf(gain);
  const result = new Float32Array(channel.length);
  let now = gainAt(0);
  for (let start = 0; start < channel.length; start += CURVE_STEP) {
    const end = Math.min(start + CURVE_STEP, channel.length);
    const slope = (gainAt(end / SAMPLE_RATE) - now) / (end - start);
    for (let i = start; i < end; i++, now += slope) result[i] = channel[i]! * now;
  }
  return result;
}

export const shaped = (audio: Stereo, gain: Curve) => perChannel(audio, (channel) => shapedChannel(channel, gain));

export function faded(audio: Stereo, inSeconds: number, outSeconds: number): Stereo {
  const length = secondsOf(audio);
  const ramp = (seconds: number, over: number) => (seconds >= over ? 1 : eased(0, 1, clamp(seconds / over, 0, 1)));
  return shaped(audio, (seconds) => ramp(seconds, inSeconds) * ramp(length - seconds, outSeconds));
}

/** The gain of something that dies away by 60 dB in `decaySeconds`. */
export const dying = (seconds: number, decaySeconds: number) => Math.exp((-3 * Math.LN10 * seconds) / decaySeconds);

export const sine = (hz: number, seconds: number) => Math.sin(2 * Math.PI * hz * seconds);
