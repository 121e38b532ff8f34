import { z } from 'zod';
import { transcriptSummarySchema } from './transcripts';

/** Each is also the last part of the address that starts it. */
export const AI_TASKS = ['transcribe', 'shownotes'] as const;
export type AiTask = (typeof AI_TASKS)[number];

/** For each task and episode. */
export const AI_RUNS_A_DAY = 5;

const aiFailureSchema = z.enum(['ai_failed', 'ai_refused', 'no_speech']);
export type AiFailure = z.infer<typeof aiFailureSchema>;

const aiRunSchema = z.object({
  /** False if this server is not set up for the task. */
  available: z.boolean(),
  status: z.enum(['none', 'pending', 'done', 'error']),
  /** What a pending run is doing. Show notes begin by transcribing when there is no transcript. */
  step: z.enum(['transcribing', 'writing']).nullable(),
  /** Of that step, from 0 to 1. */
  progress: z.number(),
  reasonCode: aiFailureSchema.nullable(),
  runsLeft: z.int(),
});
export type AiRun = z.infer<typeof aiRunSchema>;

export const episodeAiSchema = z.object({
  transcribe: aiRunSchema,
  shownotes: aiRunSchema,
  /** Generated show notes. They become the episode's only by being saved as its `showNotes`. */
  suggestedNotes: z.string().nullable(),
  /** Newest first. */
  transcripts: z.array(transcriptSummarySchema),
});
export type EpisodeAi = z.infer<typeof episodeAiSchema>;
