import { SignJWT } from 'jose';
import { z } from 'zod';
import type { ServiceAccount } from '../config/key-files';
import { MINUTE, SECOND } from '../time';
import { renewingToken } from './renewing-token';

const PATIENCE_MS = 20 * SECOND;

const accessSchema = z.object({ access_token: z.string(), expires_in: z.number() });

async function requestAccess({ email, key, tokenUrl }: ServiceAccount, scope: string) {
  const assertion = await new SignJWT({ iss: email, aud: tokenUrl, scope })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuedAt()
    .setExpirationTime('10m')
    .sign(key);
  const response = await fetch(tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
    signal: AbortSignal.timeout(PATIENCE_MS),
  });
  if (!response.ok) throw new Error(`Google refused the service account: ${response.status} ${await response.text()}`);
  const access = accessSchema.parse(await response.json());
  return { token: access.access_token, lifetimeMs: access.expires_in * SECOND - 5 * MINUTE };
}

/** Calls one of Google's APIs as a service account: a GET, or with `body` a POST of it as JSON. */
export function googleCaller(account: ServiceAccount, scope: string) {
  const access = renewingToken(() => requestAccess(account, scope));
  return async (url: string, body?: object): Promise<Response> => {
    const token = await access.get();
    const response = await fetch(url, {
      ...(body && { method: 'POST', body: JSON.stringify(body) }),
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      signal: AbortSignal.timeout(PATIENCE_MS),
    });
    if (response.status === 401) access.discard(token);
    return response;
  };
}
