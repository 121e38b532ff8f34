import { SAMPLE_RATE } from '@mynah/core/audio/loudness';
import { afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { DAY, MINUTE } from '../src/time';
import { between, decodeAddress, toneDb } from './support/listening';
import { addMedia, arrange, segmentOf, toneWav } from './support/media';
import { mergeEpisode, mergeOf } from './support/merges';
import { useServer, type SignedIn } from './support/server';
import { addEpisode } from './support/shows';

const server = useServer({ env: { LOG_LEVEL: 'silent' } });
let creator: SignedIn;
let low: any;
let high: any;

beforeAll(async () => {
  creator = await server.signIn();
  low = await addMedia(server, creator, toneWav(2, 440));
  high = await addMedia(server, creator, toneWav(30, 880));
});
afterEach(() => vi.restoreAllMocks());

async function draft(segments: object[] = [segmentOf(low)]): Promise<string> {
  const { id } = await addEpisode(creator, { title: 'कहानी: "one" & two' });
  expect(await arrange(creator, id, segments)).toMatchObject({ status: 200 });
  return id;
}

const request = (id: string) => creator.post(`/episodes/${id}/merge`);
const merge = (id: string) => mergeEpisode(server, creator, id);
const runOf = (id: string) =>
  server.ctx.db.selectFrom('mergeRuns').select('id').where('episodeId', '=', id).executeTakeFirst();
const storedMerges = () => server.ctx.db.selectFrom('media').selectAll().where('kind', '=', 'merge').execute();

test('a merge plays in order and at its exact length, from an address that needs no header and expires', async () => {
  const id = await draft([
    segmentOf(low, { order: 1, name: 'Second' }),
    segmentOf(high, { trimStartMs: 5000, trimEndMs: 6500, name: 'First' }),
  ]);
  expect(await mergeOf(creator, id)).toMatchObject({ status: 'none', url: null });
  expect(await request(id)).toMatchObject({ status: 202, body: { merge: { status: 'running', progress: 0 } } });
  await server.runJobs();

  const { body: episode } = await creator.get(`/episodes/${id}`);
  const { url } = episode.merge;
  expect(episode).toMatchObject({
    audioUrl: url,
    durationSec: 4,
    merge: { status: 'done', progress: 1, durationMs: 3500 },
  });
  const [left] = await decodeAddress(url);
  expect(left.length).toBe(3.5 * SAMPLE_RATE);
  expect(toneDb(between(left, 0, 1.5), 880)).toBeGreaterThan(-17);
  expect(toneDb(between(left, 1.5, 3.5), 440)).toBeGreaterThan(-17);

  expect((await storedMerges()).find((media) => url.includes(media.id))).toMatchObject({
    bytes: (await server.guest.get(url)).body.length,
    chapters: [
      { title: 'First', startMs: 0 },
      { title: 'Second', startMs: 1500, endMs: 3500 },
    ],
  });
  expect((await server.guest.get(episode.merge.downloadUrl)).headers.get('content-disposition')).toBe(
    `attachment; filename="_____ one & two.mp3"; filename*=UTF-8''${encodeURIComponent('कहानी one & two.mp3')}`,
  );
  expect(await server.guest.get(url.split('?')[0])).toMatchObject({ status: 404 });
  server.clock.advance(DAY);
  expect(await server.guest.get(url)).toMatchObject({ status: 403 });
});

test('only an edit that can be heard makes a merge stale, and an undo makes it fresh', async () => {
  const segment = segmentOf(low);
  const id = await draft([segment]);
  const { url } = await merge(id);
  const statusAfter = async (edited: object) => (
    await arrange(creator, id, [edited]),
    (await mergeOf(creator, id)).status
  );

  for (const edit of [
    { volume: 0 },
    { name: 'A chapter' },
    { evenVoices: true },
    { cuts: [{ startMs: 5, endMs: 9 }] },
  ]) {
    expect(await statusAfter({ ...segment, ...edit })).toBe('stale');
  }
  expect(await statusAfter(segment)).toBe('done');
  expect(await statusAfter(segmentOf(low, { label: 'Take 1', marks: [300], evenVoices: false, cuts: [] }))).toBe(
    'done',
  );
  expect(await request(id)).toMatchObject({ status: 202, body: { merge: { status: 'done', url } } });
  expect(await runOf(id)).toBeUndefined();
});

test('a merge is of the arrangement that was asked for, and leaves earlier merges as they were', async () => {
  const id = await draft();
  await request(id);
  await arrange(creator, id, [segmentOf(low, { trimEndMs: 1000 })]);
  await server.runJobs();
  const first = await mergeOf(creator, id);
  const { body: firstBytes } = await server.guest.get(first.url);
  expect(first).toMatchObject({ status: 'stale', durationMs: 2000 });

  await request(id);
  await arrange(creator, id, [segmentOf(low, { trimEndMs: 1200 })]);
  expect(await merge(id)).toMatchObject({ status: 'done', durationMs: 1200 });
  expect((await server.guest.get(first.url)).body.equals(firstBytes)).toBe(true);
});

test('clean-up takes a replaced merge and leaves the last one', async () => {
  const id = await draft();
  const replaced = await merge(id);
  await arrange(creator, id, [segmentOf(low, { volume: 0.5 })]);
  const last = await merge(id);
  server.clock.advance(8 * DAY);
  await server.runJob('cleanUpMedia');
  const kept = await storedMerges();
  expect([replaced, last].map(({ url }) => kept.some((media) => url.includes(media.id)))).toEqual([false, true]);
});

test('an empty episode is refused, and so is anyone who may not edit', async () => {
  expect(await request(await draft([]))).toMatchObject({ status: 400, body: { error: { code: 'nothing_to_merge' } } });
  const path = `/episodes/${await draft()}/merge`;
  const stranger = await server.signIn();
  const replies = await Promise.all([server.guest.post(path), stranger.post(path), stranger.delete(path)]);
  expect(replies.map(({ status }) => status)).toEqual([401, 404, 404]);
});

test('a six-hour merge shows its progress, and a cancel stops it and keeps the last merge', async () => {
  const id = await draft();
  const { url } = await merge(id);
  const before = await storedMerges();
  await arrange(
    creator,
    id,
    Array.from({ length: 720 }, () => segmentOf(high)),
  );
  await request(id);
  const working = server.runJobs();
  await expect.poll(async () => (await mergeOf(creator, id)).progress).toBeGreaterThan(0);

  expect(await creator.delete(`/episodes/${id}/merge`)).toMatchObject({ status: 204 });
  await working;
  expect(await mergeOf(creator, id)).toMatchObject({ status: 'stale', url });
  expect(await storedMerges()).toHaveLength(before.length);
});

describe('faults', () => {
  async function retry() {
    server.clock.advance(MINUTE);
    await server.runJobs();
  }

  test('requests at once make one run, and a run that two workers take gives one merge', async () => {
    const id = await draft();
    const before = await storedMerges();
    const replies = await Promise.all([request(id), request(id), request(id)]);
    expect(replies.map(({ status }) => status)).toEqual([202, 202, 202]);
    const run = await runOf(id);
    await Promise.all([server.runJob('mergeEpisode', run), server.runJob('mergeEpisode', run)]);
    await server.runJobs();

    expect(await mergeOf(creator, id)).toMatchObject({ status: 'done' });
    expect(await storedMerges()).toHaveLength(before.length + 1);
  });

  test('a store that fails once delays the merge, and nothing is offered meanwhile', async () => {
    const id = await draft();
    vi.spyOn(server.ctx.integrations.storage, 'put').mockRejectedValueOnce(new Error('The store is down.'));
    expect(await merge(id)).toMatchObject({ status: 'running', url: null });
    await retry();
    expect(await mergeOf(creator, id)).toMatchObject({ status: 'done' });
  });

  test('a merge that keeps failing says so, and can be asked for again', async () => {
    const id = await draft();
    const disk = vi.spyOn(server.ctx.integrations.pcm, 'lease').mockRejectedValue(new Error('The disk is full.'));
    await merge(id);
    await retry();
    await retry();
    expect(await mergeOf(creator, id)).toMatchObject({ status: 'failed', reasonCode: 'merge_failed', url: null });

    disk.mockRestore();
    expect(await merge(id)).toMatchObject({ status: 'done', reason: null });
  });

  test('a merge whose worker died three times fails, rather than run for ever', async () => {
    const id = await draft();
    await request(id);
    await server.ctx.db.updateTable('mergeRuns').set({ starts: 3 }).where('episodeId', '=', id).execute();
    await server.runJobs();
    expect(await mergeOf(creator, id)).toMatchObject({ status: 'failed' });
  });
});
