import { z } from 'zod';
import { sourceSchema } from '../audio/source';
import { idSchema } from './common';

export const mediaSchema = z.object({
  id: idSchema,
  status: z.enum(['uploading', 'processing', 'ready', 'rejected']),
  audioUrl: z.string().nullable(),
  durationMs: z.int().nullable(),
  /** Why it was rejected, as a sentence and as a code for the app to translate. */
  reason: z.string().nullable(),
  reasonCode: z.string().nullable(),
  source: sourceSchema.nullable(),
});
export type Media = z.infer<typeof mediaSchema>;
