import { idParamsSchema } from '@mynah/core/api/common';
import { COVER_SIZES, FULL_COVER_SIZE } from '@mynah/core/covers';
import { z } from 'zod';
import type { Context } from '../context';
import { coverVersion, drawCover } from '../covers/draw';
import type { App } from '../http/app';
import { requireCover } from '../services/open-access';

export function coverRoutes(app: App, ctx: Context): void {
  app.get(
    '/covers/:id/:version.jpg',
    {
      config: { auth: 'public' },
      schema: {
        summary: "A podcast's cover",
        params: idParamsSchema.extend({ version: z.string() }),
        querystring: z.object({
          size: z.coerce.number().pipe(z.literal(COVER_SIZES)).default(FULL_COVER_SIZE),
          token: z.string().optional(),
        }),
      },
    },
    async ({ params, query }, reply) => {
      const podcast = await requireCover(ctx, params.id, query.token);
      // An address from before a change still answers, with today's cover.
      const freshness = params.version === coverVersion(podcast) ? 'max-age=86400' : 'no-cache';
      return reply
        .type('image/jpeg')
        .header('cache-control', `${podcast.visibility}, ${freshness}`)
        .send(await drawCover(podcast, query.size));
    },
  );
}
