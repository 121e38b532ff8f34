import { SAMPLE_RATE } from '@mynah/core/audio/loudness';
import { between, decodeAddress, decodeAudio, loudnessOfFile, rmsDb } from '../../backend/test/support/listening';
import { joined, signal, silence, speech, writeAudio } from '../../backend/test/support/signals';
import { signInByCode } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { audioOf, watchPlayer } from '../support/player';
import { expectAccessible } from '../support/screens';
import {
  button,
  drag,
  expectCards,
  handleOf,
  importAudio,
  mergeEpisode,
  openStudio,
  recordTake,
  typeTime,
} from '../support/studio';

const RISE_HZ_PER_SECOND = 40;

// The microphone hears a tone that keeps rising, so its pitch tells which moment of a take is playing.
test.beforeEach(({ setMicrophone }) =>
  setMicrophone(signal(90, (at) => 0.2 * Math.sin(2 * Math.PI * (300 + (RISE_HZ_PER_SECOND * at) / 2) * at))),
);

const pitchAt = (samples: Float32Array, second: number) =>
  between(samples, second, second + 1).filter((sample, at, all) => sample >= 0 && all[at - 1] < 0).length;

test('check 2: two takes are reordered, the first is cropped to 5–20 s, and the preview has that order and length', async ({
  page,
  account,
}) => {
  await watchPlayer(page);
  const id = await openStudio(page, account);
  await recordTake(page, 3);
  await recordTake(page, 21);
  await expectCards(page, ['Take 1', 'Take 2']);

  await drag(handleOf(page, 'Take 2'), { y: -110 });
  await expectCards(page, ['Take 2', 'Take 1']);
  await button(page, 'Edit Take 2').click();
  await typeTime(page, 'Start', '5');
  await typeTime(page, 'End', '0:20');
  await expect(page.getByText(/^Keeps 0:15 of/)).toBeVisible();
  await button(page, 'Done').click();
  await mergeEpisode(page);
  await button(page, 'Play the merged episode').click();
  await expect.poll(async () => (await audioOf(page)).currentTime).toBeGreaterThan(0);

  const { segments } = (await account.get(`/episodes/${id}/segments`)).body;
  const take = async (label: string) =>
    (await decodeAddress(segments.find((each) => each.label === label).sourceUrl, 1))[0];
  const [short, long] = [await take('Take 1'), await take('Take 2')];
  const [merged] = await decodeAddress((await audioOf(page)).src, 1);

  const position = page.getByRole('slider', { name: 'Position in the merged episode' });
  const [, secondsShown] = (await position.getAttribute('aria-valuetext'))!.split(' of 0:');
  expect(Math.abs(Number(secondsShown) - merged.length / SAMPLE_RATE)).toBeLessThan(0.53);
  expect(Math.abs((merged.length - short.length) / SAMPLE_RATE - 15)).toBeLessThan(0.03);
  for (const second of [0.5, 7, 13.5]) {
    expect(Math.abs(pitchAt(merged, second) - pitchAt(long, 5 + second))).toBeLessThanOrEqual(2);
  }
  expect(Math.abs(pitchAt(merged, 16) - pitchAt(short, 1))).toBeLessThanOrEqual(2);
  expect(pitchAt(merged, 13.5) - pitchAt(merged, 16)).toBeGreaterThan(5 * RISE_HZ_PER_SECOND);
});

test('a newcomer signs in, records, imports, arranges, adds music, merges and hears the episode', async ({
  page,
  server,
}) => {
  const letters = await writeAudio(
    test.info().outputPath('Letters.m4a'),
    joined(speech(5), silence(4), speech(12, { seed: 2 })),
  );
  await page.goto('/create');
  await button(page, 'Start a podcast').click();
  await signInByCode(page, server);
  await page.getByRole('textbox', { name: 'Title' }).fill('Night Tales');
  await button(page, /^Category/).click();
  await page.getByRole('radio', { name: 'Fiction' }).click();
  await button(page, 'Create podcast').click();
  await button(page, 'New episode').click();
  await expect(page.getByRole('heading', { name: 'Your episode, in three steps' })).toBeVisible();
  await expectAccessible(page);

  await recordTake(page, 2);
  await recordTake(page, 2);
  await importAudio(page, letters);
  await expectCards(page, ['Take 1', 'Take 2', 'Letters']);
  await drag(handleOf(page, 'Letters'), { y: -240 });
  await expectCards(page, ['Letters', 'Take 1', 'Take 2']);
  await button(page, 'Edit Letters').click();
  await typeTime(page, 'Start', '2');
  await page.goBack();
  await expect(button(page, 'Done')).toBeHidden();
  await expect(page).toHaveURL(/studio/);

  await button(page, 'Sounds').click();
  await button(page, 'Add Porch Light').first().click();
  await expect(button(page, 'Porch Light plays under these')).toBeVisible();
  await mergeEpisode(page);
  await button(page, 'Play the merged episode').click();
  await expect(page.getByRole('slider', { name: 'Position in the merged episode' })).not.toHaveAttribute(
    'aria-valuetext',
    /^0:00/,
  );
  await expectAccessible(page);

  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Save MP3').click()]);
  expect(download.suggestedFilename()).toBe('Episode 1.mp3');
  const [merged] = await decodeAudio(await download.path(), 1);
  const [voice, musicAlone] = [rmsDb(between(merged, 0, 3)), rmsDb(between(merged, 4, 6))];
  expect(musicAlone).toBeGreaterThan(voice - 25);
  expect(musicAlone).toBeLessThan(voice - 3);
  expect(Math.abs((await loudnessOfFile(await download.path())).lufs + 16)).toBeLessThanOrEqual(1);

  await button(page, 'Close').click();
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/create');
});
