/** Opens what each release stored. A failure is mended in the product, and never by taking a released snapshot again. */
import { readdirSync, readFileSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { SAMPLE_RATE } from '@mynah/core/audio/loudness';
import { createDatabase, query } from '@mynah/dev/database';
import { parseFeed } from 'podcast-partytime';
import { beforeAll, describe, expect, inject, test } from 'vitest';
import { migrate } from '../src/db/migrate';
import { DAY } from '../src/time';
import { createClient, ok, type Client } from './support/client';
import { decodeAddress, toneDb } from './support/listening';
import { TAKE } from './support/lived-in';
import { offsetOf, sendChunk } from './support/media';
import { mergeOf } from './support/merges';
import { startServer, type TestServer } from './support/server';

const SNAPSHOTS = join(import.meta.dirname, 'snapshots');

describe.each(readdirSync(SNAPSHOTS).filter((name) => /^\d/.test(name)))('what version %s stored', (version) => {
  const read = (name: string) => readFileSync(join(SNAPSHOTS, version, name), 'utf8');
  const { takenAt, email, token, ids, replies } = JSON.parse(read('facts.json'));
  let server: TestServer, creator: Client;

  beforeAll(async () => {
    const DATABASE_URL = await createDatabase(`${inject('templateDatabase')}_${version}`);
    await query(DATABASE_URL, read('database.sql'));
    server = await startServer({ env: { DATABASE_URL } });
    server.clock.set(takenAt);
    await cp(join(SNAPSHOTS, version, 'storage'), join(server.env.DATA_DIR, 'storage'), { recursive: true });
    await migrate(server.ctx);
    creator = createClient(server.url, token);
    return server.close;
  });

  test('reads as it did, in the session that was open then', async () => {
    for (const [path, body] of Object.entries<any>(replies)) {
      expect((await creator.get(path)).body, path).toMatchObject(body);
    }
  });

  test('lets its creator sign in again', async () => {
    await ok(server.guest.post('/auth/code', { email }));
    const { user } = await ok(server.guest.post('/auth/signin', { email, code: server.inbox.latestTo(email)!.code }));
    expect(user).toEqual(await ok(creator.get('/me')));
  });

  test.each(['podcast', 'members'])('serves the feed, cover and audio of its %s', async (show) => {
    const { rssUrl } = await ok(creator.get(`/podcasts/${ids[show]}`));
    const { items, itunesImage } = parseFeed(await ok(server.guest.get(rssUrl)))!;
    expect(items).toHaveLength(1);
    expect((await server.guest.get(itunesImage!)).headers.get('content-type')).toBe('image/jpeg');
    expect((await decodeAddress(items[0].enclosure.url))[0].length / SAMPLE_RATE).toBeCloseTo(2, 1);
  });

  test('finishes the merge and the upload that were under way, and publishes what was scheduled', async () => {
    const offset = await offsetOf(creator, ids.upload);
    await ok(sendChunk(creator, ids.upload, offset, TAKE.subarray(offset)));
    server.clock.advance(DAY);
    await server.runJobs();

    expect(await ok(creator.get(`/media/${ids.upload}`))).toMatchObject({ status: 'ready', durationMs: 3000 });
    const [heard] = await decodeAddress((await mergeOf(creator, ids.draft)).url);
    expect(heard.length / SAMPLE_RATE).toBeCloseTo(2.5, 1);
    expect(toneDb(heard, 440)).toBeGreaterThan(-25);
    expect((await ok(server.guest.get(`/episodes/${ids.scheduled}`))).status).toBe('published');
  });
});
