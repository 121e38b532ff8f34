import { startAiServer } from '@mynah/dev/ai/server';
import type { Locator, Page } from '@playwright/test';
import { tone } from '../../backend/test/support/signals';
import { addTranscript } from '../../backend/test/support/transcripts';
import { writeWav } from '../../backend/test/support/wav';
import { test as base, expect } from '../support/fixtures';
import { capture, DESKTOP, expectAccessible, PHONE, SMALL_PHONE } from '../support/screens';
import { button, importAudio, mergeEpisode, openStudio } from '../support/studio';

const SAID = [
  'Welcome back to Night Tales, and to the last lighthouse on the Konkan coast.',
  'The lamb went out a little after midnight.',
  'Mina had kept it burning for thirty-one years.',
  'She climbed the stairs with a box of matches in her teeth.',
  'आधी रात को किसी ने दरवाज़ा खटखटाया।',
  'Nobody had come by boat since the monsoon began.',
];

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const line = (page: Page, words: string) => page.getByRole('button', { name: words });

async function captureAt(page: Page, name: string, subject: Locator) {
  if (!process.env.SCREENSHOTS) return;
  for (const size of [SMALL_PHONE, DESKTOP, PHONE]) {
    await page.setViewportSize(size);
    await page.waitForTimeout(300);
    await subject.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await capture(page, name, [size]);
  }
}

const test = base.extend<{ ai: Awaited<ReturnType<typeof startAiServer>> }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the fixtures that are needed from this pattern.
  ai: async ({}, use) => {
    const ai = await startAiServer();
    await use(ai);
    ai.close();
  },
  serverEnv: ({ ai }, use) => use(ai.env),
});

test('check 6: Generate with AI opens the Paywall on Free, and gives notes to edit on Pro', async ({
  page,
  account,
  ai,
  allowErrors,
}) => {
  allowErrors(/status of 402/);
  const id = await openStudio(page, account);
  const read = async () => (await account.get(`/episodes/${id}`)).body;
  await importAudio(page, await writeWav(test.info().outputPath('Story.wav'), tone(12, 220)));
  await mergeEpisode(page);
  await button(page, 'Next: publish').click();

  await button(page, 'Generate with AI').click();
  await expect(page.getByRole('dialog')).toContainText('Transcripts and show notes by AI come with Pro.');
  await page.keyboard.press('Escape');

  await account.becomePro();
  let letItHear: () => void;
  const held = new Promise<void>((resolve) => (letItHear = resolve));
  ai.models.recognise = () => held.then(() => SAID.map((text, at) => ({ start: at * 2, end: at * 2 + 2, text })));
  await button(page, 'Generate with AI').click();
  await expect(page.getByRole('progressbar', { name: 'Transcribing' })).toBeVisible();
  await captureAt(page, 'ai-working', button(page, 'Transcribe'));
  letItHear();
  const notes = field(page, 'Show notes');
  await expect(notes).toHaveValue(/^Welcome back to Night Tales/);
  expect(await read()).toMatchObject({ showNotes: '', transcriptId: null });
  await captureAt(page, 'ai-done', button(page, 'Transcribe again'));
  await expectAccessible(page);
  await notes.fill('A keeper, a storm and a knock at the door.');

  const { complete } = ai.models;
  ai.models.complete = () => null;
  await button(page, 'Generate with AI').click();
  await expect(page.getByText("Couldn't generate, try again")).toBeVisible();
  await expect(notes).toHaveValue('A keeper, a storm and a knock at the door.');
  await captureAt(page, 'ai-failed', button(page, 'Generate with AI'));
  ai.models.complete = complete;
  await button(page, 'Generate with AI').click();
  await captureAt(page, 'ai-suggested', button(page, 'Add below'));
  await button(page, 'Add below').click();

  await button(page, 'Review and save').click();
  await line(page, 'The lamb').click();
  await field(page, 'Line at 0:02').fill('The lamp went out a little after midnight.');
  await page.keyboard.press('Enter');
  await expect(line(page, 'The lamp went out')).toBeVisible();
  await line(page, 'Mina had').click();
  await capture(page, 'transcript-editor');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await button(page, 'Publish now').click();
  await expect.poll(read).toMatchObject({ status: 'published', showNotes: expect.stringMatching(/door\.\n\nWelcome/) });

  await page.goto(`/episode/${id}`);
  await expect(line(page, 'The lamp went out')).toBeVisible();
});

test('a listener searches a six-hour transcript and plays from a line', async ({ page, account, server }) => {
  const { id, podcastId } = await account.addPublishedEpisode((await account.addPodcast()).id, { seconds: 900 });
  const texts = Array.from({ length: 4320 }, (_, at) => (at === 122 ? 'It was the postman.' : SAID[at % SAID.length]));
  await account.patch(await addTranscript(server, id, texts), {});

  await page.goto(`/episode/${id}`);
  await button(page, 'Read all').click();
  const search = page.getByRole('searchbox', { name: 'Search the transcript' });
  await search.waitFor();
  expect(await page.getByText(SAID[0]).count()).toBeLessThan(50);
  await capture(page, 'transcript');
  await search.fill('Postman');
  await line(page, '10:10 It was the postman.').click();
  await expect(line(page, 'postman')).toHaveAttribute('aria-current', 'true');
  await page.getByRole('button', { name: /^Pause/ }).click();

  await button(page, 'Back').click();
  await expect(button(page, 'Read all')).toBeVisible();
  await expect(line(page, 'postman')).toBeVisible();
  await captureAt(page, 'read-along', line(page, 'postman'));
  await expectAccessible(page);

  await page.goto(`/shows/${podcastId}/episodes/${id}`);
  const link = page.getByText('It was the postman.');
  await link.click();
  await expect(page.locator('.elapsed')).toHaveText(/^1[01]:/);
  await captureAt(page, 'microsite', link);
});
