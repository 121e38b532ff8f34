/** Shows one state of a screen in each language, size and theme. */
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import type { Page, Route, ViewportSize } from '@playwright/test';
import sharp from 'sharp';
import { accessibilityFaults } from './accessibility';
import { layoutFaults } from './layout';
import { WEB_DIR } from './web-export';

/** Tamil has the longest words. */
const LANGUAGES = ['en', 'ta'];
const THEMES = ['light', 'dark'] as const;
const APP_FILES = /\/(_expo|assets)\/.*\.(js|ttf)$/;

/** Chooses it as Settings in another tab would. */
async function switchLanguage(page: Page, language: string | null, shown = language) {
  await page.evaluate((language) => {
    const key = 'mynah.preferences';
    const { state } = JSON.parse(localStorage[key] ?? '{}');
    localStorage[key] = JSON.stringify({ version: 1, state: { ...state, language } });
    dispatchEvent(new StorageEvent('storage', { key }));
  }, language);
  await page.waitForFunction((shown) => document.documentElement.lang === shown, shown);
}

/** The server's own pages have only the language that they came in. */
async function* eachLanguage(page: Page) {
  const { isApp, shown, chosen } = await page.evaluate(() => ({
    isApp: !!document.getElementById('root'),
    shown: document.documentElement.lang,
    chosen: JSON.parse(localStorage['mynah.preferences'] ?? '{}').state?.language ?? null,
  }));
  if (!isApp) return yield shown;

  // The words and their font must also reach a page that is offline.
  const fromDisk = (route: Route) =>
    route.fulfill({ path: path.join(WEB_DIR, decodeURI(new URL(route.request().url()).pathname)) });
  await page.route(APP_FILES, fromDisk);
  for (const language of LANGUAGES) {
    await switchLanguage(page, language);
    yield language;
  }
  await switchLanguage(page, chosen, shown);
  await page.unroute(APP_FILES, fromDisk);
}

async function settle(page: Page) {
  await page.waitForTimeout(200);
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      [...document.images].every((image) => image.complete || image.loading === 'lazy' || !image.checkVisibility()),
  );
}

async function saveSheet(file: string, pictures: Buffer[], across: number) {
  if (pictures.length === 0) return;
  await mkdir(path.dirname(file), { recursive: true });
  const sheet = await sharp(pictures, { join: { across, shim: 12, background: '#808080' } })
    .png({ compressionLevel: 0 })
    .toBuffer();
  await sharp(sheet).resize({ width: 2000, withoutEnlargement: true }).toFile(file);
}

/** Saves a sheet of the phones' pictures and one of the desktop's, and returns the faults, each with where it shows. */
export async function saveLooks(page: Page, file: string, sizes: ViewportSize[]) {
  const before = page.viewportSize()!;
  const pictures = { phone: [] as Buffer[], desktop: [] as Buffer[] };
  const faults = new Map<string, Set<string>>();

  for await (const language of eachLanguage(page)) {
    for (const size of sizes) {
      await page.setViewportSize(size);
      for (const colorScheme of THEMES) {
        await page.emulateMedia({ colorScheme });
        await settle(page);
        pictures[size.width < 1024 ? 'phone' : 'desktop'].push(await page.screenshot());
        // A theme changes no layout, and a language no colour.
        if ((language === 'ta') !== (colorScheme === 'dark')) continue;
        for (const fault of [...(await layoutFaults(page)), ...(await accessibilityFaults(page))]) {
          faults.set(fault, (faults.get(fault) ?? new Set()).add(`${language} ${size.width}`));
        }
      }
    }
  }
  await page.setViewportSize(before);
  await saveSheet(`${file}-phone.png`, pictures.phone, 4);
  await saveSheet(`${file}-desktop.png`, pictures.desktop, 2);
  return [...faults].map(([fault, places]) => `${fault} (${[...places].join(', ')})`);
}
