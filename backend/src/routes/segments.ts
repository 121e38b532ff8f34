import { idParamsSchema } from '@mynah/core/api/common';
import { removedTakeSchema, segmentsChangeSchema, storedSegmentsSchema } from '@mynah/core/api/segments';
import { z } from 'zod';
import type { Context } from '../context';
import type { App } from '../http/app';
import { requireEpisode } from '../services/access';
import { listRemovedTakes } from '../services/studio/removed-takes';
import { describeArrangement, readArrangement, saveArrangement } from '../services/studio/segments';

/** Room for the most segments that an episode can have, with a cut in every second of six hours. */
const BODY_LIMIT = 4 * 1024 * 1024;

export function segmentRoutes(app: App, ctx: Context): void {
  const params = idParamsSchema;
  const response = { 200: storedSegmentsSchema };

  app.get(
    '/episodes/:id/segments',
    { schema: { summary: "An episode's arrangement", params, response } },
    async ({ user, params: { id } }) => {
      await requireEpisode(ctx, user, id, 'edit');
      return describeArrangement(ctx, user.id, id, await readArrangement(ctx, id));
    },
  );

  app.put(
    '/episodes/:id/segments',
    {
      bodyLimit: BODY_LIMIT,
      schema: { summary: "Replace an episode's arrangement", params, body: segmentsChangeSchema, response },
    },
    async ({ user, params: { id }, body }) => {
      const { episode } = await requireEpisode(ctx, user, id, 'edit');
      return describeArrangement(ctx, user.id, id, await saveArrangement(ctx, user, episode, body));
    },
  );

  app.get(
    '/episodes/:id/removed',
    { schema: { summary: 'Takes removed in the last 30 days', params, response: { 200: z.array(removedTakeSchema) } } },
    async ({ user, params: { id } }) => {
      await requireEpisode(ctx, user, id, 'edit');
      return listRemovedTakes(ctx, user.id, id, (await readArrangement(ctx, id)).segments);
    },
  );
}
