import { expect, type Locator, type Page } from '@playwright/test';

/** Call before the page loads. The player's element is not in the document. */
export const watchPlayer = (page: Page) =>
  page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      window.lastPlayed = this;
      return play.call(this);
    };
  });

/** What the browser is really doing with the episode. */
export const audioOf = (page: Page) =>
  page.evaluate(() => {
    const { src, paused, currentTime, playbackRate, preservesPitch, volume } = window.lastPlayed ?? new Audio();
    const title = navigator.mediaSession.metadata?.title;
    return { src, paused, currentTime, playbackRate, preservesPitch, volume, title };
  });

export async function expectPlaying(page: Page, title: string) {
  await expect.poll(() => audioOf(page)).toMatchObject({ title, paused: false });
  const { currentTime } = await audioOf(page);
  await expect.poll(async () => (await audioOf(page)).currentTime).toBeGreaterThan(currentTime + 0.5);
}

/** Call before leaving the first page: one that loads while the service worker activates is not taken over. */
export const waitForServiceWorker = (page: Page) => page.waitForFunction(() => navigator.serviceWorker.controller);

/** Chromium's emulation cuts off a page that the service worker opened, but leaves `navigator.onLine` true there. */
export async function reopenOffline(page: Page, path: string) {
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false, configurable: true }));
  await page.goto(path);
  return async function reconnect() {
    await page.context().setOffline(false);
    await page.evaluate(() => delete navigator.onLine && dispatchEvent(new Event('online')));
  };
}

/** Slides a finger leftwards from the right end of a row. */
export async function swipeLeft(row: Locator, distance: number) {
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  const screen = await row.page().context().newCDPSession(row.page());
  const at = (share: number) => [{ x: x + width - 2 - distance * share, y: y + height / 2 }];
  await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
  for (let step = 1; step <= 12; step++) {
    await screen.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(step / 12) });
  }
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
