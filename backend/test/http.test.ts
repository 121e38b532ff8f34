import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { brotliCompressSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { createLog } from '../src/config/log';
import { buildServer } from '../src/server';
import { useServer } from './support/server';
import { addPodcast } from './support/shows';

const logged: string[] = [];
const server = useServer({ log: createLog('debug', { write: (line) => void logged.push(line) }) });

const JSON_TYPE = { 'content-type': 'application/json' };

describe('a refusal', () => {
  test.each([
    ['a missing field', { category: 'Arts', language: 'en' }, 400, /^title: .*expected string/],
    ['a long field', { title: 'x'.repeat(121), category: 'Arts', language: 'en' }, 400, /^title: .*120/],
    ['a wrong field', { title: 'x', category: 'Arts', language: 'English' }, 400, /^language: Use a two-letter/],
    ['no body', '', 400, /^body: /],
    ['broken JSON', '{"title":', 400, /not valid JSON/],
  ])('names the cause of %s', async (_, body, status, message) => {
    const reply = await (await server.signIn()).post('/podcasts', body, JSON_TYPE);
    expect(reply).toMatchObject({ status, body: { error: { message: expect.stringMatching(message) } } });
  });

  test('has the same shape wherever it arises', async () => {
    const me = await server.signIn();
    const replies = await Promise.all([
      me.get('/nowhere'),
      me.get('/podcasts/%E0%A4'),
      me.get('/podcasts/%00'),
      me.post('/podcasts', '<a/>', { 'content-type': 'text/xml' }),
      server.guest.get('/me', { authorization: 'Bearer made-up' }),
    ]);
    expect(replies.map(({ status }) => status)).toEqual([404, 400, 400, 415, 401]);
    for (const { body } of replies)
      expect(body).toEqual({ error: { code: expect.any(String), message: expect.any(String) } });

    const payload = { email: 'x'.repeat(2 ** 20) };
    const large = await server.app.inject({ method: 'POST', url: '/api/v1/auth/code', payload });
    expect(large.json().error).toEqual({ code: 'too_large', message: 'This call takes at most 1048576 bytes.' });
  });
});

test('an empty body can have any type, and any other must say that it is JSON', async () => {
  const me = await server.signIn();
  const { error } = (await me.post('/playlists', '{"name":"Mine"}', { 'content-type': 'text/plain' })).body;
  expect(error.message).toContain('Content-Type: application/json');
  expect((await me.post('/auth/signout', '', { 'content-type': 'application/x-www-form-urlencoded' })).status).toBe(
    204,
  );
});

test('an address also works with a slash at its end', async () => {
  const { id, rssUrl } = await addPodcast(await server.signIn());
  for (const address of ['/shows', rssUrl, `${server.url}/shows/${id}`, `${server.url}/embed/${id}`]) {
    expect((await server.guest.get(`${address}/`)).status, address).toBe(200);
  }
});

test('a new route needs a user, and text that PostgreSQL cannot hold is refused as bad input', async () => {
  const app = await buildServer(server.ctx);
  app.get('/find', ({ query }: any) =>
    server.ctx.db.selectFrom('users').select('id').where('email', '=', query.q).execute(),
  );
  const { headers } = await server.signIn();
  expect((await app.inject({ url: '/find?q=a' })).statusCode).toBe(401);
  expect((await app.inject({ url: '/find?q=a', headers })).statusCode).toBe(200);
  expect((await app.inject({ url: '/find?q=a%00', headers })).json().error.code).toBe('invalid_input');
});

test.each([
  ['ignored from anyone', undefined, 429],
  ['believed from a trusted proxy', ['127.0.0.1'], 200],
])('a forwarded address is %s', async (name, trustedProxies, status) => {
  const app = await buildServer({ ...server.ctx, settings: { ...server.ctx.settings, trustedProxies } });
  app.get('/once', { config: { auth: 'public', limit: { name, max: 1, windowMs: 600_000 } } }, async () => 'ok');
  const from = (address: string) => app.inject({ url: '/once', headers: { 'x-forwarded-for': address } });
  await from('192.0.2.1');
  expect((await from('192.0.2.2')).statusCode).toBe(status);
});

test('a call with no body may still be labelled as JSON', async () => {
  expect((await (await server.signIn()).post('/auth/signout', undefined, JSON_TYPE)).status).toBe(204);
});

test('a page on another origin may upload, and read both headers and refusals', async () => {
  const origin = 'http://localhost:8081';
  const asked = {
    origin,
    'access-control-request-method': 'PATCH',
    'access-control-request-headers': 'authorization,upload-offset',
  };
  const { status, headers } = await server.guest.call('OPTIONS', '/media/any', undefined, asked);
  expect(status).toBe(204);
  expect(headers.get('access-control-allow-methods')).toContain('PATCH');
  expect(headers.get('access-control-allow-headers')).toBe('authorization,upload-offset');

  const refused = Object.fromEntries((await server.guest.get('/me', { origin })).headers);
  expect(refused).toMatchObject({ 'access-control-allow-origin': '*', 'access-control-expose-headers': '*' });
});

test('the log names routes, and holds no email, code or token', async () => {
  const email = 'quiet@example.com';
  await server.guest.post('/auth/code', { email });
  const me = await server.signIn(email);
  const { rssUrl } = await addPodcast(me, { visibility: 'private' });
  await server.guest.get(rssUrl.replace('/feeds/', '/mistyped/'));
  await server.guest.get(rssUrl);

  await expect.poll(() => logged.join('')).toContain('"route":"/feeds/:id.xml"');
  const secrets = [
    email,
    me.token,
    new URL(rssUrl).searchParams.get('token'),
    `${server.inbox.latestTo(email)!.code} is`,
  ];
  for (const secret of secrets) expect(logged.join('')).not.toContain(secret);
});

test('the OpenAPI page describes each call from its schemas', async () => {
  expect((await server.guest.get(`${server.url}/api/docs`)).body).toContain('Mynah API');
  const { paths } = (await server.guest.get(`${server.url}/api/docs/json`)).body;
  const create = paths['/api/v1/podcasts'].post;
  expect(create.requestBody.content['application/json'].schema.properties.title.maxLength).toBe(120);
  expect(create.security).toEqual([{ session: [] }]);
  expect(paths['/api/v1/auth/code'].post.security).toEqual([]);
});

test('the web app is served compressed and cached, at the address of every screen, and may record', async () => {
  const folder = path.join(server.env.DATA_DIR, 'web');
  const bundle = `/js/index-${'a1'.repeat(16)}.js`;
  await mkdir(path.join(folder, 'js'), { recursive: true });
  await writeFile(path.join(folder, 'index.html'), '<title>Mynah</title>');
  await writeFile(path.join(folder, bundle), 'run()');
  await writeFile(path.join(folder, `${bundle}.br`), brotliCompressSync('run()'));
  const app = await buildServer(server.ctx, folder);

  for (const url of ['/', '/studio/1?take=2.5']) {
    const { body, headers } = await app.inject({ url });
    expect(body).toBe('<title>Mynah</title>');
    expect(headers['cache-control']).toBe('public, max-age=0');
    expect(headers['permissions-policy']).toContain('microphone=(self)');
    expect(headers).not.toHaveProperty('strict-transport-security');
  }
  const { headers } = await app.inject({ url: bundle, headers: { 'accept-encoding': 'br' } });
  expect(headers).toMatchObject({ 'content-encoding': 'br', 'cache-control': 'public, max-age=31536000, immutable' });
  for (const url of ['/js/gone.js', '/api/v1/nowhere']) expect((await app.inject({ url })).statusCode).toBe(404);
});

test.each(['onRequest', 'handler'])('closing waits for the %s of a request whose caller has left', async (step) => {
  const leaving = new AbortController();
  let isDone = false;
  async function work() {
    leaving.abort();
    await expect.poll(() => app.server.listening).toBe(false);
    await setTimeout(100);
    isDone = true;
  }
  const route = { config: { auth: 'public' }, handler: async () => '', [step]: work } as const;
  const app = await buildServer(server.ctx, undefined, [(scope) => void scope.get('/slow', route)]);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  await expect(fetch(`${url}/api/v1/slow`, { signal: leaving.signal })).rejects.toThrow('aborted');

  app.server.closeAllConnections();
  await app.close();
  expect(isDone).toBe(true);
});
