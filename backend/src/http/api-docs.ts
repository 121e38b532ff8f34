import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { API_BASE, errorSchema } from '@mynah/core/api/common';
import { markSvg } from '@mynah/core/mark';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { asset } from '../pages/site/files';
import { FONT_RULES } from '../pages/site/fonts';
import { paletteRules } from '../pages/site/palette';
import type { App } from './app';

const THEME = {
  title: 'Mynah API',
  css: [{ filename: 'mynah.css', content: FONT_RULES + paletteRules() + asset('api-docs.css') }],
  js: [{ filename: 'mynah.js', content: asset('api-docs.js') }],
  favicon: [
    { filename: 'mynah.svg', rel: 'icon', type: 'image/svg+xml', sizes: 'any', content: markSvg({ size: 32 }) },
  ],
};

/** An OpenAPI page at /api/docs, made from the schemas of every route that is added after this. */
export async function serveApiDocs(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Mynah API', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform(input) {
      const { schema, url, route } = input;
      const signedIn = { session: [] };
      const security = { public: [], optional: [{}, signedIn], required: [signedIn] }[route.config?.auth ?? 'required'];
      const tags = url.replace(API_BASE, '').split('/').slice(1, 2);
      const response = { ...(schema?.response as object), default: errorSchema.describe('A refusal or a fault') };
      return jsonSchemaTransform({ ...input, schema: { tags, security, ...schema, response } });
    },
  });

  await app.register(async (scope) => {
    scope.addHook('onRoute', (route) => void (route.config = { ...route.config, auth: 'public' }));
    await scope.register(swaggerUi, {
      routePrefix: '/api/docs',
      theme: THEME,
      // A deep link would sit inside each call's button, where a screen reader cannot reach it.
      uiConfig: { layout: 'BaseLayout', deepLinking: false },
    });
  });
}
