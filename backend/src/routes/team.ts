import { idParamsSchema, idSchema } from '@mynah/core/api/common';
import { podcastSchema } from '@mynah/core/api/podcasts';
import { newTeamMemberSchema, teamInvitationSchema, teamMemberSchema, teamRoleSchema } from '@mynah/core/api/team';
import type { Context } from '../context';
import type { App } from '../http/app';
import { NO_CONTENT } from '../http/schemas';
import { requirePodcast, type Caller } from '../services/access';
import { INVITATIONS } from '../services/hosting/invitation-limits';
import { readPodcast } from '../services/hosting/podcasts';
import {
  changeRole,
  inviteMember,
  joinTeam,
  leaveTeam,
  listTeam,
  listTeamInvitations,
  removeMember,
} from '../services/hosting/team';

const memberParams = idParamsSchema.extend({ memberId: idSchema });

export function teamRoutes(app: App, ctx: Context): void {
  const managed = async (user: Caller, id: string) => (await requirePodcast(ctx, user, id, 'manage')).podcast;

  app.get(
    '/podcasts/:id/team',
    { schema: { summary: 'Its team', params: idParamsSchema, response: { 200: teamMemberSchema.array() } } },
    async ({ user, params }) => listTeam(ctx, await managed(user, params.id)),
  );

  app.post(
    '/podcasts/:id/team',
    {
      config: { limit: INVITATIONS },
      schema: {
        summary: 'Invite an editor or a viewer',
        params: idParamsSchema,
        body: newTeamMemberSchema,
        response: { 201: teamMemberSchema },
      },
    },
    async ({ user, params, body }, reply) =>
      reply.status(201).send(await inviteMember(ctx, await managed(user, params.id), body)),
  );

  app.patch(
    '/podcasts/:id/team/:memberId',
    {
      schema: {
        summary: "Change a member's role",
        params: memberParams,
        body: teamRoleSchema,
        response: { 200: teamMemberSchema },
      },
    },
    async ({ user, params, body }) => changeRole(ctx, await managed(user, params.id), params.memberId, body.role),
  );

  app.delete(
    '/podcasts/:id/team/:memberId',
    { schema: { summary: 'Remove a member, or withdraw an invitation', params: memberParams, response: NO_CONTENT } },
    async ({ user, params }, reply) => {
      await removeMember(ctx, await managed(user, params.id), params.memberId);
      return reply.status(204).send();
    },
  );
}

export function membershipRoutes(app: App, ctx: Context): void {
  app.get(
    '/team-invitations',
    { schema: { summary: 'The teams that I am invited to', response: { 200: teamInvitationSchema.array() } } },
    ({ user }) => listTeamInvitations(ctx, user),
  );

  app.put(
    '/podcasts/:id/membership',
    {
      schema: { summary: 'Accept an invitation to its team', params: idParamsSchema, response: { 200: podcastSchema } },
    },
    async ({ user, params }) => {
      await joinTeam(ctx, user, params.id);
      return readPodcast(ctx, await requirePodcast(ctx, user, params.id, 'oversee'));
    },
  );

  app.delete(
    '/podcasts/:id/membership',
    { schema: { summary: 'Decline the invitation, or leave its team', params: idParamsSchema, response: NO_CONTENT } },
    async ({ user, params }, reply) => {
      await leaveTeam(ctx, user, params.id);
      return reply.status(204).send();
    },
  );
}
