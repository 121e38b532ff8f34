import { signInByCode } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { pressBack } from '../support/screens';

test('a refused token leads to Sign in, and back to the form as it was left', async ({
  page,
  server,
  account,
  allowErrors,
}) => {
  allowErrors(/status of 401/);
  await page.goto('/podcasts/new');
  await page.getByRole('textbox', { name: 'Title' }).fill('Chai Break');
  await page.getByRole('button', { name: /^Category/ }).click();
  await page.getByRole('radio', { name: 'Comedy' }).click();

  await account.post('/auth/signout');
  await page.getByRole('button', { name: 'Create podcast' }).click();
  await expect(page.getByRole('heading', { name: 'Sign in again' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue(account.user.email);
  await signInByCode(page, server, account.user.email);

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Chai Break');
  await page.getByRole('button', { name: 'Create podcast' }).click();
  await expect(page.getByRole('link', { name: /Chai Break/ })).toBeVisible();
});

test('after a token is refused at start, another account sees nothing of the first', async ({
  page,
  server,
  account,
  allowErrors,
}) => {
  allowErrors(/status of 401/);
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await account.addPodcast();
  await page.goto('/create');
  await expect.poll(stored).toContain('Night Tales');

  await account.post('/auth/signout');
  await page.reload();
  await signInByCode(page, server);
  await expect(page.getByRole('button', { name: 'Start a podcast' })).toBeVisible();
  await expect.poll(stored).not.toContain('Night Tales');
});

test('signing out in one tab signs out the other', async ({ page, context, account }) => {
  const other = await context.newPage();
  await Promise.all([page.goto('/settings'), other.goto('/settings')]);
  await expect(other.getByText(account.user.email)).toBeVisible();

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').click({ position: { x: 20, y: 20 } });
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(other.getByRole('link', { name: /^Sign in/ })).toBeVisible();
});

test('a guest signs in to start a podcast, and is asked before losing what they typed', async ({ page, server }) => {
  await page.goto('/create');
  await page.getByRole('button', { name: 'Start a podcast' }).click();
  await page.getByRole('button', { name: 'Not now' }).click();
  await page.getByRole('button', { name: 'Start a podcast' }).click();
  await signInByCode(page, server);
  await page.getByRole('textbox', { name: 'Title' }).fill('Half a thought');
  await expect(page).toHaveURL('/podcasts/new');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Half a thought');
  await page.getByRole('link', { name: 'Create' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page).toHaveURL('/create');

  await page.getByRole('button', { name: 'Start a podcast' }).click();
  await page.getByRole('textbox', { name: 'Title' }).pressSequentially('Another');
  await pressBack(page);
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page).toHaveTitle('Create · Mynah');
});
