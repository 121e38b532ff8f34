/** Loves and comments. */
import { z } from 'zod';
import { LIMITS } from '../limits';
import { idSchema, instantSchema, paragraphs } from './common';

export const loveSchema = z.object({ loved: z.boolean(), loveCount: z.int() });
export type Love = z.infer<typeof loveSchema>;

export const newCommentSchema = z.object({
  /** With an id of the caller's making, the call is safe to repeat. */
  id: idSchema.optional(),
  text: paragraphs(LIMITS.comment).min(1),
});
export type NewComment = z.infer<typeof newCommentSchema>;

export const commentSchema = z.object({
  id: idSchema,
  userId: idSchema,
  episodeId: idSchema,
  text: z.string(),
  createdAt: instantSchema,
  deleted: z.boolean(),
  /** Its author's, which is empty until they give one. */
  displayName: z.string(),
});
export type Comment = z.infer<typeof commentSchema>;
