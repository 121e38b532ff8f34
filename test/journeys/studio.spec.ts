import { readFile } from 'node:fs/promises';
import { MINUTE, pause } from '../../backend/src/time';
import { joined, silence, speech, tone, writeAudio } from '../../backend/test/support/signals';
import { writeWav } from '../../backend/test/support/wav';
import type { LocalServer } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { DESKTOP, expectAccessible } from '../support/screens';
import {
  button,
  drag,
  expectCards,
  expectSaved,
  handleOf,
  importAudio,
  mergeEpisode,
  openStudio,
  recordTake,
  typeTime,
} from '../support/studio';

const wavOf = (name: string, samples: Float32Array) => writeWav(test.info().outputPath(name), samples);

/** 40 s of unbroken sound, but for pauses at 8–9 s and 20–24 s. */
const story = () => wavOf('Story.wav', joined(tone(8, 300), silence(1), tone(11, 400), silence(4), tone(16, 500)));

async function stored(page, account, id: string) {
  await expectSaved(page);
  return (await account.get(`/episodes/${id}/segments`)).body;
}

/** Fills an episode with copies of its one segment, as another device might. */
async function multiply(page, account, id: string, count: number) {
  const { revision, segments } = await stored(page, account, id);
  const copy = (_, order) => ({ ...segments[0], id: crypto.randomUUID(), order, label: `Part ${order + 1}` });
  await account.put(`/episodes/${id}/segments`, { revision, segments: Array.from({ length: count }, copy) });
  await page.reload();
  await handleOf(page, 'Part 1').waitFor();
}

/** Has merges wait for their audio, so that no machine is quick enough to finish one before it is let go. */
function holdUpMerges({ ctx }: LocalServer) {
  const { pcm } = ctx.integrations;
  const lease = pcm.lease.bind(pcm);
  const holding = new AbortController();
  pcm.lease = (...asked) => pause(2 * MINUTE, holding.signal).then(() => lease(...asked));
  return () => holding.abort();
}

test('a take is cropped, cut, split and given an effect on a phone', async ({ page, account }) => {
  const id = await openStudio(page, account);
  const slider = (name: string) => page.getByRole('slider', { name, exact: true });
  await importAudio(page, await story(), await wavOf('Ding.wav', tone(2, 900)));
  await expectCards(page, ['Story', 'Ding']);
  await expectSaved(page);
  await button(page, 'Edit Story').click();
  await expectAccessible(page);

  await test.step('a handle let go just past a pause settles in it', async () => {
    const { width } = (await slider('Playhead').boundingBox())!;
    await drag(slider('Start handle'), { x: (width * 9.3) / 40 });
    await expect(page.getByRole('textbox', { name: 'Start' })).toHaveValue('0:08.8');
  });

  await test.step('zoomed in, a drag moves along the take and a tap finds a moment', async () => {
    await button(page, 'Zoom').dblclick();
    await expect(button(page, 'Zoom')).toBeDisabled();
    const { width } = (await slider('Playhead').boundingBox())!;
    await slider('Part shown').press('End');
    await drag(slider('Playhead'), { x: width / 2 });
    await slider('Playhead').click();
    await expect(slider('Playhead')).toHaveAttribute('aria-valuetext', /^0:3(5\.[7-9]|6\.[0-3])$/);
    await button(page, 'Split').click();
    await expect(page.getByText('Keeps 0:27 of 0:40')).toBeVisible();
  });

  await button(page, 'Cut out').click();
  await typeTime(page, 'Cut from', '12');
  await page.getByRole('textbox', { name: 'Cut to' }).fill('१४,५');
  // A finger, unlike a mouse, takes no focus from the field.
  const touches = [{ identifier: 0 }];
  await button(page, /^Cut out 0/).dispatchEvent('touchstart', { touches, changedTouches: touches });
  await button(page, 'Cut out 0:02.5').dispatchEvent('touchcancel', { changedTouches: touches });
  await button(page, 'Cut out 0:02.5').click();
  await page.getByRole('switch', { name: 'Shorten pauses' }).click();
  await slider('Fade in').fill('500');
  await button(page, 'Rename Story').click();
  await expect(page.getByRole('textbox', { name: 'Chapter name' })).toBeFocused();
  // In one go, since the field selects its text a moment after it gets the focus.
  await page.keyboard.insertText('Opening');
  await page.keyboard.press('Enter');
  await button(page, 'Done').click();
  await test.step('the playhead stays where the editor left it', async () => {
    await page.waitForFunction(() => !history.state.covering);
    await expectSaved(page);
    await expect(button(page, 'Record here')).toBeVisible();
  });

  await button(page, 'Edit Ding').click();
  await page.getByRole('radio', { name: 'An effect' }).click();
  await button(page, /^Put it under my voice/).click();
  await drag(slider('Ding'), { x: 150 });
  await expect(page.getByRole('textbox', { name: 'Plays at' })).toHaveValue(/^0:0[12]\./);
  await expectAccessible(page);
  await page.keyboard.press('Escape');

  const [first, second, ding] = (await stored(page, account, id)).segments;
  expect(first).toMatchObject({
    name: 'Opening',
    fadeInMs: 500,
    cuts: [{ startMs: 12_000, endMs: 14_500 }, { pause: true }],
  });
  expect(second).toMatchObject({ trimStartMs: first.trimEndMs, trimEndMs: 40_000 });
  expect(ding).toMatchObject({ kind: 'sfx', under: { segmentId: second.id } });
  await expectAccessible(page);
});

test('on a desktop, files are dropped in and keys do the rest', async ({ page, account }) => {
  await page.setViewportSize(DESKTOP);
  await openStudio(page, account);
  const base64 = await readFile(await writeAudio(test.info().outputPath('talk.mp3'), speech(20)), 'base64');
  const dataTransfer = await page.evaluateHandle((content) => {
    const dropped = new DataTransfer();
    const bytes = Uint8Array.from(atob(content), (character) => character.charCodeAt(0));
    for (const name of ['Hello.mp3', 'कहानी.MP3']) dropped.items.add(new File([bytes], name));
    return dropped;
  }, base64);
  await page.dispatchEvent('body', 'dragenter', { dataTransfer });
  await expect(page.getByText('Drop to add to this episode')).toBeVisible();
  await page.dispatchEvent('body', 'drop', { dataTransfer });
  await expectCards(page, ['Hello', 'कहानी']);

  await handleOf(page, 'Hello').press('ArrowDown');
  await expectCards(page, ['कहानी', 'Hello']);
  await expect(handleOf(page, 'Hello')).toBeFocused();
  await page.keyboard.press('Control+z');
  await expectCards(page, ['Hello', 'कहानी']);
  await page.keyboard.press('Control+Shift+Z');
  await expectCards(page, ['कहानी', 'Hello']);

  const position = page.getByRole('slider', { name: 'Position in the episode' });
  await test.step('space plays, and does not press the button that was last clicked', async () => {
    await button(page, 'Undo').click();
    await page.keyboard.press('Space');
    await expect(position).not.toHaveAttribute('aria-valuenow', '0');
    await page.keyboard.press('Space');
    await expect(button(page, 'Play the episode')).toBeVisible();
    await expectCards(page, ['Hello', 'कहानी']);
  });

  await drag(position, { x: -(await position.boundingBox())!.width / 4 });
  await expect(position).toHaveAttribute('aria-valuetext', /^0:(09|10) of 0:40$/);
  await recordTake(page, 2, 'Record here');
  await expectCards(page, ['Hello', 'Take 1', 'Hello', 'कहानी']);

  await expectSaved(page);
  await button(page, 'Edit कहानी').press('Enter');
  await expect(page.getByRole('region', { name: 'कहानी' })).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Edit कहानी')).toBeFocused();
  await page.keyboard.press('Enter');
  await expectAccessible(page);
  await button(page, 'Remove from episode').click();
  await expectSaved(page);
  await page.reload();
  await button(page, 'Recently removed').click();
  await button(page, 'Restore कहानी').click();
  await expectCards(page, ['Hello', 'Take 1', 'Hello', 'कहानी']);
});

test('a merge goes stale with an edit, and a long one outlives the page and can be cancelled', async ({
  page,
  server,
  account,
}) => {
  const id = await openStudio(page, account);
  const stale = page.getByText('You’ve edited since the last merge');
  await importAudio(page, await story());
  await mergeEpisode(page);
  await button(page, 'Close').click();

  await button(page, 'Edit Story').click();
  await typeTime(page, 'End', '30');
  await button(page, 'Done').click();
  await expectSaved(page);
  await expect(stale).toBeVisible();
  await button(page, 'Undo').click();
  await expect(page.getByText('Your episode is ready')).toBeVisible();

  await multiply(page, account, id, 300);
  await test.step('a card is dropped where it is let go, also far down the list', async () => {
    await handleOf(page, 'Part 1').hover();
    await page.mouse.wheel(0, 2100);
    await handleOf(page, 'Part 28').evaluate((handle) => handle.scrollIntoView({ block: 'center' }));
    await drag(handleOf(page, 'Part 28'), { y: -170 });
    await expect(handleOf(page, 'Part 28')).toHaveAttribute('aria-valuenow', '26');
  });

  const letGo = holdUpMerges(server);
  await button(page, 'Merge').click();
  await page.getByRole('progressbar', { name: 'Merge progress' }).waitFor();
  await page.reload();
  await expect(page.getByText(/^Merging · \d+%$/)).toBeVisible();
  await button(page, 'Show').click();
  await button(page, 'Cancel merge').click();
  await expect(stale).toBeVisible();
  letGo();
  expect((await account.get(`/episodes/${id}`)).body.merge).toMatchObject({ status: 'stale', durationMs: 40_000 });
});
