import { LIMITS } from '@mynah/core/limits';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { addPublishedEpisode, signInPro } from './support/publishing';
import { useServer } from './support/server';
import { addEpisode, addPodcast } from './support/shows';

const server = useServer();
let creator, a, b, c;

beforeAll(async () => {
  creator = await signInPro(server);
  a = await addPublishedEpisode(server, creator, { title: 'A', seconds: 2 });
  b = await addPublishedEpisode(server, creator, { title: 'B', seconds: 3, podcastId: a.podcastId });
  c = await addPublishedEpisode(server, creator, { title: 'C', seconds: 4 });
});

const titlesOf = ({ body }) => body.episodes.map(({ title }) => title).join('');

async function playlistOf(episodes, email?) {
  const listener = await server.signIn(email);
  const path = `/playlists/${(await listener.post('/playlists', { name: 'Commute' })).body.id}`;
  const place = (episode, order?) => listener.put(`${path}/episodes/${episode.id}`, { order });
  for (const episode of episodes) await place(episode);
  return { listener, path, place };
}

test('a playlist is made, listed, renamed and deleted', async () => {
  const { listener, path } = await playlistOf([c, a, b]);
  const { episodes } = (await listener.get(path)).body;
  expect((await fetch(episodes[0].audioUrl)).status).toBe(200);
  expect((await listener.get(`/playlists?episode=${a.id}`)).body).toMatchObject([
    { episodeCount: 3, durationSec: 9, coverUrls: [episodes[0].coverUrl, episodes[1].coverUrl], hasEpisode: true },
  ]);

  expect((await listener.patch(path, { name: '  सुबह   की सैर ' })).body.name).toBe('सुबह की सैर');
  for (const name of [' ', 'x'.repeat(61)]) expect((await listener.patch(path, { name })).status).toBe(400);
  expect((await listener.get('/playlists')).body).toMatchObject([{ name: 'सुबह की सैर', hasEpisode: false }]);

  expect((await listener.delete(path)).status).toBe(204);
  expect((await listener.get('/playlists')).body).toEqual([]);
});

test('adding, moving and removing are safe to repeat, also at the same moment', async () => {
  const { listener, path, place } = await playlistOf([a]);
  await Promise.all([place(b), place(b), place(a)]);
  expect(titlesOf(await place(c))).toBe('ABC');
  expect(titlesOf(await place(c, 0))).toBe('CAB');
  expect(titlesOf(await place(c, 1))).toBe('ACB');
  expect(titlesOf(await place(c, 1))).toBe('ACB');
  expect(titlesOf(await place(a, 99))).toBe('CBA');
  await listener.delete(`${path}/episodes/${b.id}`);
  expect(titlesOf(await listener.delete(`${path}/episodes/${b.id}`))).toBe('CA');
  expect(titlesOf(await place(b, 1))).toBe('CBA');
  expect((await listener.get(path)).body.items).toEqual([c, b, a].map(({ id }, order) => ({ episodeId: id, order })));
});

test('what the listener may no longer hear is left out, and takes its place again if it comes back', async () => {
  const show = await addPodcast(creator, { visibility: 'private' });
  const secret = await addPublishedEpisode(server, creator, { title: 'S', podcastId: show.id });
  const withdrawn = await addPublishedEpisode(server, creator, { title: 'W' });
  const { body: invited } = await creator.post(`/podcasts/${show.id}/listeners`, { email: 'friend@example.com' });
  const { listener, path, place } = await playlistOf([secret, withdrawn, a, b], invited.email);
  expect(titlesOf(await listener.get(path))).toBe('SWAB');

  await creator.delete(`/podcasts/${show.id}/listeners/${invited.id}`);
  await creator.post(`/episodes/${withdrawn.id}/draft`);
  expect(titlesOf(await place(b, 0))).toBe('BA');
  const [summary] = (await listener.get(`/playlists?episode=${secret.id}`)).body;
  expect(summary).toMatchObject({
    episodeCount: 2,
    coverUrls: [expect.stringContaining(a.podcastId)],
    hasEpisode: false,
  });
  for (const closed of [secret, await addEpisode(creator)]) expect((await place(closed)).status).toBe(404);

  await creator.post(`/episodes/${withdrawn.id}/publish`);
  expect(titlesOf(await listener.get(path))).toBe('WBA');
});

test('nobody else can see or change a playlist', async () => {
  const { listener, path } = await playlistOf([a]);
  const replies = await Promise.all([
    creator.get(path),
    creator.patch(path, { name: 'Mine' }),
    creator.put(`${path}/episodes/${b.id}`),
    creator.delete(`${path}/episodes/${a.id}`),
    creator.delete(path),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404]);
  expect((await creator.get('/playlists')).body).toEqual([]);
  expect((await server.guest.get(path)).status).toBe(401);
  expect(titlesOf(await listener.get(path))).toBe('A');
});

test('the limits refuse with their cause', async () => {
  const usual = { ...LIMITS };
  Object.assign(LIMITS, { playlists: 2, playlistEpisodes: 2 });
  onTestFinished(() => void Object.assign(LIMITS, usual));

  const { listener, place } = await playlistOf([a, b]);
  expect((await place(c)).body.error.code).toBe('playlist_full');
  expect(titlesOf(await place(b, 0))).toBe('BA');
  const replies = await Promise.all(['One', 'Two'].map((name) => listener.post('/playlists', { name })));
  expect(replies.map(({ body }) => body.error?.code).sort()).toEqual(['too_many_playlists', undefined]);
});
