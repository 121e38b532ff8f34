import type { Stretch } from '../audio/stretch';
import { firstPassing } from '../numbers';

export interface GainPoint {
  atMs: number;
  gain: number;
}

/** A gain factor over time: straight lines between points, and level before the first and after the last. */
export type Curve = readonly GainPoint[];

const POINTS_PER_FADE = 12;

export const steady = (gain: number): Curve => [{ atMs: 0, gain }];

/** An empty curve leaves the sound as it is. */
export function gainAt(curve: Curve, atMs: number): number {
  const index = firstPassing(curve, (point) => point.atMs > atMs);
  const [from, to] = [curve[index - 1], curve[index]];
  if (!from || !to) return (from ?? to)?.gain ?? 1;
  return from.gain + ((to.gain - from.gain) * (atMs - from.atMs)) / (to.atMs - from.atMs);
}

/** The product of curves over a stretch, with a point at each end of it. */
export function multiply(curves: readonly Curve[], { startMs, endMs }: Stretch): Curve {
  const inner = curves.flatMap((curve) =>
    curve.slice(
      firstPassing(curve, ({ atMs }) => atMs > startMs),
      firstPassing(curve, ({ atMs }) => atMs >= endMs),
    ),
  );
  return [...new Set([startMs, ...inner.map(({ atMs }) => atMs), endMs])]
    .sort((a, b) => a - b)
    .map((atMs) => ({ atMs, gain: curves.reduce((gain, curve) => gain * gainAt(curve, atMs), 1) }));
}

export const shifted = (curve: Curve, byMs: number): Curve =>
  curve.map(({ atMs, gain }) => ({ atMs: atMs + byMs, gain }));

/** Gain for progress from 0 to 1. */
export type FadeShape = (progress: number) => number;

/** Two different sounds that cross on this shape keep a steady loudness. */
export const equalPower: FadeShape = (progress) => Math.sin((progress * Math.PI) / 2);

/** Leaves and reaches silence gently. */
export const gentle: FadeShape = (progress) => equalPower(progress) ** 2;

/** A fade between silence at `silentMs` and full level at `fullMs`, whichever comes first. */
export function fade(silentMs: number, fullMs: number, shape: FadeShape, points = POINTS_PER_FADE): Curve {
  if (silentMs === fullMs) return [];
  const curve = Array.from({ length: points + 1 }, (_, step) => ({
    atMs: silentMs + ((fullMs - silentMs) * step) / points,
    gain: shape(step / points),
  }));
  return silentMs < fullMs ? curve : curve.reverse();
}

/** Holds `gain` through each stretch, ramping down before it and up after it. The ramps must not meet. */
export function dips(stretches: readonly Stretch[], gain: number, downMs: number, upMs: number): Curve {
  return stretches.flatMap(({ startMs, endMs }) => [
    { atMs: startMs - downMs, gain: 1 },
    { atMs: startMs, gain },
    { atMs: endMs, gain },
    { atMs: endMs + upMs, gain: 1 },
  ]);
}
