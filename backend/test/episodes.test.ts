import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { DAY, SECOND } from '../src/time';
import { useServer } from './support/server';
import { addEpisode, addPodcast } from './support/shows';

const server = useServer();

test('a draft is made, changed and read back', async () => {
  const me = await server.signIn();
  const { id } = await addEpisode(me, { description: 'A keeper hears a knock.' });
  await me.patch(`/episodes/${id}`, { title: 'दीपस्तंभ', showNotes: 'One\r\nTwo', status: 'published' });
  expect((await me.get(`/episodes/${id}`)).body).toMatchObject({
    title: 'दीपस्तंभ',
    description: 'A keeper hears a knock.',
    showNotes: 'One\nTwo',
    status: 'draft',
    audioUrl: null,
    merge: { status: 'none' },
  });
});

test('making a draft with an id can be repeated, but takes over no other episode', async () => {
  const [me, other] = [await server.signIn(), await server.signIn()];
  const [podcastId, id] = [(await addPodcast(me)).id, randomUUID()];
  await Promise.all([1, 2, 3].map(() => addEpisode(me, { podcastId, id })));
  await me.patch(`/episodes/${id}`, { title: 'Renamed' });
  await addEpisode(me, { podcastId, id });

  const theirs = await addPodcast(other);
  expect((await other.post(`/podcasts/${theirs.id}/episodes`, { id, title: 'Mine now' })).status).toBe(409);
  expect((await me.get(`/podcasts/${podcastId}/episodes`)).body.items).toMatchObject([{ id, title: 'Renamed' }]);
});

test('episodes come newest first, 20 a page', async () => {
  const me = await server.signIn();
  const podcastId = (await addPodcast(me)).id;
  const titles = Array.from({ length: 21 }, (_, index) => `Part ${index}`);
  for (const title of titles) {
    server.clock.advance(SECOND);
    await addEpisode(me, { podcastId, title });
  }
  const first = (await me.get(`/podcasts/${podcastId}/episodes`)).body;
  const second = (await me.get(`/podcasts/${podcastId}/episodes?page=${first.nextPage}`)).body;
  expect([first.items.length, second.nextPage]).toEqual([20, null]);
  expect([...first.items, ...second.items].map(({ title }) => title)).toEqual(titles.reverse());
});

test('a draft does not exist for anyone else', async () => {
  const other = await server.signIn();
  const { id, podcastId } = await addEpisode(await server.signIn());
  expect((await server.guest.get(`/episodes/${id}`)).status).toBe(404);
  expect((await other.get(`/episodes/${id}`)).status).toBe(404);
  expect((await other.patch(`/episodes/${id}`, { title: 'Mine' })).status).toBe(404);
  expect((await other.delete(`/episodes/${id}`)).status).toBe(404);
  expect((await other.get(`/podcasts/${podcastId}/episodes`)).status).toBe(403);
  expect((await other.post(`/podcasts/${podcastId}/episodes`, { title: 'Mine' })).status).toBe(403);
  expect((await other.post(`/podcasts/${(await addPodcast(other)).id}/episodes/${id}/restore`)).status).toBe(404);
});

test('a deleted draft can be restored for 30 days, and is then purged', async () => {
  const me = await server.signIn();
  const { id, podcastId } = await addEpisode(me);
  const list = `/podcasts/${podcastId}/episodes`;
  async function restoreAfter(days: number) {
    server.clock.advance(days * DAY);
    await server.runJob('purgeDeletedEpisodes');
    return me.post(`${list}/${id}/restore`);
  }

  expect((await me.delete(`/episodes/${id}`)).status).toBe(204);
  expect((await me.get(`/episodes/${id}`)).status).toBe(404);
  expect((await me.post(list, { id, title: 'Again' })).body.error.code).toBe('episode_deleted');
  expect((await me.get(list)).body.items).toEqual([]);
  expect((await me.get(`${list}?deleted=true`)).body.items).toMatchObject([{ id }]);
  expect((await restoreAfter(29)).body).toMatchObject({ id, status: 'draft' });

  expect((await me.delete(`/episodes/${id}`)).status).toBe(204);
  expect((await restoreAfter(31)).status).toBe(404);
});
