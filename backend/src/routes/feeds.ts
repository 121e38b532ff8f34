import { idParamsSchema } from '@mynah/core/api/common';
import { z } from 'zod';
import type { Context } from '../context';
import type { App } from '../http/app';
import { requireFeed } from '../services/open-access';
import { feedOf } from '../services/feeds';

export function feedRoutes(app: App, ctx: Context): void {
  app.get(
    '/feeds/:id.xml',
    {
      config: { auth: 'public' },
      schema: {
        summary: "A podcast's RSS feed",
        params: idParamsSchema,
        querystring: z.object({ token: z.string().optional() }),
      },
    },
    async ({ params, query }, reply) => {
      const access = await requireFeed(ctx, params.id, query.token);
      return reply
        .type('application/rss+xml; charset=utf-8')
        .header('cache-control', `${access.podcast.visibility}, no-cache`)
        .send(feedOf(ctx, access));
    },
  );
}
