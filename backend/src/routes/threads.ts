import { idParamsSchema, idSchema, pageOf, pageQuerySchema } from '@mynah/core/api/common';
import { messageSchema, newMessageSchema, threadSchema, unreadSchema } from '@mynah/core/api/messages';
import { z } from 'zod';
import type { Context } from '../context';
import type { App } from '../http/app';
import { requirePodcast } from '../services/access';
import { listMessages, markRead, sendMessage } from '../services/social/messages';
import type { RateLimit } from '../services/rate-limits';
import { countUnread, listThreads, openThread, readThread, requireThread } from '../services/social/threads';
import { HOUR } from '../time';

const THREADS: RateLimit = { name: 'conversations', max: 60, windowMs: HOUR };
const MESSAGES: RateLimit = { name: 'messages', max: 300, windowMs: HOUR };

export function threadRoutes(app: App, ctx: Context): void {
  app.get(
    '/threads',
    {
      schema: {
        summary: 'My conversations, the latest first',
        querystring: pageQuerySchema,
        response: { 200: pageOf(threadSchema) },
      },
    },
    ({ user, query }) => listThreads(ctx, user.id, query.page),
  );

  app.post(
    '/threads',
    {
      config: { limit: THREADS },
      schema: {
        summary: "My conversation with a show's creator, started if there is none",
        body: threadSchema.pick({ podcastId: true }),
        response: { 200: threadSchema },
      },
    },
    async ({ user, body }) => openThread(ctx, user.id, await requirePodcast(ctx, user, body.podcastId, 'listen')),
  );

  app.get(
    '/threads/unread',
    { schema: { summary: 'How many messages I have not read', response: { 200: unreadSchema } } },
    ({ user }) => countUnread(ctx, user.id),
  );

  app.get(
    '/threads/:id',
    { schema: { summary: 'A conversation', params: idParamsSchema, response: { 200: threadSchema } } },
    ({ user, params }) => readThread(ctx, user.id, params.id),
  );

  app.get(
    '/threads/:id/messages',
    {
      schema: {
        summary: 'Its messages, newest first',
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: pageOf(messageSchema) },
      },
    },
    async ({ user, params, query }) => {
      await requireThread(ctx, user.id, params.id);
      return listMessages(ctx, params.id, query.page);
    },
  );

  app.post(
    '/threads/:id/messages',
    {
      config: { limit: MESSAGES },
      schema: {
        summary: 'Send a message',
        params: idParamsSchema,
        body: newMessageSchema,
        response: { 201: messageSchema },
      },
    },
    async ({ user, params, body }, reply) => {
      const thread = await requireThread(ctx, user.id, params.id);
      return reply.status(201).send(await sendMessage(ctx, user.id, thread, body));
    },
  );

  app.post(
    '/threads/:id/read',
    {
      schema: {
        summary: 'Mark its messages as read, and count those still unread in all conversations',
        params: idParamsSchema,
        body: z.object({ upToId: idSchema.optional() }).nullish(),
        response: { 200: unreadSchema },
      },
    },
    async ({ user, params, body }) => {
      await requireThread(ctx, user.id, params.id);
      await markRead(ctx, user.id, params.id, body?.upToId);
      return countUnread(ctx, user.id);
    },
  );
}
