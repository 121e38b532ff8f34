import { idParamsSchema, idSchema, pageOf, pageQuerySchema } from '@mynah/core/api/common';
import { invitationSchema, invitedShowSchema, listenerSchema } from '@mynah/core/api/listeners';
import type { Context } from '../context';
import type { App } from '../http/app';
import { NO_CONTENT } from '../http/schemas';
import { requirePodcast, type Caller } from '../services/access';
import { INVITATIONS } from '../services/hosting/invitation-limits';
import { inviteListener, listInvitedShows, listListeners, revokeListener } from '../services/hosting/listeners';

export function listenerRoutes(app: App, ctx: Context): void {
  const managed = async (user: Caller, id: string) => (await requirePodcast(ctx, user, id, 'manage')).podcast;

  app.get(
    '/podcasts/:id/listeners',
    {
      schema: {
        summary: 'Who is invited to it, newest first',
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: pageOf(listenerSchema) },
      },
    },
    async ({ user, params, query }) => listListeners(ctx, await managed(user, params.id), query.page),
  );

  app.post(
    '/podcasts/:id/listeners',
    {
      config: { limit: INVITATIONS },
      schema: {
        summary: 'Invite a listener to a private podcast',
        params: idParamsSchema,
        body: invitationSchema,
        response: { 201: listenerSchema },
      },
    },
    async ({ user, params, body }, reply) =>
      reply.status(201).send(await inviteListener(ctx, await managed(user, params.id), body.email)),
  );

  app.delete(
    '/podcasts/:id/listeners/:listenerId',
    {
      schema: {
        summary: "End a listener's access",
        params: idParamsSchema.extend({ listenerId: idSchema }),
        response: NO_CONTENT,
      },
    },
    async ({ user, params }, reply) => {
      await revokeListener(ctx, await managed(user, params.id), params.listenerId);
      return reply.status(204).send();
    },
  );

  app.get(
    '/invited-shows',
    { schema: { summary: 'The private shows that I am invited to', response: { 200: invitedShowSchema.array() } } },
    ({ user }) => listInvitedShows(ctx, user),
  );
}
