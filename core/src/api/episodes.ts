import { z } from 'zod';
import { chapterSchema } from '../arrangement/chapters';
import { idSchema, instantSchema, line, paragraphs } from './common';

const mergeSchema = z.object({
  status: z.enum(['none', 'running', 'done', 'failed', 'stale']),
  /** From 0 to 1. */
  progress: z.number(),
  /** Why it failed, as a sentence and as a code for the app to translate. */
  reason: z.string().nullable(),
  reasonCode: z.string().nullable(),
  /** The last finished merge, also when it is stale. */
  url: z.string().nullable(),
  /** The same audio, which a browser saves under the episode's title. */
  downloadUrl: z.string().nullable(),
  durationMs: z.int().nullable(),
});
export type Merge = z.infer<typeof mergeSchema>;

export const episodeTextSchema = z.object({
  title: line(200),
  description: paragraphs(4000),
  showNotes: paragraphs(20_000),
});

export const episodeChangeSchema = episodeTextSchema.partial();
export type EpisodeChange = z.infer<typeof episodeChangeSchema>;

/** With an `id`, the call can be repeated safely. */
export const newEpisodeSchema = episodeChangeSchema.extend({
  title: episodeTextSchema.shape.title,
  id: idSchema.optional(),
});
export type NewEpisode = z.infer<typeof newEpisodeSchema>;

/** Tools also write a time with a space for the T, with no seconds, or with no colon in its offset. */
const inFullForm = (time: string) =>
  time
    .trim()
    .replace(' ', 'T')
    .replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00')
    .replace(/([+-]\d\d)(\d\d)$/, '$1:$2');

export const scheduleSchema = z.object({
  scheduledAt: z
    .string()
    .overwrite(inFullForm)
    .check(z.iso.datetime({ offset: true, error: 'Give a time with its offset, such as 2030-01-31T18:00:00+05:30.' }))
    .refine((time) => !/^[3-9]\d{3}-/.test(time), 'Choose a time before the year 3000.'),
});

export const episodeSchema = z.object({
  id: idSchema,
  podcastId: idSchema,
  title: z.string(),
  description: z.string(),
  showNotes: z.string(),
  /** Once it is published, what listeners hear. Before that, the last merge. */
  audioUrl: z.string().nullable(),
  durationSec: z.int(),
  /** Those of the published audio. */
  chapters: z.array(chapterSchema),
  /** It is published, and has been merged again since. Listeners get that merge only when the creator confirms. */
  hasNewerMerge: z.boolean(),
  status: z.enum(['draft', 'scheduled', 'published', 'failed']),
  scheduledAt: instantSchema.nullable(),
  publishedAt: instantSchema.nullable(),
  transcriptId: idSchema.nullable(),
  loveCount: z.int(),
  commentCount: z.int(),
  updatedAt: instantSchema,
  merge: mergeSchema,
});
export type Episode = z.infer<typeof episodeSchema>;
