import formBody from '@fastify/formbody';
import { signInProviderSchema, signInStartSchema } from '@mynah/core/api/social-sign-in';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context';
import type { App } from '../http/app';
import type { RateLimit } from '../services/rate-limits';
import { leaveForProvider, requireProvider, returnFromProvider } from '../services/accounts/social-sign-in';
import { HOUR } from '../time';

/** Leaving and returning count as one each. */
const STEPS: RateLimit = { name: 'social sign-ins from this network', max: 4000, windowMs: HOUR };

const config = { auth: 'public', limit: STEPS } as const;
const params = z.object({ provider: signInProviderSchema.shape.id });
const answerSchema = z.object({}).catchall(z.string());

const sendTo = (reply: FastifyReply, url: string) => reply.header('cache-control', 'no-store').redirect(url, 303);

export async function socialSignInRoutes(app: App, ctx: Context): Promise<void> {
  await app.register(formBody);

  const finish = (provider: string, answer: Record<string, string>) =>
    returnFromProvider(ctx, requireProvider(ctx, provider), new URLSearchParams(answer));

  app.get(
    '/auth/providers',
    {
      config: { auth: 'public' },
      schema: { summary: 'The providers that are set up', response: { 200: signInProviderSchema.array() } },
    },
    () => ctx.integrations.identityProviders,
  );

  app.get(
    '/auth/providers/:provider/start',
    { config, schema: { summary: 'Send a browser to a provider', params, querystring: signInStartSchema } },
    async ({ params, query }, reply) =>
      sendTo(reply, await leaveForProvider(ctx, requireProvider(ctx, params.provider), query)),
  );

  app.get(
    '/auth/providers/:provider/callback',
    { config, schema: { summary: "Take a provider's answer back to the app", params, querystring: answerSchema } },
    async ({ params, query }, reply) => sendTo(reply, await finish(params.provider, query)),
  );

  app.post(
    '/auth/providers/:provider/callback',
    { config, schema: { summary: "Take a provider's posted answer back to the app", params, body: answerSchema } },
    async ({ params, body }, reply) => sendTo(reply, await finish(params.provider, body)),
  );
}
