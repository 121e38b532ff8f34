import { hash } from 'node:crypto';
import { idParamsSchema } from '@mynah/core/api/common';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { Context } from '../context';
import type { App } from '../http/app';
import { prepare, sendPrepared, type Prepared } from '../http/prepared';
import { chaptersDocument, feedOf, feedState } from '../services/hosting/feeds';
import { requireFeed, requirePublished, type FeedAccess } from '../services/open-access';

const config = { auth: 'public' } as const;
const address = { params: idParamsSchema, querystring: z.object({ token: z.string().optional() }) };

export function feedRoutes(app: App, ctx: Context): void {
  const feeds = new LRUCache<string, Prepared, FeedAccess>({
    maxSize: 128 * 1024 * 1024,
    sizeCalculation: ({ plain, gzipped }) => plain.length + gzipped.length,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, { context }) => prepare(await feedOf(ctx, context), 'application/rss+xml'),
  });

  app.get(
    '/feeds/:id.xml',
    { config, schema: { ...address, summary: "A podcast's RSS feed" } },
    async ({ params, query }, reply) => {
      const access = await requireFeed(ctx, params.id, query.token);
      const feed = await feeds.forceFetch(hash('sha256', feedState(ctx, access)), { context: access });
      return sendPrepared(reply, feed, access.podcast.visibility);
    },
  );

  app.get(
    '/chapters/:id.json',
    { config, schema: { ...address, summary: "A published episode's chapters" } },
    async ({ params, query }, reply) => {
      await requirePublished(ctx, params.id, query.token);
      return reply
        .type('application/json+chapters; charset=utf-8')
        .header('cache-control', 'private, no-cache')
        .send(JSON.stringify(await chaptersDocument(ctx, params.id)));
    },
  );
}
