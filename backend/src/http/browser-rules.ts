import cors from '@fastify/cors';
import type { Settings } from '../config/settings';
import type { App } from './app';

function securityHeaders({ publicUrl }: Settings): Record<string, string> {
  // Takes, downloads and picked pictures live in the browser, behind blob: and data: addresses.
  const media = `'self' ${publicUrl} blob: data:`;
  const policy = [
    `default-src ${media}`,
    "script-src 'self' blob:",
    "style-src 'self' 'unsafe-inline'",
    "object-src 'none'",
    "base-uri 'none'",
    "frame-ancestors 'self'",
  ];
  return {
    'content-security-policy': policy.join('; '),
    'permissions-policy': 'microphone=(self), camera=(), geolocation=()',
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
    ...(publicUrl.startsWith('https:') && { 'strict-transport-security': 'max-age=31536000' }),
  };
}

/** What browsers may do with our replies. A route replaces a header by setting it again. */
export async function setBrowserRules(app: App, settings: Settings): Promise<void> {
  const headers = securityHeaders(settings);
  app.addHook('onRequest', async (_request, reply) => void reply.headers(headers));

  // Any origin may call: sessions are bearer tokens, which a browser never sends by itself.
  const anyOrigin = {
    origin: '*',
    methods: 'GET, HEAD, POST, PUT, PATCH, DELETE',
    exposedHeaders: '*',
    maxAge: 86_400,
  };
  await app.register(cors, {
    // An OPTIONS request that is no preflight is a tus client asking what the server supports.
    delegator: (request, done) =>
      done(null, { ...anyOrigin, preflight: 'access-control-request-method' in request.headers }),
  });
}
