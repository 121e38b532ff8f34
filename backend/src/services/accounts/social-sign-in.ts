import type { Session } from '@mynah/core/api/accounts';
import { API_BASE } from '@mynah/core/api/common';
import type { GrantProof, SignInStart } from '@mynah/core/api/social-sign-in';
import { hash } from 'node:crypto';
import { transaction, type Context } from '../../context';
import type { UserRow } from '../../db/tables/accounts';
import type { Identity } from '../../db/tables/social-sign-in';
import { ApiError, notFound } from '../../errors';
import type { Attempt, IdentityProvider } from '../../integrations/sign-in/openid';
import { enqueue } from '../../jobs/queue';
import { later, MINUTE } from '../../time';
import { keyedHash, randomToken } from '../secrets';
import { startSession } from './sessions';
import { presentUser, userWithEmail } from './users';

const ATTEMPT_LIFETIME = 15 * MINUTE;
const GRANT_LIFETIME = 2 * MINUTE;

const PHONE_APP = 'mynah://sign-in';
const webApp = (ctx: Context) => `${ctx.settings.publicUrl}/sign-in`;

/** The standard's word for it, and Apple's. */
const CANCELLED = /^(access_denied|user_cancelled_authorize)$/;

const stateHashOf = (ctx: Context, { id }: IdentityProvider, state: string) =>
  keyedHash(ctx, 'sign-in-state', id, state);

const grantHashOf = (ctx: Context, grant: string, challenge: string) =>
  keyedHash(ctx, 'sign-in-grant', grant, challenge);

/** Its secrets follow from the state and the server's key, so any process can finish it and none is stored. */
const attemptOf = (ctx: Context, { id }: IdentityProvider, state: string): Attempt => ({
  callbackUrl: `${ctx.settings.publicUrl}${API_BASE}/auth/providers/${id}/callback`,
  state,
  nonce: keyedHash(ctx, 'sign-in-nonce', state),
  codeVerifier: keyedHash(ctx, 'sign-in-pkce', state),
});

export function requireProvider(ctx: Context, id: string): IdentityProvider {
  const provider = ctx.integrations.identityProviders.find((each) => each.id === id);
  if (!provider) throw notFound('way to sign in');
  return provider;
}

function backWithFailure(ctx: Context, provider: IdentityProvider, returnTo: string, failure: unknown): string {
  // The whole error would bring the provider's tokens into the log.
  const { message, error } = failure as Error & { error?: string };
  ctx.log.warn({ provider: provider.id, reason: error ?? message }, 'could not sign someone in');
  return `${returnTo}?error=sign_in_failed`;
}

/** Returns where to send the browser: to the provider or, if that cannot be reached, back to the app. */
export async function leaveForProvider(ctx: Context, provider: IdentityProvider, start: SignInStart): Promise<string> {
  if (![PHONE_APP, webApp(ctx), ...ctx.settings.signInReturnUrls].includes(start.returnTo)) {
    throw new ApiError(400, 'foreign_return', 'returnTo: This is not the Sign in screen of a Mynah app.');
  }
  const state = randomToken();
  try {
    const page = await provider.pageFor(attemptOf(ctx, provider, state));
    await ctx.db
      .insertInto('signInAttempts')
      .values({ ...start, stateHash: stateHashOf(ctx, provider, state), expiresAt: later(ctx.now(), ATTEMPT_LIFETIME) })
      .execute();
    return page;
  } catch (failure) {
    return backWithFailure(ctx, provider, start.returnTo, failure);
  }
}

/** Returns the app's address, with a `grant` or an `error`. */
export async function returnFromProvider(
  ctx: Context,
  provider: IdentityProvider,
  answer: URLSearchParams,
): Promise<string> {
  const state = answer.get('state') ?? '';
  const started = await ctx.db
    .deleteFrom('signInAttempts')
    .where('stateHash', '=', stateHashOf(ctx, provider, state))
    .returningAll()
    .executeTakeFirst();
  const returnTo = started?.returnTo ?? webApp(ctx);
  if (!started || started.expiresAt <= ctx.now()) return `${returnTo}?error=sign_in_expired`;
  if (CANCELLED.test(answer.get('error') ?? '')) return `${returnTo}?error=sign_in_cancelled`;

  try {
    const identity = await provider.identify(attemptOf(ctx, provider, state), answer);
    const grant = randomToken();
    const grantHash = grantHashOf(ctx, grant, started.challenge);
    await ctx.db
      .insertInto('signInGrants')
      .values({ ...identity, grantHash, expiresAt: later(ctx.now(), GRANT_LIFETIME) })
      .execute();
    return `${returnTo}?grant=${grant}`;
  } catch (failure) {
    return backWithFailure(ctx, provider, returnTo, failure);
  }
}

/** An identity keeps its account, whatever its email becomes. A new one gets the account of its verified email. */
async function userOf(tx: Context, { issuer, subject, verifiedEmail }: Identity): Promise<UserRow> {
  const known = await tx.db
    .selectFrom('identities')
    .innerJoin('users', 'users.id', 'identities.userId')
    .selectAll('users')
    .where('issuer', '=', issuer)
    .where('subject', '=', subject)
    .executeTakeFirst();
  if (known) return known;
  if (!verifiedEmail) {
    throw new ApiError(403, 'email_unverified', 'The provider does not vouch for this email. Sign in with a code.');
  }
  return userWithEmail(tx, verifiedEmail);
}

async function keepIdentity(tx: Context, userId: string, { issuer, subject, refreshToken }: Identity): Promise<void> {
  await tx.db
    .insertInto('identities')
    .values({ issuer, subject, userId, refreshToken })
    .onConflict((conflict) => conflict.columns(['issuer', 'subject']).doUpdateSet({ refreshToken }))
    .execute();
}

/** In the background, so that a provider which is down does not hold up deleting the account. */
export async function revokeIdentities(tx: Context, userId: string): Promise<void> {
  const identities = await tx.db.selectFrom('identities').selectAll().where('userId', '=', userId).execute();
  for (const { issuer, refreshToken } of identities) {
    if (refreshToken) await enqueue(tx, 'revokeSignIn', { issuer, refreshToken });
  }
}

/** A grant works once, and only with the verifier whose hash began the sign-in. */
export function signInWithGrant(ctx: Context, { grant, verifier }: GrantProof): Promise<Session> {
  return transaction(ctx, async (tx) => {
    const identity = await tx.db
      .deleteFrom('signInGrants')
      .where('grantHash', '=', grantHashOf(tx, grant, hash('sha256', verifier)))
      .where('expiresAt', '>', tx.now())
      .returningAll()
      .executeTakeFirst();
    if (!identity) throw new ApiError(401, 'sign_in_expired', 'This sign-in no longer works. Start it again.');

    const user = await userOf(tx, identity);
    await keepIdentity(tx, user.id, identity);
    return { token: await startSession(tx, user.id), user: presentUser(tx, user) };
  });
}
