import { readdir, rm, truncate, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeAll, expect, test, vi } from 'vitest';
import { PcmCache, type Original } from '../../src/audio/pcm-cache';
import { speech, writeAudio } from '../support/signals';
import { originalAt, useWorkbench } from './workbench';

const { newPath } = useWorkbench();
const DECODED_BYTES = 180_000;
let path: string;

beforeAll(async () => void (path = await writeAudio(newPath('m4a'), speech(1), ['-ar', '48000'])));

function cacheFor(files: number) {
  const folder = newPath('cache');
  const holds = async ({ id }: Original) => (await readdir(folder)).some((name) => name.startsWith(id));
  return { folder, holds, cache: new PcmCache(folder, files * DECODED_BYTES) };
}

const bytesOf = (cache: PcmCache, original: Original) =>
  cache.use(original, async (pcm) =>
    Buffer.from((await pcm.read(0, pcm.length, new Float32Array(2 * pcm.length))).buffer),
  );

test('jobs that want a file at once share one decode, and a miss gives the same samples', async () => {
  const { cache, folder } = cacheFor(9);
  const original = originalAt(path);
  const decodes = vi.spyOn(original, 'withFile');
  const [first] = await Promise.all([bytesOf(cache, original), bytesOf(cache, original), bytesOf(cache, original)]);
  expect(decodes).toHaveBeenCalledTimes(1);

  await rm(folder, { recursive: true });
  expect(first.equals(await bytesOf(cache, original))).toBe(true);

  await truncate(join(folder, (await readdir(folder))[0]), 5000);
  expect(first.equals(await bytesOf(cache, original))).toBe(true);
  expect(decodes).toHaveBeenCalledTimes(3);
});

test('the least recently used file goes first, but never one in use', async () => {
  const { cache, holds } = cacheFor(2);
  const [leased, idle, recent] = [originalAt(path), originalAt(path), originalAt(path)];
  const { release } = await cache.lease(leased);
  await cache.measure(idle);
  await cache.measure(recent);
  expect(await Promise.all([leased, idle, recent].map(holds))).toEqual([true, false, true]);

  await release();
  await cache.measure(idle);
  expect(await Promise.all([leased, idle, recent].map(holds))).toEqual([false, true, true]);
});

test('a cache with no room still serves, and keeps nothing', async () => {
  const { cache, folder } = cacheFor(0);
  expect((await bytesOf(cache, originalAt(path))).some(Boolean)).toBe(true);
  expect(await readdir(folder)).toEqual([]);
});

test('neither an aborted decode nor a killed one leaves anything for long', async () => {
  const { cache, folder } = cacheFor(9);
  const aborted = () => expect(cache.measure(originalAt(path), AbortSignal.timeout(1))).rejects.toThrow(/abort/);
  await aborted();
  await writeFile(join(folder, 'killed.part'), 'samples');
  await utimes(join(folder, 'killed.part'), 0, 0);
  await aborted();
  expect(await readdir(folder)).toEqual([]);
});
