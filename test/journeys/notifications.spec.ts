import { createAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { capture, expectAccessible } from '../support/screens';

test('check 7: a subscriber is notified of a new episode, and a tap opens it', async ({ page, server, account }) => {
  const creator = await createAccount(server);
  const show = await creator.addPodcast();
  const devices = server.ctx.db
    .selectFrom('devices')
    .innerJoin('sessions', 'sessions.tokenHash', 'devices.sessionHash')
    .select('token')
    .where('userId', '=', account.user.id);

  await page.goto(`/show/${show.id}`);
  await page.getByRole('button', { name: 'Subscribe', exact: true }).click();
  await expect(page.getByRole('switch', { name: 'Notify me of new episodes' })).toBeChecked();
  await expect.poll(() => devices.execute()).toHaveLength(1);

  const episode = await creator.addPublishedEpisode(show.id);
  const notification = page.getByRole('button', { name: 'Notification: Night Tales, The last lighthouse' });
  await notification.waitFor();
  await capture(page, 'notification');
  await notification.click();
  await expect(page).toHaveURL(`/episode/${episode.id}`);
  await expect(page.getByRole('heading', { name: episode.title }).first()).toBeVisible();

  await page.goto('/settings');
  const setting = page.getByRole('switch', { name: 'New episodes' });
  await expect(setting).toBeChecked();
  await capture(page, 'notification-settings');
  await expectAccessible(page);
  await setting.click();
  await expect.poll(() => devices.execute()).toEqual([]);
});
