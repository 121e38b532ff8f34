import { once } from 'node:events';
import { createServer } from 'node:http';
import type { FrameLocator, Page } from '@playwright/test';
import type { Account } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { capture, expectAccessible } from '../support/screens';

const button = (page: Page | FrameLocator, name: string) => page.getByRole('button', { name, exact: true });

const expectPlaysPast = (page: Page | FrameLocator, seconds: number) =>
  expect
    .poll(() => page.locator('audio').evaluate((audio: HTMLAudioElement) => audio.currentTime))
    .toBeGreaterThan(seconds);

async function addShow(account: Account) {
  const podcast = await account.addPodcast({
    description: 'Short stories for the hour before sleep, read slowly, with the rain left in. A new one every Friday.',
  });
  await account.addPublishedEpisode(podcast.id, { seconds: 40, title: 'Letters from the night train' });
  await account.addPublishedEpisode(podcast.id, {
    seconds: 50,
    title: 'बारिश की चिट्ठियाँ',
    description: 'पुरानी दिल्ली की एक गली, एक डाकिया और वह चिट्ठी जो चालीस साल बाद पहुँची।',
  });
  const episode = await account.addPublishedEpisode(podcast.id, {
    seconds: 90,
    description: 'The keeper has one night left before the lamp is switched off for good, and a boat is still out.',
    showNotes: 'Written and read by Asha.\n\nThe story in print: https://example.org/lighthouse',
    chapters: ['Welcome', 'The storm', 'Morning'].map((title, index) => ({
      title,
      startMs: index * 30_000,
      endMs: (index + 1) * 30_000,
    })),
  });
  return { podcast, episode };
}

test('a creator goes through the checklist, keeps a link, and embeds the player on another site', async ({
  page,
  context,
  account,
}) => {
  const { podcast } = await addShow(account);
  await account.becomePro();
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  // No platform is ever opened: its address is only noted.
  await page.addInitScript('window.opened = []; window.open = (url) => void opened.push(url)');
  const copied = () => page.evaluate(() => navigator.clipboard.readText());

  await page.goto(`/podcasts/${podcast.id}`);
  await page.getByRole('link', { name: 'Distribution' }).press('Enter');
  await button(page, 'Distribute everywhere').waitFor();
  await expectAccessible(page);
  await capture(page, 'distribution');
  await button(page, 'Distribute everywhere').press('Enter');
  await page.getByRole('heading', { name: 'Spotify · 1 of 11' }).waitFor();
  await capture(page, 'distribution-checklist');
  await button(page, 'Copy feed and open the form').click();
  await expect.poll(() => page.evaluate('opened')).toEqual([expect.stringContaining('spotify')]);
  expect(await copied()).toBe(podcast.rssUrl);
  await page.getByRole('switch', { name: 'Show my email in the feed' }).click();
  await expect.poll(async () => (await account.get(podcast.rssUrl)).body).toContain(account.user.email);
  await page.getByRole('radio', { name: 'Submitted', exact: true }).click();
  await button(page, 'Save and go on').click();
  await expect(page.getByRole('heading', { name: 'Apple Podcasts · 2 of 11' })).toBeFocused();
  await page.getByRole('radio', { name: 'Live' }).click();
  await page.getByRole('textbox', { name: 'Your show’s link there' }).fill('podcasts.apple.com/podcast/id1');
  await button(page, 'Save and go on').click();
  await page.getByRole('heading', { name: /3 of 11/ }).waitFor();
  await button(page, 'Close').first().press('Enter');
  await expect(button(page, 'Distribute everywhere')).toBeFocused();
  // This opener is gone by the time that its sheet closes.
  await button(page, 'Submit to JioSaavn').press('Enter');
  await page.getByRole('radio', { name: 'Submitted', exact: true }).press('Space');
  await button(page, 'Save').press('Enter');
  await expect(button(page, 'JioSaavn: Submitted')).toBeFocused();
  await button(page, 'Gaana: Not submitted').scrollIntoViewIfNeeded();
  await expect(button(page, 'Spotify: Submitted')).toBeVisible();
  await capture(page, 'distribution-platforms');

  await page.getByRole('tab', { name: 'Links' }).click();
  await expect(page.getByText('podcasts.apple.com/podcast/id1')).toBeVisible();
  await capture(page, 'distribution-links');

  await page.getByRole('tab', { name: 'Website' }).click();
  const frame = page.frameLocator('iframe');
  await button(frame, 'Play').waitFor();
  await capture(page, 'distribution-website');
  await page.getByRole('switch', { name: 'Your own colours' }).click();
  await expect(frame.locator('body')).toHaveCSS('background-color', 'rgb(30, 27, 75)');
  await expectAccessible(page);
  await button(page, 'Copy embed code').click();
  await capture(page, 'distribution-colours');

  const blog = `<!doctype html><link rel="icon" href="data:,">${await copied()}`;
  const site = createServer((_request, response) => response.setHeader('content-type', 'text/html').end(blog));
  await once(site.listen(0, '127.0.0.1').unref(), 'listening');
  await page.goto(`http://127.0.0.1:${(site.address() as any).port}`);
  await button(frame, 'Play बारिश की चिट्ठियाँ').click();
  await expectPlaysPast(frame, 0.2);
  await expect(frame.getByRole('link', { name: 'बारिश की चिट्ठियाँ' })).toBeVisible();
  site.close();
});

test('a visitor plays on the microsite, which loads no audio before Play', async ({
  page,
  browser,
  account,
  allowErrors,
}) => {
  const { podcast, episode } = await addShow(account);
  await account.patch('/me', { displayName: 'Asha Rao' });
  for (const url of ['open.spotify.com/show/1', 'podcasts.apple.com/podcast/id1', 'jiosaavn.com/shows/1']) {
    await account.post(`/podcasts/${podcast.id}/links`, { url });
  }
  const loaded: string[] = [];
  page.on('request', (request) => request.url().includes('/enclosures/') && loaded.push(request.url()));

  await page.goto(`/embed/${podcast.id}/episodes/${episode.id}`);
  await capture(
    page,
    'embed',
    [320, 390, 720].map((width) => ({ width, height: 160 })),
  );
  await page.goto(`/embed/${podcast.id}`);
  await expectAccessible(page);
  await page.goto(`/shows/${podcast.id}`);
  await expectAccessible(page);
  await capture(page, 'microsite');
  await page.getByRole('heading', { name: episode.title }).getByRole('link').click();
  await page.getByRole('heading', { name: 'Chapters' }).waitFor();
  await expectAccessible(page);
  await button(page, 'Speed: 1×').click();
  await page.getByRole('slider', { name: 'Position' }).fill('10');
  expect(loaded).toEqual([]);

  await button(page, '1:00 Morning').click();
  await expectPlaysPast(page, 60.2);
  await expect(page.locator('audio')).toHaveJSProperty('playbackRate', 1.25);
  await button(page, 'Pause').click();
  expect(loaded[0]).toContain('/site/');
  await capture(page, 'microsite-episode');

  const plain = await browser.newPage({ javaScriptEnabled: false });
  await plain.goto(page.url());
  await plain.locator('audio').press('Space');
  await expectPlaysPast(plain, 0.2);
  await plain.close();

  allowErrors(/404/);
  await account.patch(`/podcasts/${podcast.id}`, { visibility: 'private' });
  await page.reload();
  await expect(page.getByRole('heading')).toHaveText('This isn’t available');
  await capture(page, 'microsite-missing');
});
