import { randomUUID } from 'node:crypto';
import type { startLocalServer } from '@mynah/dev/local-server';
import { expect, type BrowserContext, type Page } from '@playwright/test';
import { setPlan } from '../../backend/src/services/pro/plans';
import { createClient } from '../../backend/test/support/client';
import { attachMerge } from '../../backend/test/support/silent-merge';

export type LocalServer = Awaited<ReturnType<typeof startLocalServer>>;
export type Account = Awaited<ReturnType<typeof createAccount>>;

export const newEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

/** Signs in through the API, and returns a client for it. */
export async function createAccount(server: LocalServer, email = newEmail()) {
  const guest = createClient(server.url);
  await guest.post('/auth/code', { email });
  const { token, user } = (await guest.post('/auth/signin', { email, code: server.inbox.latestTo(email)?.code })).body;
  const client = createClient(server.url, token);

  async function create(path: string, body: object) {
    const reply = await client.post(path, body);
    expect(reply).toMatchObject({ status: 201 });
    return reply.body;
  }

  const addEpisode = (podcastId: string, details = {}) =>
    create(`/podcasts/${podcastId}/episodes`, { title: 'The last lighthouse', ...details });

  /** Its audio is `seconds` of silence. */
  async function addMergedEpisode(podcastId: string, { seconds, chapters, ...details }: Record<string, any> = {}) {
    const episode = await addEpisode(podcastId, details);
    await attachMerge(server, episode.id, { seconds, chapters });
    return episode;
  }

  return {
    ...client,
    token,
    user,
    addPodcast: (details = {}) =>
      create('/podcasts', { title: 'Night Tales', category: 'Fiction', language: 'en', ...details }),
    addEpisode,
    addMergedEpisode,
    async addPublishedEpisode(podcastId: string, details = {}) {
      const reply = await client.post(`/episodes/${(await addMergedEpisode(podcastId, details)).id}/publish`);
      expect(reply).toMatchObject({ status: 200 });
      return reply.body;
    },
    becomePro: () => setPlan(server.ctx, user.id, 'pro'),
  };
}

/** Leaves the session for the first page to find. `setStorageState` would start a browser process of its own for it. */
export const signInBrowser = (context: BrowserContext, server: LocalServer, { token, user }: Account) =>
  context.addInitScript(
    ([origin, session]) => {
      if (window !== top || location.origin !== origin || localStorage.wasSignedIn) return;
      Object.assign(localStorage, { wasSignedIn: true, 'mynah.session': session });
    },
    [server.url, JSON.stringify({ version: 1, state: { token, user } })],
  );

/** Goes through the Sign in screen, which must be showing. */
export async function signInByCode(page: Page, server: LocalServer, email = newEmail()) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send a code' }).click();
  const field = page.getByRole('textbox', { name: 'Code' });
  await field.waitFor();
  await field.fill(server.inbox.latestTo(email)!.code!);
}
