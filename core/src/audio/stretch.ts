import { z } from 'zod';
import { firstPassing } from '../numbers';

export const stretchSchema = z.object({ startMs: z.number().min(0), endMs: z.number().min(0) });

/** A span of time that includes its start and excludes its end. */
export type Stretch = z.infer<typeof stretchSchema>;

export const lengthOf = (stretch: Stretch) => stretch.endMs - stretch.startMs;

export const holds = (stretch: Stretch, atMs: number) => stretch.startMs <= atMs && atMs < stretch.endMs;

export const overlap = (a: Stretch, b: Stretch) => a.startMs < b.endMs && b.startMs < a.endMs;

/** Sorts stretches, and joins those that are at most `bridgeMs` apart. */
export function unite(stretches: readonly Stretch[], bridgeMs = 0): Stretch[] {
  const united: Stretch[] = [];
  for (const { startMs, endMs } of [...stretches].sort((a, b) => a.startMs - b.startMs)) {
    const last = united.at(-1);
    if (last && startMs - last.endMs <= bridgeMs) last.endMs = Math.max(last.endMs, endMs);
    else united.push({ startMs, endMs });
  }
  return united;
}

/** The parts of united stretches that lie inside a window. */
export function within(united: readonly Stretch[], window: Stretch): Stretch[] {
  const first = firstPassing(united, ({ endMs }) => endMs > window.startMs);
  const afterLast = firstPassing(united, ({ startMs }) => startMs >= window.endMs);
  return united.slice(first, afterLast).map(({ startMs, endMs }) => ({
    startMs: Math.max(startMs, window.startMs),
    endMs: Math.min(endMs, window.endMs),
  }));
}

/** The parts of a window that united stretches leave uncovered. */
export function gapsIn(united: readonly Stretch[], window: Stretch): Stretch[] {
  const inside = within(united, window);
  return [window.startMs, ...inside.map(({ endMs }) => endMs)]
    .map((startMs, index) => ({ startMs, endMs: inside[index]?.startMs ?? window.endMs }))
    .filter((gap) => lengthOf(gap) > 0);
}
