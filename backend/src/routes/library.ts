import { clipSchema, libraryQuerySchema, type Clip } from '@mynah/core/api/library';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { Context } from '../context';
import type { App } from '../http/app';
import { prepareJson, sendPrepared, type Prepared } from '../http/prepared';
import { libraryVersion, listClips } from '../services/library/library';
import { MINUTE } from '../time';

export function libraryRoutes(app: App, ctx: Context): void {
  const lists = new LRUCache<string, Prepared, { kind?: Clip['kind'] }>({
    max: 6,
    // A clip's preview copy can arrive after its pack.
    ttl: MINUTE,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, { context }) => prepareJson(await listClips(ctx, context.kind)),
  });

  app.get(
    '/library',
    {
      config: { auth: 'public' },
      schema: {
        summary: 'The music and sound effects',
        querystring: libraryQuerySchema,
        response: { 200: z.array(clipSchema) },
      },
    },
    async ({ query }, reply) => {
      const key = `${query.kind} ${await libraryVersion(ctx)}`;
      return sendPrepared(reply, await lists.forceFetch(key, { context: query }));
    },
  );
}
