import { z } from 'zod';
import { emailSchema } from './accounts';
import { idSchema, instantSchema } from './common';
import { podcastSchema } from './podcasts';

export const invitationSchema = z.object({ email: emailSchema });

export const listenerSchema = z.object({
  id: idSchema,
  email: z.string(),
  /** Their own feed, which ends when they are removed. */
  rssUrl: z.string(),
  invitedAt: instantSchema,
});
export type Listener = z.infer<typeof listenerSchema>;

export const invitedShowSchema = podcastSchema.pick({
  id: true,
  title: true,
  description: true,
  category: true,
  language: true,
  explicit: true,
  coverUrl: true,
  rssUrl: true,
});
export type InvitedShow = z.infer<typeof invitedShowSchema>;
