import type { Page } from '@playwright/test';
import { enqueue } from '../../backend/src/jobs/queue';
import { DAY, HOUR, later, MINUTE } from '../../backend/src/time';
import { silentMp3 } from '../../backend/test/support/silent-merge';
import type { Account, LocalServer } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { capture, expectAccessible } from '../support/screens';
import { button, mergeEpisode, openStudio } from '../support/studio';

const timeZone = 'Asia/Kolkata';
test.use({ timezoneId: timeZone, locale: 'en-GB' });

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const fromNow = (ms: number) => new Date(later(new Date(), ms).setSeconds(0, 0));
const read = async (account: Account, id: string) => (await account.get(`/episodes/${id}`)).body;
const feedAt = async (rssUrl: string) => (await fetch(rssUrl)).text();

async function scheduleFor(page: Page, moment: Date) {
  const [date, time] = moment.toLocaleString('sv', { timeZone }).split(' ');
  await field(page, 'Date').fill(date);
  await field(page, 'Time').fill(time.slice(0, 5));
  await button(page, 'Schedule episode').click();
}

/** Brings a scheduled episode's time forward to now, for the server's own worker to find. */
async function makeDue({ ctx }: LocalServer, id: string) {
  await ctx.db.updateTable('episodes').set({ scheduledAt: new Date() }).where('id', '=', id).execute();
  await enqueue(ctx, 'publishDueEpisodes', {});
}

test('a merged episode is two presses from the feed, and can be edited and unpublished', async ({ page, account }) => {
  const id = await openStudio(page, account);
  const [{ rssUrl }] = (await account.get('/podcasts')).body;
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Import').click();
  await (await choosing).setFiles({ name: 'Opening.mp3', mimeType: 'audio/mpeg', buffer: silentMp3(4) });
  await mergeEpisode(page);
  await capture(page, 'merged');

  await button(page, 'Next: publish').click();
  await field(page, 'Title').fill('The keeper’s log');
  await field(page, 'Description').fill('One storm, one lamp, and a knock at the door.');
  await capture(page, 'publish');
  await expectAccessible(page);
  await button(page, 'Publish now').click();
  const row = page.getByRole('link', { name: /The keeper’s log Published/ });
  await row.click();
  expect(await feedAt(rssUrl)).toContain('a knock at the door');

  await field(page, 'Show notes').fill('With thanks to Mina.');
  await capture(page, 'published');
  await button(page, 'Save changes').click();
  await row.click();
  expect(await feedAt(rssUrl)).toContain('With thanks to Mina.');
  await button(page, 'Unpublish').click();
  await button(page.getByRole('dialog'), 'Unpublish').click();
  await button(page, 'Save draft').click();
  await expect(button(page, 'Publish The keeper’s log')).toBeVisible();
  expect(await feedAt(rssUrl)).not.toContain(id);
});

test('check 3, check 5: five minutes ahead is refused, an hour is scheduled, and tomorrow is not published early', async ({
  page,
  account,
  server,
}) => {
  const podcast = await account.addPodcast();
  const { id } = await account.addMergedEpisode(podcast.id, { seconds: 90 });
  await page.goto(`/podcasts/${podcast.id}`);
  await button(page, 'Publish The last lighthouse').click();
  await button(page, 'Schedule').click();
  await capture(page, 'schedule');

  await scheduleFor(page, fromNow(5 * MINUTE));
  await expect(page.getByRole('alert')).toHaveText('Choose a time at least 10 minutes from now.');
  await expectAccessible(page);
  expect((await read(account, id)).status).toBe('draft');

  const inAnHour = fromNow(HOUR);
  await scheduleFor(page, inAnHour);
  const row = page.getByRole('link', { name: /The last lighthouse Scheduled/ });
  await row.click();
  expect(await read(account, id)).toMatchObject({ status: 'scheduled', scheduledAt: inAnHour.toISOString() });

  const tomorrow = fromNow(DAY);
  await button(page, 'Reschedule').click();
  await scheduleFor(page, tomorrow);
  await expect(row).toContainText(
    tomorrow.toLocaleString('en-GB', { dateStyle: 'medium', timeStyle: 'short', timeZone }),
  );

  const { id: dueId } = await account.addMergedEpisode(podcast.id, { title: 'Due today' });
  await account.post(`/episodes/${dueId}/schedule`, { scheduledAt: inAnHour });
  await makeDue(server, dueId);
  await expect.poll(() => feedAt(podcast.rssUrl)).toContain(dueId);
  expect(await feedAt(podcast.rssUrl)).not.toContain(id);
  expect(await read(account, id)).toMatchObject({ status: 'scheduled', scheduledAt: tomorrow.toISOString() });
});

test('check 4: a fourth scheduled episode opens the Paywall, and all that was entered stays', async ({
  page,
  account,
  allowErrors,
}) => {
  allowErrors(/402/);
  const podcast = await account.addPodcast();
  for (const days of [1, 2, 3]) {
    const { id } = await account.addMergedEpisode(podcast.id);
    await account.post(`/episodes/${id}/schedule`, { scheduledAt: fromNow(days * DAY) });
  }
  const { id } = await account.addMergedEpisode(podcast.id);
  await page.goto(`/publish/${id}`);
  await field(page, 'Title').fill('The fourth night');
  await button(page, 'Schedule').click();
  const due = fromNow(4 * DAY);
  await scheduleFor(page, due);

  const paywall = page.getByRole('dialog', { name: 'Mynah Pro' });
  await expect(paywall).toContainText('The Free plan holds 3 scheduled episodes at a time.');
  await capture(page, 'paywall');
  expect(await read(account, id)).toMatchObject({ status: 'draft', title: 'The fourth night' });

  await button(paywall, 'Close').click();
  await account.becomePro();
  await button(page, 'Schedule episode').click();
  await expect(page.getByRole('link', { name: /The fourth night Scheduled/ })).toBeVisible();
  expect((await read(account, id)).scheduledAt).toBe(due.toISOString());
});

test('an episode that is due with no audio is flagged on the dashboard and by mail', async ({
  page,
  account,
  server,
}) => {
  const podcast = await account.addPodcast({ description: 'Short stories for the end of the day.' });
  await account.addPublishedEpisode(podcast.id, { title: 'आख़िरी दीया', seconds: 75 });
  const next = await account.addMergedEpisode(podcast.id, { title: 'A map of the tides', seconds: 130 });
  const { id } = await account.addEpisode(podcast.id);
  await account.addMergedEpisode(podcast.id, { title: 'What the ferryman heard on the last crossing' });
  for (const each of [id, next.id]) await account.post(`/episodes/${each}/schedule`, { scheduledAt: fromNow(DAY) });
  await makeDue(server, id);
  await expect.poll(() => server.inbox.latestTo(account.user.email)?.text).toContain(`${server.url}/publish/${id}`);

  await page.goto('/create');
  await expect(page.getByText('A scheduled episode didn’t go out')).toBeVisible();
  await capture(page, 'dashboard-failed');
  await button(page, 'Review').click();
  const row = page.getByRole('link', { name: /The last lighthouse Failed/ });
  await row.waitFor();
  await capture(page, 'episodes');
  await expectAccessible(page);
  await row.click();
  await expect(page.getByText(/but had no audio/)).toBeVisible();
  await capture(page, 'failed');
  await button(page, 'Back to draft').click();
  await expect.poll(async () => (await read(account, id)).status).toBe('draft');
});
