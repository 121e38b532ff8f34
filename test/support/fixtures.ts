import { startLocalServer } from '@mynah/dev/local-server';
import { test as base, expect } from '@playwright/test';
import { joined, noise, speech } from '../../backend/test/support/signals';
import { writeWav } from '../../backend/test/support/wav';
import { createAccount, signInBrowser, type Account, type LocalServer } from './accounts';
import { chromiumOptions } from './chromium';
import { copyTemplate, scratchPath } from './template';
import { WEB_DIR } from './web-export';

const MICROPHONE = scratchPath(`microphone-${process.pid}.wav`);

const setMicrophone = (sound = joined(speech(1.4), noise(0.9, 0.001))) => writeWav(MICROPHONE, sound);

interface TestFixtures {
  /** The real server and worker, with a database that no other test sees. */
  server: LocalServer;
  /** More settings for it, by their variables. */
  serverEnv: Record<string, string>;
  /** Sets what the microphone hears from its next use on. Otherwise it repeats a phrase and a pause. */
  setMicrophone: typeof setMicrophone;
  /** A new account that the page is signed in to, and that calls the API. A test that does not ask for it is a guest. */
  account: Account;
  /** An error in the browser's console fails the test, unless it is allowed here. */
  allowErrors: (pattern: RegExp) => void;
}

export const test = base.extend<TestFixtures>({
  launchOptions: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the fixtures that are needed from this pattern.
    async ({}, use) => use(chromiumOptions(await setMicrophone())),
    { scope: 'worker' },
  ],

  // eslint-disable-next-line no-empty-pattern -- As above.
  setMicrophone: async ({}, use) => {
    await use(setMicrophone);
    await setMicrophone();
  },

  serverEnv: [{}, { option: true }],

  server: async ({ serverEnv }, use) => {
    const env = { ...(await copyTemplate()), DATABASE_CONNECTIONS: '5', ...serverEnv };
    const server = await startLocalServer({ env, webDir: WEB_DIR, isPrepared: true });
    await use(server);
    await server.stop();
  },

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
      // A call that is under way when the user signs out may arrive with the ended token.
      context.on('request', (request) => request.url().endsWith('/auth/signout') && allowed.push(/status of 401/));
      await use((pattern) => void allowed.push(pattern));
      const unexpected = errors.filter((error) => !allowed.some((pattern) => pattern.test(error)));
      expect(unexpected, "errors in the browser's console").toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
