import { expect, test } from '../support/fixtures';
import { capture, DESKTOP, expectAccessible } from '../support/screens';

const DARK_PAGE = 'rgb(8, 16, 20)';

test('check 12: the dark theme outlasts a restart, from the first paint on', async ({ page, context }) => {
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'System', checked: true }).waitFor();
  await capture(page, 'settings-guest');
  await page.emulateMedia({ colorScheme: 'light' });
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(255, 255, 255)');
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.locator('body')).toHaveCSS('background-color', DARK_PAGE);
  await page.close();

  const restarted = await context.newPage();
  await restarted.emulateMedia({ colorScheme: 'light' });
  await restarted.route('**/_expo/**', (route) => route.fulfill({ contentType: 'text/javascript', body: '' }));
  await restarted.goto('/settings');
  await expect(restarted.locator('html')).toHaveCSS('background-color', DARK_PAGE);

  await restarted.unrouteAll();
  await restarted.reload();
  await expect(restarted.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await expect(restarted.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', 'rgb(243, 251, 250)');
});

test('on a desktop the keyboard works the sidebar, and a font loads only for a script in view', async ({
  page,
  account,
}) => {
  const fonts: string[] = [];
  page.on('request', (request) => fonts.push(...(request.url().match(/NotoSans[A-Za-z]+/) ?? [])));
  await account.addPodcast({ title: 'இரவுக் கதைகள்', language: 'ta' });
  await page.setViewportSize(DESKTOP);
  await page.goto('/no/such/screen');
  await expect(page.getByText('Nothing at this address')).toBeVisible();

  const sidebar = page.getByRole('navigation');
  await sidebar.getByRole('link', { name: 'இரவுக் கதைகள்' }).press('Enter');
  await expect(page).toHaveTitle('இரவுக் கதைகள் · Mynah');
  await expect(sidebar.getByRole('link', { name: 'Create' })).toHaveAttribute('aria-current', 'page');
  await expect.poll(() => [...new Set(fonts)]).toEqual(['NotoSansTamil']);
  await expectAccessible(page);

  await sidebar.getByRole('link', { name: 'Settings' }).press('Enter');
  await page.getByRole('radio', { name: 'Light' }).press('Space');
  await expect(page.getByRole('radio', { name: 'Light' })).toBeChecked();
  await page.getByRole('button', { name: 'Sign out' }).press('Enter');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).press('Enter');
  await expect(page.getByRole('link', { name: /^Sign in/ })).toBeVisible();
  await expect(sidebar.getByText('Your podcasts')).toBeHidden();
  await expect.poll(async () => (await account.get('/me')).status).toBe(401);
});

test('with the server out of reach, the dashboard opens from the device', async ({
  page,
  context,
  account,
  allowErrors,
}) => {
  allowErrors(/ERR_INTERNET_DISCONNECTED/);
  await account.addPodcast();
  await page.goto('/create');
  await expect.poll(() => page.evaluate(() => localStorage['mynah.cache'] ?? '')).toContain('Night Tales');

  await page.route('**/api/**', (route) => route.abort('internetdisconnected'));
  await page.reload();
  await context.setOffline(true);
  await page.getByRole('link', { name: /Night Tales/ }).click();
  await expect(page.getByRole('status')).toContainText('You’re offline');
  await expect(page.getByRole('heading', { name: 'You’re offline' })).toBeVisible();
  await capture(page, 'offline');

  await page.unrouteAll();
  await context.setOffline(false);
  await expect(page.getByText('No episodes yet')).toBeVisible();
});

test('at a plain http address the app says why it cannot run', async ({ page, server }) => {
  await page.route('http://mynah.test/**', async (route) =>
    route.fulfill({ response: await route.fetch({ url: server.url + new URL(route.request().url()).pathname }) }),
  );
  await page.goto('http://mynah.test/create');
  await expect(page.getByText('only at an https:// address')).toBeVisible();
  await capture(page, 'insecure');
  await page.unrouteAll({ behavior: 'wait' });
});
