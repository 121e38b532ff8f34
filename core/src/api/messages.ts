import { z } from 'zod';
import { LIMITS } from '../limits';
import { idSchema, instantSchema, paragraphs } from './common';
import { personSchema } from './moderation';

export const newMessageSchema = z.object({
  /** With an id of the caller's making, the call is safe to repeat. */
  id: idSchema.optional(),
  text: paragraphs(LIMITS.message).min(1),
});
export type NewMessage = z.infer<typeof newMessageSchema>;

export const messageSchema = z.object({
  id: idSchema,
  threadId: idSchema,
  senderId: idSchema,
  text: z.string(),
  sentAt: instantSchema,
  read: z.boolean(),
});
export type Message = z.infer<typeof messageSchema>;

export const threadSchema = z.object({
  id: idSchema,
  listenerId: idSchema,
  creatorId: idSchema,
  podcastId: idSchema,
  showTitle: z.string(),
  coverUrl: z.string(),
  /** Whichever of the two the caller is not. */
  other: personSchema,
  /** Whether the caller has blocked them. */
  blocked: z.boolean(),
  lastMessage: messageSchema.nullable(),
  unreadCount: z.int(),
});
export type Thread = z.infer<typeof threadSchema>;

export const unreadSchema = threadSchema.pick({ unreadCount: true });
export type Unread = z.infer<typeof unreadSchema>;
