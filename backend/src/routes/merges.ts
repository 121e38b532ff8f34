import { idParamsSchema } from '@mynah/core/api/common';
import { episodeSchema } from '@mynah/core/api/episodes';
import type { Context } from '../context';
import type { App } from '../http/app';
import { NO_CONTENT } from '../http/schemas';
import { requireEpisode } from '../services/access';
import { presentEpisode } from '../services/hosting/episodes';
import { cancelMerge, requestMerge } from '../services/studio/merges';
import type { RateLimit } from '../services/rate-limits';
import { HOUR } from '../time';

const MERGES: RateLimit = { name: 'merges', max: 300, windowMs: HOUR };

export function mergeRoutes(app: App, ctx: Context): void {
  const params = idParamsSchema;

  app.post(
    '/episodes/:id/merge',
    {
      config: { limit: MERGES },
      schema: { summary: "Start merging an episode's arrangement", params, response: { 202: episodeSchema } },
    },
    async ({ user, params: { id } }, reply) => {
      const access = await requireEpisode(ctx, user, id, 'edit');
      await requestMerge(ctx, user.id, id);
      return reply.status(202).send(await presentEpisode(ctx, access, access.episode));
    },
  );

  app.delete(
    '/episodes/:id/merge',
    { schema: { summary: 'Cancel a merge, and keep the last finished one', params, response: NO_CONTENT } },
    async ({ user, params: { id } }, reply) => {
      await requireEpisode(ctx, user, id, 'edit');
      await cancelMerge(ctx, id);
      return reply.status(204).send();
    },
  );
}
