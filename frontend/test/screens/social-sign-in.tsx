import { screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { hash } from 'node:crypto';
import { redirectSystemPath } from '@/app/+native-intent';
import { useSession } from '@/stores/session';
import { press } from '../support/actions';
import { answer, refusal } from '../support/api';
import { renderApp } from '../support/render';
import { aUser } from '../support/samples';

const backWith = (query) => ({ type: 'success', url: `mynah://sign-in?${query}` });

beforeEach(() => answer('GET /auth/providers', [{ id: 'google', name: 'Google' }]));

test('a provider that is set up signs in, with the verifier of the challenge that it was sent', async () => {
  openAuthSessionAsync.mockResolvedValue(backWith('grant=one-time'));
  const signIn = answer('POST /auth/signin', { token: 'new-token', user: aUser() });
  await renderApp('/sign-in');
  await screen.findByRole('button', { name: 'Continue with Google' });
  expect(screen.queryByRole('button', { name: 'Continue with Apple' })).toBeNull();
  await press('Continue with Google');
  await waitFor(() => expect(useSession.getState().token).toBe('new-token'));

  const { grant, verifier } = signIn.mock.lastCall[0].body;
  const query = new URLSearchParams({ challenge: hash('sha256', verifier), returnTo: 'mynah://sign-in' });
  expect(grant).toBe('one-time');
  expect(openAuthSessionAsync).toHaveBeenLastCalledWith(
    `https://mynah.test/api/v1/auth/providers/google/start?${query}`,
    'mynah://sign-in',
  );
});

test('cancelling and each failure are said plainly', async () => {
  answer('POST /auth/signin', refusal(403, 'email_unverified'));
  await renderApp('/sign-in');
  for (const [result, sentence] of [
    [{ type: 'cancel' }, /was cancelled/],
    [backWith('error=sign_in_failed'), /didn’t work/],
    [backWith('grant=one-time'), /couldn’t confirm your email/],
  ]) {
    openAuthSessionAsync.mockResolvedValue(result);
    await press('Continue with Google');
    expect(await screen.findByText(sentence)).toBeVisible();
  }
});

test("the router leaves a provider's answer to the screen that waits for it", () => {
  expect(redirectSystemPath({ path: 'mynah://sign-in?grant=one-time', initial: false })).toBeNull();
  expect(redirectSystemPath({ path: 'mynah://episode/1', initial: false })).toBe('mynah://episode/1');
});
