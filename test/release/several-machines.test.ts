import { expect, test } from 'vitest';
import { createClient, ok } from '../../backend/test/support/client';
import { addPodcast } from '../../backend/test/support/shows';
import { s3Environment } from '../../backend/test/support/stores';
import {
  addDraft,
  addTake,
  beginUpload,
  enclosuresOf,
  expectResumes,
  expectTone,
  merge,
  schedule,
  skipToSchedule,
  takeOf,
} from './support/creator';
import { testSite } from './support/site';

const EPISODES = 8;

test.runIf(process.env.TEST_S3_URL)('two APIs and two workers that share no disk act as one server', async () => {
  const site = await testSite(await s3Environment());
  const parts = ['api', 'api', 'worker', 'worker'] as const;
  const machines = await Promise.all(parts.map((part) => site.startMachine(part)));
  const first = await site.signIn();
  const second = createClient(machines[1].url, first.token);
  const inTurns = <Result>(count: number, call: (at: typeof second, turn: number) => Promise<Result>) =>
    Promise.all(Array.from({ length: count }, (_, turn) => call([first, second][turn % 2], turn)));

  const take = takeOf(240);
  await expectResumes(second, await beginUpload(first, take, 6_000_000), take, 6_000_000);

  const codes = await inTurns(12, (at) => at.post('/auth/code', { email: 'eager@example.com' }));
  expect(codes.filter(({ status }) => status !== 429)).toHaveLength(5);

  await site.admin('grant-pro', first.user.email);
  const members = await addPodcast(first, { visibility: 'private' });
  const invite = (at: typeof second, turn: number) =>
    ok(at.post(`/podcasts/${members.id}/listeners`, { email: `member${turn}@example.com` }));
  const invited = await inTurns(8, invite);

  const voice = await addTake(second, 3);
  const episodes = await inTurns(EPISODES, async (at) => {
    const episode = await addDraft(at, voice);
    await inTurns(2, (either) => merge(either, episode.id));
    return schedule(at, episode.id);
  });
  const publications = await skipToSchedule(site);
  await inTurns(EPISODES / 2, (at, turn) => ok(at.post(`/episodes/${episodes[turn].id}/publish`)));
  await expect.poll(site.dueJobs).toEqual([]);

  expect(await publications()).toEqual(episodes.map(({ id }) => id).sort());
  expect(await site.query(`select from media where kind = 'merge'`)).toHaveLength(EPISODES);
  for (const { email } of invited) expect(site.inbox.mails.filter(({ to }) => to === email)).toHaveLength(1);
  const [enclosure] = await enclosuresOf(second, episodes.at(-1).podcastId);
  await expectTone(enclosure.replace(site.url, machines[1].url), 3);

  const didJobs = machines.map(({ log }) => log.some(({ msg }) => msg?.startsWith('Completed task')));
  expect(didJobs).toEqual([false, false, true, true]);
  expect(await Promise.all(machines.map(({ stop }) => stop()))).toEqual([0, 0, 0, 0]);
});
