import { z } from 'zod';
import { CATEGORIES } from '../categories';
import { ROLES } from '../roles';
import { userSchema } from './accounts';
import { idSchema, instantSchema, line, paragraphs } from './common';

const visibilitySchema = z.enum(['public', 'private']);

export const languageSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z]{2}$/, 'Use a two-letter ISO 639-1 code, such as "en" or "hi".');

export const newPodcastSchema = z.object({
  title: line(120),
  description: paragraphs(4000).default(''),
  category: z.enum(CATEGORIES),
  language: languageSchema,
  visibility: visibilitySchema.default('public'),
});
export type NewPodcast = z.input<typeof newPodcastSchema>;

export const podcastSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  title: z.string(),
  description: z.string(),
  category: z.enum(CATEGORIES),
  language: z.string(),
  coverUrl: z.string(),
  explicit: z.boolean(),
  visibility: visibilitySchema,
  websiteUrl: z.string().nullable(),
  trackingPrefix: z.string().nullable(),
  rssUrl: z.string(),
  micrositeEnabled: z.boolean(),
  status: z.enum(['active', 'deleted']),
  createdAt: instantSchema,
  /** The library piece whose intro, stings and outro a new episode gets. */
  themePiece: z.string().nullable(),
  publishedCount: z.int(),
  draftCount: z.int(),
  scheduledCount: z.int(),
  failedCount: z.int(),
  /** Null while the cover is drawn from the title. */
  coverId: idSchema.nullable(),
  /** While the owner's email is in the feed, for a platform to verify. */
  emailInFeedUntil: instantSchema.nullable(),
  /** What the caller is to it. */
  role: z.enum(ROLES),
  /** Its owner's plan, which holds for everyone who works on it. */
  plan: userSchema.shape.plan,
});
export type Podcast = z.infer<typeof podcastSchema>;

export const podcastThemeSchema = z.object({ piece: line(100).nullable() });
