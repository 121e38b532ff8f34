import { sourceIdOf } from '@mynah/core/arrangement/source-url';
import { parseBuffer } from 'music-metadata';
import { describe, expect, test, vi } from 'vitest';
import { mediaKey } from '../src/services/media/media';
import { DAY, HOUR, later, MINUTE } from '../src/time';
import { refusal, type Client } from './support/client';
import { decodeAddress } from './support/listening';
import { addMedia, arrange, segmentOf, toneWav } from './support/media';
import { mergeEpisode } from './support/merges';
import { addMergedEpisode, addPublishedEpisode } from './support/publishing';
import { useServer } from './support/server';
import { addEpisode, addPodcast } from './support/shows';
import { attachMerge, silentMp3 } from './support/silent-merge';

const server = useServer();

const read = async (user: Client, id: string) => (await user.get(`/episodes/${id}`)).body;
const scheduleIn = (user: Client, id: string, ms: number) =>
  user.post(`/episodes/${id}/schedule`, { scheduledAt: later(server.clock.now(), ms).toISOString() });

async function pass(ms: number) {
  server.clock.advance(ms);
  await server.runJobs();
}

describe('publishing now', () => {
  test('opens the episode and its audio to everyone, with HEAD and ranges', async () => {
    const chapters = [{ title: 'Opening', startMs: 0, endMs: 3000 }];
    const { id } = await addPublishedEpisode(server, await server.signIn(), { seconds: 3, chapters });
    const episode = await read(server.guest, id);
    expect(episode).toMatchObject({ status: 'published', durationSec: 3, chapters, merge: { url: null } });
    expect(episode.audioUrl).toMatch(/^[!-~]+\.mp3$/);

    const { body: audio } = await server.guest.get(episode.audioUrl);
    expect(audio.includes(silentMp3(3))).toBe(true);
    const head = await server.guest.call('HEAD', episode.audioUrl);
    const probe = await server.guest.get(episode.audioUrl, { range: 'bytes=0-0' });
    expect(head.headers.get('content-length')).toBe(`${audio.length}`);
    expect([probe.status, probe.headers.get('content-range')]).toEqual([206, `bytes 0-0/${audio.length}`]);
    for (const { headers } of [head, probe]) expect(headers.get('content-type')).toBe('audio/mpeg');
  });

  test('gives the audio the titles of today, in any range, and changes nothing else of the merge', async () => {
    const creator = await server.signIn();
    const { id, podcastId } = await addMergedEpisode(server, creator, { title: 'Episode 1', audio: toneWav(2) });
    const { body: merged } = await creator.get((await read(creator, id)).merge.url);
    await creator.patch(`/episodes/${id}`, { title: 'கலங்கரை விளக்கம்' });
    const { audioUrl } = (await creator.post(`/episodes/${id}/publish`)).body;
    const first = await server.guest.get(audioUrl);
    expect((await parseBuffer(first.body)).common).toMatchObject({ title: 'கலங்கரை விளக்கம்', genres: ['Podcast'] });

    const [title, album] = ['🌊'.repeat(100), 'é'.repeat(120)];
    await creator.patch(`/episodes/${id}`, { title });
    await creator.patch(`/podcasts/${podcastId}`, { title: album });
    const { body: audio } = await server.guest.get(audioUrl, { 'if-none-match': first.headers.get('etag') });
    expect((await parseBuffer(audio)).common).toMatchObject({ title, album });
    expect(audio.subarray(2058).equals(merged.subarray(2058))).toBe(true);
    await decodeAddress(audioUrl);

    const ranges = ['0-4', '5-40', '41-2100', '2101-'];
    const parts = await Promise.all(ranges.map((range) => server.guest.get(audioUrl, { range: `bytes=${range}` })));
    expect(Buffer.concat(parts.map(({ body }) => body)).equals(audio)).toBe(true);
  });

  test('needs merged audio', async () => {
    const creator = await server.signIn();
    const { id } = await addEpisode(creator);
    expect(await creator.post(`/episodes/${id}/publish`)).toMatchObject(refusal(400, 'no_audio'));
    expect(await creator.post(`/episodes/${id}/update-audio`)).toMatchObject(refusal(409, 'not_published'));
  });

  test('happens once, however often it is asked for', async () => {
    const creator = await server.signIn();
    const { id } = await addMergedEpisode(server, creator);
    const replies = await Promise.all([1, 2, 3, 4].map(() => creator.post(`/episodes/${id}/publish`)));
    expect(new Set(replies.map(({ status, body }) => `${status} ${body.publishedAt}`)).size).toBe(1);
    expect(await scheduleIn(creator, id, HOUR)).toMatchObject(refusal(409, 'already_published'));
  });

  test('keeps its audio through edits and merges, until the creator confirms the update', async () => {
    const creator = await server.signIn();
    const { id, audioUrl, publishedAt } = await addPublishedEpisode(server, creator, { audio: toneWav(2) });
    await arrange(creator, id, [segmentOf(await addMedia(server, creator, toneWav(4)))]);
    expect(await creator.post(`/episodes/${id}/update-audio`)).toMatchObject(refusal(409, 'merge_stale'));

    await mergeEpisode(server, creator, id);
    expect(await read(creator, id)).toMatchObject({ audioUrl, durationSec: 2, hasNewerMerge: true });

    const { body: updated } = await creator.post(`/episodes/${id}/update-audio`);
    expect(updated).toMatchObject({ publishedAt, durationSec: 4, hasNewerMerge: false });
    expect(updated.audioUrl).not.toBe(audioUrl);
    expect(await fetch(audioUrl, { method: 'HEAD' })).toMatchObject({ status: 200, url: updated.audioUrl });
  });

  test('has the length of its newest merge once it is a draft again', async () => {
    const creator = await server.signIn();
    const { id } = await addPublishedEpisode(server, creator, { seconds: 2 });
    await attachMerge(server, id, { seconds: 5 });
    expect((await creator.post(`/episodes/${id}/draft`)).body.durationSec).toBe(5);
  });

  test('asks for a new merge if the file is lost, and the same arrangement gives one', async () => {
    const creator = await server.signIn();
    const { id } = await addMergedEpisode(server, creator, { audio: toneWav() });
    await server.ctx.integrations.storage.remove(mediaKey(sourceIdOf((await read(creator, id)).merge.url)!));
    expect(await creator.post(`/episodes/${id}/publish`)).toMatchObject(refusal(400, 'no_audio'));
    expect((await read(creator, id)).merge.status).toBe('none');

    await mergeEpisode(server, creator, id);
    expect(await creator.post(`/episodes/${id}/publish`)).toMatchObject({ status: 200 });
  });

  test('holds up nothing else of the owner’s while the store is slow', async () => {
    const creator = await server.signIn();
    const { id } = await addMergedEpisode(server, creator);
    const { storage } = server.ctx.integrations;
    const owner = server.ctx.db.selectFrom('users').select('id').where('id', '=', creator.user.id);
    vi.spyOn(storage, 'read').mockImplementationOnce(async (...asked) => {
      await owner.forUpdate().noWait().execute();
      return storage.read(...asked);
    });
    expect(await creator.post(`/episodes/${id}/publish`)).toMatchObject({ status: 200 });
  });

  test.each([
    ['POST', '/draft'],
    ['DELETE', ''],
  ])('is undone by %s /episodes/:id%s', async (method, path) => {
    const creator = await server.signIn();
    const podcast = await addPodcast(creator);
    const { id, audioUrl } = await addPublishedEpisode(server, creator, { podcastId: podcast.id });
    await server.guest.get(podcast.rssUrl);
    await creator.call(method, `/episodes/${id}${path}`);
    expect((await server.guest.get(audioUrl)).status).toBe(404);
    expect((await server.guest.get(`/episodes/${id}`)).status).toBe(404);
    expect((await server.guest.get(podcast.rssUrl)).body).not.toContain(id);
  });
});

describe('scheduling', () => {
  test('needs a time at least 10 minutes ahead, in any zone', async () => {
    const creator = await server.signIn();
    const { id } = await addMergedEpisode(server, creator);
    for (const ms of [-DAY, 5 * MINUTE, 10 * MINUTE - 1]) {
      expect(await scheduleIn(creator, id, ms)).toMatchObject(refusal(400, 'too_soon'));
    }
    expect((await scheduleIn(creator, id, 11 * MINUTE)).body.status).toBe('scheduled');
    const { body } = await creator.post(`/episodes/${id}/schedule`, { scheduledAt: '2099-03-01T02:00:00+05:30' });
    expect(body.scheduledAt).toBe('2099-02-28T20:30:00.000Z');
  });

  test('publishes at the newest time, and never before it', async () => {
    const creator = await server.signIn();
    const { id } = await addMergedEpisode(server, creator);
    await scheduleIn(creator, id, HOUR);
    const { scheduledAt } = (await scheduleIn(creator, id, DAY)).body;

    await pass(DAY - MINUTE);
    await server.runJob('publishDueEpisodes');
    expect((await server.guest.get(`/episodes/${id}`)).status).toBe(404);

    await pass(MINUTE);
    expect(await read(server.guest, id)).toMatchObject({ status: 'published', publishedAt: scheduledAt });
  });

  test('is cancelled by going back to draft', async () => {
    const creator = await server.signIn();
    const { id } = await addMergedEpisode(server, creator);
    await scheduleIn(creator, id, HOUR);
    await creator.post(`/episodes/${id}/draft`);
    await pass(2 * HOUR);
    expect(await read(creator, id)).toMatchObject({ status: 'draft', scheduledAt: null });
  });

  test('catches up after downtime, once among racing workers', async () => {
    const creator = await server.signIn();
    const { id, podcastId } = await addMergedEpisode(server, creator);
    await scheduleIn(creator, id, HOUR);
    server.clock.advance(3 * DAY);
    await Promise.all([1, 2, 3].map(() => server.runJob('publishDueEpisodes')));

    expect((await read(creator, id)).status).toBe('published');
    const changes = server.ctx.db.selectFrom('podcasts').select('feedVersion').where('id', '=', podcastId);
    expect(await changes.execute()).toEqual([{ feedVersion: 1 }]);
  });

  test.each<[string, (creator: Client, id: string) => Promise<unknown>]>([
    ['was never merged', async () => {}],
    ['was emptied', (creator, id) => attachMerge(server, id).then(() => arrange(creator, id, []))],
    [
      'lost its file',
      async (_, id) => server.ctx.integrations.storage.remove(mediaKey((await attachMerge(server, id)).id)),
    ],
  ])('fails, with a mail, if the episode %s', async (_, spoil) => {
    const creator = await server.signIn();
    const { id, podcastId } = await addEpisode(creator, { title: 'Tides & <storms>' });
    await scheduleIn(creator, id, HOUR);
    await spoil(creator, id);
    await pass(HOUR);

    expect((await read(creator, id)).status).toBe('failed');
    expect((await creator.get(`/podcasts/${podcastId}`)).body.failedCount).toBe(1);
    expect(server.inbox.latestTo(creator.user.email)).toMatchObject({
      subject: '“Tides & <storms>” could not be published',
      text: expect.stringContaining(`/publish/${id}`),
    });
    expect((await scheduleIn(creator, id, HOUR)).body.status).toBe('scheduled');
  });

  test('waits for a merge that is under way', async () => {
    const creator = await server.signIn();
    const { id } = await addEpisode(creator);
    await arrange(creator, id, [segmentOf(await addMedia(server, creator))]);
    await scheduleIn(creator, id, HOUR);
    await creator.post(`/episodes/${id}/merge`);
    server.clock.advance(HOUR);
    await server.runJob('publishDueEpisodes');
    expect((await read(creator, id)).status).toBe('scheduled');
    await server.runJobs();
    await server.runJob('publishDueEpisodes');
    expect((await read(creator, id)).status).toBe('published');
  });

  test('waits out a store that is down', async () => {
    const creator = await server.signIn();
    const { id } = await addMergedEpisode(server, creator);
    await scheduleIn(creator, id, 20 * MINUTE);
    vi.spyOn(server.ctx.integrations.storage, 'read').mockRejectedValueOnce(new Error('The store is down.'));
    await pass(20 * MINUTE);
    expect((await read(creator, id)).status).toBe('scheduled');
    await server.runJob('publishDueEpisodes');
    expect((await read(creator, id)).status).toBe('published');
  });
});
