import type { SignInProvider } from '@mynah/core/api/social-sign-in';
import * as openid from 'openid-client';
import { z } from 'zod';
import type { Identity } from '../../db/tables/social-sign-in';

const PATIENCE_SECONDS = 15;

/** Unlike a typed one it is not tidied, since an email that only looks like another is someone else's. */
const exactEmailSchema = z.email().max(254).toLowerCase();

type Claims = openid.IDToken | openid.UserInfoResponse;

/** What ties a provider's answer to the request that asked for it. */
export interface Attempt {
  callbackUrl: string;
  state: string;
  nonce: string;
  codeVerifier: string;
}

export interface IdentityProvider extends SignInProvider {
  issuer: string;
  /** The provider's page, on which the user signs in. */
  pageFor(attempt: Attempt): Promise<string>;
  /** Trades the code in the provider's answer, and rejects unless every check holds. */
  identify(attempt: Attempt, answer: URLSearchParams): Promise<Identity>;
  /** Takes Mynah off the list of apps that the user signs in to there. */
  revoke(refreshToken: string): Promise<void>;
}

interface Options extends SignInProvider {
  issuer: string;
  clientId: string;
  clientSecret: () => string | Promise<string>;
  parameters: Record<string, string>;
  vouchesForEmail: (claims: Claims) => boolean;
}

function connector({ issuer, clientId, clientSecret }: Options) {
  // The settings allow plain HTTP only to this machine.
  const execute = issuer.startsWith('http:') ? [openid.allowInsecureRequests] : [];
  const discover = () =>
    openid.discovery(new URL(issuer), clientId, undefined, undefined, { execute, timeout: PATIENCE_SECONDS });
  let server: openid.ServerMetadata | undefined;

  return async () => {
    server ??= (await discover()).serverMetadata();
    const takesPost = server.token_endpoint_auth_methods_supported?.includes('client_secret_post');
    const present = takesPost ? openid.ClientSecretPost : openid.ClientSecretBasic;
    const client = new openid.Configuration(server, clientId, undefined, present(await clientSecret()));
    client.timeout = PATIENCE_SECONDS;
    for (const adjust of execute) adjust(client);
    return client;
  };
}

export function openIdProvider(options: Options): IdentityProvider {
  const { id, name, issuer, parameters, vouchesForEmail } = options;
  const connect = connector(options);
  return {
    id,
    name,
    issuer,

    async pageFor({ callbackUrl, state, nonce, codeVerifier }) {
      const page = openid.buildAuthorizationUrl(await connect(), {
        ...parameters,
        scope: 'openid email',
        redirect_uri: callbackUrl,
        state,
        nonce,
        code_challenge: await openid.calculatePKCECodeChallenge(codeVerifier),
        code_challenge_method: 'S256',
      });
      return page.href;
    },

    async identify({ callbackUrl, state, nonce, codeVerifier }, answer) {
      const client = await connect();
      const checks = { expectedState: state, expectedNonce: nonce, pkceCodeVerifier: codeVerifier };
      const tokens = await openid.authorizationCodeGrant(client, new URL(`?${answer.toString()}`, callbackUrl), checks);
      const idToken = tokens.claims()!;
      const mustAsk = !idToken.email && client.serverMetadata().userinfo_endpoint;
      const claims = mustAsk ? await openid.fetchUserInfo(client, tokens.access_token, idToken.sub) : idToken;
      const email = exactEmailSchema.safeParse(claims.email).data;
      return {
        issuer: idToken.iss,
        subject: idToken.sub,
        verifiedEmail: email && vouchesForEmail(claims) ? email : null,
        refreshToken: client.serverMetadata().revocation_endpoint ? (tokens.refresh_token ?? null) : null,
      };
    },

    async revoke(refreshToken) {
      await openid.tokenRevocation(await connect(), refreshToken, { token_type_hint: 'refresh_token' });
    },
  };
}
