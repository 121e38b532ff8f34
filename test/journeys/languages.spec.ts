import { expect, test } from '../support/fixtures';
import { reopenOffline, waitForServiceWorker } from '../support/player';
import { capture, expectAccessible } from '../support/screens';
import { button } from '../support/studio';

test.use({ locale: 'hi-IN', serviceWorkers: 'allow' });

test('the language follows the device until one is chosen, which outlasts a reload and changes offline', async ({
  page,
  context,
  account,
  allowErrors,
}) => {
  allowErrors(/ERR_INTERNET_DISCONNECTED/);
  const heading = (name: string) => page.getByRole('heading', { name, exact: true });
  await page.goto('/settings');
  await expect(heading('सेटिंग')).toBeVisible();
  await button(page, /^भाषा/).click();
  await expect(page.getByRole('radio', { name: /^डिवाइस की भाषा/ })).toBeChecked();
  await capture(page, 'languages');
  const otherTab = await context.newPage();
  await otherTab.goto('/settings');
  await expect(otherTab).toHaveTitle('सेटिंग · Mynah');
  await page.getByRole('radio', { name: /^தமிழ்/ }).click();
  await expect(heading('அமைப்புகள்')).toBeVisible();
  await expect(otherTab).toHaveTitle('அமைப்புகள் · Mynah');
  await otherTab.close();
  await expect.poll(async () => (await account.get('/me')).body.locale).toBe('ta');

  await waitForServiceWorker(page);
  await page.reload();
  await expect(page).toHaveTitle('அமைப்புகள் · Mynah');
  await expect(page.locator('html')).toHaveAttribute('lang', 'ta');
  await expectAccessible(page);

  // A script first shown offline is drawn in the system's font.
  allowErrors(/ERR_FAILED.*NotoSans/);
  await context.setOffline(true);
  await reopenOffline(page, '/settings');
  await button(page, /^மொழி/).click();
  await page.getByRole('radio', { name: /^বাংলা/ }).click();
  await expect(heading('সেটিংস')).toBeVisible();
});
