import { writeFile } from 'node:fs/promises';
import { SAMPLE_RATE } from '@mynah/core/audio/loudness';
import type { Page } from '@playwright/test';
import { between, decodeAddress, loudnessOfFile, rmsDb } from '../../backend/test/support/listening';
import { signInByCode } from '../support/accounts';
import { importTone, storedSegments } from '../support/drafts';
import { expect, test } from '../support/fixtures';
import { capture, expectAccessible, pressBack } from '../support/screens';
import { tapSpeakers } from '../support/speakers';
import { button, expectCards, expectSaved, openStudio } from '../support/studio';

const secondsShown = async (page: Page) => {
  const [minutes, seconds] = (await page.getByRole('timer').innerText()).split(':').map(Number);
  return minutes * 60 + seconds;
};

async function speakFor(page: Page, seconds: number) {
  await button(page, 'Stop').waitFor();
  const until = (await secondsShown(page)) + seconds;
  await expect.poll(() => secondsShown(page), { intervals: [100] }).toBeGreaterThanOrEqual(until);
}

const secondsOf = (samples: Float32Array) => samples.length / SAMPLE_RATE;

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a beginner publishes an episode with a theme within 15 taps of signing in', async ({ page, server }) => {
    async function tapEach(...names: string[]) {
      for (const name of names) {
        // Any sooner, a tap on the same spot would be half of a double tap.
        await page.waitForTimeout(300);
        await button(page, name).tap({ timeout: 120_000 });
      }
    }
    await page.goto('/create');
    await button(page, 'Start a podcast').tap();
    await signInByCode(page, server);
    await page.evaluate(() => {
      window.taps = 0;
      addEventListener('pointerdown', () => window.taps++, true);
    });
    await page.getByRole('textbox', { name: 'Title' }).tap();
    await page.keyboard.insertText('Night Tales');
    await button(page, /^Category/).tap();
    await page.getByRole('radio', { name: 'Fiction' }).tap();
    const created = page.waitForResponse((reply) => reply.status() === 201);
    await tapEach('Create podcast', 'New episode', 'Record');
    await speakFor(page, 4);
    await tapEach('Stop', 'Sounds', 'Hear Porch Light', 'Use as theme');
    await expectCards(page, ['Porch Light · Intro', 'Take 1', 'Porch Light · Outro']);
    await tapEach('Merge', 'Next: publish', 'Publish now');
    await expect(page.getByRole('link', { name: /Episode 1 Published/ })).toBeVisible();
    expect(await page.evaluate(() => window.taps)).toBeLessThanOrEqual(15);

    const feed = await (await fetch((await (await created).json()).rssUrl)).text();
    const [, enclosure] = /<enclosure[^>]* url="([^"]+)"/.exec(feed)!;
    const file = test.info().outputPath('episode.mp3');
    await writeFile(file, Buffer.from(await (await fetch(enclosure)).arrayBuffer()));
    expect(Math.abs((await loudnessOfFile(file)).lufs + 16)).toBeLessThanOrEqual(2);
    const [heard] = await decodeAddress(enclosure, 1);
    expect(secondsOf(heard)).toBeGreaterThan(20);
    expect(rmsDb(between(heard, 1, 5)), 'the intro').toBeGreaterThan(-30);
  });
});

test('Back closes a sheet, then ends the take, which a refused token does not interrupt', async ({
  page,
  server,
  account,
  allowErrors,
}) => {
  allowErrors(/status of 401/);
  await openStudio(page, account);
  await button(page, 'Record').click();
  await button(page, /^Microphone/).click();
  await page.getByRole('radio').first().waitFor();
  await pressBack(page);
  await expect(page.getByRole('radio')).toHaveCount(0);
  await button(page.getByRole('dialog'), 'Record').click();
  await speakFor(page, 1);

  await account.post('/auth/signout');
  const refused = page.waitForResponse((reply) => reply.status() === 401);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange', { bubbles: true })));
  await refused;
  await speakFor(page, 2);
  await expect(page).toHaveURL(/studio/);
  await pressBack(page);
  await signInByCode(page, server, account.user.email);
  await expectSaved(page);
  await expectCards(page, ['Take 1']);
  const take = server.ctx.db.selectFrom('media').select('durationMs').where('ownerId', '=', account.user.id);
  await expect.poll(async () => (await take.executeTakeFirst())?.durationMs).toBeGreaterThan(2500);
});

test('a take survives a killed tab, with its mark, its cut and its pad', async ({ page, context, account }) => {
  await tapSpeakers(page);
  const id = await openStudio(page, account);
  await button(page, 'Record').click();
  await button(page, /^Microphone/).click();
  await page.getByRole('radio').last().click();
  await expect(button(page, /^Microphone: .*2$/)).toBeVisible();
  await button(page, 'Change').click();
  await capture(page, 'recorder-ready');
  await button(page, 'Change Whoosh').click();
  await page.getByRole('searchbox').or(page.getByRole('textbox')).fill('rimshot');
  await button(page, /^(Choose|Use) Rimshot/).click();

  await button(page.getByRole('dialog'), 'Record').click();
  await speakFor(page, 2);
  await button(page, 'Mark').click();
  await button(page, 'Rimshot').click();
  await speakFor(page, 3);
  await button(page, 'Redo last sentence').click();
  await expect(page.getByText('Last sentence cut')).toBeVisible();
  await speakFor(page, 1);
  await expect(page.getByRole('meter')).toHaveAttribute('aria-valuetext', 'Good level');
  await capture(page, 'recorder');
  await button(page, 'Pause').click();
  await expect(page.getByText('Paused', { exact: true })).toBeVisible();
  await expectAccessible(page);
  // Another tab leaves a take alone for as long as it is being recorded.
  const next = await context.newPage();
  await next.goto('/create');
  await next.getByText('Night Tales').waitFor();
  await button(page, 'Resume').click();
  await speakFor(page, 2);
  expect(await page.evaluate(() => window.speakers), 'a pad makes no sound').toBeUndefined();
  expect(await storedSegments(account, id)).toEqual([]);

  const tools = await context.newCDPSession(page);
  const shown = await secondsShown(page);
  await Promise.race([page.waitForEvent('crash'), tools.send('Page.crash').catch(() => {})]);
  await expect(next.getByText('“Take 1” was interrupted. It is safe in “The last lighthouse”.')).toBeVisible();

  await expect.poll(() => storedSegments(account, id), { timeout: 90_000 }).toHaveLength(2);
  const [take, layer] = await storedSegments(account, id);
  const previewUrl = async () => (await account.get(`/media/${take.id}`)).body.previewUrl;
  await expect.poll(previewUrl).not.toBeNull();
  const [samples] = await decodeAddress(await previewUrl());
  const [cut] = take.cuts;
  expect(secondsOf(samples) - (cut.endMs - cut.startMs) / 1000).toBeGreaterThan(shown - 2);
  expect(rmsDb(samples)).toBeGreaterThan(-45);
  expect(Math.abs(take.trimEndMs / 1000 - secondsOf(samples))).toBeLessThan(0.1);
  expect(take.marks).toHaveLength(1);
  expect(take.marks[0]).toBeGreaterThanOrEqual(2000);
  expect(layer).toMatchObject({ clipId: 'rimshot', under: { segmentId: take.id } });
  expect(layer.under.atMs).toBeGreaterThanOrEqual(take.marks[0]);
});

test('an unplugged microphone or a full disk ends the take, keeps it, and says so', async ({
  page,
  account,
  allowErrors,
}) => {
  // After the reload the device does not know that it has sent the second take.
  allowErrors(/409/);
  await page.addInitScript(() => {
    const { start } = MediaRecorder.prototype;
    MediaRecorder.prototype.start = function (slice) {
      [window.microphone] = this.stream.getAudioTracks();
      start.call(this, slice);
    };
    for (const method of ['add', 'put']) {
      const write = IDBObjectStore.prototype[method];
      IDBObjectStore.prototype[method] = function (...content) {
        if (window.isDiskFull) throw new DOMException('Full', 'QuotaExceededError');
        return write.apply(this, content);
      };
    }
  });
  const id = await openStudio(page, account);
  await button(page, 'Record').click();
  await speakFor(page, 2);
  const settings = await page.evaluate(() => window.microphone.getSettings());
  expect(settings).toMatchObject({ echoCancellation: false, autoGainControl: false, noiseSuppression: false });
  await page.evaluate(() => void Object.defineProperty(window.microphone, 'muted', { value: true }));
  await expect(page.getByText('No sound', { exact: true })).toBeVisible();
  await page.evaluate(() => {
    window.microphone.stop();
    window.microphone.dispatchEvent(new Event('ended'));
  });
  await expect(page.getByText('The microphone stopped or was disconnected. Your take is kept')).toBeVisible();
  await expectCards(page, ['Take 1']);
  await expectSaved(page);

  await button(page, 'Record').click();
  await speakFor(page, 3);
  await page.evaluate(() => (window.isDiskFull = true));
  await expect(page.getByText(/out of space. Your take is kept/)).toBeVisible();
  await expect(page.getByText('Not saved')).toBeVisible();
  await expect.poll(() => storedSegments(account, id), { timeout: 90_000 }).toHaveLength(2);

  await page.reload();
  await expect(page.getByText('“Take 2” was interrupted')).toBeVisible();
  await expectSaved(page);
  await expectCards(page, ['Take 1', 'Take 2']);
  expect(await storedSegments(account, id)).toHaveLength(2);
});

test('without the microphone the recorder explains, and importing still works', async ({
  page,
  account,
  allowErrors,
}) => {
  // These browsers say yes to every question, so the page's own policy has to forbid it.
  allowErrors(/Permissions policy violation/);
  await page.route('**/studio/*', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, headers: { ...response.headers(), 'permissions-policy': 'microphone=()' } });
  });
  await openStudio(page, account);
  await button(page, 'Record').click();
  await expect(page.getByText('allow the microphone for this site')).toBeVisible();
  await expect(button(page, 'Import a file')).toBeVisible();
  await expectAccessible(page);
  await capture(page, 'recorder-denied');
  await button(page.getByRole('dialog'), 'Close').click();

  await importTone(page, 'Interview');
  await expectSaved(page);
});
