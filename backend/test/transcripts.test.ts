import { parseFeed } from 'podcast-partytime';
import { expect, test } from 'vitest';
import { refusal } from './support/client';
import { addMergedEpisode, addPublishedEpisode } from './support/publishing';
import { useServer } from './support/server';
import { addPodcast } from './support/shows';
import { attachMerge } from './support/silent-merge';
import { addTranscript } from './support/transcripts';

const server = useServer();

async function transcribed(details = {}, add = addPublishedEpisode) {
  const creator = await server.signIn();
  const podcast = await addPodcast(creator, details);
  const { id } = await add(server, creator, { podcastId: podcast.id });
  const path = await addTranscript(server, id, ['The lamb went out.', 'Um.', 'Then someone knocked.']);
  const standings = async () =>
    (await creator.get(`/episodes/${id}/ai`)).body.transcripts.map(({ standing }) => standing);
  return { creator, podcast, id, path, standings };
}

const inFeed = async (rssUrl: string) =>
  parseFeed((await server.guest.get(rssUrl)).body)!.items[0].podcastTranscripts?.[0];

const heardText = async (id: string) => (await server.guest.get(`/episodes/${id}/transcript`)).body.text;

test('a saved transcript keeps its times through editing, and is in the feed and on the microsite', async () => {
  const { creator, podcast, id, path } = await transcribed();
  expect(await inFeed(podcast.rssUrl)).toBeUndefined();
  await creator.patch(path, { edits: [{ index: 0, text: " The <b>lamp</b> & I\r\n\r\n--> it's out. " }] });
  await creator.patch(path, { edits: [{ index: 1, text: '' }] });

  const listed = await inFeed(podcast.rssUrl);
  expect(listed).toMatchObject({ type: 'text/vtt', rel: 'captions' });
  const vtt = await server.guest.get(listed!.url);
  expect(vtt.headers.get('content-type')).toBe('text/vtt; charset=utf-8');
  expect(vtt.body.split('\n\n')).toEqual([
    'WEBVTT',
    "00:00:00.000 --> 00:00:05.000\nThe &lt;b&gt;lamp&lt;/b&gt; &amp; I --&gt; it's out.",
    '00:00:10.000 --> 00:00:15.000\nThen someone knocked.\n',
  ]);
  const site = await server.guest.get(`${server.url}/shows/${podcast.id}/episodes/${id}`);
  expect(site.body).toMatch(/The &lt;b&gt;lamp.*data-at="10".*Then someone knocked/s);
  expect((await creator.get(path)).body.lines[1]).toEqual({ startMs: 5000, endMs: 10_000, text: '' });

  await creator.delete(path);
  expect(await inFeed(podcast.rssUrl)).toBeUndefined();
  expect((await creator.get(`/episodes/${id}`)).body.transcriptId).toBeNull();
});

test('a wrong edit saves nothing', async () => {
  const { creator, path, standings } = await transcribed();
  for (const edit of [
    { index: 3, text: 'More.' },
    { index: 0, text: 'a'.repeat(1001) },
  ]) {
    expect(await creator.patch(path, { edits: [edit] })).toMatchObject(refusal(400, 'invalid_input'));
  }
  expect(await standings()).toEqual(['draft']);
});

test('listeners get only the transcript of the audio that they have', async () => {
  const { creator, podcast, id, path, standings } = await transcribed();
  await creator.patch(path, {});
  await attachMerge(server, id);
  await creator.patch(await addTranscript(server, id, ['The second cut.']), {});
  expect(await standings()).toEqual(['waiting', 'live']);
  expect(await heardText(id)).toContain('knocked');

  await creator.post(`/episodes/${id}/update-audio`);
  expect(await heardText(id)).toBe('The second cut.');
  await creator.patch(await addTranscript(server, id, ['Heard again.']), {});
  expect(await standings()).toEqual(['live']);

  await attachMerge(server, id);
  await creator.post(`/episodes/${id}/update-audio`);
  expect(await standings()).toEqual(['outdated']);
  expect(await heardText(id)).toBeUndefined();
  expect(await inFeed(podcast.rssUrl)).toBeUndefined();
});

test("a draft's transcript goes out with it, unless it was merged again", async () => {
  const { creator, id, path } = await transcribed({}, addMergedEpisode);
  await creator.patch(path, {});
  expect(path).toContain((await creator.get(`/episodes/${id}`)).body.transcriptId);
  expect(await heardText(id)).toBeUndefined();
  await creator.post(`/episodes/${id}/publish`);
  expect(await heardText(id)).toContain('knocked');

  await creator.post(`/episodes/${id}/draft`);
  expect(await server.guest.get(`${server.url}/transcripts/${id}.vtt`)).toMatchObject({ status: 404 });
  await attachMerge(server, id);
  expect((await creator.get(`/episodes/${id}`)).body.transcriptId).toBeNull();
  expect((await creator.post(`/episodes/${id}/publish`)).body).toMatchObject({
    status: 'published',
    transcriptId: null,
  });
});

test('a transcript is as private as its episode', async () => {
  const { creator, podcast, id, path } = await transcribed({ visibility: 'private' });
  await creator.patch(path, {});
  const listener = await server.signIn();
  const { body: invited } = await creator.post(`/podcasts/${podcast.id}/listeners`, { email: listener.user.email });
  const { url } = (await inFeed(invited.rssUrl))!;
  const statuses = (...paths: string[]) => Promise.all(paths.map(async (each) => (await listener.get(each)).status));
  expect(await statuses(url, `/episodes/${id}/transcript`, url.split('?')[0], path)).toEqual([200, 200, 404, 403]);

  await creator.delete(`/podcasts/${podcast.id}/listeners/${invited.id}`);
  const throughOwnEpisode = path.replace(id, (await addMergedEpisode(server, listener)).id);
  expect(await statuses(url, `/episodes/${id}/transcript`, throughOwnEpisode)).toEqual([404, 404, 404]);
  expect(await listener.patch(throughOwnEpisode, {})).toMatchObject({ status: 404 });
  await listener.delete(throughOwnEpisode);
  expect(await creator.get(path)).toMatchObject({ status: 200 });
});
