import { idParamsSchema, pageOf, pageQuerySchema } from '@mynah/core/api/common';
import { commentSchema, loveSchema, newCommentSchema } from '@mynah/core/api/reactions';
import type { Context } from '../context';
import type { App } from '../http/app';
import { NO_CONTENT } from '../http/schemas';
import { requireHeardEpisode } from '../services/access';
import { addComment, deleteComment, listComments } from '../services/social/comments';
import { addLove, readLove, removeLove } from '../services/social/loves';
import type { RateLimit } from '../services/rate-limits';
import { HOUR } from '../time';

const LOVES: RateLimit = { name: 'loves', max: 600, windowMs: HOUR };
const COMMENTS: RateLimit = { name: 'comments', max: 120, windowMs: HOUR };

const LOVE = { params: idParamsSchema, response: { 200: loveSchema } };

export function reactionRoutes(app: App, ctx: Context): void {
  app.get(
    '/episodes/:id/love',
    { config: { auth: 'optional' }, schema: { summary: 'Its love count, and whether I love it', ...LOVE } },
    async ({ caller, params }) => {
      await requireHeardEpisode(ctx, caller, params.id);
      return readLove(ctx, caller, params.id);
    },
  );

  app.post(
    '/episodes/:id/love',
    { config: { limit: LOVES }, schema: { summary: 'Love it', ...LOVE } },
    async ({ user, params }) => {
      await requireHeardEpisode(ctx, user, params.id);
      return addLove(ctx, user.id, params.id);
    },
  );

  app.delete(
    '/episodes/:id/love',
    { config: { limit: LOVES }, schema: { summary: 'Take my love back', ...LOVE } },
    async ({ user, params }) => {
      await requireHeardEpisode(ctx, user, params.id);
      return removeLove(ctx, user.id, params.id);
    },
  );

  app.get(
    '/episodes/:id/comments',
    {
      config: { auth: 'optional' },
      schema: {
        summary: 'Its comments, newest first',
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: pageOf(commentSchema) },
      },
    },
    async ({ caller, params, query }) =>
      listComments(ctx, caller, await requireHeardEpisode(ctx, caller, params.id), query.page),
  );

  app.post(
    '/episodes/:id/comments',
    {
      config: { limit: COMMENTS },
      schema: { summary: 'Comment', params: idParamsSchema, body: newCommentSchema, response: { 201: commentSchema } },
    },
    async ({ user, params, body }, reply) => {
      const access = await requireHeardEpisode(ctx, user, params.id);
      return reply.status(201).send(await addComment(ctx, user.id, access, body));
    },
  );

  app.delete(
    '/comments/:id',
    { schema: { summary: 'Delete my comment, or one on my episode', params: idParamsSchema, response: NO_CONTENT } },
    async ({ user, params }, reply) => {
      await deleteComment(ctx, user.id, params.id);
      return reply.status(204).send();
    },
  );
}
