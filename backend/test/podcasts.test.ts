import { coverAt } from '@mynah/core/covers';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { podcastGuid } from '../src/services/podcasts';
import { useServer } from './support/server';
import { addEpisode, addPodcast } from './support/shows';

const server = useServer();

async function channelAt(url: string) {
  const { body, headers } = await server.guest.get(url);
  expect(headers.get('content-type')).toBe('application/rss+xml; charset=utf-8');
  expect(XMLValidator.validate(body)).toBe(true);
  return new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' }).parse(body).rss.channel;
}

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

test('a new podcast’s RSS address answers a whole channel, whatever was pasted into its text', async () => {
  const me = await server.signIn();
  const description = 'Tom & Jerry ]]> &nbsp; <b>कहानी</b>';
  const podcast = await addPodcast(me, { description: `\u001e${description}\u0000`, category: 'Health & Fitness' });
  const channel = await channelAt(podcast.rssUrl);
  expect(channel).toMatchObject({
    'atom:link': { rel: 'self', href: podcast.rssUrl },
    title: 'Night Tales',
    description,
    link: expect.stringContaining(server.url),
    language: 'en',
    'itunes:author': 'Night Tales',
    'itunes:category': { text: 'Health & Fitness' },
    'itunes:explicit': false,
    'itunes:image': { href: podcast.coverUrl },
    'podcast:guid': podcastGuid(podcast.rssUrl),
  });
  expect(JSON.stringify(channel)).not.toContain(me.user.email);
  expect(podcastGuid('https://podnews.net/rss/')).toBe('9b024349-ccf0-5f69-a609-6b82873eab3c');
});

test('a private podcast shows nothing without its own token', async () => {
  const me = await server.signIn();
  const podcast = await addPodcast(me, { visibility: 'private' });
  const anothers = new URL((await addPodcast(me, { visibility: 'private' })).rssUrl).search;
  expect((await channelAt(podcast.rssUrl))['itunes:block']).toBe('Yes');

  for (const address of [podcast.rssUrl, podcast.coverUrl]) {
    const [bare] = address.split('?');
    expect((await server.guest.get(address)).headers.get('cache-control')).toMatch(/^private/);
    for (const query of ['', '?token=', anothers]) expect((await server.guest.get(bare + query)).status).toBe(404);
  }
  expect((await (await server.signIn()).get(`/podcasts/${podcast.id}`)).status).toBe(404);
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
