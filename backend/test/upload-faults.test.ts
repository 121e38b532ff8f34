import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { sql } from 'kysely';
import { beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { MINUTE } from '../src/time';
import { createClient, type Client } from './support/client';
import { chunkHeaders, createUpload, offsetOf, sendChunk, toneWav } from './support/media';
import { startServer, type SignedIn, type TestServer } from './support/server';
import { STORES } from './support/stores';

const TAKE = toneWav(3);

describe.each(STORES)('two servers with media in $name', ({ name, environment }) => {
  let first: TestServer, second: TestServer, atFirst: SignedIn, atSecond: Client;

  beforeAll(async () => {
    const store = await environment();
    first = await startServer({ env: { ...store, LOG_LEVEL: 'silent' } });
    const disk = name === 'S3' ? {} : { DATA_DIR: first.env.DATA_DIR };
    second = await startServer({ env: { ...store, ...disk, DATABASE_URL: first.env.DATABASE_URL } });
    atFirst = await first.signIn();
    atSecond = createClient(second.url, atFirst.token);
    return () => Promise.all([first.close(), second.close()]);
  });

  async function begin() {
    const id = randomUUID();
    await createUpload(atFirst, TAKE.length, { id });
    return id;
  }

  const locks = () => first.ctx.db.selectFrom('uploadLocks').select('mediaId').execute();

  /** Announces the whole take to the first server, sends only its start, and keeps the connection open. */
  async function stall(id: string, bytes: number) {
    const headers = { ...atFirst.headers, ...chunkHeaders(0), 'content-length': TAKE.length };
    const reading = new Promise((resolve) => first.app.server.once('request', (sent) => sent.once('resume', resolve)));
    const sending = request(`${first.url}/api/v1/media/${id}`, { method: 'PATCH', headers, agent: false });
    sending.on('error', () => undefined).write(TAKE.subarray(0, bytes));
    onTestFinished(() => void sending.destroy());
    await reading;
    return sending;
  }

  async function expectWholeAtSecond(id: string) {
    await second.runJobs();
    const { body: media } = await atSecond.get(`/media/${id}`);
    expect(media).toMatchObject({ status: 'ready', durationMs: 3000 });
    expect(TAKE.equals((await second.guest.get(media.audioUrl)).body)).toBe(true);
  }

  async function expectResumesAtSecond(id: string, offset: number) {
    expect(await offsetOf(atSecond, id)).toBe(offset);
    expect(await sendChunk(atSecond, id, offset, TAKE.subarray(offset))).toMatchObject({ status: 204 });
    await expectWholeAtSecond(id);
  }

  test('an upload that is cut mid-chunk on one resumes on the other from the last byte', async () => {
    const id = await begin();
    (await stall(id, 10_001)).destroy();

    await expect.poll(locks).toEqual([]);
    await expectResumesAtSecond(id, 10_001);
  });

  test('a stalled connection gives way to a new one', async () => {
    const id = await begin();
    await stall(id, 5000);

    await expectResumesAtSecond(id, 5000);
  });

  test('the lock of a server that died runs out', async () => {
    const id = await begin();
    await sendChunk(atFirst, id, 0, TAKE.subarray(0, 700));
    const left = { mediaId: id, holder: randomUUID(), wanted: false, expiresAt: sql<Date>`now() + interval '0.5 s'` };
    await first.ctx.db.insertInto('uploadLocks').values(left).execute();

    await expectResumesAtSecond(id, 700);
  });

  test('of two senders of the same chunk, one is told that it is behind', async () => {
    const id = await begin();
    const replies = await Promise.all([atFirst, atSecond].map((at) => sendChunk(at, id, 0, TAKE.subarray(0, 9000))));

    expect(replies.map(({ status }) => status).sort()).toEqual([204, 409]);
    await expectResumesAtSecond(id, 9000);
  });

  test('an upload is measured though its server failed after the last byte and the sender never came back', async () => {
    const id = await begin();
    vi.spyOn(first.ctx.integrations.storage, 'keepUpload').mockRejectedValueOnce(new Error('stopped'));
    expect(await sendChunk(atFirst, id, 0, TAKE)).toMatchObject({ status: 500 });

    second.clock.advance(2 * MINUTE);
    await expectWholeAtSecond(id);
  });

  test('more slow uploads than database connections hold up nobody', async () => {
    const count = first.ctx.settings.databaseConnections * 2;
    for (let started = 0; started < count; started++) await stall(await begin(), 10);

    expect(await locks()).toHaveLength(count);
    expect(await sendChunk(atFirst, await begin(), 0, TAKE)).toMatchObject({ status: 204 });
  });
});
