/** A creator's steps against a server whose workers run by themselves. */
import { randomUUID } from 'node:crypto';
import { DAY, later } from '@mynah/backend/time';
import { SAMPLE_RATE } from '@mynah/core/audio/loudness';
import { expect } from 'vitest';
import { ok, type Client } from '../../../backend/test/support/client';
import { between, decodeAddress, toneDb } from '../../../backend/test/support/listening';
import {
  arrange,
  createUpload,
  offsetOf,
  segmentOf,
  sendChunk,
  toneWav,
  upload,
} from '../../../backend/test/support/media';
import { mergeOf } from '../../../backend/test/support/merges';
import { addEpisode } from '../../../backend/test/support/shows';
import type { TestSite } from './site';

const TONE_HZ = 440;

export const takeOf = (seconds: number) => toneWav(seconds, TONE_HZ);

async function measured(user: Client, id: string) {
  await expect.poll(async () => (await user.get(`/media/${id}`)).body.status).toBe('ready');
  return ok(user.get(`/media/${id}`));
}

export const addTake = async (user: Client, seconds: number) => measured(user, await upload(user, takeOf(seconds)));

/** Sends the start of a file, which the server acknowledges. Returns the upload's id. */
export async function beginUpload(user: Client, file: Buffer, bytes: number) {
  const id = randomUUID();
  await ok(createUpload(user, file.length, { id }));
  await ok(sendChunk(user, id, 0, file.subarray(0, bytes)));
  return id;
}

/** Resumes an upload, and expects no acknowledged byte to be asked for again, and the file to come back as it was. */
export async function expectResumes(user: Client, id: string, file: Buffer, acknowledged: number) {
  const offset = await offsetOf(user, id);
  expect(offset).toBeGreaterThanOrEqual(acknowledged);
  await ok(sendChunk(user, id, offset, file.subarray(offset)));
  const { audioUrl } = await measured(user, id);
  expect(file.equals(await ok(user.get(audioUrl)))).toBe(true);
}

/** A draft in a new podcast that plays a take so many times. */
export async function addDraft(user: Client, take: any, times = 1) {
  const episode = await addEpisode(user);
  const segments = Array.from({ length: times }, (_, order) => segmentOf(take, { order }));
  await ok(arrange(user, episode.id, segments));
  return episode;
}

export async function merged(user: Client, id: string) {
  await expect.poll(async () => (await mergeOf(user, id))?.status).toBe('done');
  return mergeOf(user, id);
}

export async function merge(user: Client, id: string) {
  await ok(user.post(`/episodes/${id}/merge`));
  return merged(user, id);
}

export async function expectTone(url: string, seconds: number) {
  const [heard] = await decodeAddress(url, 1);
  expect(heard.length / SAMPLE_RATE).toBeCloseTo(seconds, 1);
  expect(toneDb(between(heard, seconds - 1.5, seconds - 0.5), TONE_HZ)).toBeGreaterThan(-25);
}

/** The address of each enclosure in a podcast's feed. */
export async function enclosuresOf(user: Client, podcastId: string) {
  const feed = await ok(user.get((await ok(user.get(`/podcasts/${podcastId}`))).rssUrl));
  return [...feed.matchAll(/<enclosure[^>]* url="(.*?)"/g)].map(([, url]) => url);
}

export const schedule = (user: Client, id: string) =>
  ok(user.post(`/episodes/${id}/schedule`, { scheduledAt: later(new Date(), DAY) }));

/** Makes every scheduled episode due now. Returns a reader of the ids that are published from here on, one for each time. */
export async function skipToSchedule({ query }: TestSite) {
  await query(`
    create table seen_publications (id uuid);
    create function see_publication() returns trigger language plpgsql as
      'begin insert into seen_publications values (new.id); return null; end';
    create trigger see_publication after update of status on episodes
      for each row when (new.status = 'published') execute function see_publication();
    update episodes set scheduled_at = now() where status = 'scheduled';
    select graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
      from graphile_worker.jobs where task_identifier = 'publishDueEpisodes'`);
  return async () => (await query('select id from seen_publications order by id')).map(({ id }) => id);
}

/** Starts a merge that is long enough to interrupt, and returns once it is encoding. */
export async function startLongMerge(user: Client) {
  const { id } = await addDraft(user, await addTake(user, 60), 8);
  await ok(user.post(`/episodes/${id}/merge`));
  await expect.poll(async () => (await mergeOf(user, id)).progress, { interval: 30 }).toBeGreaterThan(0);
  return { id, seconds: 480 };
}
