import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { parseFeed } from 'podcast-partytime';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { fitDescription, textToHtml, withTrackingPrefix } from '../src/pages/feed-text';
import { podcastGuid } from '../src/services/hosting/podcast-changes';
import { DAY, HOUR, later } from '../src/time';
import { addMergedEpisode, addPublishedEpisode, signInPro } from './support/publishing';
import { startServer, useServer } from './support/server';
import { addPodcast } from './support/shows';
import { attachMerge } from './support/silent-merge';

const server = useServer();
const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '', isArray: (name) => name === 'item' });

async function channelAt(url: string) {
  const { body, headers } = await server.guest.get(url);
  expect(headers.get('content-type')).toBe('application/rss+xml; charset=utf-8');
  expect(XMLValidator.validate(body)).toBe(true);
  return parser.parse(body).rss.channel;
}

async function addShow(details = {}, episodeDetails = {}) {
  const creator = await server.signIn();
  const podcast = await addPodcast(creator, details);
  const episode = await addPublishedEpisode(server, creator, { podcastId: podcast.id, ...episodeDetails });
  return { creator, podcast, episode };
}

test('a feed has all that PSP-1 asks for, whatever was pasted into its text', async () => {
  const text = 'Tom & Jerry ]]> &nbsp; <b>कहानी</b>';
  const pasted = `\u001e${text}\u0000`;
  const { creator, podcast, episode } = await addShow(
    { description: pasted, category: 'Health & Fitness' },
    { title: pasted, description: pasted, showNotes: 'See https://example.org/?a=1&b=2\njavascript:alert(1)' },
  );
  const channel = await channelAt(podcast.rssUrl);
  expect(channel).toMatchObject({
    'atom:link': { rel: 'self', href: podcast.rssUrl },
    title: 'Night Tales',
    description: text,
    link: expect.stringContaining(server.url),
    language: 'en',
    'itunes:author': 'Night Tales',
    'itunes:category': { text: 'Health & Fitness' },
    'itunes:explicit': false,
    'itunes:image': { href: expect.stringMatching(/\.jpg$/) },
    'podcast:locked': 'yes',
    'podcast:guid': podcastGuid(podcast.rssUrl),
  });
  expect(channel.item).toMatchObject([
    {
      title: text,
      description: text,
      guid: { '#text': episode.id, isPermaLink: 'false' },
      pubDate: expect.stringMatching(/^(Mon|Tue|Wed|Thu|Fri|Sat|Sun), \d\d [A-Z][a-z]{2} \d{4} \d\d:\d\d:\d\d GMT$/),
      enclosure: { url: expect.stringMatching(/^[!-~]+\.mp3$/), type: 'audio/mpeg' },
      'itunes:duration': 2,
    },
  ]);
  const notes = channel.item[0]['content:encoded'];
  expect(notes).toContain('<p>Tom &amp; Jerry ]]&gt; &amp;nbsp; &lt;b&gt;कहानी&lt;/b&gt;</p>');
  expect(notes.match(/<a href="[a-z]+:/g)).toEqual(['<a href="https:']);
  expect(JSON.stringify(channel)).not.toContain(creator.user.email);
  expect(podcastGuid('https://podnews.net/rss/')).toBe('9b024349-ccf0-5f69-a609-6b82873eab3c');
});

test('an outside parser finds the published episodes, their audio and their chapters', async () => {
  const chapters = [
    { title: 'Opening', startMs: 0, endMs: 1500 },
    { title: 'कहानी', startMs: 1500, endMs: 3000 },
  ];
  const { creator, podcast } = await addShow({ language: 'hi', explicit: true }, { title: 'First' });
  await addPublishedEpisode(server, creator, { podcastId: podcast.id, title: 'Second', seconds: 3, chapters });
  await addMergedEpisode(server, creator, { podcastId: podcast.id, title: 'A draft' });

  const feed = parseFeed((await server.guest.get(podcast.rssUrl)).body)!;
  expect(feed).toMatchObject({ title: 'Night Tales', language: 'hi', explicit: true, itunesCategory: ['Fiction'] });
  expect(feed.items.map(({ title }) => title)).toEqual(['Second', 'First']);
  const [{ enclosure, duration, podcastChapters }, plain] = feed.items;
  expect(duration).toBe(3);
  expect((await server.guest.get(enclosure.url)).body).toHaveLength(enclosure.length);
  expect((await server.guest.get(podcastChapters!.url)).body.chapters).toEqual([
    { title: 'Opening', startTime: 0, endTime: 1.5 },
    { title: 'कहानी', startTime: 1.5, endTime: 3 },
  ]);
  expect(plain.podcastChapters).toBeUndefined();
});

test('a description holds 4,000 bytes and ends between words, and the whole text follows', async () => {
  const description = 'कहानियाँ '.repeat(400).trim();
  const { podcast } = await addShow({ description }, { description });
  const channel = await channelAt(podcast.rssUrl);
  for (const part of [channel, channel.item[0]]) {
    expect(Buffer.byteLength(part.description)).toSatisfy((bytes) => bytes > 3950 && bytes <= 4000);
    expect(part.description).toMatch(/ कहानियाँ…$/);
    expect(part['content:encoded']).toBe(`<p>${description}</p>`);
  }
  expect(Buffer.byteLength(fitDescription('क'.repeat(4000)))).toBe(3999);
});

test.each([
  ['https://example.org/e/', 'https://host/a.mp3', 'https://example.org/e/host/a.mp3'],
  ['https://example.org/e', 'https://host/a.mp3', 'https://example.org/e/host/a.mp3'],
  ['https://example.org/e/', 'http://host/a.mp3', 'https://example.org/e/http://host/a.mp3'],
  ['https://example.org/é', 'https://host/a.mp3', 'https://example.org/%C3%A9/host/a.mp3'],
  ['https://example.org/?to=', 'https://host/a.mp3', 'https://example.org/?to=https://host/a.mp3'],
])('the prefix %s and %s give %s', (prefix, address, expected) => {
  expect(withTrackingPrefix(prefix, address)).toBe(expected);
});

test('a tracking prefix goes before the feed’s enclosures, and not before our own app’s', async () => {
  const { podcast, episode } = await addShow({ trackingPrefix: ' Https://example.org/e ' });
  const [{ enclosure }] = (await channelAt(podcast.rssUrl)).item;
  expect(enclosure.url).toBe(`https://example.org/e/${episode.audioUrl.replace('/app/', '/feed/')}`);
});

test('a feed answers 304 until something changes, and is then fresh on every process', async () => {
  const { creator, podcast, episode } = await addShow();
  const { DATABASE_URL, PUBLIC_URL } = server.env;
  const other = await startServer({ env: { DATABASE_URL, PUBLIC_URL } });
  onTestFinished(() => other.close());
  const elsewhere = podcast.rssUrl.replace(server.url, other.url);
  const { id: audioId } = await attachMerge(server, episode.id);

  const changes: [() => Promise<unknown>, string][] = [
    [() => creator.patch(`/podcasts/${podcast.id}`, { title: 'Day Tales' }), 'Day Tales'],
    [() => creator.patch(`/episodes/${episode.id}`, { showNotes: 'New notes' }), 'New notes'],
    [() => creator.patch('/me', { displayName: 'Asha Rao' }), 'Asha Rao'],
    [() => creator.post(`/episodes/${episode.id}/update-audio`), `${audioId}.mp3`],
    [() => addPublishedEpisode(server, creator, { podcastId: podcast.id, title: 'Another' }), 'Another'],
  ];
  for (const [change, sign] of changes) {
    const known = { 'if-none-match': (await server.guest.get(podcast.rssUrl)).headers.get('etag') };
    expect((await other.guest.get(elsewhere, known)).status).toBe(304);
    await change();
    expect((await other.guest.get(elsewhere, known)).body).toContain(sign);
  }
  const channel = await channelAt(podcast.rssUrl);
  expect([channel['podcast:guid'], channel.item[1].guid['#text']]).toEqual([podcastGuid(podcast.rssUrl), episode.id]);
});

test('Pro has its website and a plain cover in the feed, until the moment it lapses', async () => {
  const creator = await signInPro(server, later(server.clock.now(), HOUR));
  const podcast = await addPodcast(creator, { websiteUrl: 'example.org/tales' });
  expect(await channelAt(podcast.rssUrl)).toMatchObject({
    link: 'https://example.org/tales',
    'itunes:image': { href: podcast.coverUrl },
  });

  server.clock.advance(HOUR);
  const channel = await channelAt(podcast.rssUrl);
  expect(channel.link).toContain(server.url);
  const marked = sharp((await server.guest.get(channel['itunes:image'].href)).body);
  expect(await marked.metadata()).toMatchObject({ format: 'jpeg', width: 1400, height: 1400, channels: 3 });
  const ground = await marked.extract({ left: 1250, top: 76, width: 1, height: 1 }).raw().toBuffer();
  expect([...ground]).toEqual([0x10, 0xb9, 0x81].map((value) => expect.closeTo(value, -1)));
});

test('the owner’s email is in the feed, and other hosts may import it, for seven days once switched on', async () => {
  const { creator, podcast } = await addShow();
  const shown = async () => (await channelAt(podcast.rssUrl))['itunes:owner']?.['itunes:email'];
  const set = (emailInFeed: boolean) => creator.patch(`/podcasts/${podcast.id}`, { emailInFeed });

  await set(true);
  await set(false);
  expect(await shown()).toBeUndefined();
  await set(true);
  server.clock.advance(7 * DAY - HOUR);
  expect(await shown()).toBe(creator.user.email);
  expect(await channelAt(podcast.rssUrl)).toMatchObject({ 'podcast:locked': 'no' });
  server.clock.advance(HOUR);
  expect(await channelAt(podcast.rssUrl)).toMatchObject({ 'podcast:locked': 'yes' });
  expect(await shown()).toBeUndefined();
  expect((await creator.get(`/podcasts/${podcast.id}`)).body.emailInFeedUntil).toBeNull();
});

test.each(['सुनें https://example.org/a। फिर', '“https://example.org/a” too'])(
  'a link ends where it does in %s',
  (text) => {
    expect(textToHtml(text)).toContain('<a href="https://example.org/a">');
  },
);
