import { readdir, utimes } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { DAY, earlier, MINUTE } from '@mynah/backend/time';
import { expect, test } from 'vitest';
import { chunkHeaders } from '../../backend/test/support/media';
import { mergeOf } from '../../backend/test/support/merges';
import { STORES } from '../../backend/test/support/stores';
import {
  addDraft,
  addTake,
  beginUpload,
  enclosuresOf,
  expectResumes,
  expectTone,
  merge,
  merged,
  schedule,
  skipToSchedule,
  startLongMerge,
  takeOf,
} from './support/creator';
import { largestFileIn, liveProcesses } from './support/faults';
import { testSite } from './support/site';

test.each(STORES)('an upload to $name resumes after its server is killed in mid-chunk', async ({ environment }) => {
  const site = await testSite(await environment());
  const server = await site.startMachine();
  const creator = await site.signIn();
  const [take, acknowledged, sent] = [takeOf(60), 500_000, 1_200_000];
  const id = await beginUpload(creator, take, acknowledged);

  const headers = { ...creator.headers, ...chunkHeaders(acknowledged), 'content-length': take.length - acknowledged };
  const sending = request(`${site.url}/api/v1/media/${id}`, { method: 'PATCH', headers });
  sending.on('error', () => undefined).write(take.subarray(acknowledged, sent));
  await expect.poll(() => largestFileIn(server.env.DATA_DIR)).toBe(sent);
  await server.stop('SIGKILL');

  await site.startMachine(undefined, server.env);
  expect((await creator.get(`/media/${id}`)).body).toMatchObject({ status: 'uploading', audioUrl: null });
  await expectResumes(creator, id, take, acknowledged);
});

test('a merge whose worker is killed runs again within a minute, and nothing of the first run stays', async () => {
  const site = await testSite();
  const worker = await site.startApart();
  const creator = await site.signIn();
  const { id, seconds } = await startLongMerge(creator);
  const encoders = (await liveProcesses()).filter(({ parent }) => parent === worker.pid).map(({ pid }) => pid);
  await worker.stop('SIGKILL');

  expect(encoders).not.toEqual([]);
  await expect.poll(async () => (await liveProcesses()).filter(({ pid }) => encoders.includes(pid))).toEqual([]);
  expect(await mergeOf(creator, id)).toMatchObject({ status: 'running', url: null });
  expect((await creator.post(`/episodes/${id}/publish`)).status).toBe(409);

  const scratch = join(worker.env.DATA_DIR, 'scratch');
  const [halfWritten] = await readdir(scratch);
  await utimes(join(scratch, halfWritten), new Date(), earlier(new Date(), 2 * DAY));
  await site.startMachine('worker', worker.env);
  await expect.poll(() => site.query('select from merge_runs where starts = 1'), { timeout: MINUTE }).toEqual([]);
  await expectTone((await merged(creator, id)).url, seconds);
  expect(await readdir(scratch)).toEqual([]);
});

test('an episode whose worker is killed while publishing it goes out once', async () => {
  const site = await testSite();
  const worker = await site.startApart();
  const creator = await site.signIn();
  const { id, podcastId } = await addDraft(creator, await addTake(creator, 3));
  await merge(creator, id);
  await schedule(creator, id);

  // Publishing writes the episode and then its podcast, so this lock holds the worker between the two.
  const holder = await site.pool.connect();
  await holder.query('begin; select from podcasts for no key update');
  const publications = await skipToSchedule(site);
  const held = `
    select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock' and query like 'update "episodes"%'`;
  try {
    await expect.poll(() => site.query(held)).not.toEqual([]);
    await worker.stop('SIGKILL');
  } finally {
    holder.release(true);
  }
  expect(await enclosuresOf(creator, podcastId)).toEqual([]);

  await site.startMachine('worker', worker.env);
  await expect.poll(site.dueJobs).toEqual([]);
  expect(await publications()).toEqual([id]);
  const enclosures = await enclosuresOf(creator, podcastId);
  expect(enclosures).toHaveLength(1);
  await expectTone(enclosures[0], 3);
});
