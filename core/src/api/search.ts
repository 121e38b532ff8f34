import { z } from 'zod';
import { playableEpisodeSchema, showSchema } from './catalog';
import { pageQuerySchema } from './common';

export const LONGEST_SEARCH = 200;

export const searchQuerySchema = pageQuerySchema.extend({
  q: z.string().max(LONGEST_SEARCH).default(''),
  type: z.enum(['show', 'episode']).optional(),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;

export const searchHitSchema = z.discriminatedUnion('type', [
  showSchema.extend({ type: z.literal('show') }),
  playableEpisodeSchema.extend({ type: z.literal('episode') }),
]);
export type SearchHit = z.infer<typeof searchHitSchema>;
