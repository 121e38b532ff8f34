import { readFile } from 'node:fs/promises';
import { beforeAll, expect, test, vi } from 'vitest';
import { withScratchFile } from '../src/scratch';
import { between, decodeAddress, rmsDb } from './support/listening';
import { addMedia, arrange, segmentOf, upload } from './support/media';
import { mergeEpisode } from './support/merges';
import { useServer, type SignedIn } from './support/server';
import { addEpisode } from './support/shows';
import { mixed, noise, speech, writeAudio } from './support/signals';

const server = useServer();
const noisy = mixed(noise(3, 0.01), speech(2));
let creator: SignedIn;
let file: Buffer;

beforeAll(async () => {
  creator = await server.signIn();
  file = await withScratchFile(async (path) => readFile(await writeAudio(path, noisy, ['-f', 'wav'])));
});

const clean = (id: string, user = creator) => user.post(`/media/${id}/cleaned`);

async function noiseRemovedDb(url: string) {
  const clearance = (samples: Float32Array) => rmsDb(between(samples, 0, 2)) - rmsDb(between(samples, 2.2, 2.9));
  return clearance((await decodeAddress(url))[0]) - clearance(noisy);
}

test('a take gets one cleaned copy, however often it is asked for', async () => {
  const take = await addMedia(server, creator, file);
  const [first, second] = await Promise.all([clean(take.id), clean(take.id)]);
  const { id } = first.body;
  expect(second).toMatchObject({ status: 202, body: { id, status: 'processing' } });
  await server.runJobs();

  const ready = await clean(take.id);
  expect(ready).toMatchObject({ status: 200, body: { id, status: 'ready', durationMs: take.durationMs } });
  expect(await noiseRemovedDb(ready.body.previewUrl)).toBeGreaterThan(10);
  expect((await creator.get(`/media/${take.id}`)).body.source.cleanedId).toBe(id);
  expect(await clean(id)).toMatchObject({ status: 400, body: { error: { code: 'not_a_take' } } });
});

test('a merge makes the copy that it lacks', async () => {
  const { id } = await addEpisode(creator);
  await arrange(creator, id, [segmentOf(await addMedia(server, creator, file), { reduceNoise: true })]);
  expect(await noiseRemovedDb((await mergeEpisode(server, creator, id)).url)).toBeGreaterThan(10);
});

test('a failure is told, and asking again starts over', async () => {
  const take = await addMedia(server, creator, file);
  const { id } = (await clean(take.id)).body;
  vi.spyOn(server.ctx.integrations.pcm, 'lease').mockRejectedValueOnce(new Error('The disk is full.'));
  await expect(server.runJob('cleanTake', take)).rejects.toThrow('disk');
  expect((await creator.get(`/media/${id}`)).body).toMatchObject({ status: 'rejected', reasonCode: 'cleaning_failed' });

  expect(await clean(take.id)).toMatchObject({ status: 202, body: { id, status: 'processing' } });
  await server.runJobs();
  expect((await creator.get(`/media/${id}`)).body).toMatchObject({ status: 'ready', reason: null });
});

test("an unmeasured upload and someone else's take are refused", async () => {
  const id = await upload(creator, file);
  expect(await clean(id)).toMatchObject({ status: 400 });
  expect(await clean(id, await server.signIn())).toMatchObject({ status: 404 });
});
