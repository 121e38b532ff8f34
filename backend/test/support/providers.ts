/** Real OpenID Connect providers on this machine, two of them with the habits of Google and Apple. */
import { startSignInProvider } from '@mynah/dev/sign-in/provider';
import { jwtVerify } from 'jose';
import { interactionPolicy } from 'oidc-provider';
import { readSettings } from '../../src/config/settings';
import { createIdentityProviders } from '../../src/integrations/sign-in/providers';
import { TEST_ENVIRONMENT } from './environment';
import { createAppleKey } from './keys';

export async function startProviders(publicUrl: string) {
  /** By subject. Without an entry, the subject is also the verified email. */
  const claims = new Map<string, object>();
  const findAccount = (_request: unknown, sub: string) => ({
    accountId: sub,
    claims: () => ({ sub, email: sub, email_verified: true, ...claims.get(sub) }),
  });
  const inIdToken = { findAccount, features: { devInteractions: { enabled: false }, userinfo: { enabled: false } } };
  const chooser = new interactionPolicy.Prompt({ name: 'select_account', requestable: true });
  chooser.checks.clear();
  const oidc = await startSignInProvider(publicUrl, 'oidc', { findAccount });
  const google = await startSignInProvider(publicUrl, 'google', {
    ...inIdToken,
    claims: { email: ['email', 'email_verified', 'hd'] },
    interactions: { policy: [...interactionPolicy.base(), chooser] },
  });
  const apple = await startSignInProvider(publicUrl, 'apple', {
    ...inIdToken,
    features: { ...inIdToken.features, revocation: { enabled: true } },
    issueRefreshToken: () => true,
    clientAuthMethods: ['client_secret_post'],
    clientDefaults: { token_endpoint_auth_method: 'client_secret_post' },
  });

  const key = createAppleKey();
  const rules = { issuer: 'TEAM123456', subject: 'mynah', audience: apple.issuer, requiredClaims: ['iat', 'exp'] };
  apple.provider().Client.prototype.compareClientSecret = async (secret: string) =>
    (await jwtVerify(secret, key.publicKey, rules)).protectedHeader.kid === 'KEY1234567';

  const settings = readSettings({
    ...TEST_ENVIRONMENT,
    ...oidc.env,
    GOOGLE_SIGN_IN_CLIENT_ID: 'mynah',
    GOOGLE_SIGN_IN_CLIENT_SECRET: google.env.OIDC_CLIENT_SECRET,
    APPLE_SIGN_IN_CLIENT_ID: 'mynah',
    APPLE_SIGN_IN_KEY_FILE: key.file,
    APPLE_SIGN_IN_KEY_ID: 'KEY1234567',
    APPLE_TEAM_ID: 'TEAM123456',
  });
  return {
    claims,
    apple: apple.provider(),
    forServer: () => createIdentityProviders(settings, { apple: apple.issuer, google: google.issuer }),
    close: () => [oidc, google, apple].forEach(({ close }) => close()),
  };
}

/** Fills in a provider's page as a browser would, and returns the request that it sends the browser back with. */
export async function visitProvider(page: string, form: Record<string, string>) {
  const cookies = new Map<string, string>();
  let url = new URL(page);
  while (url.origin === new URL(page).origin) {
    const filled = url.pathname.startsWith('/interaction/') && { method: 'POST', body: new URLSearchParams(form) };
    const reply = await fetch(url, {
      ...filled,
      redirect: 'manual',
      headers: { cookie: [...cookies.values()].join('; ') },
    });
    for (const cookie of reply.headers.getSetCookie()) cookies.set(cookie.split('=')[0], cookie.split(';')[0]);
    const text = await reply.text();
    if (!reply.headers.has('location')) {
      const fields = [...text.matchAll(/name="(\w+)" value="([^"]*)"/g)].map(([, name, value]) => [name, value]);
      return {
        path: new URL(/action="([^"]+)"/.exec(text)![1]).pathname,
        method: 'POST',
        body: new URLSearchParams(fields),
      };
    }
    url = new URL(reply.headers.get('location')!, url);
  }
  return { path: url.pathname + url.search, method: 'GET' };
}
