import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { sql } from 'kysely';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { transaction } from '../src/context';
import { DAY, HOUR, MINUTE } from '../src/time';
import { refusal } from './support/client';
import { startDirectories } from './support/directories';
import { addPublishedEpisode } from './support/publishing';
import { useServer, type TestServer } from './support/server';
import { addPodcast } from './support/shows';

const directories = await startDirectories();
afterAll(directories.close);
beforeEach(() => void Object.assign(directories, { fault: undefined, calls: [] }));

const SPOTIFY = 'https://open.spotify.com/show/4rOoJ6';

async function addShow(server: TestServer, { isEmpty = false, ...details }: Record<string, any> = {}) {
  const owner = await server.signIn();
  const podcast = await addPodcast(owner, details);
  if (!isEmpty) await addPublishedEpisode(server, owner, { podcastId: podcast.id });
  const path = `/podcasts/${podcast.id}`;
  const read = async () => (await owner.get(`${path}/distribution`)).body;
  return {
    ...podcast,
    owner,
    path,
    read,
    on: async (id: string) => (await read()).platforms.find(({ platform }: any) => platform === id),
    submit: (platform = '') => owner.post(`${path}/distribution${platform && `/${platform}`}`),
    mark: (platform: string, status: string, listingUrl?: string) =>
      owner.put(`${path}/distribution/${platform}`, { status, listingUrl }),
    paste: (url: string) => owner.post(`${path}/links`, { url }),
  };
}

describe('with nothing set up', () => {
  const server = useServer({ env: { APPLE_SEARCH_URL: directories.env.APPLE_SEARCH_URL } });

  test('every platform is a form, nothing reads submitted, and nothing is looked up', async () => {
    const show = await addShow(server);
    const { platforms } = (await show.submit()).body;
    expect(new Set(platforms.map(({ method, status }: any) => `${method} ${status}`))).toEqual(
      new Set(['form not_submitted']),
    );
    expect((await show.on('apple')).formUrl).toContain(encodeURIComponent(show.rssUrl));
    expect(await show.submit('spotify')).toMatchObject(refusal(409, 'needs_form'));
    expect(await show.submit('samsung')).toMatchObject(refusal(404, 'not_found'));
    expect(await server.guest.get(`${server.url}/partners/spotify.opml`)).toMatchObject({ status: 404 });

    await show.mark('apple', 'submitted');
    await server.runJob('findListings');
    expect(directories.calls).toEqual([]);
  });

  test('the creator marks any status from any other, and only a live show keeps its link', async () => {
    const show = await addShow(server);
    const statuses = ['not_submitted', 'submitted', 'live', 'rejected'];
    for (const from of statuses) {
      for (const status of statuses) {
        await show.mark('spotify', from, SPOTIFY);
        const { platforms, links } = (await show.mark('spotify', status)).body;
        const isListed = from === 'live' && status === 'live';
        expect(platforms[0]).toMatchObject({ platform: 'spotify', status, listingUrl: isListed ? SPOTIFY : null });
        expect(links).toHaveLength(isListed ? 1 : 0);
      }
    }
    await show.paste(SPOTIFY);
    expect((await show.mark('spotify', 'live', ' ')).body.links).toEqual([]);
    expect(await show.mark('apple', 'live', SPOTIFY)).toMatchObject(refusal(400, 'not_a_listing'));
  });

  test('links are taken as people paste them', async () => {
    const show = await addShow(server, { isEmpty: true });
    for (const text of [
      ` ${SPOTIFY}\n`,
      'open.spotify.com/show/4rOoJ6',
      `Listen to “Night Tales”: ${SPOTIFY}?si=abc&utm_source=copy.`,
      `<HTTPS://OPEN.SPOTIFY.COM/show/4rOoJ6>`,
      `\u200e${SPOTIFY}।`,
    ]) {
      expect((await show.paste(text)).body.links).toMatchObject([{ name: 'Spotify', url: SPOTIFY }]);
    }
    for (const text of ['', 'javascript:alert(1)', 'ftp://example.org/a', 'my show', 'me@example.org']) {
      expect(await show.paste(text), text).toMatchObject(refusal(400, 'invalid_input'));
    }
    const { links } = (await show.paste('https://open.spotify.com.example.org/show/1')).body;
    expect(links.map(({ name }: any) => name)).toEqual(['Spotify', 'open.spotify.com.example.org']);

    const replies = await Promise.all(Array.from({ length: 21 }, (_, index) => show.paste(`example.org/${index}`)));
    expect(replies.filter(({ body }) => body.error?.code === 'too_many_links')).toHaveLength(2);
  });

  test.each(['not_submitted', 'submitted'])('removing a link takes a platform back to %s', async (status) => {
    const show = await addShow(server, { isEmpty: true });
    await show.mark('spotify', status);
    const [link] = (await show.paste(SPOTIFY)).body.links;
    const other = await addShow(server, { isEmpty: true });
    await other.owner.delete(`${other.path}/links/${link.id}`);
    expect(await show.on('spotify')).toMatchObject({ status: 'live' });
    await show.owner.delete(`${show.path}/links/${link.id}`);
    expect(await show.on('spotify')).toMatchObject({ status, listingUrl: null });
  });
});

describe('with a Podcast Index key and partners', () => {
  const server = useServer({
    env: { ...directories.env, FIND_LISTINGS: 'true', LOG_LEVEL: 'silent', PARTNERS: 'samsung, JioSaavn,Acme Cars,' },
  });

  async function catalogOf(partner: string) {
    const { body } = await server.guest.get(`${server.url}/partners/${partner}.opml`);
    expect(XMLValidator.validate(body)).toBe(true);
    const { opml } = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' }).parse(body);
    return [opml.body.outline].flat();
  }
  const isListed = async (partner: string, { rssUrl }: any) =>
    (await catalogOf(partner)).some(({ xmlUrl }) => xmlUrl === rssUrl);

  test('one action lists the show for each partner, and the index reads submitted only once it has it', async () => {
    const title = 'Tea & "चाय" <3';
    const show = await addShow(server, { title });
    expect(await isListed('samsung', show)).toBe(false);

    const [{ body }] = await Promise.all([show.submit(), show.submit()]);
    const submitted = body.platforms.filter(({ status }: any) => status === 'submitted');
    expect(submitted.map(({ name }: any) => name)).toEqual(['JioSaavn', 'Samsung', 'Acme Cars']);
    expect(await catalogOf('acme-cars')).toMatchObject([{ type: 'rss', text: title, xmlUrl: show.rssUrl }]);
    expect(await show.on('podcast-index')).toMatchObject({ status: 'not_submitted', delivery: 'sending' });

    await server.runJobs();
    await show.submit();
    await server.runJobs();
    expect(await show.on('podcast-index')).toMatchObject({ status: 'submitted', delivery: null });
    expect(directories.calls).toHaveLength(1);
    expect(directories.feeds.has(show.rssUrl)).toBe(true);

    await show.mark('samsung', 'not_submitted');
    await show.mark('jiosaavn', 'live');
    expect([await isListed('samsung', show), await isListed('jiosaavn', show)]).toEqual([false, true]);
  });

  test('a change is in the very next catalogue', async () => {
    const show = await addShow(server);
    await show.submit('samsung');
    expect(await isListed('samsung', show)).toBe(true);
    for (const [change, shown] of [
      [{ title: 'Morning Tales' }, { text: 'Morning Tales' }],
      [{ language: 'ta' }, { language: 'ta' }],
      [{ category: 'News' }, { category: '/News' }],
      [{ micrositeEnabled: false }, { htmlUrl: `${server.url}/show/${show.id}` }],
    ]) {
      await show.owner.patch(show.path, change);
      expect(await catalogOf('samsung')).toContainEqual(expect.objectContaining({ ...shown, xmlUrl: show.rssUrl }));
    }
  });

  test('an unchanged catalogue is served without reading its shows', async () => {
    const show = await addShow(server);
    await show.submit('samsung');
    const catalog = await catalogOf('samsung');
    await show.owner.patch(show.path, { description: 'In no catalogue.' });
    await transaction(server.ctx, async ({ db }) => {
      await sql`lock table distributions`.execute(db);
      expect(await catalogOf('samsung')).toEqual(catalog);
    });
  });

  test('a show with no episode is not sent, and nobody can claim that it was', async () => {
    const show = await addShow(server, { isEmpty: true });
    expect(await show.submit()).toMatchObject(refusal(409, 'no_episodes'));
    expect(await show.submit('samsung')).toMatchObject(refusal(409, 'no_episodes'));
    expect(await show.mark('samsung', 'submitted')).toMatchObject(refusal(409, 'sent_by_mynah'));
  });

  test('an outage is retried, and a feed that the index already has counts as submitted', async () => {
    const show = await addShow(server);
    directories.feeds.set(show.rssUrl, { id: 900, dead: 0, episodeCount: 0 });
    directories.fault = [503, 'Busy'];
    await show.submit('podcast-index');
    await server.runJobs();
    expect(await show.on('podcast-index')).toMatchObject({ status: 'not_submitted', delivery: 'sending' });

    directories.fault = undefined;
    server.clock.advance(MINUTE);
    await expect
      .poll(() => server.runJobs().then(() => show.on('podcast-index')))
      .toMatchObject({ status: 'submitted' });
  });

  test('a refused key is a failure to send, and a refused feed is a rejection with its reason', async () => {
    const show = await addShow(server);
    await show.submit('podcast-index');
    directories.fault = [401, 'No write permission'];
    await expect(server.runJob('submitToPodcastIndex', await show.on('podcast-index'))).rejects.toThrow('401');
    expect(await show.on('podcast-index')).toMatchObject({ status: 'not_submitted', delivery: 'failed' });

    directories.fault = [400, { status: 'false', description: 'Not a feed.' }];
    await show.submit();
    await server.runJobs();
    expect(await show.on('podcast-index')).toMatchObject({ status: 'rejected', reason: 'Not a feed.' });

    directories.fault = undefined;
    await show.submit('podcast-index');
    await server.runJobs();
    expect(await show.on('podcast-index')).toMatchObject({ status: 'submitted', reason: null });
  });

  test('listings are found by their feed, and never by a title alone', async () => {
    const collectionName = 'दिल & Dust';
    const show = await addShow(server, { title: collectionName });
    await show.submit('podcast-index');
    await show.mark('apple', 'submitted');
    await server.runJobs();
    directories.appleShows.push({ collectionName, collectionViewUrl: 'https://podcasts.apple.com/us/podcast/id1' });
    await server.runJob('findListings');
    expect((await show.read()).links).toEqual([]);

    const url = 'https://podcasts.apple.com/us/podcast/id2';
    directories.appleShows.push({ collectionName, collectionViewUrl: `${url}?uo=4`, feedUrl: show.rssUrl });
    const { id } = Object.assign(directories.feeds.get(show.rssUrl)!, { episodeCount: 1 });
    directories.calls = [];
    await server.runJob('findListings');
    expect(directories.calls).toEqual([]);

    server.clock.advance(7 * HOUR);
    await server.runJob('findListings');
    expect((await show.read()).links).toMatchObject([{ url }, { url: `https://podcastindex.org/podcast/${id}` }]);
    expect(await show.on('apple')).toMatchObject({ status: 'live' });
  });

  test.each([
    ['private', (show: any) => show.owner.patch(show.path, { visibility: 'private' }), refusal(409, 'private_podcast')],
    ['deleted', (show: any) => show.owner.delete(show.path, { title: show.title }), refusal(404, 'not_found')],
  ])('a %s show leaves the catalogues, and is neither sent nor looked up', async (title, close, answer) => {
    const show = await addShow(server, { title });
    await show.submit();
    await show.mark('apple', 'submitted');
    await close(show);
    expect(await isListed('samsung', show)).toBe(false);
    expect(await show.submit()).toMatchObject(answer);

    server.clock.advance(DAY);
    await server.runJobs();
    await server.runJob('findListings');
    expect(directories.calls.join()).not.toMatch(new RegExp(`${show.id}|${title}`));
  });
});
