import { idParamsSchema } from '@mynah/core/api/common';
import {
  newPodcastSchema,
  podcastChangeSchema,
  podcastDeletionSchema,
  podcastSchema,
  podcastThemeSchema,
} from '@mynah/core/api/podcasts';
import type { Context } from '../context';
import type { App } from '../http/app';
import { NO_CONTENT } from '../http/schemas';
import { requirePodcast } from '../services/access';
import { changePodcast, createPodcast, deletePodcast } from '../services/hosting/podcast-changes';
import { listOwnPodcasts, readPodcast, setTheme } from '../services/hosting/podcasts';

export function podcastRoutes(app: App, ctx: Context): void {
  app.get(
    '/podcasts',
    { schema: { summary: 'My podcasts, newest first', response: { 200: podcastSchema.array() } } },
    ({ user }) => listOwnPodcasts(ctx, user.id),
  );

  app.post(
    '/podcasts',
    { schema: { summary: 'Start a podcast', body: newPodcastSchema, response: { 201: podcastSchema } } },
    async ({ user, body }, reply) => reply.status(201).send(await createPodcast(ctx, user.id, body)),
  );

  app.get(
    '/podcasts/:id',
    { schema: { summary: 'One of my podcasts', params: idParamsSchema, response: { 200: podcastSchema } } },
    async ({ user, params }) => readPodcast(ctx, await requirePodcast(ctx, user, params.id, 'oversee')),
  );

  app.patch(
    '/podcasts/:id',
    {
      schema: {
        summary: 'Change its details',
        params: idParamsSchema,
        body: podcastChangeSchema,
        response: { 200: podcastSchema },
      },
    },
    async ({ user, params, body }) => changePodcast(ctx, await requirePodcast(ctx, user, params.id, 'manage'), body),
  );

  app.delete(
    '/podcasts/:id',
    {
      schema: {
        summary: 'Delete it, confirmed by its title',
        params: idParamsSchema,
        body: podcastDeletionSchema,
        response: NO_CONTENT,
      },
    },
    async ({ user, params, body }, reply) => {
      await deletePodcast(ctx, await requirePodcast(ctx, user, params.id, 'manage'), body.title);
      return reply.status(204).send();
    },
  );

  app.put(
    '/podcasts/:id/theme',
    {
      schema: {
        summary: 'Choose or clear the theme music',
        params: idParamsSchema,
        body: podcastThemeSchema,
        response: { 200: podcastSchema },
      },
    },
    async ({ user, params, body }) => setTheme(ctx, await requirePodcast(ctx, user, params.id, 'edit'), body.piece),
  );
}
