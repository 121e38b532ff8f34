import { randomUUID } from 'node:crypto';
import { sourceOfClip } from '@mynah/core/api/library';
import { BLEEP, newBed, newSegment } from '@mynah/core/arrangement/placing';
import { SAMPLE_RATE } from '@mynah/core/audio/loudness';
import { between, decodeAddress, rmsDb, toneDb } from '../../backend/test/support/listening';
import { joined, silence, tone } from '../../backend/test/support/signals';
import { writeWav } from '../../backend/test/support/wav';
import { expect, test } from '../support/fixtures';
import { heardDuring, tapSpeakers } from '../support/speakers';
import { button, expectCards, expectSaved, importAudio, mergeEpisode, openStudio } from '../support/studio';

/** Each "word" is a tone of its own, well above the music. */
const [FIRST, BEFORE_CUT, CUT_OUT, AFTER_CUT, GUEST] = [3000, 3700, 4400, 5100, 5800];
const STEP = 0.005;

/** Stretches of the episode, in seconds. */
const LEVELS = {
  'the host': [0.2, 1.3],
  'ducked music': [1.7, 2.3],
  'the word after the cut': [3.7, 4.3],
  'music in a long pause': [5.4, 6.8],
  'the quiet guest': [7.7, 8.3],
  'the bleep': [8.65, 9],
  'the fade': [9.6, 10.6],
};

/** The seconds at which a tone starts and stops. */
function edgesOf(samples: Float32Array, hz: number) {
  const steps = Array.from({ length: samples.length / SAMPLE_RATE / STEP - 2 }, (_, step) => step * STEP);
  const isOn = steps.map((at) => toneDb(between(samples, at, at + 2 * STEP), hz) > -32);
  return steps.filter((_, step) => isOn[step] !== (isOn[step - 1] ?? false));
}

function measure(samples: Float32Array) {
  const [first, ...later] = [FIRST, BEFORE_CUT, AFTER_CUT, GUEST].map((hz) => edgesOf(samples, hz));
  const zero = first[0];
  return {
    cutOut: edgesOf(samples, CUT_OUT),
    momentsMs: [first, ...later].flatMap((edges) => edges.slice(0, 3)).map((second) => (second - zero) * 1000),
    levelsDb: Object.values(LEVELS).map(([from, to]) => rmsDb(between(samples, zero + from, zero + to))),
  };
}

test('the preview sounds as the merge does, in levels and in timing', async ({ page, account }, info) => {
  await tapSpeakers(page);
  const id = await openStudio(page, account);
  const words = [BEFORE_CUT, CUT_OUT, AFTER_CUT].map((hz) => tone(1, hz));
  await importAudio(
    page,
    await writeWav(info.outputPath('Host.wav'), joined(tone(1.5, FIRST), silence(1), ...words, silence(3))),
    await writeWav(info.outputPath('Guest.wav'), tone(4, GUEST, 0.02)),
  );
  await expectCards(page, ['Host', 'Guest']);
  await expectSaved(page);

  const library = (await account.get('/library')).body;
  const soundOf = (clipId: string) => {
    const clip = library.find((each) => each.id === clipId);
    return { source: sourceOfClip(clip), kind: clip.kind, label: clip.name, clipId };
  };
  const {
    revision,
    segments: [host, guest],
  } = (await account.get(`/episodes/${id}/segments`)).body;
  const segments = [
    { ...host, cuts: [{ startMs: 3500, endMs: 4500 }] },
    { ...guest, fadeOutMs: 2000 },
    { ...newSegment(randomUUID(), soundOf('censor-bleep')), under: { segmentId: guest.id, atMs: 1000, ...BLEEP } },
    newBed(randomUUID(), soundOf('porch-light-bed'), 'all'),
  ];
  expect(await account.put(`/episodes/${id}/segments`, { revision, segments })).toMatchObject({ status: 200 });
  await page.reload();
  await page.getByText('Porch Light plays under these').waitFor();
  await mergeEpisode(page);
  await page.keyboard.press('Escape');
  const merged = measure((await decodeAddress((await account.get(`/episodes/${id}`)).body.merge.url))[0]);
  expect(merged.momentsMs).toHaveLength(9);

  // The preview plays in real time, so a machine that is busy with other tests can spoil one hearing.
  await expect(async () => {
    const previewed = measure(
      await heardDuring(page, async () => {
        await button(page, 'Play the episode').click();
        await button(page, 'Pause').waitFor();
        await button(page, 'Play the episode').waitFor();
      }),
    );
    const offMs = merged.momentsMs.map((ms, index) => Math.round(previewed.momentsMs[index] - ms));
    const offDb = merged.levelsDb.map((db, index) => previewed.levelsDb[index] - db);
    expect(previewed.cutOut).toEqual([]);
    expect(Math.max(...offMs.map(Math.abs)), `moments off by ${offMs} ms`).toBeLessThanOrEqual(60);
    Object.keys(LEVELS).forEach((name, index) => expect(Math.abs(offDb[index]), name).toBeLessThan(1));
  }).toPass({ timeout: 120_000 });
});
