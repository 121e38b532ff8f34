import { createAccount, signInByCode } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { audioOf, expectPlaying, reopenOffline, swipeLeft, waitForServiceWorker, watchPlayer } from '../support/player';
import { capture, DESKTOP, expectAccessible, PHONE, SMALL_PHONE } from '../support/screens';
import { button, drag } from '../support/studio';

const LIGHTHOUSE = 'The last lighthouse keeper talks shop';
const SIDEWAYS = { width: 844, height: 390 };

const chapters = [
  { title: 'Welcome', startMs: 0, endMs: 120_000 },
  { title: 'The storm of 1974', startMs: 120_000, endMs: 400_000 },
  { title: 'Lights out', startMs: 400_000, endMs: 600_000 },
];

async function publish(server, details = {}, show = {}) {
  const creator = await createAccount(server);
  const podcast = await creator.addPodcast(show);
  return creator.addPublishedEpisode(podcast.id, { title: LIGHTHOUSE, seconds: 120, ...details });
}

test.beforeEach(({ page }) => watchPlayer(page));

test('check 9: at 2x with a 5-minute sleep timer, playback is faster, fades and pauses', async ({ page, server }) => {
  const episode = await publish(server, {
    seconds: 600,
    chapters,
    description: 'Forty years on a rock, and no regrets.',
  });
  const plays = [];
  page.on('response', (reply) => {
    if (reply.url().endsWith('/plays') && reply.ok()) plays.push(reply.request().postDataJSON());
  });
  await page.clock.install();
  await page.goto(`/episode/${episode.id}`);
  await button(page, /^The storm of 1974/).click();
  await expectPlaying(page, LIGHTHOUSE);
  expect((await audioOf(page)).currentTime).toBeGreaterThan(120);
  await capture(page, 'episode');
  await expectAccessible(page);

  await button(page, /^Open the player/).click();
  await button(page, 'Speed: 1×').click();
  await page.getByRole('radio', { name: '2×' }).click();
  await expect.poll(() => audioOf(page)).toMatchObject({ playbackRate: 2, preservesPitch: true });
  await capture(page, 'full-player', [SMALL_PHONE, PHONE, SIDEWAYS, DESKTOP]);
  await expectAccessible(page);
  for (const size of [SMALL_PHONE, SIDEWAYS, DESKTOP, PHONE]) {
    await page.setViewportSize(size);
    await expect(button(page, 'Chapters')).toBeInViewport({ ratio: 1 });
  }

  // From here the page's date moves only when it is told to, while the audio goes on playing.
  const start = await page.evaluate(() => Date.now());
  await page.clock.setFixedTime(start);
  await button(page, 'Sleep timer: Off').click();
  await capture(page, 'sleep-timer', [PHONE]);
  await page.getByRole('radio', { name: '5 minutes', exact: true }).click();
  await page.clock.setFixedTime(start + 289_000);
  await expect(button(page, 'Sleep timer: 0:11')).toBeVisible();
  expect(await audioOf(page)).toMatchObject({ paused: false, volume: 1 });
  await page.clock.setFixedTime(start + 295_000);
  await expect.poll(() => audioOf(page)).toMatchObject({ paused: false, volume: 0.5 });
  await page.clock.setFixedTime(start + 300_000);
  await expect.poll(() => audioOf(page)).toMatchObject({ paused: true });
  await expect(button(page, 'Sleep timer: Off')).toBeVisible();

  const { currentTime: stoppedAt } = await audioOf(page);
  await expect.poll(() => plays.at(-1)?.secondsPlayed).toBeGreaterThan(0);
  expect(plays.at(-1).secondsPlayed).toBeLessThanOrEqual(stoppedAt - 120);
  expect(new Set(plays.map(({ id }) => id)).size).toBe(1);

  await page.goto('/');
  await button(page.getByRole('region', { name: 'Continue listening' }), `Play ${LIGHTHOUSE}`).click();
  await expectPlaying(page, LIGHTHOUSE);
  const resumed = await audioOf(page);
  expect(resumed).toMatchObject({ playbackRate: 2, volume: 1 });
  expect(resumed.currentTime).toBeGreaterThan(stoppedAt - 1);
  await capture(page, 'continue');
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('check 8: a downloaded episode plays from the Library with no connection', async ({
    page,
    context,
    server,
    allowErrors,
  }) => {
    allowErrors(/ERR_INTERNET_DISCONNECTED/);
    const episode = await publish(server);
    const other = await publish(server, { title: 'Not downloaded' });
    const firstPart = Buffer.from(await (await fetch(episode.audioUrl)).arrayBuffer(), 0, 500_000);
    await context.route('**/enclosures/**', (route) => route.fulfill({ contentType: 'audio/mpeg', body: firstPart }), {
      times: 1,
    });
    await page.goto(`/episode/${episode.id}`);
    await button(page, `Download ${LIGHTHOUSE}`).click();
    const resumed = page.waitForRequest((request) => request.headers().range === 'bytes=500000-');
    await signInByCode(page, server);
    await resumed;
    await expect(button(page, /^Downloaded/)).toBeVisible();
    await waitForServiceWorker(page);
    await page.goto(`/episode/${other.id}`);
    await button(page, 'Play Not downloaded').waitFor();

    await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
    await context.setOffline(true);
    await button(page, 'Play Not downloaded').click();
    await expect(page.getByText('This episode isn’t downloaded. Connect to hear it.')).toBeVisible();
    await button(page, 'Download Not downloaded').click();
    await capture(page, 'not-downloaded', [PHONE]);

    const reconnect = await reopenOffline(page, '/');
    await page.getByRole('link', { name: 'Library' }).click();
    await expect(page.getByRole('tab', { name: 'Downloads', selected: true })).toBeVisible();
    await expect(page.getByText(/^1\.[89] MB used$/)).toBeVisible();
    await button(page, `Play ${LIGHTHOUSE}`).click();
    await expectPlaying(page, LIGHTHOUSE);
    const cover = page.getByRole('region', { name: 'Player' }).locator('img');
    await expect.poll(() => cover.evaluate((image) => image.naturalWidth)).toBe(640);
    await capture(page, 'downloads');
    await expectAccessible(page);

    await reconnect();
    await expect(page.getByText('2 episodes', { exact: true })).toBeVisible();
    await swipeLeft(button(page, 'Play Not downloaded'), 100);
    await capture(page, 'swiped', [PHONE]);
    await button(page, 'Delete').click();
    await swipeLeft(button(page, `Pause ${LIGHTHOUSE}`).first(), 290);
    await expect(page.getByText('No downloads yet')).toBeVisible();
  });
});

test('a playlist is made, reordered, played through, trimmed, renamed and deleted', async ({
  page,
  server,
  account,
}) => {
  const [bread, monsoon, radio] = [
    'Bread, salt and the long way home',
    'मानसून की पहली बारिश',
    'How radio learned to whisper',
  ];
  for (const [title, show] of [
    [bread, 'The Kitchen Table'],
    [monsoon, 'चाय और कहानियाँ'],
    [radio, 'Night Signals'],
  ]) {
    const { podcastId } = await publish(server, { title }, { title: show });
    await account.put(`/shows/${podcastId}/subscription`);
  }
  await page.goto('/');
  await button(page, `Add ${bread} to a playlist`).click();
  await page.getByRole('textbox', { name: 'Name of the new playlist' }).fill('Morning walk');
  await button(page, 'Save').click();
  for (const title of [monsoon, radio]) {
    await button(page, `Add ${title} to a playlist`).click();
    await capture(page, 'add-to-playlist', [PHONE]);
    await page.getByRole('checkbox', { name: /Morning walk/ }).click();
  }

  await page.getByRole('link', { name: 'Library' }).click();
  await page.getByRole('switch', { name: /Night Signals/ }).click();
  await expect
    .poll(async () => (await account.get('/subscriptions')).body.items.map(({ notify }) => notify))
    .toEqual([false, true, true]);
  await capture(page, 'subscriptions');
  await page.getByRole('tab', { name: 'Playlists' }).click();
  await expect(page.getByText('3 episodes · 6 min')).toBeVisible();
  await capture(page, 'playlists');
  await page.getByRole('link', { name: /Morning walk/ }).click();

  const [{ id }] = (await account.get('/playlists')).body;
  const stored = async () => (await account.get(`/playlists/${id}`)).body.episodes.map(({ title }) => title);
  await drag(page.getByRole('slider', { name: radio }), { y: -200 });
  await expect.poll(stored).toEqual([radio, bread, monsoon]);
  await button(page, 'Play all').click();
  await expectPlaying(page, radio);
  await capture(page, 'playlist');
  await expectAccessible(page);

  await drag(button(page, `Play ${bread}`), { x: -110 });
  await button(page, 'Remove').click();
  await expect.poll(stored).toEqual([radio, monsoon]);
  await expectPlaying(page, radio);

  await button(page, /^Open the player/).click();
  await expect(button(page, `Play next: ${monsoon}`)).toBeVisible();
  await capture(page, 'up-next', [SMALL_PHONE, PHONE, SIDEWAYS]);
  await page.getByRole('slider', { name: 'Position' }).fill('119000');
  await expectPlaying(page, monsoon);
  await button(page, 'Close').click();
  await expect(button(page, `Play ${radio}`)).toContainText('Played');

  await button(page, 'More for Morning walk').click();
  await button(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Evening walk');
  await button(page, 'Save').click();
  await button(page, 'More for Evening walk').click();
  await button(page, 'Delete playlist').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No playlists yet')).toBeVisible();
  expect((await account.get('/playlists')).body).toEqual([]);
});
