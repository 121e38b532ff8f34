import { z } from 'zod';
import { sourceSchema } from '../audio/source';
import { LIMITS } from '../limits';
import { idSchema } from './common';

export const mediaSchema = z.object({
  id: idSchema,
  status: z.enum(['uploading', 'processing', 'ready', 'rejected']),
  audioUrl: z.string().nullable(),
  /** The same audio in a form that plays and seeks exactly everywhere. It can come a little after `ready`. */
  previewUrl: z.string().nullable(),
  durationMs: z.int().nullable(),
  /** Why it was rejected, as a sentence and as a code for the app to translate. */
  reason: z.string().nullable(),
  reasonCode: z.string().nullable(),
  source: sourceSchema.nullable(),
});
export type Media = z.infer<typeof mediaSchema>;

/** Version 5 ids are made from content, and choosing one could take the place of a library clip yet to come. */
const chosenIdSchema = idSchema.refine((id) => id[14] !== '5', 'Use a random UUID, not one of version 5.');

/** The tus metadata of `POST /media`. With an `id`, the upload resumes at `/media/<id>`. */
export const uploadMetadataSchema = z.object({
  id: chosenIdSchema.optional(),
  /** A `part` is a run of bytes from a take that is too large for one upload. */
  kind: z.enum(['audio', 'part', 'cover']).default('audio'),
});
export type UploadMetadata = z.infer<typeof uploadMetadataSchema>;

/** Makes one take of the bytes of finished parts, in this order. The call can be repeated safely. */
export const joinedTakeSchema = z.object({
  id: chosenIdSchema,
  partIds: z.array(idSchema).min(1).max(LIMITS.partsPerTake),
});
export type JoinedTake = z.infer<typeof joinedTakeSchema>;
