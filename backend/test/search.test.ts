import { sql } from 'kysely';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { reindexSearch } from '../src/admin/reindex-search';
import { migrate } from '../src/db/migrate';
import { DAY, later } from '../src/time';
import { refusal } from './support/client';
import { addMergedEpisode, addPublishedEpisode, signInPro } from './support/publishing';
import { useServer, type SignedIn } from './support/server';
import { addPodcast, setWeeklyListens } from './support/shows';

const server = useServer();
let creator: SignedIn;

beforeAll(async () => void (creator = await signInPro(server)));
beforeEach(async () => void (await server.ctx.db.deleteFrom('podcasts').execute()));

const search = (q: string, more = {}) => creator.get(`/search?${new URLSearchParams({ q, ...more })}`);
const titles = async (q: string, more = {}) => (await search(q, more)).body.items.map(({ title }: any) => title);
const addShow = (title: string, more = {}) => addPodcast(creator, { title, ...more });
const publish = (show: any, title: string, more = {}) =>
  addPublishedEpisode(server, creator, { podcastId: show.id, title, ...more });

describe('what reads the same finds each other', () => {
  test.each([
    ['an anusvara and its nasal', 'हिंदी', 'हिन्दी'],
    ['an anusvara before a labial', 'संबंध', 'सम्बन्ध'],
    ['the usual nasal before a retroflex', 'इंडिया', 'इन्डिया'],
    ['a candrabindu on a vowel', 'चाँद', 'चांद'],
    ['a Gujarati anusvara', 'હિંદી', 'હિન્દી'],
    ['a Kannada anusvara', 'ಚಂದ್ರ', 'ಚನ್ದ್ರ'],
    ['a Bengali anusvara', 'সংগীত', 'সঙ্গীত'],
    ['Devanagari digits', '२०२४', '2024'],
    ['Bengali and Tamil digits', '২০২৪', '௨௦௨௪'],
    ['Urdu digits', '۲۰۲۴', '2024'],
    ['a composed nukta', '\u095Bिंदगी', 'जिंदगी'],
    ['a separate nukta', 'फ\u093Cिल्म', 'फिल्म'],
    ['a Bengali nukta', 'বা\u09DCি', 'বাডি'],
    ['a Gurmukhi nukta', '\u0A36ਹਿਰ', 'ਸਹਿਰ'],
    ['an Odia nukta', 'ଓ\u0B5Cିଆ', 'ଓଡିଆ'],
    ['a two-part Tamil vowel', 'க\u0BCAடி', 'க\u0BC6\u0BBEடி'],
    ['a two-part Bengali vowel', 'ব\u09CBন', 'ব\u09C7\u09BEন'],
    ['a joiner', 'लक्\u200Dष्मी', 'लक्ष्मी'],
    ['a non-joiner', 'పాడ్\u200Cకాస్ట్', 'పాడ్కాస్ట్'],
    ['a Malayalam chillu', 'അവൻ', 'അവന്\u200D'],
    ['a Bengali khanda ta', 'উৎসব', 'উত্\u200Dসব'],
    ['a vowel typed in two strokes', 'अ\u093Eज', 'आज'],
    ['Urdu from an Arabic keyboard', '\u0643\u0647ان\u064A', 'کہانی'],
    ['accents and capitals', 'CAFÉ', 'cafe'],
    ['apostrophes', 'Ajji’s', 'ajjis'],
    ['a hyphen', 'Lo-fi', 'lofi'],
    ['a hyphen before a number', 'COVID‑19', 'covid19'],
    ['dotted initials', 'U.P.S.C.', 'upsc'],
    ['dotted initials in Hindi', 'यू.पी.एस.सी.', 'यूपीएससी'],
  ])('%s', async (_, one, other) => {
    await addShow(`${one} one`);
    await addShow(`${other} two`);
    for (const word of [one, other]) expect(await titles(word)).toHaveLength(2);
  });
});

test.each([
  ['दिल', 'दाल'],
  ['कल', 'काल'],
  ['हँस', 'हंस'],
  ['चिंता', 'चिता'],
  ['कर्म', 'क्रम'],
  ['பல்', 'பால்'],
  ['কাল', 'কুল'],
  ['కల', 'కాల'],
  ['ಕಲಿ', 'ಕಾಲು'],
  ['മല', 'മാല'],
  ['ਦਿਲ', 'ਦਾਲ'],
  ['દિલ', 'દાલ'],
  ['ଫଳ', 'ଫୁଲ'],
  ['3.5', '35'],
])('%s and %s do not find each other', async (...words) => {
  for (const word of words) await addShow(word);
  for (const word of words) expect(await titles(word)).toEqual([word]);
});

test.each([
  ['गली क्रिकेट', 'क्रिकेट'],
  ['हिन्दी कहानी', 'हिंदी कहानी'],
  ['हिंदी कहानी', 'हिन्दी कहानी'],
  ['திண்ணைக் கதைகள்', 'திண்ணை கதைகள்'],
  ['Grandma’s Small Wonders', 'grandma wonder'],
  ['東京の夜の物語', '物語'],
  ['UPSC Daily', 'u.p.s.c. da'],
  ['Lo-fi Hour', 'lo fi'],
  ['Hip Hop', 'hip-hop'],
])('%s is found at every keystroke of %s', async (title, typed) => {
  await addShow(title);
  for (let end = 1; end <= typed.length; end++) expect(await titles(typed.slice(0, end))).toEqual([title]);
});

test('operators and punctuation are only text', async () => {
  await addShow('Rock & Roll™');
  await addShow('Rock Pools');
  const typed = ['rock | roll', 'rock !roll', 'rock -roll', '"roll rock', "('rock':* <-> roll", 'rock\\\0roll%_'];
  for (const q of typed) expect(await titles(q)).toEqual(['Rock & Roll™']);
  for (const q of ['', ' ', '%', ':*', "'", '\u093F', '🎧', 'pools or roll']) {
    expect((await search(q)).body).toEqual({ items: [], nextPage: null });
  }
  expect(await search('a'.repeat(201))).toMatchObject(refusal(400, 'invalid_input'));
});

test('the longest texts are indexed', async () => {
  const show = await addShow('ﷺ'.repeat(120), { description: 'क'.repeat(4000) });
  await publish(show, 'Endless', { showNotes: Array.from({ length: 3000 }, (_, index) => `w${index}`).join(' ') });
  expect(await titles('w400')).toEqual(['Endless']);
  expect(await titles('क'.repeat(200))).toEqual([show.title]);
});

test('a whole title comes first, then words of a title, then descriptions; the more heard wins a tie', async () => {
  const weather = await addShow('Weather', { description: 'Mostly rain.' });
  await setWeeklyListens(server, weather.id, 900);
  await addShow('Rainbow Hour');
  await addShow('After the Rain');
  await setWeeklyListens(server, (await addShow('Rain or Shine')).id, 50);
  await addShow('Rain');
  await publish(weather, 'Why rain smells');
  await publish(weather, 'Clouds', { showNotes: 'And then rain.' });

  const [inTitles, inTexts] = [
    ['Rain', 'Rain or Shine', 'After the Rain', 'Why rain smells', 'Rainbow Hour'],
    ['Weather', 'Clouds'],
  ];
  expect(await titles('rain')).toEqual([...inTitles, ...inTexts]);
  expect(await titles('rain', { type: 'episode' })).toEqual(['Why rain smells', 'Clouds']);
});

test('an episode is found with its show’s name but not by it, and edits count at once', async () => {
  const show = await addShow('Night Tales');
  const episode = await publish(show, 'The lighthouse');
  const hit = { type: 'episode', id: episode.id, showTitle: 'Night Tales', audioUrl: episode.audioUrl };
  expect((await search('night lighthouse')).body.items).toMatchObject([hit]);
  expect((await search('night tales')).body.items).toMatchObject([{ type: 'show', id: show.id }]);

  await creator.patch(`/podcasts/${show.id}`, { title: 'Dusk Tales' });
  expect(await titles('night lighthouse')).toEqual([]);
  expect(await titles('dusk lighthouse')).toEqual(['The lighthouse']);
  await creator.patch(`/episodes/${episode.id}`, { title: 'The foghorn' });
  await creator.patch('/me', { displayName: 'मीरा जोशी' });
  expect(await titles('lighthouse')).toEqual([]);
  expect(await titles('foghorn')).toEqual(['The foghorn']);
  expect(await titles('मीरा')).toEqual(['Dusk Tales']);
});

test('nothing private, deleted or unpublished is found, even by its owner', async () => {
  const show = await addShow('Hushed show', { visibility: 'private' });
  const episode = await publish(show, 'Hushed episode');
  const planned = await addMergedEpisode(server, creator, { podcastId: show.id, title: 'Hushed plan' });
  await creator.post(`/episodes/${planned.id}/schedule`, { scheduledAt: later(server.clock.now(), DAY) });
  expect(await titles('hushed')).toEqual([]);

  await creator.patch(`/podcasts/${show.id}`, { visibility: 'public' });
  expect(await titles('hushed')).toEqual(['Hushed show', 'Hushed episode']);
  await creator.delete(`/episodes/${episode.id}`);
  server.clock.advance(DAY);
  await server.runJobs();
  expect(await titles('hushed')).toEqual(['Hushed show', 'Hushed plan']);

  await creator.patch(`/podcasts/${show.id}`, { visibility: 'private' });
  expect(await titles('hushed')).toEqual([]);
  await creator.patch(`/podcasts/${show.id}`, { visibility: 'public' });
  await creator.delete(`/podcasts/${show.id}`, { title: show.title });
  expect(await titles('hushed')).toEqual([]);
  expect(await server.ctx.db.selectFrom('episodeEntries').selectAll().where('listed', '=', true).execute()).toEqual([]);
});

test('pages hold 20 and miss nothing, also of shows that a thousand others outrank', async () => {
  await sql`
    with popular as (
      insert into podcasts (owner_id, title, category, language)
      select ${creator.user.id}, 'Other', 'News', 'en' from generate_series(1, 1000) returning id)
    insert into show_entries select id, 10, true, 'other', 'other', 'other' from popular`.execute(server.ctx.db);
  const all: string[] = [];
  for (let index = 0; index < 45; index++) {
    const show = await addShow(index < 25 ? `Monsoon ${index}` : `Diary ${index}`, { description: 'The monsoon.' });
    await setWeeklyListens(server, show.id, index % 9 ? 0 : 20);
    all.push(show.title);
  }
  const pages = await Promise.all(['1', '2', '3'].map(async (page) => (await search('mons', { page })).body));
  expect(pages.map(({ items, nextPage }) => `${items.length} ${nextPage}`)).toEqual(['20 2', '20 3', '5 null']);
  const found = pages.flatMap(({ items }) => items.map(({ title }: any) => title));
  expect(found.slice(0, 25).sort()).toEqual(all.slice(0, 25).sort());
  expect(found.sort()).toEqual(all.sort());
});

test('an upgrade writes entries again that know a compound only by its parts', async () => {
  await publish(await addShow('Lo-fi'), 'U.P.S.C.');
  await sql`
    update show_entries set title = 'lo:1A fi:2A', words = 'lo:1A fi:2A';
    update episode_entries set title = ts_delete(title, 'upsc'), words = ts_delete(words, 'upsc');
    delete from kysely_migration where name = '121-compound-words'`.execute(server.ctx.db);
  await migrate(server.ctx);
  expect(await titles('lo-fi')).toEqual(['Lo-fi']);
  await server.runJobs();
  expect([await titles('lofi'), await titles('upsc')]).toEqual([['Lo-fi'], ['U.P.S.C.']]);
});

test('the operator can have every entry written again', async () => {
  await publish(await addShow('Salt Roads'), 'Salt and pepper');
  await sql`truncate show_entries, episode_entries`.execute(server.ctx.db);
  expect(await reindexSearch.run(server.ctx)).toBe('Shows indexed: 1.');
  expect(await titles('salt')).toEqual(['Salt Roads', 'Salt and pepper']);
});
