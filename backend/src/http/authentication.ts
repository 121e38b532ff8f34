import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import type { UserRow } from '../db/tables/accounts';
import { signInRequired } from '../errors';
import { resumeSession } from '../services/accounts/sessions';
import type { App } from './app';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** A route needs a signed-in user unless it says `optional` (a token is read if sent) or `public` (it never is). */
    auth?: 'optional' | 'public';
  }

  interface FastifyRequest {
    /** Whoever is signed in, on a route where that is optional. */
    caller: UserRow | null;
    /** The signed-in user. */
    readonly user: UserRow;
  }
}

export const bearerToken = (request: FastifyRequest) =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

export function authenticate(app: App, ctx: Context): void {
  app.decorateRequest('caller', null);
  app.decorateRequest('user', {
    getter(this: FastifyRequest) {
      if (!this.caller) throw signInRequired();
      return this.caller;
    },
  });

  app.addHook('onRequest', async (request) => {
    const { auth } = request.routeOptions.config;
    if (auth === 'public' || request.is404) return;

    const token = bearerToken(request);
    if (!token && auth === 'optional') return;
    request.caller = token ? await resumeSession(ctx, token) : null;
    if (!request.caller) throw signInRequired();
  });
}
