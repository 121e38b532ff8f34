import type { Page } from '@playwright/test';
import { createAccount, signInByCode } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { capture, DESKTOP, expectAccessible } from '../support/screens';

const link = (page: Page, name: string) => page.getByRole('link', { name, exact: true });
const searchField = (page: Page) => page.getByRole('searchbox', { name: 'Search shows and episodes' });

test('a guest browses by language and category, and subscribing completes after signing in', async ({
  page,
  server,
}) => {
  const creator = await createAccount(server);
  const treks = await creator.addPodcast({ title: 'सह्याद्रीच्या वाटा', category: 'Leisure', language: 'mr' });
  const other = await creator.addPodcast({ title: 'Weekend Knots', category: 'Leisure' });
  for (const { id } of [treks, other]) await creator.addPublishedEpisode(id, { title: 'The first climb' });

  // A busy browser is never idle, and its lists must still grow past their first rows.
  await page.addInitScript(() => (window.requestIdleCallback = () => 1));
  await page.goto('/');
  await expect(link(page, 'The first climb, from Weekend Knots')).toBeVisible();
  await capture(page, 'home');
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Language of shows/ }).click();
  await expect(page.getByRole('dialog').getByRole('radio').nth(30)).toBeAttached();
  await page.getByRole('radio', { name: /Marathi/ }).click();
  await page.reload();
  await page.getByRole('radio', { name: 'Leisure' }).click();
  await expect(link(page, treks.title)).toBeVisible();
  await expect(link(page, other.title)).toBeHidden();

  await link(page, treks.title).click();
  await page.getByRole('button', { name: 'Subscribe', exact: true }).click();
  await signInByCode(page, server);
  await expect(page).toHaveURL(`/show/${treks.id}`);
  const notify = page.getByRole('switch', { name: 'Notify me of new episodes' });
  await expect(notify).toBeChecked();
  await capture(page, 'show');
  await expectAccessible(page);

  await notify.click();
  const stored = server.ctx.db.selectFrom('subscriptions').select('notify').where('podcastId', '=', treks.id);
  await expect.poll(() => stored.execute()).toEqual([{ notify: false }]);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('radio', { name: 'Discover' }).click();
  await expect(page.getByRole('region', { name: 'From your subscriptions' })).toContainText(treks.title);
});

test('the sidebar finds an episode as it is typed, and its shared link opens it', async ({ page, server }) => {
  const creator = await createAccount(server);
  const show = await creator.addPodcast({ title: 'मैदान से', category: 'Sports', language: 'hi' });
  const episode = await creator.addPublishedEpisode(show.id, { title: 'हिन्दी में कबड्डी', showNotes: '<b>Scores</b>' });
  const hit = link(page, 'हिन्दी में कबड्डी, from मैदान से');

  await page.setViewportSize(DESKTOP);
  await page.goto('/settings');
  await searchField(page).pressSequentially('हिंदी कबड');
  await expect(hit).toBeVisible();
  await expect(page).toHaveURL((url) => url.searchParams.get('q') === 'हिंदी कबड');
  await page.reload();
  await expect(searchField(page)).toHaveValue('हिंदी कबड');
  await hit.waitFor();
  await capture(page, 'search');
  await expectAccessible(page);

  await hit.press('Enter');
  await page.getByRole('button', { name: /^Share/ }).click();
  await expect(page.getByText('Link copied')).toBeVisible();
  await page.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await expect(page).toHaveURL(`/episode/${episode.id}`);
  await expect(page.getByText('<b>Scores</b>')).toBeVisible();
  await capture(page, 'episode');
  await link(page, 'Go to मैदान से').click();
  await expect(page).toHaveTitle('मैदान से · Mynah');
  await link(page, 'Home').click();
  await expect(page).toHaveTitle('Home · Mynah');
  await link(page, 'Library').click();
  await expect(page.getByText('Discover'), 'a place out of view is out of the keyboard’s reach').toBeHidden();
});
