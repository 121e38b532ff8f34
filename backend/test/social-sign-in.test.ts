import { hash } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { readSettings } from '../src/config/settings';
import { createIdentityProviders } from '../src/integrations/sign-in/providers';
import { MINUTE } from '../src/time';
import { createClient, refusal } from './support/client';
import { TEST_ENVIRONMENT } from './support/environment';
import { startProviders, visitProvider } from './support/providers';
import { startServer, useServer, type TestServer } from './support/server';

const PUBLIC_URL = 'https://mynah.test';
const APP = 'mynah://sign-in';
const VERIFIER = 'what-only-the-app-that-began-knows';

const providers = await startProviders(PUBLIC_URL);
const server = useServer({ env: { PUBLIC_URL }, integrations: { identityProviders: providers.forServer() } });
/** Every answer comes back to another server than the one that asked. */
let second: TestServer;

beforeAll(async () => {
  second = await startServer({ env: server.env, integrations: { identityProviders: providers.forServer() } });
  return second.close;
});
afterAll(providers.close);

const start = (provider: string, returnTo = APP) =>
  server.guest.get(
    `/auth/providers/${provider}/start?${new URLSearchParams({ challenge: hash('sha256', VERIFIER), returnTo })}`,
  );

const pageOf = async (provider: string) => (await start(provider)).headers.get('location')!;

async function bringBack({ path, ...request }: Awaited<ReturnType<typeof visitProvider>>) {
  return (await fetch(second.url + path, { ...request, redirect: 'manual' })).headers.get('location')!;
}

async function grantFor(provider: string, email: string) {
  const back = await bringBack(await visitProvider(await pageOf(provider), { email }));
  expect(back).toMatch(`${APP}?grant=`);
  return new URL(back).searchParams.get('grant');
}

const trade = (grant: unknown, verifier = VERIFIER) => server.guest.post('/auth/signin', { grant, verifier });
const signIn = async (provider: string, subject: string) => trade(await grantFor(provider, subject));

test('only providers that are wholly set up are offered', async () => {
  expect((await server.guest.get('/auth/providers')).body).toEqual([
    { id: 'apple', name: 'Apple' },
    { id: 'google', name: 'Google' },
    { id: 'oidc', name: 'Local ID' },
  ]);
  const providersWith = (env: object) => createIdentityProviders(readSettings({ ...TEST_ENVIRONMENT, ...env }));
  expect(providersWith({})).toEqual([]);
  expect(() => providersWith({ GOOGLE_SIGN_IN_CLIENT_ID: 'id' })).toThrow('Set GOOGLE_SIGN_IN_CLIENT_SECRET');
  expect(() => providersWith({ OIDC_ISSUER: 'http://id.test' })).toThrow('https://');
});

test('a first sign-in makes an account, which stays theirs when their email changes', async () => {
  const { body } = await signIn('oidc', 'meera@example.com');
  expect((await createClient(server.url, body.token).get('/me')).body.email).toBe('meera@example.com');

  providers.claims.set('meera@example.com', { email: 'meera@example.org' });
  expect((await signIn('oidc', 'meera@example.com')).body.user.id).toBe(body.user.id);
});

test.each([
  ['oidc', 'Ravi@Example.com', {}, true],
  ['oidc', 'unverified@example.com', { email_verified: false }, false],
  ['oidc', 'unstated@example.com', { email_verified: undefined }, false],
  ['oidc', 'alike@example.com', { email: 'ａlike@example.com' }, false],
  ['google', 'ravi@gmail.com', {}, true],
  ['google', 'ravi@workspace.example', { hd: 'workspace.example' }, true],
  ['google', 'ravi@elsewhere.example', {}, false],
  ['apple', 'ravi@icloud.example', { email_verified: 'true' }, true],
  ['apple', 'ravi@school.example', { email_verified: 'false' }, false],
  ['apple', 'none@school.example', { email: undefined }, false],
])('%s giving %s with %o joins its account: %s', async (provider, email, claims, joins) => {
  const { user } = await server.signIn(email.toLowerCase());
  providers.claims.set(email, claims);
  const joined = { status: 200, body: { user: { id: user.id } } };
  expect(await signIn(provider, email)).toMatchObject(joins ? joined : refusal(403, 'email_unverified'));
});

test('Apple posts its answer, and has its own word for cancelling', async () => {
  const { path, method, body } = await visitProvider(await pageOf('apple'), { cancel: '' });
  expect(method).toBe('POST');
  body!.set('error', 'user_cancelled_authorize');
  expect(await bringBack({ path, method, body })).toBe(`${APP}?error=sign_in_cancelled`);
});

test('deleting an account revokes its latest Apple token', async () => {
  const email = 'leaving@example.com';
  const issued: string[] = [];
  providers.apple.on('refresh_token.saved', ({ jti }) => issued.push(jti));
  await signIn('apple', email);
  const { body } = await signIn('apple', email);
  const latest = () => providers.apple.RefreshToken.find(issued.at(-1)!);
  expect(await latest()).toMatchObject({ accountId: email });

  expect((await createClient(server.url, body.token).delete('/me', { email })).status).toBe(204);
  await server.runJobs();
  expect(await latest()).toBeUndefined();
});

test('a grant works once, for the app that began the sign-in, for two minutes', async () => {
  const expired = refusal(401, 'sign_in_expired');
  const grant = await grantFor('oidc', 'once@example.com');
  expect(await trade(grant, `not-${VERIFIER}`)).toMatchObject(expired);
  const replies = await Promise.all([trade(grant), trade(grant)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 401]);

  const late = await grantFor('oidc', 'once@example.com');
  for (const { clock } of [server, second]) clock.advance(2 * MINUTE);
  expect(await trade(late)).toMatchObject(expired);
});

test('an answer is taken once, in time, and only from the provider that was asked', async () => {
  const unknown = `${PUBLIC_URL}/sign-in?error=sign_in_expired`;
  const answer = await visitProvider(await pageOf('oidc'), { email: 'state@example.com' });
  expect(await bringBack({ ...answer, path: answer.path.replace('state=', 'state=x') })).toBe(unknown);
  expect(await bringBack({ ...answer, path: answer.path.replace('/oidc/', '/google/') })).toBe(unknown);
  expect(await bringBack(answer)).toMatch('grant=');
  expect(await bringBack(answer)).toBe(unknown);

  const slow = await visitProvider(await pageOf('oidc'), { email: 'state@example.com' });
  for (const { clock } of [server, second]) clock.advance(15 * MINUTE);
  expect(await bringBack(slow)).toBe(`${APP}?error=sign_in_expired`);
});

test.each(['nonce', 'code_challenge'])("a code that was issued for another sign-in's %s fails", async (name) => {
  const [page, other] = [new URL(await pageOf('oidc')), new URL(await pageOf('oidc'))];
  page.searchParams.set(name, other.searchParams.get(name)!);
  const answer = await visitProvider(page.href, { email: 'mixed@example.com' });
  expect(answer.path).toMatch('code=');
  expect(await bringBack(answer)).toBe(`${APP}?error=sign_in_failed`);
});

test("the way back leads only to Mynah's own apps", async () => {
  expect(await start('oidc', `${PUBLIC_URL}/sign-in`)).toMatchObject({ status: 303 });
  for (const returnTo of [
    'other://sign-in',
    `${PUBLIC_URL}.example/sign-in`,
    `${PUBLIC_URL}/sign-in/../x`,
    `${APP}.x`,
  ]) {
    expect(await start('oidc', returnTo)).toMatchObject(refusal(400, 'foreign_return'));
  }
});
