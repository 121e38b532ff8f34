import { readFile } from 'node:fs/promises';
import { addSamplePlays } from '@mynah/dev/samples/plays';
import { DAY } from '../../backend/src/time';
import { expect, test } from '../support/fixtures';
import { capture, expectAccessible, PHONE } from '../support/screens';
import { button } from '../support/studio';

const TITLES = [
  'The keeper and the storm',
  'चाँद पर एक रात',
  'A very long way round to the harbour, by night and by bicycle',
];
const WHOLE_PAGE = [320, 390, 1440].map((width) => ({ width, height: width < 1024 ? 2900 : 1780 }));

// Half an hour off UTC, and not where the day could end during the journey.
const timeZone = new Date().getUTCHours() === 18 ? 'Asia/Kabul' : 'Asia/Kolkata';
test.use({ timezoneId: timeZone });

test('check 10: analytics with data export a CSV with the six columns', async ({ page, account, server }) => {
  const { id } = await account.addPodcast();
  await account.addPodcast({ title: 'Morning Pages' });
  const episodes = [];
  for (const [index, title] of TITLES.entries()) {
    episodes.push({ ...(await account.addPublishedEpisode(id, { title })), ageMs: (9 + index * 35) * DAY });
  }
  await addSamplePlays(server.ctx, [{ id, weeklyListens: 240, details: { language: 'en' }, episodes }]);

  await page.goto(`/podcasts/${id}`);
  await page.getByRole('link', { name: 'Analytics' }).click();
  await expect(button(page, 'See Pro')).toBeVisible();
  await capture(page, 'analytics-free', [{ ...PHONE, height: 1300 }]);
  await page.getByRole('radio', { name: '90 days' }).click();
  await expect(page.getByText('The Free plan shows the last 30 days.')).toBeVisible();
  await button(page.getByRole('dialog', { name: 'Mynah Pro' }), 'Close').click();
  await button(page, 'Podcast: Night Tales').click();
  await page.getByRole('radio', { name: 'Morning Pages' }).click();
  await expect(page.getByText('No plays yet')).toBeVisible();
  await capture(page, 'analytics-empty', [PHONE]);

  await account.becomePro();
  await page.addInitScript(() => localStorage.removeItem('mynah.cache'));
  await page.reload();
  await page.getByRole('radio', { name: '90 days' }).click();
  const { totals, days, breakdowns, from, to } = (
    await account.get(`/analytics?podcast=${id}&range=90d&timeZone=${timeZone}`)
  ).body;
  const tile = (listens: number) =>
    page.getByRole('group', { name: `Listens: ${listens.toLocaleString('en')}`, exact: true });
  await expect(tile(totals.listens)).toBeVisible();
  await expect(page.getByRole('group', { name: /^India: / })).toBeVisible();
  await capture(page, 'analytics', WHOLE_PAGE);
  await expectAccessible(page);

  const weekdays = page.getByRole('slider', { name: 'Day of the week' });
  await weekdays.click({ position: { x: 5, y: 50 } });
  await expect(weekdays).toHaveAttribute(
    'aria-valuetext',
    new RegExp(`^Monday: ${breakdowns.weekday[0].listens} listens`),
  );
  await weekdays.press('ArrowRight');
  await expect(weekdays).toHaveAttribute('aria-valuetext', /^Tuesday/);

  const downloading = page.waitForEvent('download');
  await button(page, 'Export CSV').click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe(`Night Tales ${from} to ${to}.csv`);
  const [header, ...rows] = (await readFile(await download.path(), 'utf8')).trimEnd().split('\r\n');
  expect(header).toBe('\uFEFFdate,listens,country,device,os,platform');
  expect(rows.reduce((listens, row) => listens + Number(row.split(',')[1]), 0)).toBe(totals.listens);

  await page.getByRole('radio', { name: 'Dates' }).click();
  await page.getByLabel('Last day').fill(days[80].date);
  await page.getByLabel('First day').fill(days[81].date);
  await button(page, 'Show these days').click();
  await expect(page.getByText('in that order')).toBeVisible();
  await capture(page, 'analytics-dates', [PHONE]);
  await page.getByLabel('First day').fill('2999-01-01');
  await expect(page.locator('[aria-invalid=true]')).toHaveAccessibleName('First day');
  await page.getByLabel('First day').fill(days[80].date);
  await button(page, 'Show these days').click();
  await expect(tile(days[80].listens)).toBeVisible();

  const [top] = breakdowns.topEpisodes;
  await page.getByRole('radio', { name: '1 year' }).click();
  await expect(tile(totals.listens)).toBeVisible();
  await page.getByRole('button', { name: `${top.title}:` }).click();
  await expect(tile(top.listens)).toBeInViewport();
  await capture(page, 'analytics-episode', [PHONE]);
});
