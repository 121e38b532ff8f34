import path from 'node:path';
import { expect, test, type Page } from '@playwright/test';
import { accessibilityFaults } from './accessibility';

export const SMALL_PHONE = { width: 320, height: 568 };
export const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1440, height: 900 };

export async function expectAccessible(page: Page) {
  expect.soft(await accessibilityFaults(page), 'accessibility faults').toEqual([]);
}

/** When SCREENSHOTS names a folder, saves pictures of the page there and prints its faults. Otherwise does nothing. */
export async function capture(page: Page, name: string, sizes = [SMALL_PHONE, PHONE, DESKTOP]) {
  const folder = process.env.SCREENSHOTS;
  if (!folder) return;
  test.setTimeout(0);
  const { saveLooks } = await import('./looks');
  for (const fault of await saveLooks(page, path.join(folder, name), sizes)) console.log(`${name}: ${fault}`);
}

/** Presses the browser's Back. Playwright's `goBack` would wait for a navigation that the app holds up. */
export async function pressBack(page: Page) {
  const browser = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
  await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}
