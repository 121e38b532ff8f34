import { afterAll, describe, expect, test } from 'vitest';
import { signOut } from '../src/admin/sign-out';
import { DAY, MINUTE } from '../src/time';
import { createClient } from './support/client';
import { startServer, useServer, type TestServer } from './support/server';

const server = useServer();

const ask = (email: string, at: TestServer = server) => at.guest.post('/auth/code', { email });
const enter = (email: string, code?: string) => server.guest.post('/auth/signin', { email, code });
const otherThan = (code: string, by = 1) => String((Number(code) + by) % 1_000_000).padStart(6, '0');
const times = <T>(count: number, call: (index: number) => Promise<T>) =>
  Promise.all(Array.from({ length: count }, (_, index) => call(index)));

async function codeFor(email: string) {
  expect((await ask(email)).status).toBe(204);
  return server.inbox.latestTo(email)!.code!;
}

describe('a sign-in code', () => {
  test('arrives by mail and opens one account, however the address and code are typed', async () => {
    await ask('  Asha@Example.COM ');
    const { code, text, html } = server.inbox.latestTo('asha@example.com')!;
    expect(text).toContain(code);
    expect(html).toContain(code);

    const first = await enter('ASHA@example.com', ` ${code!.slice(0, 3)} ${code!.slice(3)}\n`);
    expect(first.body.user).toMatchObject({ email: 'asha@example.com', displayName: '', plan: 'free' });
    expect((await createClient(server.url, first.body.token).get('/me')).body).toEqual(first.body.user);

    const second = await enter('asha@example.com', await codeFor('asha@example.com'));
    expect(second.body.user.id).toBe(first.body.user.id);
    expect(second.body.token).not.toBe(first.body.token);
  });

  test('is stored only as a hash, and so is the token', async () => {
    const stored = async (table: 'signInCodes' | 'sessions') =>
      JSON.stringify(await server.ctx.db.selectFrom(table).selectAll().execute());
    const code = await codeFor('hash@example.com');
    expect(await stored('signInCodes')).not.toContain(code);
    const { token } = (await enter('hash@example.com', code)).body;
    expect(await stored('sessions')).not.toContain(token);
  });

  test('works once, even when sent several times together', async () => {
    const code = await codeFor('once@example.com');
    const replies = await times(5, () => enter('once@example.com', code));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401, 401, 401, 401]);
  });

  test('takes five guesses, even when many more are sent together', async () => {
    const code = await codeFor('guess@example.com');
    const replies = await times(30, (index) => enter('guess@example.com', otherThan(code, index + 1)));
    expect(replies.filter(({ body }) => body.error.code === 'code_wrong')).toHaveLength(5);
    expect((await enter('guess@example.com', code)).body.error.code).toBe('code_expired');
  });

  test('survives a slip, opens no other account, and lasts ten minutes', async () => {
    const code = await codeFor('slip@example.com');
    expect((await enter('slip@example.com', otherThan(code))).status).toBe(401);
    expect((await enter('another@example.com', code)).status).toBe(401);
    expect((await enter('slip@example.com', code)).status).toBe(200);

    const late = await codeFor('slip@example.com');
    server.clock.advance(10 * MINUTE);
    expect((await enter('slip@example.com', late)).body.error.code).toBe('code_expired');
  });
});

describe('with a second process on the same database', () => {
  const others: TestServer[] = [];
  afterAll(() => Promise.all(others.map((other) => other.close())));

  async function startAnother() {
    others.push(await startServer({ env: { DATABASE_URL: server.env.DATABASE_URL, LOG_LEVEL: 'silent' } }));
    others.at(-1)!.clock.set(server.clock.now());
    return others.at(-1)!;
  }

  test('unused codes are limited across both, until the window has passed', async () => {
    const other = await startAnother();
    const replies = await times(12, (index) => ask('flood@example.com', index % 2 ? server : other));
    const refused = replies.filter(({ status }) => status === 429);
    expect(refused).toHaveLength(7);
    expect(refused[0].body.error.message).toMatch(/^Too many codes for this email\. Try again in 1\d minutes\.$/);
    expect(Number(refused[0].headers.get('retry-after'))).toBeGreaterThan(600);
    expect((await ask('neighbour@example.com')).status).toBe(204);

    server.clock.advance(15 * MINUTE);
    expect((await ask('flood@example.com')).status).toBe(204);
  });

  test('a mail failure says so, costs none of the limit, and leaves the last code working', async () => {
    const other = await startAnother();
    await other.inbox.close();
    const code = await codeFor('down@example.com');
    for (let attempt = 0; attempt < 6; attempt++) {
      expect(await ask('down@example.com', other)).toMatchObject({
        status: 503,
        body: { error: { code: 'mail_failed' } },
      });
    }
    expect((await enter('down@example.com', code)).status).toBe(200);
  });
});

describe('a session', () => {
  test('ends at sign-out on that device alone, and everywhere at the operator’s command', async () => {
    const [phone, laptop] = await times(2, () => server.signIn('two@example.com'));
    expect((await phone.post('/auth/signout')).status).toBe(204);
    expect((await phone.get('/me')).body.error.code).toBe('unauthorized');
    expect((await laptop.get('/me')).status).toBe(200);

    await signOut.run(server.ctx, 'Two@example.com');
    expect((await laptop.get('/me')).status).toBe(401);
  });

  test('lasts while it is used, and ends after 90 idle days', async () => {
    const [used, idle] = await times(2, () => server.signIn());
    server.clock.advance(60 * DAY);
    await used.get('/me');
    server.clock.advance(60 * DAY);
    expect((await used.get('/me')).status).toBe(200);
    expect((await idle.get('/me')).status).toBe(401);
  });
});

describe('the user', () => {
  test('changes their name, theme and language, but not their plan or email', async () => {
    const me = await server.signIn();
    await me.patch('/me', { displayName: ' आशा  राव ', theme: 'dark', locale: 'hi' });
    expect((await me.patch('/me', { plan: 'pro', email: 'x@example.com' })).body).toMatchObject({
      displayName: 'आशा राव',
      theme: 'dark',
      locale: 'hi',
      plan: 'free',
      email: me.user.email,
    });
  });

  test('is on Free once Pro has run out', async () => {
    const me = await server.signIn();
    const proExpiresAt = new Date(server.clock.now().getTime() + DAY);
    await server.ctx.db.updateTable('users').set({ plan: 'pro', proExpiresAt }).where('id', '=', me.user.id).execute();
    expect((await me.get('/me')).body.plan).toBe('pro');
    server.clock.advance(DAY);
    expect((await me.get('/me')).body.plan).toBe('free');
  });
});
