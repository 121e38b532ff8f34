import { z } from 'zod';
import { LIMITS } from '../limits';
import { playableEpisodeSchema } from './catalog';
import { idSchema, line } from './common';

export const playlistNameSchema = z.object({ name: line(LIMITS.playlistName) });

export const playlistsQuerySchema = z.object({ episode: idSchema.optional() });

/** From 0, among the episodes that the playlist shows. */
export const playlistOrderSchema = z.object({ order: z.int().min(0) });

const named = z.object({ id: idSchema, name: z.string() });

export const playlistSummarySchema = named.extend({
  episodeCount: z.int(),
  durationSec: z.int(),
  /** Of its first four shows. */
  coverUrls: z.array(z.string()),
  /** Whether it holds the episode that the query names. */
  hasEpisode: z.boolean(),
});
export type PlaylistSummary = z.infer<typeof playlistSummarySchema>;

export const playlistSchema = named.extend({
  userId: idSchema,
  items: z.array(z.object({ episodeId: idSchema, order: z.int() })),
  episodes: z.array(playableEpisodeSchema),
});
export type Playlist = z.infer<typeof playlistSchema>;
