import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { get } from 'node:http';
import { sql } from 'kysely';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { playerOf } from '../src/analytics/user-agents';
import { DAY } from '../src/time';
import { refusal } from './support/client';
import { addPublishedEpisode, signInPro } from './support/publishing';
import { startServer, useServer, type SignedIn } from './support/server';
import { addEpisode } from './support/shows';

const SECOND_BYTES = 16_000;
const APPS = {
  apple: 'Podcasts/1650.1 CFNetwork/1333.0.4 Darwin/21.5.0',
  spotify: 'Spotify/8.9.18 Android/34 (SM-S918B)',
  antennaPod: 'AntennaPod/3.4.0',
  chrome:
    'Mozilla/5.0 (Windows NT 10.0; Win64; x64) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/126.0.0.0 Safari/537.36',
  google: 'Mozilla/5.0 (compatible; Googlebot/2.1; +http://www.google.com/bot.html)',
};
/** These only ever appear in a header, as a proxy would name them. */
const [INDIA, BRITAIN, AMERICA] = ['49.36.0.1', '81.2.69.142', '::ffff:73.1.2.3'];

const server = useServer({ env: { TRUSTED_PROXIES: '127.0.0.1' } });
let creator: SignedIn;
let episode: any;

const setClock = (indiaTime: string) => server.clock.set(`2026-03-${indiaTime}:00+05:30`);

beforeEach(async () => {
  setClock('09T09:00');
  creator = await signInPro(server);
  episode = await addPublishedEpisode(server, creator, { seconds: 130 });
});

const seconds = (from: number, to: number) => `bytes=${from * SECOND_BYTES}-${to * SECOND_BYTES - 1}`;

async function fetchAudio(
  address: string,
  app: string,
  { range = '', method = 'GET', outlet = 'feed', via = server } = {},
) {
  const url = episode.audioUrl.replace('/app/', `/${outlet}/`).replace(server.url, via.url);
  const headers = { 'x-forwarded-for': address, 'user-agent': app, ...(range && { range }) };
  expect((await via.guest.call(method, url, undefined, headers)).status).toBeLessThan(300);
}

async function playInApp(secondsPlayed: number, play = {}) {
  const body = { id: randomUUID(), startedAt: server.clock.now(), device: 'phone', os: 'ios', ...play, secondsPlayed };
  const reply = await server.guest.post(`/episodes/${episode.id}/plays`, body, { 'x-forwarded-for': INDIA });
  expect(reply.status).toBe(204);
  return body;
}

async function lengths() {
  const plays = server.ctx.db.selectFrom('plays').select('secondsPlayed').where('episodeId', '=', episode.id);
  return (await plays.orderBy('listenedAt').execute()).map(({ secondsPlayed }) => secondsPlayed);
}

const expectLengths = (expected: unknown[]) => expect.poll(lengths, { timeout: 30_000 }).toEqual(expected);

async function counted(timeZone = 'Asia/Kolkata') {
  await server.runJob('tallyPlays');
  return (await creator.get(`/analytics?podcast=${episode.podcastId}&from=2026-03-10&timeZone=${timeZone}`)).body;
}

/** As `{name: 'listens/streams'}`, without those that have none. */
const brief = (rows: any[]) =>
  Object.fromEntries(
    rows.flatMap((row, index) =>
      row.streams ? [[row.name ?? row.date ?? index, `${row.listens}/${row.streams}`]] : [],
    ),
  );

test('a scripted day of requests gives exactly the known counts', async () => {
  setClock('10T00:10');
  await fetchAudio(INDIA, APPS.spotify);
  setClock('10T06:00');
  await fetchAudio(AMERICA, APPS.apple, { method: 'HEAD' });
  await fetchAudio(AMERICA, APPS.apple, { range: 'bytes=0-1' });
  await fetchAudio(AMERICA, APPS.apple, { range: 'bytes=0-0' });
  for (const bot of [APPS.google, 'curl/8.5.0', 'node', 'WhatsApp/2.23.20.0 A', '']) await fetchAudio(AMERICA, bot);
  setClock('10T07:00');
  await fetchAudio(BRITAIN, APPS.apple, { range: seconds(0, 59) });
  setClock('10T08:00');
  await fetchAudio(BRITAIN, APPS.spotify, { range: seconds(0, 60) });
  setClock('10T09:00');
  for (const from of [0, 20, 100]) await fetchAudio(INDIA, APPS.antennaPod, { range: seconds(from, from + 20) });
  setClock('10T10:00');
  for (const to of [40, 40, 30]) await fetchAudio(AMERICA, APPS.chrome, { outlet: 'embed', range: seconds(0, to) });
  setClock('10T11:00');
  await fetchAudio(BRITAIN, APPS.chrome, { outlet: 'site' });
  setClock('10T12:00');
  await playInApp(59);
  await expectLengths([130, 59, 60, 60, 40, 130, 59]);

  setClock('10T23:45');
  await fetchAudio(INDIA, APPS.apple, { outlet: 'app' });
  const play = await playInApp(0);
  for (const secondsPlayed of [60, 60, 30]) await playInApp(secondsPlayed, play);
  setClock('11T00:05');
  await fetchAudio(INDIA, APPS.spotify);
  await fetchAudio(INDIA, APPS.antennaPod, { range: seconds(30, 41) });
  await expectLengths([130, 59, 60, 61, 40, 130, 59, 60]);
  setClock('11T00:15');
  await fetchAudio(INDIA, APPS.spotify);
  await expectLengths([130, 59, 60, 61, 40, 130, 59, 60, 130]);

  const { totals, days, breakdowns } = await counted();
  expect(totals).toEqual({ streams: 9, listens: 6 });
  expect(brief(days)).toEqual({ '2026-03-10': '5/8', '2026-03-11': '1/1' });
  expect(brief(breakdowns.weekday)).toEqual({ 1: '5/8', 2: '1/1' });
  expect(brief(breakdowns.hour)).toEqual({
    0: '2/2',
    7: '0/1',
    8: '1/1',
    9: '1/1',
    10: '0/1',
    11: '1/1',
    12: '0/1',
    23: '1/1',
  });
  expect(brief(breakdowns.country)).toEqual({ IN: '4/5', GB: '2/3', US: '0/1' });
  expect(brief(breakdowns.os)).toEqual({ Android: '4/4', iOS: '1/3', Windows: '1/2' });
  expect(brief(breakdowns.device)).toEqual({ phone: '4/5', computer: '1/2', unknown: '1/2' });
  expect(brief(breakdowns.platform)).toEqual({
    Spotify: '3/3',
    Mynah: '1/2',
    AntennaPod: '1/1',
    Microsite: '1/1',
    'Apple Podcasts': '0/1',
    'Embedded player': '0/1',
  });
  expect(breakdowns.topEpisodes).toEqual([{ id: episode.id, title: episode.title, ...totals }]);
  expect(brief((await counted('UTC')).days)).toEqual({ '2026-03-10': '5/8' });
  expect(brief((await counted('Asia/Kathmandu')).days)).toEqual({ '2026-03-10': '4/7', '2026-03-11': '2/2' });
});

test('ranges served by two processes make one listen, and one that stops saves what it holds', async () => {
  const via = await startServer({ env: server.env });
  via.clock.set(server.clock.now());
  await Promise.all([
    fetchAudio(INDIA, APPS.spotify, { range: seconds(0, 30) }),
    fetchAudio(INDIA, APPS.spotify, { range: seconds(30, 60), via }),
  ]).finally(via.close);
  await expectLengths([60]);
});

test('a download that breaks off counts only what was sent', async () => {
  episode = await addPublishedEpisode(server, creator, { seconds: 2400 });
  const request = get(episode.audioUrl.replace('/app/', '/feed/'), { headers: { 'user-agent': APPS.spotify } });
  onTestFinished(() => void request.destroy());
  let received = 0;
  for await (const chunk of (await once(request, 'response'))[0]) {
    received += chunk.length;
    if (received > 40 * SECOND_BYTES) break;
  }
  await expectLengths([expect.toSatisfy((sent: number) => sent >= 30 && sent < 1200)]);
});

test('no network address is stored, and its hash is erased after a day', async () => {
  await fetchAudio(BRITAIN, APPS.spotify);
  await playInApp(10);
  await expectLengths([130, 10]);
  const stored = async (table: string) => (await sql`select * from ${sql.table(table)}`.execute(server.ctx.db)).rows;
  const everything = JSON.stringify(await Promise.all(['plays', 'open_plays', 'rate_limits'].map(stored)));
  for (const address of [BRITAIN, INDIA]) expect(everything).not.toContain(address);

  server.clock.advance(3 * DAY);
  await server.runJob('tallyPlays');
  expect(await stored('open_plays')).toEqual([]);
});

test('a late play lands in its own hour, and one that grows after being counted is not counted again', async () => {
  setClock('12T12:00');
  const play = await playInApp(20, { startedAt: '2026-03-10T21:50:00+05:30' });
  expect(brief((await counted()).breakdowns.hour)).toEqual({ 21: '0/1' });
  await playInApp(95, play);
  await playInApp(70, { startedAt: '2031-01-01T00:00:00Z' });
  await Promise.all([server.runJob('tallyPlays'), server.runJob('tallyPlays')]);
  await playInApp(120, play);
  const { days, breakdowns } = await counted();
  expect(brief(breakdowns.hour)).toEqual({ 21: '1/1', 12: '1/1' });
  expect(brief(days)).toEqual({ '2026-03-10': '1/1', '2026-03-12': '1/1' });
});

test('a draft cannot be played', async () => {
  const { id } = await addEpisode(creator);
  const play = { id: randomUUID(), startedAt: server.clock.now(), secondsPlayed: 60 };
  expect(await creator.post(`/episodes/${id}/plays`, play)).toMatchObject(refusal(404, 'not_found'));
});

test.each([
  [
    'AppleCoreMedia/1.0.0.21E236 (iPhone; U; CPU OS 17_4_1 like Mac OS X; en_in)',
    { platform: 'Apple apps', device: 'phone', os: 'iOS' },
  ],
  ['AppleCoreMedia/1.0.0.20G75 (iPad; U; CPU OS 16_6 like Mac OS X; en_us)', { device: 'tablet', os: 'iOS' }],
  ['Overcast/3.0 (+http://overcast.fm/; iOS podcast app)', { platform: 'Overcast', os: 'iOS' }],
  ['Pocket Casts', { platform: 'Pocket Casts' }],
  ['Spotify/8.9.18 iOS/17.4 (iPhone15,2)', { platform: 'Spotify', device: 'phone', os: 'iOS' }],
  ['AlexaMediaPlayer/2.1.14 (Linux;Android 5.1.1) ExoPlayerLib/1.5.9', { platform: 'Alexa' }],
  ['Dalvik/2.1.0 (Linux; U; Android 11; CUBOT X50 Build/RP1A.200720.011)', { os: 'Android', device: 'phone' }],
  ['okhttp/4.12.0', { platform: 'unknown' }],
  ['=HYPERLINK("https://example.org")', { platform: 'unknown', device: 'unknown', os: 'unknown' }],
])('%s is a listener', async (userAgent, expected) => {
  expect(await playerOf(userAgent)).toMatchObject({ isBot: false, ...expected });
});
