import { expect, test } from 'vitest';
import { DAY } from '../src/time';
import { refusal } from './support/client';
import { addPublishedEpisode } from './support/publishing';
import { useServer } from './support/server';
import { addPodcast } from './support/shows';

const server = useServer();

async function addShow(visibility = 'private') {
  const creator = await server.signIn();
  const podcast = await addPodcast(creator, { visibility });
  const chapters = [{ title: 'Opening', startMs: 0, endMs: 2000 }];
  const episode = await addPublishedEpisode(server, creator, { podcastId: podcast.id, chapters });
  const listeners = `/podcasts/${podcast.id}/listeners`;
  const invite = async (email: string) => (await creator.post(listeners, { email })).body;
  return { creator, podcast, episode, listeners, invite };
}

/** A feed's own address, and those of its cover, audio and chapters. */
async function addressesIn(rssUrl: string): Promise<string[]> {
  const { body } = await server.guest.get(rssUrl);
  const addresses = [...new Set<string>(body.match(/http:[^"<]+\.(xml|jpg|mp3|json)[^"<]*/g))];
  expect(addresses).toHaveLength(4);
  return addresses;
}

async function statusesOf(addresses: string[]) {
  const replies = await Promise.all(addresses.map((address) => server.guest.get(address)));
  return [...new Set(replies.map(({ status }) => status))];
}

test('someone with no account is mailed a feed of their own, and finds the show on signing in', async () => {
  const { creator, podcast, episode, listeners, invite } = await addShow();
  const listener = await invite(' Ravi@Example.com ');
  expect(await invite('ravi@example.com')).toEqual(listener);
  expect((await creator.get(listeners)).body.items).toEqual([listener]);
  await server.runJobs();
  expect(server.inbox.latestTo('ravi@example.com')!.text).toContain(listener.rssUrl);

  const [feed, ...linked] = await addressesIn(listener.rssUrl);
  expect(feed).toMatch(/token=[\w-]{43}$/);
  expect(linked.join()).not.toContain(new URL(feed).searchParams.get('token'));
  expect((await server.guest.get(feed)).body).toMatch(/<itunes:block>Yes<.*<enclosure url="[^"]+\.mp3"/s);
  for (const address of [feed, ...linked]) {
    expect((await server.guest.get(address)).headers.get('cache-control')).toMatch(/^private/);
  }

  const ravi = await server.signIn('ravi@example.com');
  expect((await ravi.get('/invited-shows')).body).toMatchObject([{ id: podcast.id, rssUrl: listener.rssUrl }]);
  expect((await ravi.get(listeners)).status).toBe(403);
  const { audioUrl } = (await ravi.get(`/episodes/${episode.id}`)).body;
  expect(await statusesOf([audioUrl])).toEqual([200]);
  server.clock.advance(DAY);
  expect([await statusesOf([audioUrl]), await statusesOf(linked)]).toEqual([[404], [200]]);
});

test('revoking ends every address that the listener was given, for good, and nobody else’s', async () => {
  const { creator, podcast, episode, listeners, invite } = await addShow();
  const member = await server.signIn();
  const [leaving, staying] = [await invite(member.user.email), await invite('mina@example.com')];
  const given = [
    ...(await addressesIn(leaving.rssUrl)),
    (await member.get(`/episodes/${episode.id}`)).body.audioUrl,
    (await member.get('/invited-shows')).body[0].coverUrl,
  ];
  expect(await statusesOf(given)).toEqual([200]);

  await creator.delete(`${listeners}/${leaving.id}`);
  expect(await statusesOf(given)).toEqual([404]);
  expect((await member.get('/invited-shows')).body).toEqual([]);
  for (const { rssUrl } of [staying, podcast]) expect(await statusesOf(await addressesIn(rssUrl))).toEqual([200]);

  await invite(member.user.email);
  expect(await statusesOf(given.slice(0, 4))).toEqual([404]);
});

test('a token opens only what it was made for', async () => {
  const [ours, theirs] = [await addShow(), await addShow()];
  const addresses = [...(await addressesIn(ours.podcast.rssUrl)), theirs.podcast.rssUrl, theirs.podcast.coverUrl]
    .filter((address) => address.includes('?'))
    .map((address) => address.split('?'));
  for (const [path, own] of addresses) {
    const others = ['', 'token=', ...addresses.map(([, query]) => query).filter((query) => query !== own)];
    expect(await statusesOf(others.map((query) => `${path}?${query}`))).toEqual([404]);
  }
});

test('switching to private closes the public addresses, and switching back opens them', async () => {
  const { creator, podcast, episode, listeners } = await addShow('public');
  const addresses = [...(await addressesIn(podcast.rssUrl)), episode.audioUrl, `/episodes/${episode.id}`];
  expect(await creator.post(listeners, { email: 'mina@example.com' })).toMatchObject(refusal(409, 'not_private'));

  const { body: hidden } = await creator.patch(`/podcasts/${podcast.id}`, { visibility: 'private' });
  expect(await statusesOf(addresses)).toEqual([404]);
  expect(await statusesOf([hidden.rssUrl, hidden.coverUrl])).toEqual([200]);
  await creator.patch(`/podcasts/${podcast.id}`, { visibility: 'public' });
  expect(await statusesOf(addresses)).toEqual([200]);
  await creator.patch(`/podcasts/${podcast.id}`, { visibility: 'private' });
  expect(await statusesOf([hidden.rssUrl])).toEqual([404]);
});

test('one address cannot be flooded with invitations', async () => {
  const { invite } = await addShow();
  for (let sent = 0; sent < 5; sent++) await invite('tired@example.com');
  expect((await invite('tired@example.com')).error.code).toBe('rate_limited');
});
