import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { refusal, ok } from '../../backend/test/support/client';
import { lineTo } from '../../backend/test/support/line';
import { sendChunk } from '../../backend/test/support/media';
import { mergeOf } from '../../backend/test/support/merges';
import { addPodcast } from '../../backend/test/support/shows';
import { s3Environment, STORES } from '../../backend/test/support/stores';
import {
  addDraft,
  addTake,
  beginUpload,
  expectResumes,
  expectTone,
  merge,
  merged,
  startLongMerge,
  takeOf,
} from './support/creator';
import { limitFileSize, startPostgres } from './support/faults';
import { testSite, type TestSite } from './support/site';

const TAKE = takeOf(60);
const ACKNOWLEDGED = 300_000;

const expectJobFails = ({ dueJobs }: TestSite, name: string) =>
  expect.poll(dueJobs).toContainEqual({ task_identifier: name, last_error: expect.any(String) });

test.each([
  ['is restarted', 'fast'],
  ['crashes', 'immediate'],
])('an upload and a merge go on when PostgreSQL %s', async (_, mode) => {
  const postgres = await startPostgres();
  const site = await testSite({ DATABASE_URL: postgres.url });
  await site.startMachine();
  const creator = await site.signIn();
  const uploadId = await beginUpload(creator, TAKE, ACKNOWLEDGED);
  const { id, seconds } = await startLongMerge(creator);
  await ok(creator.patch(`/episodes/${id}`, { title: 'Saved just in time' }));

  await postgres.stop(mode);
  expect(await creator.get(`/episodes/${id}`)).toMatchObject(refusal(503, 'unavailable'));
  expect(await site.guest.get('/health')).toMatchObject(refusal(503, 'unavailable'));
  await postgres.start();

  expect((await creator.get(`/episodes/${id}`)).body.title).toBe('Saved just in time');
  await expectResumes(creator, uploadId, TAKE, ACKNOWLEDGED);
  await expectTone((await merged(creator, id)).url, seconds);
  await expect.poll(site.dueJobs).toEqual([]);
});

test('while the mail server is down a code is refused, and an invitation waits and then goes once', async () => {
  const site = await testSite();
  const mail = await lineTo(site.inbox.smtpUrl);
  await site.startMachine(undefined, { SMTP_URL: mail.url });
  const creator = await site.signIn();
  await site.admin('grant-pro', creator.user.email);
  const podcast = await addPodcast(creator, { visibility: 'private' });
  const email = 'listener@example.com';

  mail.cut();
  expect(await site.guest.post('/auth/code', { email })).toMatchObject(refusal(503, 'mail_failed'));
  await ok(creator.post(`/podcasts/${podcast.id}/listeners`, { email }));
  await expectJobFails(site, 'mailListenerInvitation');
  mail.mend();

  await expect.poll(site.dueJobs).toEqual([]);
  expect(site.inbox.mails.filter(({ to }) => to === email)).toHaveLength(1);
  await site.signIn(email);
});

/** Breaks the storage under an upload and a merge, and expects both to be whole once it is mended. */
async function expectOutlived(site: TestSite, fault: { cut: () => unknown; mend: () => unknown }) {
  const creator = await site.signIn();
  const { id } = await addDraft(creator, await addTake(creator, 60));
  const uploadId = await beginUpload(creator, TAKE, ACKNOWLEDGED);

  await fault.cut();
  const refused = await sendChunk(creator, uploadId, ACKNOWLEDGED, TAKE.subarray(ACKNOWLEDGED));
  expect(refused).toMatchObject(refusal(503, 'unavailable'));
  await ok(creator.post(`/episodes/${id}/merge`));
  await expectJobFails(site, 'mergeEpisode');
  expect((await mergeOf(creator, id)).url).toBeNull();
  await fault.mend();

  await expectResumes(creator, uploadId, TAKE, ACKNOWLEDGED);
  await expectTone((await merge(creator, id)).url, 60);
}

test.runIf(process.env.TEST_S3_URL)('an upload and a merge outlive an outage of the S3 store', async () => {
  const settings = await s3Environment();
  const store = await lineTo(settings.S3_ENDPOINT);
  const site = await testSite({ ...settings, S3_ENDPOINT: store.url });
  await site.startMachine();
  await expectOutlived(site, store);
});

test.each(STORES)('an upload and a merge outlive a full disk, with media in $name', async ({ environment }) => {
  const site = await testSite(await environment());
  const server = await site.startMachine();
  await expectOutlived(site, {
    cut: () => limitFileSize(server, 500_000),
    mend: () => limitFileSize(server, 'unlimited'),
  });
  await expect.poll(() => readdir(join(server.env.DATA_DIR, 'scratch'))).toEqual([]);
});
