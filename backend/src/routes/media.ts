import { idParamsSchema } from '@mynah/core/api/common';
import { joinedTakeSchema, mediaSchema } from '@mynah/core/api/media';
import type { Context } from '../context';
import type { App } from '../http/app';
import { requestJoin } from '../services/media/joined-takes';
import { describeMedia } from '../services/media/media';
import { requireFreeOrOwnId, requireMedia, requireOwnMedia } from '../services/media/media-access';
import { withUploadLock } from '../services/media/upload-locks';

export function mediaRoutes(app: App, ctx: Context): void {
  app.get(
    '/media/:id',
    {
      // HEAD belongs to tus.
      exposeHeadRoute: false,
      schema: {
        summary: 'The state of an upload, and its audio',
        params: idParamsSchema,
        response: { 200: mediaSchema },
      },
    },
    async ({ user, params }) => describeMedia(ctx, user.id, await requireMedia(ctx, user, params.id)),
  );

  app.post(
    '/media/joined',
    { schema: { summary: 'Make one take of uploaded parts', body: joinedTakeSchema, response: { 202: mediaSchema } } },
    async ({ user, body }, reply) => {
      await requireFreeOrOwnId(ctx, user, body.id);
      await withUploadLock(ctx, body.id, () => requestJoin(ctx, user.id, body));
      return reply.status(202).send(await describeMedia(ctx, user.id, await requireOwnMedia(ctx, user, body.id)));
    },
  );
}
