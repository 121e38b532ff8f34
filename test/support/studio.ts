/** What a creator does in the Studio. */
import { expect, type Locator, type Page } from '@playwright/test';
import type { Account } from './accounts';

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

/** Opens the Studio of a new episode, and returns the episode's id. */
export async function openStudio(page: Page, account: Account): Promise<string> {
  const { id } = await account.addEpisode((await account.addPodcast()).id);
  await page.goto(`/studio/${id}`);
  await button(page, 'Record').waitFor();
  return id;
}

export async function importAudio(page: Page, ...paths: string[]) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Import').click();
  await (await choosing).setFiles(paths);
}

/** Records for at least `seconds`, up to 59. */
export async function recordTake(page: Page, seconds: number, opener = 'Record') {
  const recorder = page.getByRole('dialog', { name: 'New take' });
  await button(page, opener).click();
  await button(recorder, 'Stop').waitFor();
  const clock = recorder.getByRole('timer');
  await expect
    .poll(async () => Number((await clock.innerText()).replace(':', '')), { timeout: 90_000, intervals: [200] })
    .toBeGreaterThanOrEqual(seconds);
  await button(recorder, 'Stop').click();
  await recorder.waitFor({ state: 'detached' });
}

export const handleOf = (page: Page, name: string) => page.getByRole('slider', { name: `Move ${name}`, exact: true });

export const expectCards = (page: Page, names: string[]) =>
  expect
    .poll(() =>
      page
        .getByRole('slider', { name: /^Move / })
        .evaluateAll((all) => all.map((handle) => handle.ariaLabel!.replace('Move ', ''))),
    )
    .toEqual(names);

/** Presses, moves and lets go, as a hand does. */
export async function drag(target: Locator, { x = 0, y = 0 }) {
  const { mouse } = target.page();
  await target.hover();
  const box = (await target.boundingBox())!;
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, { steps: 12 });
  await mouse.up();
  // A list swallows clicks for 50 ms after a drop. The page's own timer cannot fire before the list's.
  await target.page().evaluate(() => new Promise((resolve) => setTimeout(resolve, 50)));
}

export async function typeTime(page: Page, name: string, text: string) {
  const field = page.getByRole('textbox', { name, exact: true });
  await field.fill(text);
  await field.press('Enter');
}

export const expectSaved = (page: Page) => expect(page.getByText('Draft · saved')).toBeVisible({ timeout: 90_000 });

/** Merges, and leaves the result showing. */
export async function mergeEpisode(page: Page) {
  await button(page, 'Merge').click();
  await button(page, 'Save MP3').waitFor({ timeout: 120_000 });
}
