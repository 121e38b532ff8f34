import { z } from 'zod';
import type { Arrangement } from './segment';
import { timelineOf } from './timeline';

export const chapterSchema = z.object({ title: z.string(), startMs: z.int(), endMs: z.int() });
export type Chapter = z.infer<typeof chapterSchema>;

/** A chapter starts at each segment that the creator named, and runs to the next other name. */
export function chaptersOf(segments: Arrangement): Chapter[] {
  const { sequence, durationMs } = timelineOf(segments);
  return sequence
    .flatMap(({ segment: { name }, startMs }) => (name ? { title: name, startMs } : []))
    .filter(({ title }, index, named) => title !== named[index - 1]?.title)
    .map((chapter, index, chapters) => ({ ...chapter, endMs: chapters[index + 1]?.startMs ?? durationMs }));
}
