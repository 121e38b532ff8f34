import { idParamsSchema, pageOf, pageQuerySchema } from '@mynah/core/api/common';
import { personSchema, reportSchema } from '@mynah/core/api/moderation';
import type { Context } from '../context';
import type { App } from '../http/app';
import { NO_CONTENT } from '../http/schemas';
import { block, listBlocked, unblock } from '../services/social/blocks';
import type { RateLimit } from '../services/rate-limits';
import { fileReport } from '../services/social/reports';
import { HOUR } from '../time';

const REPORTS: RateLimit = { name: 'reports', max: 30, windowMs: HOUR };
const BLOCKS: RateLimit = { name: 'blocks', max: 120, windowMs: HOUR };

const BLOCK = { params: idParamsSchema, response: NO_CONTENT };

export function moderationRoutes(app: App, ctx: Context): void {
  app.post(
    '/reports',
    {
      config: { limit: REPORTS },
      schema: { summary: 'Report something to the operator', body: reportSchema, response: NO_CONTENT },
    },
    async ({ user, body }, reply) => {
      await fileReport(ctx, user.id, body);
      return reply.status(204).send();
    },
  );

  app.get(
    '/blocks',
    {
      schema: {
        summary: 'The people whom I have blocked',
        querystring: pageQuerySchema,
        response: { 200: pageOf(personSchema) },
      },
    },
    ({ user, query }) => listBlocked(ctx, user.id, query.page),
  );

  app.put(
    '/blocks/:id',
    { config: { limit: BLOCKS }, schema: { summary: 'Block a user', ...BLOCK } },
    async ({ user, params }, reply) => {
      await block(ctx, user.id, params.id);
      return reply.status(204).send();
    },
  );

  app.delete(
    '/blocks/:id',
    { config: { limit: BLOCKS }, schema: { summary: 'Unblock a user', ...BLOCK } },
    async ({ user, params }, reply) => {
      await unblock(ctx, user.id, params.id);
      return reply.status(204).send();
    },
  );
}
