import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';
import { Upload } from '@tus/server';
import { beforeAll, describe, expect, test } from 'vitest';
import { readSettings } from '../src/config/settings';
import { createStorage } from '../src/integrations/storage/create-storage';
import { isLostUpload, type Storage } from '../src/integrations/storage/storage';
import { TEST_ENVIRONMENT } from './support/environment';
import { isStored, STORES } from './support/stores';

const MB = 1024 * 1024;
const LARGE = randomBytes(11 * MB);
const newKey = () => `media/${randomUUID()}`;

describe.each(STORES)('storage in $name', ({ environment }) => {
  let storage: Storage;
  beforeAll(async () => {
    const DATA_DIR = await mkdtemp(join(tmpdir(), 'mynah-test-'));
    storage = createStorage(readSettings({ ...TEST_ENVIRONMENT, DATA_DIR, ...(await environment()) }));
    return () => rm(DATA_DIR, { recursive: true });
  });

  test('gives back what was put, whole, in ranges and as a file', async () => {
    const key = newKey();
    await storage.put(key, Readable.from(LARGE));

    expect(LARGE.equals(await buffer(await storage.read(key)))).toBe(true);
    expect(LARGE.equals(await storage.withFile(key, (path) => readFile(path)))).toBe(true);
    expect(await buffer(await storage.read(key, { start: 0, end: 0 }))).toEqual(LARGE.subarray(0, 1));
    const acrossParts = { start: 5 * MB - 5, end: 5 * MB + 4 };
    expect(await buffer(await storage.read(key, acrossParts))).toEqual(LARGE.subarray(5 * MB - 5, 5 * MB + 5));
  });

  test('shows the earlier object during a put, and keeps it if the put fails', async () => {
    const key = newKey();
    await storage.put(key, Buffer.from('earlier'));
    let meanwhile;
    async function* breaking() {
      yield LARGE;
      meanwhile = await text(await storage.read(key));
      throw new Error('cut off');
    }

    await expect(storage.put(key, Readable.from(breaking()))).rejects.toThrow('cut off');
    expect([meanwhile, await text(await storage.read(key))]).toEqual(['earlier', 'earlier']);
  });

  test('has nothing of a removed object, and lets it be removed again', async () => {
    const key = newKey();
    await storage.put(key, Buffer.from('gone soon'));
    await storage.remove(key);
    await storage.remove(key);

    expect(await isStored(storage, key)).toBe(false);
    await expect(storage.read(key)).rejects.toThrow();
  });

  test('makes an object of an upload that came in uneven chunks', async () => {
    const id = newKey();
    await storage.uploads().create(new Upload({ id, size: LARGE.length, offset: 0 }));
    for (const end of [100, 9 * MB, LARGE.length]) {
      const { offset } = await storage.uploads().getUpload(id);
      expect(await storage.uploads().write(Readable.from(LARGE.subarray(offset, end)), id, offset)).toBe(end);
    }
    await storage.keepUpload(id);
    await storage.keepUpload(id);

    expect(LARGE.equals(await buffer(await storage.read(id)))).toBe(true);
  });

  test.each([4, 10])('removes every trace of an upload that has %i of its 10 bytes', async (sent) => {
    const id = newKey();
    await storage.uploads().create(new Upload({ id, size: 10, offset: 0 }));
    await storage.uploads().write(Readable.from(LARGE.subarray(0, sent)), id, 0);
    await storage.remove(id);

    await expect(storage.uploads().getUpload(id)).rejects.toSatisfy(isLostUpload);
    expect(await isStored(storage, id)).toBe(false);
  });
});

test('half of the S3 settings is an error, not a quiet fall back to the folder', () => {
  const settings = readSettings({ ...TEST_ENVIRONMENT, S3_BUCKET: 'mynah' });
  expect(() => createStorage(settings)).toThrow('S3_ACCESS_KEY_ID');
});
