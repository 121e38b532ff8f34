import { SignJWT } from 'jose';
import { featureSettings, type Settings } from '../../config/settings';
import { openIdProvider, type IdentityProvider } from './openid';

const ISSUERS = { apple: 'https://appleid.apple.com', google: 'https://accounts.google.com' };

function apple(settings: Settings, issuer: string) {
  const own = ['appleSignInClientId', 'appleSignInKeyId', 'appleSignInKeyFile'] as const;
  const given = featureSettings(settings, own, ['appleTeamId']);
  if (!given) return undefined;
  return openIdProvider({
    id: 'apple',
    name: 'Apple',
    issuer,
    clientId: given.appleSignInClientId,
    clientSecret: () =>
      new SignJWT({ iss: given.appleTeamId, sub: given.appleSignInClientId, aud: issuer })
        .setProtectedHeader({ alg: 'ES256', kid: given.appleSignInKeyId })
        .setIssuedAt()
        .setExpirationTime('5m')
        .sign(given.appleSignInKeyFile),
    // Apple gives an email only to those who take its answer as a posted form.
    parameters: { response_mode: 'form_post' },
    vouchesForEmail: ({ email_verified }) => email_verified === true || email_verified === 'true',
  });
}

function google(settings: Settings, issuer: string) {
  const given = featureSettings(settings, ['googleSignInClientId', 'googleSignInClientSecret']);
  if (!given) return undefined;
  return openIdProvider({
    id: 'google',
    name: 'Google',
    issuer,
    clientId: given.googleSignInClientId,
    clientSecret: () => given.googleSignInClientSecret,
    parameters: { prompt: 'select_account' },
    // An address that Google does not host was verified once, and may have changed hands since.
    vouchesForEmail: ({ email, email_verified, hd }) =>
      email_verified === true &&
      (Boolean(hd) || (typeof email === 'string' && /@(gmail|googlemail)\.com$/i.test(email))),
  });
}

function anyIssuer(settings: Settings) {
  const given = featureSettings(settings, ['oidcIssuer', 'oidcName', 'oidcClientId', 'oidcClientSecret']);
  if (!given) return undefined;
  return openIdProvider({
    id: 'oidc',
    name: given.oidcName,
    issuer: given.oidcIssuer,
    clientId: given.oidcClientId,
    clientSecret: () => given.oidcClientSecret,
    // Otherwise whoever last used this browser would be signed in unasked.
    parameters: { prompt: 'login' },
    vouchesForEmail: ({ email_verified }) => email_verified === true,
  });
}

/** The providers that are set up. */
export const createIdentityProviders = (settings: Settings, issuers = ISSUERS): IdentityProvider[] =>
  [apple(settings, issuers.apple), google(settings, issuers.google), anyIssuer(settings)].filter(
    (provider) => provider !== undefined,
  );
