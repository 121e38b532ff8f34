import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { API_BASE } from '@mynah/core/api/common';
import Provider, { type Configuration } from 'oidc-provider';
import { PROVIDER_NAME, SIGN_IN_PAGE } from './page';

const CLIENT = { client_id: 'mynah', client_secret: 'a-secret-for-this-machine' };
const LIFETIME_SECONDS = 3600;

const configurationFor = (callbackUrl: string): Configuration => ({
  clients: [{ ...CLIENT, redirect_uris: [callbackUrl] }],
  jwks: { keys: [generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export({ format: 'jwk' })] },
  cookies: { keys: [randomUUID()] },
  claims: { email: ['email', 'email_verified'] },
  pkce: { required: () => true },
  ttl: Object.fromEntries(
    ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'RefreshToken', 'Session'].map((kind) => [
      kind,
      LIFETIME_SECONDS,
    ]),
  ),
  findAccount: (_request, sub) => ({ accountId: sub, claims: () => ({ sub, email: sub, email_verified: true }) }),
  // The library's own pages fetch a font from the internet.
  features: { devInteractions: { enabled: false } },
  renderError: (reply, problem) => void (reply.body = problem),
});

async function interact(provider: Provider, request: IncomingMessage, response: ServerResponse) {
  if (request.method === 'GET') return void response.setHeader('content-type', 'text/html').end(SIGN_IN_PAGE);

  const form = new URLSearchParams(await text(request));
  if (form.has('cancel')) return provider.interactionFinished(request, response, { error: 'access_denied' });

  const accountId = form.get('email') ?? '';
  const grant = new provider.Grant({ accountId, clientId: CLIENT.client_id });
  grant.addOIDCScope('openid email');
  await provider.interactionFinished(request, response, {
    login: { accountId },
    consent: { grantId: await grant.save() },
  });
}

/** A real OpenID Connect provider on this machine, which the Mynah at `publicUrl` knows as `id`. */
export async function startSignInProvider(publicUrl: string, id = 'oidc', changes: Configuration = {}) {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const issuer = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const callbackUrl = new URL(`${API_BASE}/auth/providers/${id}/callback`, publicUrl).href;

  // Made on first use, which most runs never reach.
  let made: Provider | undefined;
  const provider = () => (made ??= new Provider(issuer, { ...configurationFor(callbackUrl), ...changes }));

  server.on('request', (request, response) => {
    if (!request.url?.startsWith('/interaction/')) return void provider().callback()(request, response);
    interact(provider(), request, response).catch((error: unknown) => response.writeHead(400).end(String(error)));
  });

  return {
    issuer,
    provider,
    env: {
      OIDC_NAME: PROVIDER_NAME,
      OIDC_ISSUER: issuer,
      OIDC_CLIENT_ID: CLIENT.client_id,
      OIDC_CLIENT_SECRET: CLIENT.client_secret,
    },
    close: () => server.close().closeAllConnections(),
  };
}
