import ISO6391 from 'iso-639-1';
import { z } from 'zod';
import { CATEGORIES } from '../categories';
import { ROLES } from '../roles';
import { plainTyping, withoutInvisibles } from '../text';
import { userSchema } from './accounts';
import { idSchema, instantSchema, line, paragraphs } from './common';
import { addressIn, isAddress } from './web-addresses';

const visibilitySchema = z.enum(['public', 'private']);

export const languageSchema = z
  .string()
  .trim()
  .toLowerCase()
  .refine((code): boolean => ISO6391.validate(code), 'Use a two-letter ISO 639-1 code, such as "en" or "hi".');

/** An address that can be left out. An emptied field clears it. */
const optionalAddress = (tidy: (text: string) => string, isRight: (text: string) => boolean, rule: string) =>
  z
    .string()
    .trim()
    .max(500)
    .overwrite((text) => text && tidy(text))
    .refine((text) => text === '' || isRight(text), rule)
    .transform((text) => text || null)
    .nullable();

const detailsSchema = z.object({
  title: line(120),
  description: paragraphs(4000),
  category: z.enum(CATEGORIES),
  language: languageSchema,
  explicit: z.boolean(),
  visibility: visibilitySchema,
  websiteUrl: optionalAddress(addressIn, isAddress, 'Give a web address, such as https://example.com.'),
  trackingPrefix: optionalAddress(
    (text) =>
      withoutInvisibles(text)
        .trim()
        .replace(/^https:/i, 'https:'),
    (text) => /^https:\/\/[^#]+$/.test(text) && isAddress(text),
    'Give a web address that starts with https://.',
  ),
  /** A ready upload of kind `cover`. With null, the cover is drawn from the title. */
  coverId: idSchema.nullable(),
  micrositeEnabled: z.boolean(),
});

/** `emailInFeed` shows the owner's email in the feed for seven days, or takes it out. */
export const podcastChangeSchema = detailsSchema.extend({ emailInFeed: z.boolean() }).partial();
export type PodcastChange = z.infer<typeof podcastChangeSchema>;

export const newPodcastSchema = detailsSchema
  .partial()
  .extend(detailsSchema.pick({ title: true, category: true, language: true }).shape);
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

export const podcastDeletionSchema = detailsSchema.pick({ title: true });

export const isSameTitle = (typed: string, title: string) => plainTyping(typed) === plainTyping(title);
