import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { capture, expectAccessible, SMALL_PHONE } from '../support/screens';

const setSwitch = (page: Page, to: string) => page.evaluate((to) => localStorage.setItem('mynah.dev.billing', to), to);

const planOf = async (account) => (await account.get('/me')).body.plan;

async function openPaywall(page: Page) {
  await page.goto('/settings');
  await page.getByRole('link', { name: /Upgrade to Pro/ }).click();
  const paywall = page.getByRole('dialog', { name: 'Mynah Pro' });
  return { paywall, press: (name: string) => paywall.getByRole('button', { name }).click() };
}

test('cancel and error leave the user on Free, and a purchase lifts the limits', async ({ page, account }) => {
  await account.addPodcast({ visibility: 'private' });
  const { paywall, press } = await openPaywall(page);
  await expect(paywall).toContainText('$7.99');
  await capture(page, 'pro-offer');

  for (const [outcome, role, said] of [
    ['cancel', 'status', 'cancelled'],
    ['error', 'alert', 'couldn’t complete'],
  ] as const) {
    await setSwitch(page, outcome);
    await press('Purchase Pro');
    await expect(paywall.getByRole(role)).toContainText(said);
    expect(await planOf(account)).toBe('free');
  }
  await capture(page, 'pro-error');
  await page.setViewportSize(SMALL_PHONE);
  await expectAccessible(page);

  await setSwitch(page, 'success');
  await press('Purchase Pro');
  await expect(paywall).toContainText('You have Mynah Pro');
  await expect(paywall.getByRole('link', { name: 'Manage subscription' })).toBeVisible();
  await capture(page, 'pro-bought');
  await press('Done');
  await expect(page.getByRole('link', { name: /Mynah Pro/ })).toContainText('renews on');
  await capture(page, 'pro-settings');
  await account.addPodcast({ visibility: 'private' });
});

test('Restore finds nothing, and then a purchase that the store holds', async ({ page, account }) => {
  const { paywall, press } = await openPaywall(page);
  await press('Restore purchase');
  await expect(paywall.getByRole('alert')).toContainText('no Pro subscription');

  const bought = JSON.stringify({ proof: `local:a-deleted-account:${Date.now()}`, isFinished: true });
  await page.evaluate((bought) => localStorage.setItem('mynah.dev.bought', bought), bought);
  await press('Restore purchase');
  await expect(paywall).toContainText('You have Mynah Pro');
  expect(await planOf(account)).toBe('pro');
});

test('a purchase that never reached the server is claimed at the next start', async ({
  page,
  account,
  allowErrors,
}) => {
  allowErrors(/billing\/purchases/);
  await page.route('**/billing/purchases', (route) => route.abort());
  const { paywall, press } = await openPaywall(page);
  await press('Purchase Pro');
  await expect(paywall.getByRole('status')).toContainText('Your payment went through');
  await page.goto('about:blank');
  expect(await planOf(account)).toBe('free');

  await page.unrouteAll();
  await page.goto('/settings');
  await expect(page.getByRole('link', { name: /Mynah Pro/ })).toContainText('renews on');
  expect(await planOf(account)).toBe('pro');
});

test('a browser is told that Pro is bought in the phone app', async ({ page, account }) => {
  await page.addInitScript(() => localStorage.setItem('mynah.dev.billing', 'none'));
  const { paywall } = await openPaywall(page);
  await expect(paywall).toContainText(`phone app. Sign in there as ${account.user.email}`);
  await expect(paywall.getByRole('button', { name: /purchase/i })).toHaveCount(0);
  await capture(page, 'pro-browser');
});
