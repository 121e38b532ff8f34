import { playableEpisodeSchema, subscribedShowSchema, subscriptionSchema } from '@mynah/core/api/catalog';
import { idParamsSchema, idSchema, pageOf, pageQuerySchema } from '@mynah/core/api/common';
import type { Context } from '../context';
import type { App } from '../http/app';
import { NO_CONTENT } from '../http/schemas';
import { requirePodcast } from '../services/access';
import { listSubscribedEpisodes } from '../services/listening/playable-episodes';
import { listSubscriptions, subscribe, unsubscribe } from '../services/listening/subscriptions';

export function subscriptionRoutes(app: App, ctx: Context): void {
  app.put(
    '/shows/:id/subscription',
    {
      schema: {
        summary: 'Subscribe, or set whether new episodes notify',
        params: idParamsSchema,
        body: subscriptionSchema.partial().nullish(),
        response: { 200: subscriptionSchema.extend({ userId: idSchema, podcastId: idSchema }) },
      },
    },
    async ({ user, params, body }) => {
      await requirePodcast(ctx, user, params.id, 'listen');
      return { userId: user.id, podcastId: params.id, ...(await subscribe(ctx, user.id, params.id, body ?? {})) };
    },
  );

  app.delete(
    '/shows/:id/subscription',
    { schema: { summary: 'Unsubscribe', params: idParamsSchema, response: NO_CONTENT } },
    async ({ user, params }, reply) => {
      await requirePodcast(ctx, user, params.id, 'listen');
      await unsubscribe(ctx, user.id, params.id);
      return reply.status(204).send();
    },
  );

  app.get(
    '/subscriptions',
    {
      schema: {
        summary: 'The shows that I subscribe to, the last to publish first',
        querystring: pageQuerySchema,
        response: { 200: pageOf(subscribedShowSchema) },
      },
    },
    ({ user, query }) => listSubscriptions(ctx, user, query.page),
  );

  app.get(
    '/subscriptions/episodes',
    {
      schema: {
        summary: 'The latest episode of each, newest first',
        querystring: pageQuerySchema,
        response: { 200: pageOf(playableEpisodeSchema) },
      },
    },
    ({ user, query }) => listSubscribedEpisodes(ctx, user, query.page),
  );
}
