import { idParamsSchema } from '@mynah/core/api/common';
import { playSchema } from '@mynah/core/api/plays';
import { recordAppPlay } from '../analytics/plays';
import type { Context } from '../context';
import type { App } from '../http/app';
import { originOf } from '../http/origin';
import { NO_CONTENT } from '../http/schemas';
import { requireEpisode } from '../services/access';

export function analyticsRoutes(app: App, ctx: Context): void {
  app.post(
    '/episodes/:id/plays',
    {
      config: { auth: 'optional' },
      schema: {
        summary: 'Count a play in the app, or lengthen it',
        params: idParamsSchema,
        body: playSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      const origin = originOf(request);
      const { episode } = await requireEpisode(ctx, request.caller, request.params.id, 'listen');
      await recordAppPlay(ctx, episode, request.body, origin);
      return reply.status(204).send();
    },
  );
}
