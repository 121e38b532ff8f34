import { signInByCode } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { capture, expectAccessible } from '../support/screens';

test('check 1: a new account creates Night Tales, which is on the dashboard with an RSS address', async ({
  page,
  server,
}) => {
  await page.goto('/sign-in');
  await expect(page).toHaveTitle('Sign in · Mynah');
  await capture(page, 'sign-in');
  await expectAccessible(page);
  await signInByCode(page, server);
  await expect(page).toHaveTitle('Home · Mynah');
  await page.getByRole('link', { name: 'Create', exact: true }).click();

  const start = page.getByRole('button', { name: 'Start a podcast' });
  await start.waitFor();
  await capture(page, 'invitation');
  await start.click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Night Tales');
  await page.getByRole('button', { name: 'Create podcast' }).click();
  await expect(page.getByRole('alert')).toHaveText('Choose one.');
  await capture(page, 'new-podcast');
  await page.getByRole('button', { name: /^Category/ }).click();
  await page.getByRole('searchbox').fill('fic');
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Fiction' }).click();
  await page.getByRole('button', { name: 'Create podcast' }).click();

  await expect(page.getByRole('link', { name: /Night Tales/ })).toBeVisible();
  await expect(page.getByText('Free plan')).toBeVisible();
  await page.getByRole('button', { name: 'Copy RSS address' }).click();
  await expect(page.getByRole('alert')).toHaveText('Copied');
  const address = await page.evaluate(() => navigator.clipboard.readText());
  await expect(page.getByText(address)).toBeVisible();
  expect(await (await fetch(address)).text()).toContain('<title>Night Tales</title>');
  await expectAccessible(page);
});

test('a draft is started, renamed, deleted and brought back', async ({ page, account }) => {
  const podcast = await account.addPodcast();
  await page.goto(`/podcasts/${podcast.id}`);
  await expect(page.getByText('No episodes yet')).toBeVisible();
  await capture(page, 'podcast-empty');
  await page.getByRole('button', { name: 'New episode' }).click();
  await expect(page).toHaveURL(/\/studio\/[\w-]{36}$/);
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await page.getByRole('button', { name: 'More for Episode 1' }).click();
  await page.getByRole('button', { name: 'Rename' }).click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeFocused();
  await page.getByRole('textbox', { name: 'Title' }).fill('आख़िरी दीया');
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: /^More for आ/ }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await page
    .getByRole('dialog', { name: /^Delete “/ })
    .getByRole('button', { name: 'Delete' })
    .click();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect.poll(async () => (await account.get(`/podcasts/${podcast.id}`)).body.draftCount).toBe(1);
  await expect(page.getByRole('link', { name: /दीया Draft/ })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('link', { name: /Night Tales 1 draft/ })).toBeVisible();
});
