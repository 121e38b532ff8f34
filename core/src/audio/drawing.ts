import { toByteArray } from 'base64-js';
import { perObject } from '../memo';
import { sum } from '../numbers';
import type { Outline } from './source';
import { lengthOf, type Stretch } from './stretch';

/** The sum of all peaks before each one, so that any stretch's mean takes two look-ups. */
const runningTotalsOf = perObject((outline: Outline) => {
  const bytes = toByteArray(outline.peaks);
  const totals = new Uint32Array(bytes.length + 1);
  bytes.forEach((byte, index) => (totals[index + 1] = totals[index]! + byte));
  return totals;
});

/**
 * The height of a bar that covers `barMs` from a position, where 1 is the source's tallest such bar. It is a mean: the
 * highest peaks of a long take would draw a wall, with no pause to be seen.
 */
export function barHeights(outline: Outline, barMs: number): (startMs: number) => number {
  const totals = runningTotalsOf(outline);
  const count = totals.length - 1;
  if (count === 0) return () => 0;
  const perMs = count / outline.durationMs;
  const width = Math.max(1, Math.round(barMs * perMs));
  const fullness = (first: number) => totals[Math.min(first + width, count)]! - totals[Math.min(first, count)]!;
  let fullest = 1;
  for (let first = 0; first < count; first += width) fullest = Math.max(fullest, fullness(first));
  return (startMs) => Math.min(fullness(Math.floor(startMs * perMs)) / fullest, 1);
}

/** Bars for stretches of a source that play back to back. */
export function joinedBars(outline: Outline, count: number, stretches: readonly Stretch[]): number[] {
  const barMs = sum(stretches.map(lengthOf)) / count;
  const heightAt = barHeights(outline, barMs);
  let passedMs = 0;
  return stretches.flatMap((stretch) => {
    const drawn = Math.round(passedMs / barMs);
    passedMs += lengthOf(stretch);
    const length = Math.round(passedMs / barMs) - drawn;
    return Array.from({ length }, (_, bar) => heightAt(stretch.startMs + bar * barMs));
  });
}
