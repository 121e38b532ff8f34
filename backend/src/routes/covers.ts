import { idParamsSchema } from '@mynah/core/api/common';
import { COVER_SIZES, FULL_COVER_SIZE } from '@mynah/core/covers';
import { z } from 'zod';
import type { Context } from '../context';
import type { App } from '../http/app';
import { callerHas } from '../http/etags';
import { coverOf } from '../services/hosting/covers';
import { requireCover } from '../services/open-access';
import { coverVersion, WATERMARK_SUFFIX } from '../services/hosting/podcast-addresses';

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
      const watermarked = params.version.endsWith(WATERMARK_SUFFIX);
      const version = coverVersion(podcast, watermarked);
      // An address from before a change still answers, with today's cover. Shared caches must always ask, since the
      // show may have gone private.
      const freshness = params.version === version ? 'max-age=86400, s-maxage=0' : 'no-cache';
      const etag = `W/"${version}"`;
      reply.headers({ etag, 'cache-control': `${podcast.visibility}, ${freshness}` });
      if (callerHas(reply.request, etag)) return reply.status(304).send();
      return reply.type('image/jpeg').send(await coverOf(ctx, { podcast, size: query.size, watermarked }));
    },
  );
}
