import { idParamsSchema } from '@mynah/core/api/common';
import { episodeSchema, scheduleSchema } from '@mynah/core/api/episodes';
import type { Context } from '../context';
import type { EpisodeRow } from '../db/tables/podcasts';
import type { App } from '../http/app';
import { requireEpisode, type Caller, type EpisodeAccess } from '../services/access';
import { presentEpisode } from '../services/hosting/episodes';
import { publishEpisode, returnToDraft, scheduleEpisode, updatePublishedAudio } from '../services/hosting/publishing';

const schema = { params: idParamsSchema, response: { 200: episodeSchema } };

export function publishingRoutes(app: App, ctx: Context): void {
  async function move(user: Caller, id: string, step: (ctx: Context, access: EpisodeAccess) => Promise<EpisodeRow>) {
    const access = await requireEpisode(ctx, user, id, 'edit');
    return presentEpisode(ctx, access, await step(ctx, access));
  }

  app.post('/episodes/:id/publish', { schema: { ...schema, summary: 'Publish it now' } }, ({ user, params }) =>
    move(user, params.id, publishEpisode),
  );

  app.post(
    '/episodes/:id/schedule',
    { schema: { ...schema, summary: 'Schedule or reschedule it', body: scheduleSchema } },
    ({ user, params, body }) =>
      move(user, params.id, (_, access) => scheduleEpisode(ctx, access, new Date(body.scheduledAt))),
  );

  app.post('/episodes/:id/draft', { schema: { ...schema, summary: 'Move it back to draft' } }, ({ user, params }) =>
    move(user, params.id, returnToDraft),
  );

  app.post(
    '/episodes/:id/update-audio',
    { schema: { ...schema, summary: 'Give listeners its newest merge' } },
    ({ user, params }) => move(user, params.id, updatePublishedAudio),
  );
}
