import {
  episodeDetailsSchema,
  playableEpisodeSchema,
  showDetailsSchema,
  showSchema,
  showsQuerySchema,
} from '@mynah/core/api/catalog';
import { idParamsSchema, pageOf, pageQuerySchema } from '@mynah/core/api/common';
import { searchHitSchema, searchQuerySchema } from '@mynah/core/api/search';
import type { Context } from '../context';
import type { App } from '../http/app';
import { requireHeardEpisode, requirePodcast } from '../services/access';
import { listNewEpisodes, listShowEpisodes, presentDetails } from '../services/listening/playable-episodes';
import { search } from '../services/listening/search';
import { listShows, readShow } from '../services/listening/shows';
import { MINUTE } from '../time';

const SEARCHES = { name: 'searches', max: 1000, windowMs: 10 * MINUTE };

export function catalogRoutes(app: App, ctx: Context): void {
  app.get(
    '/shows',
    {
      config: { auth: 'public' },
      schema: {
        summary: 'Public shows, the most heard in the last week first',
        querystring: showsQuerySchema,
        response: { 200: pageOf(showSchema) },
      },
    },
    ({ query }) => listShows(ctx, query),
  );

  app.get(
    '/search',
    {
      config: { auth: 'optional', limit: SEARCHES },
      schema: {
        summary: 'Public shows and their published episodes, the closest match first',
        querystring: searchQuerySchema,
        response: { 200: pageOf(searchHitSchema) },
      },
    },
    ({ query }) => search(ctx, query),
  );

  app.get(
    '/shows/:id',
    {
      config: { auth: 'optional' },
      schema: { summary: 'A show', params: idParamsSchema, response: { 200: showDetailsSchema } },
    },
    async ({ caller, params }) => readShow(ctx, caller, await requirePodcast(ctx, caller, params.id, 'listen')),
  );

  app.get(
    '/shows/:id/episodes',
    {
      config: { auth: 'optional' },
      schema: {
        summary: 'Its published episodes, newest first',
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: pageOf(playableEpisodeSchema) },
      },
    },
    async ({ caller, params, query }) => {
      await requirePodcast(ctx, caller, params.id, 'listen');
      return listShowEpisodes(ctx, caller, params.id, query.page);
    },
  );

  app.get(
    '/new-episodes',
    {
      config: { auth: 'public' },
      schema: {
        summary: "Each public show's latest episode, newest first",
        querystring: showsQuerySchema.omit({ category: true }),
        response: { 200: pageOf(playableEpisodeSchema) },
      },
    },
    ({ query }) => listNewEpisodes(ctx, query),
  );

  app.get(
    '/episodes/:id/published',
    {
      config: { auth: 'optional' },
      schema: {
        summary: 'An episode as listeners see it',
        params: idParamsSchema,
        response: { 200: episodeDetailsSchema },
      },
    },
    async ({ caller, params }) => presentDetails(ctx, caller, await requireHeardEpisode(ctx, caller, params.id)),
  );
}
