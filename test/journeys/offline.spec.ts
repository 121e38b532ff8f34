import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { readFile, writeFile } from 'node:fs/promises';
import { SAMPLE_RATE } from '@mynah/core/audio/loudness';
import type { Page } from '@playwright/test';
import { between, decodeAddress, toneDb } from '../../backend/test/support/listening';
import { noise } from '../../backend/test/support/signals';
import { writeWav } from '../../backend/test/support/wav';
import { signInBrowser, signInByCode } from '../support/accounts';
import { importTone, removeCard, storedLabels, storedSegments } from '../support/drafts';
import { expect, test } from '../support/fixtures';
import { waitForServiceWorker } from '../support/player';
import { capture, PHONE } from '../support/screens';
import { expectSound, tapSpeakers } from '../support/speakers';
import {
  button,
  expectCards,
  expectSaved,
  importAudio,
  mergeEpisode,
  openStudio,
  recordTake,
  typeTime,
} from '../support/studio';

const bundled = JSON.parse(await readFile(new URL('../../sounds/bundled/manifest.json', import.meta.url), 'utf8'));

const keptSounds = (page: Page) =>
  page.evaluate(async () => {
    const kept = await (await caches.open('assets')).keys();
    return kept.map(({ url }) => url).filter((url) => url.endsWith('.mp3'));
  });

/** The test server's end of the connection that brings the next chunk. Going offline lets a running request finish. */
const nextChunkSocket = () =>
  new Promise((resolve) => {
    subscribe('http.server.request.start', function look({ request, socket }) {
      if (request.method !== 'PATCH') return;
      unsubscribe('http.server.request.start', look);
      resolve(socket);
    });
  });

test.beforeEach(({ allowErrors }) => allowErrors(/ERR_INTERNET_DISCONNECTED/));

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('an episode is made offline, survives a reload, and merges once connected', async ({
    page,
    context,
    account,
    allowErrors,
  }) => {
    // The Studio asks after the episode's merge while the episode is still on its way.
    allowErrors(/404.*\/episodes\//);
    const podcast = await account.addPodcast();
    const earlier = await account.addEpisode(podcast.id);
    await tapSpeakers(page);
    await page.goto(`/podcasts/${podcast.id}`);
    await waitForServiceWorker(page);
    expect(await keptSounds(page), 'the first load fetches no sounds').toEqual([]);
    await page.getByRole('link', { name: earlier.title }).click();
    await expect.poll(() => keptSounds(page)).toHaveLength(bundled.clips.length);
    await button(page, 'Back').click();
    await page.waitForFunction(() => localStorage.getItem('mynah.cache')?.includes('Night Tales'));
    await context.setOffline(true);

    await button(page, 'New episode').click();
    await importTone(page, 'Welcome', 1000);
    await recordTake(page, 2);
    await importTone(page, 'Goodbye', 2000);
    await removeCard(page, 'Goodbye');
    await button(page, 'Edit Welcome').click();
    await typeTime(page, 'Start', '0:01');
    await button(page, 'Done').click();
    await expect(page.getByText('Saved on this device')).toBeVisible();

    await page.goto(`/podcasts/${podcast.id}`);
    await expect(page.getByText('Only on this device')).toBeVisible();
    await capture(page, 'offline-episode', [PHONE]);
    await page.getByRole('link', { name: /Only on this device/ }).click();
    await expectCards(page, ['Welcome', 'Take 1']);
    await button(page, 'Recently removed').click();
    await button(page, 'Restore Goodbye').click();
    await expect(page.getByText('waiting to upload')).toHaveCount(3);
    await capture(page, 'offline-studio', [PHONE]);
    await button(page, 'Play the episode').click();
    await expectSound(page);
    const firstBytes = async (url: string) =>
      (await (await fetch(url, { headers: { range: 'bytes=0-99' } })).blob()).size;
    expect(await page.evaluate(firstBytes, (await keptSounds(page))[0])).toBe(100);

    await context.setOffline(false);
    await mergeEpisode(page);
    const id = page.url().split('/').at(-1)!;
    const [, take] = await storedSegments(account, id);
    const [merged] = await decodeAddress((await account.get(`/episodes/${id}`)).body.merge.url);
    const seconds = merged.length / SAMPLE_RATE;
    expect(Math.abs(seconds - (2 + take.trimEndMs / 1000 + 3))).toBeLessThan(0.03);
    expect(toneDb(between(merged, 0.2, 1.8), 1000)).toBeGreaterThan(-30);
    expect(toneDb(between(merged, seconds - 2.8, seconds - 0.2), 2000)).toBeGreaterThan(-30);

    const feed = page.waitForResponse(podcast.rssUrl);
    await page.evaluate((url) => void fetch(url), podcast.rssUrl);
    expect((await feed).fromServiceWorker()).toBe(false);
  });
});

test('a cut upload goes on from the server’s offset, and a refused file keeps its reason and copy', async ({
  page,
  context,
  allowErrors,
  account,
}, info) => {
  const id = await openStudio(page, account);
  const file = await writeWav(info.outputPath('Interview.wav'), noise(40));
  allowErrors(/ERR_CONNECTION|ERR_EMPTY_RESPONSE|409/);
  const offsets: number[] = [];
  page.on('request', (request) => request.method() === 'PATCH' && offsets.push(+request.headers()['upload-offset']));
  const tools = await context.newCDPSession(page);
  await tools.send('Network.enable');
  const connect = (offline: boolean, uploadThroughput = -1) =>
    tools.send('Network.emulateNetworkConditions', { offline, uploadThroughput, latency: 0, downloadThroughput: -1 });

  await connect(false, 300_000);
  const socket = nextChunkSocket();
  await importAudio(page, file);
  await expect(page.getByText(/Uploading · [1-6]\d%/)).toBeVisible();
  (await socket).destroy();
  await connect(true);
  await expect(page.getByText('waiting to upload')).toBeVisible();
  await connect(false);
  await expectSaved(page);
  expect(offsets.at(-1)).toBeGreaterThan(0);
  const [{ id: mediaId }] = await storedSegments(account, id);
  const stored = await (await fetch((await account.get(`/media/${mediaId}`)).body.audioUrl)).arrayBuffer();
  expect(Buffer.from(stored).equals(await readFile(file))).toBe(true);

  const [empty, notes] = [info.outputPath('Empty.mp3'), info.outputPath('कहानी.mp3')];
  await Promise.all([writeFile(empty, ''), writeFile(notes, 'Only words.')]);
  await importAudio(page, empty, notes);
  await expect(page.getByText('Couldn’t import “Empty.mp3”. This file is empty.')).toBeVisible();
  await expect(page.getByText(/holds no audio.* still on this device/)).toBeVisible();
  await expect(page.getByText('Saved on this device')).toBeVisible();
  await page.reload();
  await expect(page.getByText(/holds no audio.* still on this device/)).toBeVisible();
  const [copy] = await Promise.all([page.waitForEvent('download'), button(page, 'Save a copy').click()]);
  expect(await readFile(await copy.path(), 'utf8')).toBe('Only words.');
  expect(await storedLabels(account, id)).toEqual(['Interview']);
});

test('two devices edit one draft, and neither loses a take unasked', async ({
  page,
  context,
  browser,
  server,
  account,
  allowErrors,
}) => {
  allowErrors(/409/);
  const id = await openStudio(page, account);
  await importTone(page, 'Shared');
  await expectSaved(page);
  await context.setOffline(true);
  await importTone(page, 'Mine');

  const laptop = await (await browser.newContext()).newPage();
  await signInBrowser(laptop.context(), server, account);
  await laptop.goto(`/studio/${id}`);
  await removeCard(laptop, 'Shared');
  await importTone(laptop, 'Theirs');
  await expect.poll(() => storedLabels(account, id)).toEqual(['Theirs']);
  await laptop.context().close();

  await context.setOffline(false);
  await expect(page.getByText('A take was removed from “The last lighthouse” on another device.')).toBeVisible();
  await expect.poll(async () => (await storedLabels(account, id)).sort()).toEqual(['Mine', 'Theirs']);
  await button(page, 'Undo').click();
  await expectCards(page, ['Theirs']);
  await button(page, 'Redo').click();
  await button(page, 'Recently removed').click();
  await button(page, 'Restore Shared').click();
  await expect.poll(async () => (await storedLabels(account, id)).sort()).toEqual(['Mine', 'Shared', 'Theirs']);
});

test('two tabs share unsent work, and another account in the browser sees none of it', async ({
  page,
  context,
  server,
  account,
  allowErrors,
}) => {
  allowErrors(/404|ERR_FAILED/);
  const id = await openStudio(page, account);
  const tab = await context.newPage();
  await tab.goto(page.url());
  await context.route('**/api/v1/media', (route) => route.abort());
  await Promise.all([importTone(page, 'First'), importTone(tab, 'Second')]);
  await expect(button(page, 'Edit Second')).toBeVisible();
  await expect(button(tab, 'Edit First')).toBeVisible();
  await tab.close();

  async function switchTo(email?: string) {
    await page.goto('/settings');
    await button(page, 'Sign out').click();
    await button(page.getByRole('dialog'), 'Sign out').click();
    await expect(button(page, 'Sign out')).toHaveCount(0);
    await page.goto('/sign-in');
    await context.unrouteAll();
    await signInByCode(page, server, email);
    await page.waitForURL((url) => url.pathname !== '/sign-in');
  }

  await switchTo();
  await page.goto(`/studio/${id}`);
  await expect(page.getByText('We couldn’t find that.')).toBeVisible();
  await expect(button(page, /^Edit /)).toHaveCount(0);

  await switchTo(account.user.email);
  await page.goto(`/studio/${id}`);
  await expect(button(page, /^Edit (First|Second)$/)).toHaveCount(2);
  await expectSaved(page);
});
