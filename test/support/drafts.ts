import { test, type Page } from '@playwright/test';
import { tone } from '../../backend/test/support/signals';
import { writeWav } from '../../backend/test/support/wav';
import type { Account } from './accounts';
import { button, importAudio } from './studio';

export const storedSegments = async (account: Account, episodeId: string) =>
  (await account.get(`/episodes/${episodeId}/segments`)).body.segments;

export const storedLabels = async (account: Account, episodeId: string) =>
  (await storedSegments(account, episodeId)).map(({ label }) => label);

/** Imports three seconds of a tone, and waits for its card. */
export async function importTone(page: Page, name: string, hz = 440) {
  await importAudio(page, await writeWav(test.info().outputPath(`${name}.wav`), tone(3, hz)));
  await button(page, `Edit ${name}`).waitFor();
}

export async function removeCard(page: Page, name: string) {
  await button(page, `Edit ${name}`).click();
  await button(page, 'Remove from episode').click();
  await button(page, `Edit ${name}`).waitFor({ state: 'detached' });
}
