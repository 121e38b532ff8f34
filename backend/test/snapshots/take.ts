/** `npm run snapshot`: keeps what this version stores, for `upgrades.test.ts` to open in every later one. */
import { execFileSync } from 'node:child_process';
import { cp, readdir, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { API_BASE } from '@mynah/core/api/common';
import { sum } from '@mynah/core/numbers';
import { expect, test } from 'vitest';
import { version } from '../../../package.json';
import { loadPack } from '../../src/services/library/packs';
import { takeDown } from '../../src/services/social/takedowns';
import { DAY, later } from '../../src/time';
import { ok, type Client } from '../support/client';
import { addCreator, addEverything, TAKE } from '../support/lived-in';
import { clipEntry, writePack } from '../support/packs';
import { addPublishedEpisode } from '../support/publishing';
import { collectRoutes, FIELDS, requestFor } from '../support/route-walk';
import { useServer, type SignedIn } from '../support/server';

/** Their rows last a day at most, and hold nothing that a user made. */
const FLEETING =
  /^(rate_limits|workers|upload_locks|sign_in_\w+|open_plays|announcements|waiting_pushes|transcriptions)$/;

const routes = collectRoutes();
const server = useServer();

const isAddress = (value: unknown) => typeof value === 'string' && value.includes('127.0.0.1');
const withoutAddresses = (_: string, value: unknown) => ([value].flat().some(isAddress) ? undefined : value);

/** What the API says of each thing, but for its addresses, which depend on the port and the hour. */
async function repliesAbout(ids: string[], fields: object, reader: Client) {
  const reads = routes.filter(({ method, url }) => method === 'GET' && url.startsWith(API_BASE));
  const urls = reads.flatMap((route) => ids.map((id) => requestFor(route, { ...fields, id }).url));
  const replies = {};
  for (const path of new Set(urls.map((url) => url.slice(API_BASE.length)))) {
    const { status, body } = await reader.get(path);
    if (status === 200 && typeof body === 'object') replies[path] = JSON.parse(JSON.stringify(body, withoutAddresses));
  }
  return replies;
}

/** What comes from an app store, a sign-in provider or an AI model, and what an operator does. */
async function addFromOutside(creator: SignedIn, { podcast: podcastId, episode: episodeId }: Record<string, string>) {
  const { ctx } = server;
  const userId = creator.user.id;
  const times = { activeUntil: later(ctx.now(), 30 * DAY), checkedAt: ctx.now() };
  await ctx.db
    .insertInto('purchases')
    .values({ store: 'apple', id: '1', userId, state: 'renewing', ...times })
    .execute();
  await ctx.db.insertInto('identities').values({ issuer: 'https://example.org', subject: '1', userId }).execute();
  const notes = { episodeId, task: 'shownotes', stage: 'done', language: 'en', notes: 'A lamp goes out.' } as const;
  await ctx.db.insertInto('aiRuns').values(notes).execute();
  const removed = await addPublishedEpisode(server, creator, { podcastId });
  await takeDown(ctx, { kind: 'episode', subjectId: removed.id });
  const pack = { version: 1, name: 'house', clips: [clipEntry('bell')] };
  await loadPack(ctx, await writePack(server, pack, { 'bell.wav': TAKE }));
}

test(`a snapshot of ${version}`, async () => {
  const owner = await addCreator(server);
  const { creator } = owner;
  const { ids, fields } = await addEverything(server, owner);
  await addFromOutside(creator, ids);
  await server.runJob('tallyPlays');
  await server.runJobs();
  await ok(creator.post(`/episodes/${ids.draft}/merge`));

  const replies = await repliesAbout(Object.values(ids), { ...FIELDS, ...fields, q: 'night' }, creator);
  const facts = { takenAt: server.clock.now(), email: creator.user.email, token: creator.token, ids, replies };
  const dump = execFileSync('pg_dump', ['--inserts', '--no-owner', '--no-privileges', server.env.DATABASE_URL], {
    encoding: 'utf8',
  });
  const tables = [...dump.matchAll(/^CREATE (?:UNLOGGED )?TABLE public\.(\w+)/gm)].map(([, name]) => name);
  const empty = tables.filter((name) => !FLEETING.test(name) && !dump.includes(`INSERT INTO public.${name} `));
  expect(empty, 'Give these tables a row in support/lived-in.ts').toEqual([]);

  const folder = join(import.meta.dirname, version);
  await rm(folder, { recursive: true, force: true });
  await cp(join(server.env.DATA_DIR, 'storage'), join(folder, 'storage'), { recursive: true });
  await writeFile(join(folder, 'facts.json'), JSON.stringify(facts));
  // Without comments, psql's own commands, and settings that an older PostgreSQL lacks.
  await writeFile(join(folder, 'database.sql'), dump.replace(/^(--|\\(un)?restrict |SET \w+_timeout ).*\n+/gm, ''));

  const files = await readdir(folder, { recursive: true });
  expect(sum(await Promise.all(files.map(async (name) => (await stat(join(folder, name))).size)))).toBeLessThan(1e6);
});
