import { z } from 'zod';
import { idSchema, lineOrEmpty } from './common';

export const LONGEST_LINE = 1000;

export const lineTextSchema = lineOrEmpty(LONGEST_LINE);

const transcriptLineSchema = z.object({ startMs: z.int(), endMs: z.int(), text: z.string() });
export type TranscriptLine = z.infer<typeof transcriptLineSchema>;

export const transcriptSchema = z.object({
  id: idSchema,
  episodeId: idSchema,
  /** Until then there is only the run, which says `pending` or `error`. */
  status: z.literal('done'),
  language: z.string(),
  text: z.string(),
  /** In order, and never overlapping. Those who edit also get the lines that were emptied. */
  lines: z.array(transcriptLineSchema),
});
export type Transcript = z.infer<typeof transcriptSchema>;

/** Only words can change, so a line keeps its times. */
export const transcriptEditsSchema = z.object({
  edits: z.array(z.object({ index: z.int().min(0), text: lineTextSchema })).default([]),
});
export type TranscriptEdit = z.infer<typeof transcriptEditsSchema>['edits'][number];

export const transcriptSummarySchema = z.object({
  id: idSchema,
  /**
   * `draft` is not saved yet. A saved one is `live` if listeners have its audio, and `waiting` until they do. Either
   * is `outdated` once its audio has been replaced.
   */
  standing: z.enum(['draft', 'waiting', 'live', 'outdated']),
  /** Its first words. */
  opening: z.string(),
});
export type TranscriptSummary = z.infer<typeof transcriptSummarySchema>;
