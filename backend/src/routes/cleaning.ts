import { idParamsSchema } from '@mynah/core/api/common';
import { mediaSchema } from '@mynah/core/api/media';
import type { Context } from '../context';
import type { App } from '../http/app';
import { requestCleaned } from '../services/media/cleaning';
import { describeMedia } from '../services/media/media';
import { requireMedia } from '../services/media/media-access';

export function cleaningRoutes(app: App, ctx: Context): void {
  app.post(
    '/media/:id/cleaned',
    {
      schema: {
        summary: "A take's noise-reduced copy, which is made when first asked for",
        params: idParamsSchema,
        response: { 200: mediaSchema, 202: mediaSchema },
      },
    },
    async ({ user, params }, reply) => {
      const copy = await requestCleaned(ctx, await requireMedia(ctx, user, params.id));
      return reply.status(copy.status === 'ready' ? 200 : 202).send(await describeMedia(ctx, user.id, copy));
    },
  );
}
