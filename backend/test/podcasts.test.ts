import { coverAt } from '@mynah/core/covers';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { useServer } from './support/server';
import { addEpisode, addPodcast } from './support/shows';

const server = useServer();

test('the dashboard lists my podcasts alone, newest first, with their counts', async () => {
  const me = await server.signIn();
  await addPodcast(await server.signIn(), { title: 'Not mine' });
  expect((await me.get('/podcasts')).body).toEqual([]);

  const first = await addPodcast(me, { title: '  Night   Tales ' });
  await addEpisode(me, { podcastId: first.id });
  await addPodcast(me, { title: 'Day Tales' });
  expect((await me.get('/podcasts')).body).toMatchObject([
    { title: 'Day Tales', draftCount: 0 },
    { title: 'Night Tales', draftCount: 1, publishedCount: 0, status: 'active', ownerId: me.user.id },
  ]);
  expect(first).not.toHaveProperty('feedToken');
});

test('only its creator reads a podcast or sets its theme', async () => {
  const [me, other] = [await server.signIn(), await server.signIn()];
  const { id } = await addPodcast(me);
  await me.put(`/podcasts/${id}/theme`, { piece: 'first-light' });

  expect((await other.put(`/podcasts/${id}/theme`, { piece: null })).status).toBe(403);
  expect((await other.get(`/podcasts/${id}`)).status).toBe(403);
  expect((await server.guest.get(`/podcasts/${id}`)).status).toBe(401);
  expect((await me.get(`/podcasts/${id}`)).body.themePiece).toBe('first-light');
});

test('the cover is a square that directories accept, with small copies for lists', async () => {
  const { coverUrl } = await addPodcast(await server.signIn());
  const pictureAt = async (url: string) => sharp((await server.guest.get(url)).body).metadata();
  expect(await pictureAt(coverUrl)).toMatchObject({
    format: 'jpeg',
    width: 1400,
    height: 1400,
    space: 'srgb',
    channels: 3,
  });
  expect(await pictureAt(coverAt(coverUrl, 246))).toMatchObject({ width: 320, height: 320 });
  expect((await server.guest.get(`${coverUrl}?size=9000`)).status).toBe(400);
});
