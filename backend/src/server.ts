import { API_BASE } from '@mynah/core/api/common';
import Fastify, { type FastifyBaseLogger } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Context } from './context';
import { notFound } from './errors';
import { serveApiDocs } from './http/api-docs';
import type { App, Routes } from './http/app';
import { authenticate } from './http/authentication';
import { ignoreBlankParameters } from './http/blank-parameters';
import { setBrowserRules } from './http/browser-rules';
import { replyWithError } from './http/error-replies';
import { readJsonBodies } from './http/json-bodies';
import { finishRequestsOnClose } from './http/last-requests';
import { RequestLog } from './http/request-log';
import { throttle } from './http/throttling';
import { serveWebApp } from './http/web-app';
import { API_ROUTES, PAGE_ROUTES } from './routes';
import { MINUTE } from './time';

/**
 * The whole HTTP server, not yet listening. It reaches the outside only through the context's integrations.
 * `webDir` is the exported web app, if it is to be served too.
 */
export async function buildServer(ctx: Context, webDir?: string, moreRoutes: Routes[] = []): Promise<App> {
  const loggerInstance: FastifyBaseLogger = ctx.log;
  const app: App = Fastify({
    loggerInstance,
    logController: new RequestLog(),
    trustProxy: ctx.settings.trustedProxies ?? false,
    routerOptions: { ignoreTrailingSlash: true },
    frameworkErrors: replyWithError,
    connectionTimeout: 5 * MINUTE,
    return503OnClosing: false,
  }).withTypeProvider();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => {
    throw notFound('address');
  });
  finishRequestsOnClose(app);
  readJsonBodies(app);
  ignoreBlankParameters(app);
  await setBrowserRules(app, ctx.settings);
  authenticate(app, ctx);
  throttle(app, ctx);
  await serveApiDocs(app);

  const mount = (routes: Routes, prefix = '') =>
    void app.register(async (scope: App) => routes(scope, ctx), { prefix });
  for (const routes of [...API_ROUTES, ...moreRoutes]) mount(routes, API_BASE);
  for (const routes of PAGE_ROUTES) mount(routes);
  if (webDir) mount((scope) => serveWebApp(scope, webDir));
  return app;
}
