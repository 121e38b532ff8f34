import { writeFile } from 'node:fs/promises';
import { loadPack } from '@mynah/backend/services/library/packs';
import type { Page } from '@playwright/test';
import { speech, tone } from '../../backend/test/support/signals';
import { writeWav } from '../../backend/test/support/wav';
import type { Account } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { capture, DESKTOP, expectAccessible, PHONE, SMALL_PHONE } from '../support/screens';
import { expectSilence, expectSound, tapSpeakers } from '../support/speakers';
import { button, expectCards, expectSaved, importAudio, mergeEpisode, openStudio, typeTime } from '../support/studio';

const PHONES = [SMALL_PHONE, PHONE];

const choose = (page: Page, role, name: string | RegExp) => page.getByRole(role, { name, exact: true }).click();

const search = (page: Page, text: string) => page.getByRole('searchbox', { name: 'Search sounds' }).fill(text);

const rows = (page: Page) => button(page, /^(Hear|Pause) ./);

async function importTakes(page: Page, ...names: string[]) {
  const write = (name: string, seed: number) => writeWav(test.info().outputPath(`${name}.wav`), speech(12, { seed }));
  await importAudio(page, ...(await Promise.all(names.map(write))));
  await button(page, `Edit ${names.at(-1)}`).waitFor();
}

async function savedSegments(page: Page, account: Account, episodeId: string) {
  await expectSaved(page);
  return (await account.get(`/episodes/${episodeId}/segments`)).body.segments;
}

test.beforeEach(({ page }) => tapSpeakers(page));

test('a creator browses, searches, hears and keeps sounds', async ({ page, account }) => {
  await openStudio(page, account);
  await importTakes(page, 'Welcome');
  await button(page, 'Sounds').click();
  await choose(page, 'radio', 'Hopeful');
  await expect(button(page, 'Hear Late Train Home')).toBeHidden();
  await button(page, 'Hear Monsoon Letters').click();
  await expectSound(page);
  const wave = page.getByRole('slider', { name: 'Position in Monsoon Letters' });
  await wave.click();
  await expect(wave).toHaveAttribute('aria-valuetext', /0:2[3-9]/, { timeout: 10_000 });
  await button(page, 'Add Monsoon Letters to favourites').click();
  await choose(page, 'switch', 'Hear it under my voice');
  await expectSound(page);
  await wave.click();
  await capture(page, 'sounds', PHONES);
  await expectAccessible(page);

  await choose(page, 'tab', 'Effects');
  await expectSilence(page);
  await expect(page.getByRole('heading', { name: 'Good for Fiction' })).toBeVisible();
  await capture(page, 'effects', PHONES);
  await choose(page, 'radio', 'Quiz');
  await choose(page, 'radio', '2 to 8 s');
  await expect(rows(page)).toHaveText([/Drum Roll/]);
  await search(page, 'claps');
  await expect(rows(page).first()).toHaveText(/Applause/);
  await rows(page).first().click();
  await capture(page, 'sound-search', PHONES);

  await page.reload();
  await button(page, 'Sounds').click();
  await choose(page, 'radio', 'Favourites');
  await expect(rows(page)).toHaveText([/Monsoon Letters/]);
  await button(page, 'Hear Monsoon Letters').click();
  await button(page, 'Choose where').click();
  await choose(page, 'radio', 'At playhead');
  await capture(page, 'place', PHONES);
  await expectAccessible(page);
  await choose(page, 'radio', 'In a break, at 0:00');
  await button(page, 'Add to episode').click();
  await expectCards(page, ['Monsoon Letters', 'Welcome']);
});

test('sounds go under, between and on top of takes, and can be swapped', async ({ page, account }) => {
  await page.setViewportSize(DESKTOP);
  const id = await openStudio(page, account);
  await importTakes(page, 'Welcome', 'Story');
  await button(page, 'Add Porch Light').click();
  await button(page, 'Add Late Train Home').click();
  await button(page.getByRole('alert').filter({ hasText: 'Late Train Home replaces Porch Light' }), 'Undo').click();
  await expect(page.getByText(/plays under these/)).toHaveText(['Porch Light plays under these']);

  await button(page, 'Hear Monsoon Letters').click();
  await capture(page, 'sounds', [DESKTOP]);
  await button(page, 'Choose where').click();
  await choose(page, 'switch', 'The whole episode');
  await choose(page, 'switch', 'Story');
  await choose(page, 'switch', 'Welcome');
  await page.getByRole('slider', { name: 'Volume' }).press('ArrowLeft');
  await page.getByRole('slider', { name: 'Fade in' }).press('ArrowRight');
  await capture(page, 'place', [DESKTOP]);
  await expectAccessible(page);
  await button(page, 'Add to episode').click();
  await choose(page, 'radio', /^Sting/);
  await button(page, 'Add to episode').click();
  await expectCards(page, ['Welcome', 'Monsoon Letters · Sting', 'Story']);

  await page.getByRole('slider', { name: 'Position in the episode' }).press('ArrowRight');
  await search(page, 'beep');
  await button(page, 'Add Censor Bleep').click();
  await button(page, 'Edit Monsoon Letters · Sting').click();
  await button(page, /^Swap/).click();
  await capture(page, 'swap', [DESKTOP]);
  await button(page, 'Swap for Porch Light').click();
  await expectCards(page, ['Welcome', 'Porch Light · Sting', 'Story']);

  const [welcome, , story, ...added] = await savedSegments(page, account, id);
  expect(added).toMatchObject([
    { clipId: 'porch-light-bed', volume: 0.5, bed: { segmentIds: [welcome.id] } },
    { clipId: 'monsoon-letters-bed', volume: 0.49, fadeInMs: 1600, bed: { segmentIds: [story.id] } },
    { clipId: 'censor-bleep', under: { segmentId: welcome.id, atMs: 5000, mute: true } },
  ]);
});

test('a theme takes one tap and one undo, and new episodes start with it', async ({ page, account }) => {
  const [intro, sting, outro] = ['Intro', 'Sting', 'Outro'].map((cut) => `Porch Light · ${cut}`);
  const { podcastId } = (await account.get(`/episodes/${await openStudio(page, account)}`)).body;
  const remembered = async () => (await account.get(`/podcasts/${podcastId}`)).body.themePiece;
  await importTakes(page, 'Welcome', 'Story');
  await button(page, 'Sounds').click();
  await button(page, 'Hear Porch Light').click();
  await button(page, 'Use as theme').click();
  await expectCards(page, [intro, 'Welcome', sting, 'Story', outro]);
  await button(page, 'Undo').first().click();
  await expectCards(page, ['Welcome', 'Story']);
  await button(page, 'Redo').click();
  await expect.poll(remembered).toBe('porch-light');
  await expectSaved(page);

  const next = await account.addEpisode(podcastId, { title: 'The second night' });
  await page.goto(`/studio/${next.id}`);
  await expectCards(page, [intro, outro]);
  await importTakes(page, 'Hello');
  await importTakes(page, 'Letters');
  await expectCards(page, [intro, 'Hello', sting, 'Letters', outro]);
  expect((await savedSegments(page, account, next.id))[1].overlapMs).toBeGreaterThan(1000);

  await button(page, 'Sounds').click();
  await button(page, 'Forget').waitFor();
  await capture(page, 'theme', PHONES);
  await button(page, 'Forget').click();
  await expect.poll(remembered).toBeNull();
});

test('an import saved as a sound is renamed, used in another episode and deleted', async ({ page, account }) => {
  await openStudio(page, account);
  await importTakes(page, 'Catchphrase');
  await button(page, 'Edit Catchphrase').click();
  await typeTime(page, 'Start', '7');
  await button(page, /^Save as my sound/).click();
  await capture(page, 'save-sound', PHONES);
  await button(page, 'Save').click();
  await page.getByText('Catchphrase is in Sounds, under Mine').waitFor();

  // Widening first would have the open editor go back in the history, just as the next page loads.
  await openStudio(page, account);
  await page.setViewportSize(DESKTOP);
  await choose(page, 'tab', 'Mine');
  await expect(rows(page)).toHaveText([/Catchphrase.*0:05/]);
  await button(page, 'Hear Catchphrase').click();
  await expectSound(page);
  await button(page, 'More for Catchphrase').click();
  await button(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('शुभ रात्रि');
  await button(page, 'Save').click();
  await button(page, 'Add to episode').click();
  await capture(page, 'mine', [DESKTOP]);
  await button(page, 'More for शुभ रात्रि').click();
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog', { name: 'Delete शुभ रात्रि?' }), 'Delete').click();
  await expect(page.getByText('Keep your own sounds here')).toBeVisible();
  await expectCards(page, ['शुभ रात्रि']);
  await mergeEpisode(page);
});

test('bundled sounds work with no library and no connection, and merge later', async ({
  page,
  account,
  allowErrors,
}) => {
  allowErrors(/ERR_FAILED|ERR_INTERNET_DISCONNECTED/);
  await page.route('**/api/v1/library', (route) => route.abort());
  const bedKept = page.waitForEvent('requestfinished', {
    predicate: (request) => request.url().includes('late-train-home-bed'),
    timeout: 120_000,
  });
  const id = await openStudio(page, account);
  await importTakes(page, 'Welcome');
  await expectSaved(page);
  await button(page, 'Sounds').click();
  await expect(button(page, 'Try again')).toBeVisible();
  await capture(page, 'sounds-failed', PHONES);

  await bedKept;
  await page.context().setOffline(true);
  await button(page, 'Hear Late Train Home').click();
  await expectSound(page);
  await button(page, 'Add under voice').click();
  await page.context().setOffline(false);
  await mergeEpisode(page);
  await page.keyboard.press('Escape');
  expect(await savedSegments(page, account, id)).toMatchObject([
    { label: 'Welcome' },
    { clipId: 'late-train-home-bed' },
  ]);
});

test("an operator's clip appears while the picker is open", async ({ page, account, server }, info) => {
  await page.clock.install();
  await openStudio(page, account);
  await button(page, 'Sounds').click();
  await choose(page, 'tab', 'Ambience');
  const clip = { id: 'engine-room', name: 'Engine Room', kind: 'sfx', loop: true, category: 'at-sea', licence: 'CC0' };
  await writeWav(info.outputPath('hum.wav'), tone(8, 110));
  async function loadShips(...clips: object[]) {
    await writeFile(info.outputPath('manifest.json'), JSON.stringify({ name: 'ships', clips }));
    await loadPack(server.ctx, info.outputPath());
  }
  await loadShips({ ...clip, file: 'hum.wav' });
  await page.clock.fastForward(15_000);
  await choose(page, 'radio', 'At sea');
  await button(page, 'Hear Engine Room').click();
  await expectSound(page);
  await capture(page, 'ambience', [PHONE]);
  await loadShips();
});
