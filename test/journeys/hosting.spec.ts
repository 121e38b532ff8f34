import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { newEmail } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { capture, expectAccessible, PHONE } from '../support/screens';
import { button } from '../support/studio';

async function chooseCover(page: Page, buffer: Buffer) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Change cover').click();
  await (await choosing).setFiles({ name: 'IMG_0001.JPG', mimeType: 'image/jpeg', buffer });
}

test('a podcast gets a cover and new details, goes private, and gains and loses a listener', async ({
  page,
  context,
  account,
  server,
  allowErrors,
}) => {
  allowErrors(/402|ERR_INTERNET_DISCONNECTED/);
  const { id, rssUrl } = await account.addPodcast();
  const stored = async () => (await account.get(`/podcasts/${id}`)).body;
  await page.goto(`/podcasts/${id}`);
  await page.getByRole('link', { name: 'Details' }).click();
  await page.getByRole('textbox', { name: 'Description' }).fill('Short stories for the end of the day.');
  await capture(page, 'editor');

  await chooseCover(page, Buffer.from('Not a picture at all'));
  await expect(page.getByText('That file isn’t a picture.')).toBeVisible();
  await context.setOffline(true);
  const photo = sharp({ create: { width: 1600, height: 900, channels: 3, background: 'tomato' } });
  await chooseCover(page, await photo.jpeg().toBuffer());
  await expect(page.getByText('Your new cover is safe on this device')).toBeVisible();
  await context.setOffline(false);
  await expect(button(page, 'Remove')).toBeVisible();
  await capture(page, 'editor-cover');

  const [website, prefix] = ['Website', 'Tracking prefix'].map((name) => page.getByRole('textbox', { name }));
  await page.getByRole('radio', { name: 'Private' }).click();
  await page.getByRole('switch', { name: 'Explicit content' }).click();
  await website.fill('example.org');
  await prefix.fill('http://example.org/e');
  await button(page, 'Save changes').click();
  await expect(page.getByText('starts with https://')).toBeVisible();
  await button(page, 'Delete podcast').scrollIntoViewIfNeeded();
  await capture(page, 'editor-end');
  await expectAccessible(page);
  await prefix.fill('https://example.org/e');
  await button(page, 'Save changes').click();
  await button(page.getByRole('dialog', { name: 'Mynah Pro' }), 'Close').click();
  await expect(website).toHaveValue('example.org');
  await website.clear();
  await button(page, 'Save changes').click();

  await page.getByRole('link', { name: 'Listeners' }).click();
  expect(await stored()).toMatchObject({
    coverId: expect.any(String),
    description: 'Short stories for the end of the day.',
    explicit: true,
    trackingPrefix: 'https://example.org/e',
  });
  expect((await fetch(rssUrl)).status).toBe(404);
  await expect(page.getByText('No listeners yet')).toBeVisible();

  const email = newEmail();
  const invitee = page.getByRole('textbox', { name: 'Invite by email' });
  await invitee.fill(email);
  await invitee.press('Enter');
  await expect(invitee).toBeEmpty();
  await expect.poll(() => server.inbox.latestTo(email)).toBeDefined();
  const mail = server.inbox.latestTo(email)!;
  const [feed] = mail.text.match(/\S+\.xml\S+/)!;
  expect((await fetch(feed)).status).toBe(200);
  await capture(page, 'listeners');
  await expectAccessible(page);

  await button(page, `More for ${email}`).click();
  await button(page, 'Remove access').click();
  await button(page.getByRole('dialog', { name: 'Remove this listener?' }), 'Remove access').click();
  await expect(page.getByText('No listeners yet')).toBeVisible();
  expect((await fetch(feed)).status).toBe(404);

  const reader = await context.newPage();
  await reader.setContent(mail.html);
  await expect(reader.getByText(feed)).toBeVisible();
  await capture(reader, 'invitation', [PHONE]);
});

test('check 11: a podcast deleted by typing its title leaves the dashboard, and its feed answers 410', async ({
  page,
  account,
}) => {
  await account.addPodcast({ title: 'Day Tales' });
  const podcast = await account.addPodcast();
  await account.addPublishedEpisode(podcast.id);
  await page.goto('/create');
  await page.getByRole('link', { name: /Night Tales/ }).click();
  await page.getByRole('link', { name: 'Details' }).click();
  await page.getByRole('textbox', { name: 'Description' }).fill('Never saved');
  await button(page, 'Delete podcast').click();

  const title = page.getByRole('textbox', { name: 'Title of the podcast' });
  await title.fill('Night');
  await expect(button(page, 'Delete for good')).toBeDisabled();
  await title.fill('Night Tales');
  await capture(page, 'delete');
  await button(page, 'Delete for good').click();

  await expect(page.getByRole('link', { name: /Day Tales/ })).toBeVisible();
  await expect(page.getByRole('link', { name: /Night Tales/ })).toHaveCount(0);
  expect((await fetch(podcast.rssUrl)).status).toBe(410);
});
