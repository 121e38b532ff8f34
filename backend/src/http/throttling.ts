import type { Context } from '../context';
import { spend, type RateLimit } from '../services/rate-limits';
import { MINUTE } from '../time';
import type { App } from './app';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Counted for each user, or for each network address when nobody is signed in. `false` counts nothing. */
    limit?: RateLimit | false;
  }
}

/** For routes that change something and name no limit. Reads have none unless they name one. */
const CHANGES: RateLimit = { name: 'changes', max: 1200, windowMs: MINUTE };

const READS = new Set(['GET', 'HEAD', 'OPTIONS']);

export function throttle(app: App, ctx: Context): void {
  app.addHook('onRequest', async (request) => {
    const limit = request.routeOptions.config.limit ?? (!READS.has(request.method) && CHANGES);
    if (limit && !request.is404) await spend(ctx, limit, request.caller?.id ?? request.ip);
  });
}
