import { idParamsSchema, idSchema, pageOf, pageQuerySchema } from '@mynah/core/api/common';
import { episodeChangeSchema, episodeSchema, newEpisodeSchema } from '@mynah/core/api/episodes';
import { z } from 'zod';
import type { Context } from '../context';
import type { App } from '../http/app';
import { NO_CONTENT } from '../http/schemas';
import { requireEpisode, requirePodcast } from '../services/access';
import {
  changeEpisode,
  createEpisode,
  deleteEpisode,
  listEpisodes,
  presentEpisode,
  restoreEpisode,
} from '../services/hosting/episodes';

export function episodeRoutes(app: App, ctx: Context): void {
  app.get(
    '/podcasts/:id/episodes',
    {
      schema: {
        summary: 'Its episodes and drafts, newest first',
        params: idParamsSchema,
        querystring: pageQuerySchema.extend({ deleted: z.stringbool().default(false) }),
        response: { 200: pageOf(episodeSchema) },
      },
    },
    async ({ user, params, query }) => listEpisodes(ctx, await requirePodcast(ctx, user, params.id, 'edit'), query),
  );

  app.post(
    '/podcasts/:id/episodes',
    {
      schema: {
        summary: 'Start a draft',
        params: idParamsSchema,
        body: newEpisodeSchema,
        response: { 201: episodeSchema },
      },
    },
    async ({ user, params, body }, reply) => {
      const access = await requirePodcast(ctx, user, params.id, 'edit');
      return reply.status(201).send(await createEpisode(ctx, access, body));
    },
  );

  app.post(
    '/podcasts/:id/episodes/:episodeId/restore',
    {
      schema: {
        summary: 'Bring a deleted episode back as a draft',
        params: idParamsSchema.extend({ episodeId: idSchema }),
        response: { 200: episodeSchema },
      },
    },
    async ({ user, params }) =>
      restoreEpisode(ctx, await requirePodcast(ctx, user, params.id, 'edit'), params.episodeId),
  );

  app.get(
    '/episodes/:id',
    {
      config: { auth: 'optional' },
      schema: { summary: 'An episode', params: idParamsSchema, response: { 200: episodeSchema } },
    },
    async ({ caller, params }) => {
      const access = await requireEpisode(ctx, caller, params.id, 'listen');
      return presentEpisode(ctx, access, access.episode);
    },
  );

  app.patch(
    '/episodes/:id',
    {
      schema: {
        summary: 'Change its title, description or show notes',
        params: idParamsSchema,
        body: episodeChangeSchema,
        response: { 200: episodeSchema },
      },
    },
    async ({ user, params, body }) => changeEpisode(ctx, await requireEpisode(ctx, user, params.id, 'edit'), body),
  );

  app.delete(
    '/episodes/:id',
    { schema: { summary: 'Delete it; it can be restored for 30 days', params: idParamsSchema, response: NO_CONTENT } },
    async ({ user, params }, reply) => {
      await requireEpisode(ctx, user, params.id, 'edit');
      await deleteEpisode(ctx, params.id);
      return reply.status(204).send();
    },
  );
}
