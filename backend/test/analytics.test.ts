import { FACETS } from '@mynah/core/api/analytics';
import { beforeEach, expect, test } from 'vitest';
import { setPlan } from '../src/services/pro/plans';
import { DAY, earlier, MINUTE } from '../src/time';
import { refusal } from './support/client';
import { addPlays } from './support/plays';
import { addPublishedEpisode, signInPro } from './support/publishing';
import { useServer, type SignedIn } from './support/server';
import { addPodcast } from './support/shows';

const HEADER = '\uFEFFdate,listens,country,device,os,platform';

const server = useServer();
let creator: SignedIn;
let episode: any;

beforeEach(async () => {
  server.clock.set('2026-04-10T12:00:00Z');
  creator = await signInPro(server);
  const podcast = await addPodcast(creator, { title: 'रात की "कहानियाँ"' });
  episode = await addPublishedEpisode(server, creator, { podcastId: podcast.id });
});

const ask = (query = '', path = '/analytics') => creator.get(`${path}?podcast=${episode.podcastId}&${query}`);
const daysAgo = (days: number) => ({ listenedAt: earlier(server.clock.now(), days * DAY) });

test('every figure equals a count of the plays themselves, in any zone and across clock changes', async () => {
  const second = await addPublishedEpisode(server, creator, { podcastId: episode.podcastId });
  const plays = Array.from({ length: 1500 }, (_, index) => ({
    episodeId: index % 4 ? episode.id : second.id,
    listenedAt: earlier(server.clock.now(), index * 37 * MINUTE),
    secondsPlayed: (index * 13) % 200,
    country: ['IN', 'NP', 'US'][index % 3],
    device: index % 5 ? 'phone' : 'car',
    os: index % 7 ? 'Android' : 'iOS',
    platform: index % 11 ? 'Mynah' : 'Overcast',
  }));
  await addPlays(server.ctx, episode, plays);

  for (const timeZone of [
    'UTC',
    'Asia/Calcutta',
    'Asia/Kathmandu',
    'America/St_Johns',
    'Australia/Lord_Howe',
    'Pacific/Chatham',
  ]) {
    const clock = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
    const local = plays.map((play) => {
      const [date, time] = clock.format(play.listenedAt).split(' ');
      return { ...play, date, hour: parseInt(time), weekday: (new Date(date).getUTCDay() + 6) % 7 };
    });
    for (const query of [
      'range=all',
      'range=1d',
      'from=2026-03-08&to=2026-03-08',
      `from=2026-03-05&to=2026-04-07&episode=${second.id}`,
    ]) {
      const { from, to, totals, days, breakdowns } = (await ask(`${query}&timeZone=${timeZone}`)).body;
      const inScope = local.filter(
        ({ date, episodeId }) => date >= from && date <= to && (!query.includes('episode') || episodeId === second.id),
      );
      const count = (field: string, value?: unknown) => {
        const found = inScope.filter((play: any) => play[field] === value);
        return { streams: found.length, listens: found.filter(({ secondsPlayed }) => secondsPlayed >= 60).length };
      };
      expect(totals.streams).toBe(query === 'range=all' ? plays.length : inScope.length);
      expect(days).toMatchObject(days.map(({ date }: any) => count('date', date)));
      for (const cycle of ['hour', 'weekday']) {
        expect(breakdowns[cycle]).toEqual(breakdowns[cycle].map((_: any, index: number) => count(cycle, index)));
      }
      for (const facet of FACETS) {
        const names = [...new Set(inScope.map((play) => play[facet]))];
        expect(new Set(breakdowns[facet])).toMatchObject(
          new Set(names.map((name) => expect.objectContaining({ name, ...count(facet, name) }))),
        );
      }
    }
  }
});

test('Free gets totals and days for the last 30, and keeps its history for Pro', async () => {
  await addPlays(server.ctx, episode, [daysAgo(0), daysAgo(29), daysAgo(30)]);
  await setPlan(server.ctx, creator.user.id, 'free');
  const { body } = await ask();
  expect(body).toMatchObject({ from: '2026-03-12', to: '2026-04-10', totals: { listens: 2 }, breakdowns: null });
  expect(body.refreshedAt).toMatch(/^2026-04-10T12:0/);
  for (const path of ['/analytics', '/analytics.csv', '/analytics/export']) {
    for (const query of ['range=31d', 'range=all', 'from=2026-03-11&to=2026-03-12', 'range=7d&to=2026-03-01']) {
      expect(await ask(query, path)).toMatchObject(refusal(402, 'plan_analytics_days'));
    }
  }
  const rows = ['2026-04-09,0,all,all,all,all', '2026-04-10,1,all,all,all,all'];
  expect((await ask('range=2d', '/analytics.csv')).body.split('\r\n')).toEqual([HEADER, ...rows, '']);

  await setPlan(server.ctx, creator.user.id, 'pro');
  const { country } = (await ask('range=90d&language=hi')).body.breakdowns;
  expect(country).toEqual([{ name: 'IN', label: 'भारत', streams: 3, listens: 3 }]);
});

test('the CSV streams from a short-lived link, and its text stays text in a spreadsheet', async () => {
  const lateInIndia = { listenedAt: new Date('2026-04-08T23:45:00+05:30') };
  const odd = [{ platform: '=1+1' }, { country: 'NP', platform: 'गाना, "लाइट"' }];
  await addPlays(server.ctx, episode, [lateInIndia, lateInIndia, { secondsPlayed: 59 }, ...odd]);
  const { url, fileName } = (await ask('range=7d&timeZone=Asia/Kolkata', '/analytics/export')).body;
  expect(fileName).toBe('रात की "कहानियाँ" 2026-04-04 to 2026-04-10.csv');

  const { body, headers } = await server.guest.get(url);
  expect(body.split('\r\n')).toEqual([
    HEADER,
    '2026-04-08,2,IN,phone,Android,Spotify',
    "2026-04-10,1,IN,phone,Android,'=1+1",
    '2026-04-10,1,NP,phone,Android,"गाना, ""लाइट"""',
    '',
  ]);
  expect(headers.get('transfer-encoding')).toBe('chunked');
  expect(decodeURIComponent(headers.get('content-disposition')!)).toContain('रात की कहानियाँ 2026-04-04');
  server.clock.advance(11 * MINUTE);
  expect(await server.guest.get(url)).toMatchObject(refusal(401, 'unauthorized'));
});

test('trending follows the last seven days, and a deleted episode leaves the totals as they were', async () => {
  const weekly = () =>
    server.ctx.db.selectFrom('podcasts').select('weeklyListens').where('id', '=', episode.podcastId).execute();
  await addPlays(server.ctx, episode, [daysAgo(1), daysAgo(6), daysAgo(8), { secondsPlayed: 5 }]);
  expect(await weekly()).toEqual([{ weeklyListens: 2 }]);
  server.clock.advance(7 * DAY);
  await server.runJob('tallyPlays');
  expect(await weekly()).toEqual([{ weeklyListens: 0 }]);

  await creator.delete(`/episodes/${episode.id}`);
  expect((await ask()).body).toMatchObject({ totals: { streams: 4, listens: 3 }, breakdowns: { topEpisodes: [] } });
});

test('a range, zone or episode that makes no sense is refused with its cause', async () => {
  for (const query of ['range=0d', 'range=week', 'timeZone=Mars/Olympus', 'from=2026-02-30', 'from=0001-01-01']) {
    expect(await ask(query)).toMatchObject(refusal(400, 'invalid_input'));
  }
  expect(await ask('from=2026-04-05&to=2026-04-04')).toMatchObject(refusal(400, 'range_backwards'));
  const elsewhere = await addPublishedEpisode(server, creator);
  expect(await ask(`episode=${elsewhere.id}`)).toMatchObject(refusal(404, 'not_found'));
});
