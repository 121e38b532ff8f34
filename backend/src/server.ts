import { API_BASE } from '@mynah/core/api/common';
import Fastify, { type FastifyBaseLogger } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Context } from './context';
import { notFound } from './errors';
import type { App, Routes } from './http/app';
import { authenticate } from './http/authentication';
import { replyWithError } from './http/error-replies';
import { throttle } from './http/throttling';
import { API_ROUTES, PAGE_ROUTES } from './routes';

/** The whole HTTP server, not yet listening. It reaches the outside only through the context's integrations. */
export async function buildServer(ctx: Context): Promise<App> {
  const loggerInstance: FastifyBaseLogger = ctx.log;
  const app: App = Fastify({
    loggerInstance,
    trustProxy: ctx.settings.trustedProxies ?? false,
    frameworkErrors: replyWithError,
  }).withTypeProvider();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => {
    throw notFound('address');
  });
  authenticate(app, ctx);
  throttle(app, ctx);

  const mount = (routes: Routes, prefix: string) => app.register(async (scope: App) => routes(scope, ctx), { prefix });
  for (const routes of API_ROUTES) void mount(routes, API_BASE);
  for (const routes of PAGE_ROUTES) void mount(routes, '');
  return app;
}
