import { createAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { capture, expectAccessible } from '../support/screens';

test('a guest cancels at the provider, tries again, and the subscription completes', async ({ page, server }) => {
  const show = await (await createAccount(server)).addPodcast();
  const listener = await createAccount(server);

  async function openProvider() {
    const opening = page.waitForEvent('popup');
    await page.getByRole('button', { name: 'Continue with Local ID' }).click();
    return opening;
  }

  await page.goto(`/show/${show.id}`);
  await page.getByRole('button', { name: 'Subscribe', exact: true }).click();
  await (await openProvider()).getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByText('Sign-in was cancelled.')).toBeVisible();
  await capture(page, 'sign-in-cancelled');
  await expectAccessible(page);

  const provider = await openProvider();
  await provider.getByRole('textbox', { name: 'Email' }).fill(listener.user.email);
  await provider.getByRole('button', { name: 'Continue to Mynah' }).click();
  await expect(page.getByRole('button', { name: 'Subscribed' })).toBeVisible();
  await expect.poll(() => provider.isClosed()).toBe(true);
  await expect.poll(async () => (await listener.get('/subscriptions')).body.items).toMatchObject([{ id: show.id }]);
});
