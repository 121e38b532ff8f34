import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDatabase, dropDatabase } from '@mynah/dev/database';
import { startLocalServer } from '@mynah/dev/local-server';
import { test as base, expect } from '@playwright/test';
import { createAccount, signInBrowser, type Account, type LocalServer } from './accounts';
import { WEB_DIR } from './web-export';

interface TestFixtures {
  /** A new account that the page is signed in to, and that calls the API. A test that does not ask for it is a guest. */
  account: Account;
  /** An error in the browser's console fails the test, unless it is allowed here. */
  allowErrors: (pattern: RegExp) => void;
}

export const test = base.extend<TestFixtures, { server: LocalServer; serverEnv: Record<string, string> }>({
  serverEnv: [{}, { scope: 'worker', option: true }],

  server: [
    async ({ serverEnv }, use) => {
      const database = `mynah_journeys_${randomBytes(4).toString('hex')}`;
      const dataDir = await mkdtemp(path.join(tmpdir(), 'mynah-journeys-'));
      const env = { DATABASE_URL: await createDatabase(database), DATA_DIR: dataDir, ...serverEnv };
      try {
        const server = await startLocalServer({ env, webDir: WEB_DIR });
        await use(server);
        await server.stop();
      } finally {
        await Promise.all([dropDatabase(database), rm(dataDir, { recursive: true, force: true })]);
      }
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  baseURL: ({ server }, use) => use(server.url),

  account: async ({ server, context }, use) => {
    const account = await createAccount(server);
    await signInBrowser(context, server, account);
    await use(account);
  },

  allowErrors: [
    async ({ context }, use) => {
      const errors: string[] = [];
      const allowed: RegExp[] = [];
      context.on('weberror', (thrown) => errors.push(String(thrown.error().stack || thrown.error())));
      context.on('console', (message) => {
        if (message.type() === 'error') errors.push(`${message.text()} ${message.location().url}`);
      });
      await use((pattern) => void allowed.push(pattern));
      const unexpected = errors.filter((error) => !allowed.some((pattern) => pattern.test(error)));
      expect(unexpected, "errors in the browser's console").toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
