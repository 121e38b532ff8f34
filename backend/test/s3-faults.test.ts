import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { mediaKey } from '../src/services/media/media';
import { createUpload, offsetOf, sendChunk, TUS } from './support/media';
import { startServer, type SignedIn, type TestServer } from './support/server';
import { s3Environment } from './support/stores';

const MB = 1024 * 1024;

describe.runIf(process.env.TEST_S3_URL)('an upload to a failing S3 store', () => {
  let server: TestServer, user: SignedIn, file: Buffer, id: string, failing: RegExp | undefined;

  beforeAll(async () => {
    const store = await s3Environment();
    const relay = createServer((asked, answer) => {
      const { method, url, headers } = asked;
      if (failing?.test(`${method} ${url}`)) return void asked.resume().on('end', () => answer.writeHead(500).end());
      const onward = request(store.S3_ENDPOINT + url, { method, headers });
      asked.pipe(onward).on('response', (reply) => reply.pipe(answer.writeHead(reply.statusCode!, reply.headers)));
    }).listen(0, '127.0.0.1');
    await once(relay, 'listening');
    const S3_ENDPOINT = `http://127.0.0.1:${(relay.address() as AddressInfo).port}`;
    server = await startServer({ env: { ...store, S3_ENDPOINT, LOG_LEVEL: 'silent' } });
    user = await server.signIn();
    file = randomBytes(20 * MB);
    return () => server.close().finally(() => relay.close().closeAllConnections());
  });

  beforeEach(async () => void (await createUpload(user, file.length, { id: (id = randomUUID()), kind: 'part' })));

  async function whileFailing(requests: RegExp, call: () => Promise<{ status: number }>) {
    failing = requests;
    const { status } = await call().finally(() => (failing = undefined));
    expect(status).toBeGreaterThanOrEqual(500);
  }

  async function expectResumesFrom(offset: number) {
    expect(await offsetOf(user, id)).toBe(offset);
    if (offset < file.length) await sendChunk(user, id, offset, file.subarray(offset));
    expect((await user.get(`/media/${id}`)).body.status).toBe('ready');
    expect(file.equals(await buffer(await server.ctx.integrations.storage.read(mediaKey(id))))).toBe(true);
  }

  test('has no hole where a part in the middle was refused', async () => {
    await whileFailing(/partNumber=2/, () => sendChunk(user, id, 0, file.subarray(0, 17 * MB)));
    await expectResumesFrom(8 * MB);
  });

  test('keeps the bytes that were acknowledged when the next chunk fails', async () => {
    await sendChunk(user, id, 0, file.subarray(0, MB));
    await whileFailing(/^PUT /, () => sendChunk(user, id, MB, file.subarray(MB, 2 * MB)));
    await expectResumesFrom(MB);
  });

  test('counts those bytes once when they have gone into a part and could not be deleted', async () => {
    await sendChunk(user, id, 0, file.subarray(0, MB));
    await whileFailing(/^DELETE /, () => sendChunk(user, id, MB, file.subarray(MB, 6 * MB)));
    await expectResumesFrom(6 * MB);
  });

  test('is joined later if joining its parts failed', async () => {
    await whileFailing(/^POST .*uploadId/, () => sendChunk(user, id, 0, file));
    await expectResumesFrom(file.length);
  });

  test('is not called lost while the store is down', async () => {
    await sendChunk(user, id, 0, file.subarray(0, MB));
    await whileFailing(/./, () => user.call('HEAD', `/media/${id}`, undefined, TUS));
    await expectResumesFrom(MB);
  });
});
