/** Podcasts and episodes as listeners see them. */
import { z } from 'zod';
import { CATEGORIES } from '../categories';
import { idSchema, instantSchema, pageQuerySchema } from './common';
import { episodeSchema } from './episodes';
import { languageSchema, podcastSchema } from './podcasts';

export const showsQuerySchema = pageQuerySchema.extend({
  category: z.enum(CATEGORIES).optional(),
  language: languageSchema.optional(),
});
export type ShowsQuery = z.infer<typeof showsQuerySchema>;

export const showSchema = podcastSchema
  .pick({ id: true, title: true, category: true, language: true, coverUrl: true, explicit: true, visibility: true })
  .extend({
    /** The owner's display name, which is empty until they give one. */
    author: z.string(),
    /** The start of the description, on one line. */
    summary: z.string(),
    episodeCount: z.int(),
    lastPublishedAt: instantSchema.nullable(),
  });
export type Show = z.infer<typeof showSchema>;

export const subscriptionSchema = z.object({ notify: z.boolean() });
export type Subscription = z.infer<typeof subscriptionSchema>;

export const subscribedShowSchema = showSchema.extend(subscriptionSchema.shape);
export type SubscribedShow = z.infer<typeof subscribedShowSchema>;

export const showDetailsSchema = showSchema.extend({
  ...podcastSchema.pick({ ownerId: true, description: true, websiteUrl: true, role: true }).shape,
  /** The caller's. */
  subscription: subscriptionSchema.nullable(),
});
export type ShowDetails = z.infer<typeof showDetailsSchema>;

/** A published episode with all that it takes to list it, play it and keep it offline. */
export const playableEpisodeSchema = episodeSchema
  .pick({
    id: true,
    podcastId: true,
    title: true,
    durationSec: true,
    chapters: true,
    loveCount: true,
    commentCount: true,
  })
  .extend({
    summary: z.string(),
    /** That of a private show expires. */
    audioUrl: z.string(),
    audioBytes: z.int(),
    publishedAt: instantSchema,
    showTitle: z.string(),
    coverUrl: z.string(),
    explicit: z.boolean(),
  });
export type PlayableEpisode = z.infer<typeof playableEpisodeSchema>;

export const episodeDetailsSchema = playableEpisodeSchema.extend({
  ...episodeSchema.pick({ description: true, showNotes: true, transcriptId: true }).shape,
  ownerId: idSchema,
  /** What the caller is to its show. */
  role: podcastSchema.shape.role,
});
export type EpisodeDetails = z.infer<typeof episodeDetailsSchema>;
