import { colord } from 'colord';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { legiblePalette } from '../src/pages/site/palette';
import { setPlan } from '../src/services/pro/plans';
import { refusal } from './support/client';
import { addPublishedEpisode, signInPro } from './support/publishing';
import { useServer } from './support/server';
import { addEpisode, addPodcast } from './support/shows';

const server = useServer();
const open = (url: string, headers?: object) => server.guest.get(url, headers);
const read = async (url: string): Promise<string> => (await open(url)).body;

async function addShow(details = {}, episodeDetails = {}) {
  const owner = await signInPro(server);
  const podcast = await addPodcast(owner, details);
  const episode = await addPublishedEpisode(server, owner, { podcastId: podcast.id, ...episodeDetails });
  const path = `/podcasts/${podcast.id}`;
  const { micrositeUrl: site, embedUrl: embed } = (await owner.get(`${path}/distribution`)).body;
  const [episodePage, episodeEmbed] = [site, embed].map((url) => `${url}/episodes/${episode.id}`);
  return { ...podcast, owner, path, episode, site, embed, episodePage, all: [site, episodePage, embed, episodeEmbed] };
}

test('pages have preview and feed tags, the links, and audio that waits for Play', async () => {
  const chapters = [{ title: 'The storm', startMs: 61_500, endMs: 70_000 }];
  const show = await addShow({ description: 'Stories for the dark.' }, { chapters });
  await show.owner.post(`${show.path}/links`, { url: 'https://open.spotify.com/show/1' });

  const { body, headers } = await open(show.site);
  expect(body).toContain('<meta property="og:description" content="Stories for the dark." />');
  expect(body).toContain(`<meta property="og:image" content="${show.coverUrl}?size=640" />`);
  expect(body).toContain(`type="application/rss+xml" title="Night Tales" href="${show.rssUrl}"`);
  expect(body).toContain('href="https://open.spotify.com/show/1"');
  expect(body).toContain(`preload="none" src="${server.url}/enclosures/${show.episode.id}/site/`);
  expect(await open(show.site, { 'if-none-match': headers.get('etag') })).toMatchObject({ status: 304 });
  expect(await read(show.episodePage)).toMatch(/\.mp3#t=61\.5".*1:01.*The storm/s);

  const embed = await open(show.embed);
  expect(embed.body).toContain(`preload="none" src="${server.url}/enclosures/${show.episode.id}/embed/`);
  expect(embed.headers.get('content-security-policy')).not.toContain('frame-ancestors');
  expect(headers.get('content-security-policy')).toContain("frame-ancestors 'self'");
  for (const font of body.match(/\/fonts\/[\w-]+\.woff2/g)) expect((await open(server.url + font)).status).toBe(200);
});

test("a creator's markup stays text on every page", async () => {
  const text = `"'></title><marquee>दिल &#x2F;`;
  const chapters = [{ title: text, startMs: 0, endMs: 1000 }];
  const show = await addShow({ title: text, description: text }, { title: text, showNotes: text, chapters });
  await show.owner.patch('/me', { displayName: text });
  for (const page of await Promise.all(show.all.map(read))) {
    expect(page).toContain('&quot;&#39;&gt;&lt;/title&gt;&lt;marquee&gt;दिल &amp;#x2F;');
    expect(page).not.toContain('<marquee');
  }
});

test.each([
  ['hi', 'hi', /1 एपिसोड.*5 मार्च 2026.*1\sघं\.\s5\sमि\./s],
  ['ta', 'ta', /1 எபிசோடு.*5 மார்\., 2026.*1\sமணி\s5\sநிமி\./s],
  ['bn', 'bn', /1টি পর্ব.*5 মার্চ, 2026.*1\sঘ\.\s5\sমি\./s],
  ['fr', 'en', /French.*1 episode.*Mar 5, 2026.*1\sh\s5\smin/s],
])('the pages of a show in %s have their own words in %s', async (language, spoken, words) => {
  const show = await addShow({ language });
  const change = { publishedAt: new Date('2026-03-05T12:00Z'), durationSec: 3900 };
  await server.ctx.db.updateTable('episodes').set(change).where('id', '=', show.episode.id).execute();
  expect(await read(show.site)).toMatch(words);
  for (const page of await Promise.all(show.all.map(read))) {
    expect(page).toContain(`<html lang="${spoken}"`);
    expect(/Play|Open in|Listen|Speed/.test(page.split('<body>')[1])).toBe(spoken === 'en');
  }

  await show.owner.patch(show.path, { visibility: 'private' });
  const { body } = await open(show.site, { 'accept-language': 'de,ta-IN;q=0.9,en;q=0.8' });
  expect(body).toContain('இது கிடைக்கவில்லை');
});

test('episodes come 20 a page, without drafts or those of other shows', async () => {
  const show = await addShow({}, { title: 'The first one' });
  for (let count = 0; count < 20; count++) await addPublishedEpisode(server, show.owner, { podcastId: show.id });
  const draft = await addEpisode(show.owner, { podcastId: show.id, title: 'Unfinished' });

  expect(await read(show.site)).toContain(`rel="next" href="${show.site}?page=2"`);
  expect(await read(show.site)).not.toMatch(/The first one|Unfinished/);
  expect(await read(`${show.site}?page=2`)).toContain('The first one');
  const strays = [draft, (await addShow()).episode].map(({ id }) => `/episodes/${id}`);
  for (const rest of ['?page=3', 'x', ...strays]) expect((await open(show.site + rest)).status).toBe(404);
  for (const rest of strays) expect((await open(show.embed + rest)).status).toBe(404);
});

test('with the microsite off, the feed and old links lead to the app, and the embed plays on', async () => {
  const show = await addShow();
  const linksInFeed = async () => [...new Set((await read(show.rssUrl)).match(/(?<=<link>)[^<]+/g))];
  expect(await linksInFeed()).toEqual([show.site, show.episodePage]);

  await show.owner.patch(show.path, { micrositeEnabled: false });
  const screens = [`${server.url}/show/${show.id}`, `${server.url}/episode/${show.episode.id}`];
  expect(await linksInFeed()).toEqual(screens);
  const replies = await Promise.all([open(show.site), open(show.episodePage)]);
  expect(replies.map(({ headers }) => headers.get('location'))).toEqual(screens);
  expect(await read(show.embed)).toContain(`href="${screens[1]}"`);
});

test('a show has no pages from the moment that it is private or deleted', async () => {
  const show = await addShow();
  async function expectGone(status: number) {
    for (const url of show.all) {
      expect(await open(url)).toMatchObject({ status, body: expect.stringContaining('This isn’t available') });
    }
  }
  await show.owner.patch(show.path, { visibility: 'private' });
  await expectGone(404);
  await show.owner.patch(show.path, { visibility: 'public' });
  await show.owner.delete(show.path, { title: show.title });
  await expectGone(410);
});

test("the embed has the creator's colours only while they have Pro", async () => {
  const { owner, path, embed } = await addShow();
  const setColors = (background: string) => owner.put(`${path}/player-colors`, { background, accent: '#F80' });
  expect((await setColors(' 1E1B4B')).body.playerColors).toEqual({ background: '#1e1b4b', accent: '#ff8800' });
  expect(await setColors('red;}')).toMatchObject(refusal(400, 'invalid_input'));
  expect(await read(embed)).toContain('--card:#1e1b4b');
  expect(await read(`${embed}?theme=light`)).not.toMatch(/#1e1b4b|prefers-color-scheme/);

  await setPlan(server.ctx, owner.user.id, 'free');
  expect(await read(embed)).not.toContain('#1e1b4b');
  expect(await setColors('#000')).toMatchObject(refusal(402, 'plan_custom_player'));
});

test('text is legible on any two colours', () => {
  const color = fc.integer({ min: 0, max: 0xffffff }).map((value) => `#${value.toString(16).padStart(6, '0')}`);
  const isLegible = fc.property(color, fc.option(color), (background, accent) => {
    const palette = legiblePalette({ background, accent: accent ?? background });
    for (const ink of [palette.text, palette.secondary, palette.accent]) {
      expect(colord(ink).contrast(background)).toBeGreaterThanOrEqual(4.5);
    }
    expect(colord(palette.onAccent).contrast(palette.button)).toBeGreaterThanOrEqual(4.5);
  });
  fc.assert(isLegible, { seed: 1, numRuns: 500 });
});
