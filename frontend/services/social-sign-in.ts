import type { Session } from '@mynah/core/api/accounts';
import type { SignInProvider } from '@mynah/core/api/social-sign-in';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { createURL } from 'expo-linking';
import { maybeCompleteAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import { accountsApi } from './api/accounts';
import { ApiError } from './api/api-error';
import { DeviceError } from './device/device-error';

// In a browser the provider's window ends on Sign in, and this hands its address to the window that opened it.
maybeCompleteAuthSession();

async function visit(url: string, returnTo: string) {
  try {
    return await openAuthSessionAsync(url, returnTo);
  } catch (error) {
    const isBlocked = (error as { code?: string }).code === 'ERR_WEB_BROWSER_BLOCKED';
    throw new DeviceError(isBlocked ? 'window_blocked' : 'sign_in_failed', error);
  }
}

/** Shows the provider's page above the app, which stays as it is. The grant is of no use without the verifier here. */
export async function signInThrough(provider: SignInProvider['id']): Promise<Session> {
  const verifier = randomUUID() + randomUUID();
  const challenge = await digestStringAsync(CryptoDigestAlgorithm.SHA256, verifier);
  const returnTo = createURL('sign-in');

  const result = await visit(accountsApi.providerUrl(provider, { challenge, returnTo }), returnTo);
  if (result.type !== 'success') throw new DeviceError('sign_in_cancelled');

  const answer = new URL(result.url).searchParams;
  const grant = answer.get('grant');
  if (!grant) throw new ApiError(401, answer.get('error') ?? 'sign_in_failed');
  return accountsApi.signIn({ grant, verifier });
}
