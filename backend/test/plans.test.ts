import { beforeEach, expect, test } from 'vitest';
import { endPro, grantPro } from '../src/admin/plan';
import { DAY } from '../src/time';
import { refusal, type Client, type Reply } from './support/client';
import { addMergedEpisode, signInPro } from './support/publishing';
import { useServer } from './support/server';
import { addEpisode, addPodcast } from './support/shows';

const server = useServer();
beforeEach(() => server.clock.set('2040-05-15T12:00:00Z'));

const PRIVATE = { title: 'Ours', category: 'Fiction', language: 'en', visibility: 'private' };

const several = <Result>(length: number, make: () => Promise<Result>) => Promise.all(Array.from({ length }, make));
const outcomes = (replies: Reply[]) => replies.map(({ body }) => body.error?.code ?? 'ok').sort();
const schedule = (user: Client, { id }: { id: string }, scheduledAt = '2040-05-20T12:00:00Z') =>
  user.post(`/episodes/${id}/schedule`, { scheduledAt });

async function podcastWithPublished(creator: Client, length: number): Promise<string> {
  const { id: podcastId } = await addPodcast(creator);
  const episode = { podcastId, title: 'Earlier', status: 'published', publishedAt: new Date('2040-05-01') } as const;
  await server.ctx.db.insertInto('episodes').values(Array(length).fill(episode)).execute();
  return podcastId;
}

test('Free has one private podcast, also when several are asked for at once', async () => {
  const creator = await server.signIn();
  const replies = await several(4, () => creator.post('/podcasts', PRIVATE));
  expect(outcomes(replies)).toEqual(['ok', ...Array(3).fill('plan_private_podcasts')]);

  const { id } = await addPodcast(creator);
  const hide = () => creator.patch(`/podcasts/${id}`, { visibility: 'private' });
  expect(await hide()).toMatchObject(refusal(402, 'plan_private_podcasts'));
  await creator.delete(`/podcasts/${replies.find(({ status }) => status === 201)!.body.id}`, { title: 'Ours' });
  expect((await hide()).status).toBe(200);
});

test('Free has three scheduled episodes across its podcasts, and hears of that limit first', async () => {
  const creator = await server.signIn();
  const drafts = await several(5, () => addEpisode(creator));
  const replies = await Promise.all(drafts.map((draft) => schedule(creator, draft)));
  expect(outcomes(replies)).toEqual(['ok', 'ok', 'ok', 'plan_scheduled_episodes', 'plan_scheduled_episodes']);

  const [accepted, refused] = [200, 402].map((code) => drafts[replies.findIndex(({ status }) => status === code)]);
  expect((await schedule(creator, refused, '2040-05-15T12:01:00Z')).status).toBe(402);
  expect((await schedule(creator, accepted, '2040-06-01T00:00:00Z')).status).toBe(200);
  await creator.post(`/episodes/${accepted.id}/draft`);
  expect((await schedule(creator, refused)).status).toBe(200);
});

test('Free has ten episodes in a UTC month, and a scheduled one counts when it is due', async () => {
  const creator = await server.signIn();
  const podcastId = await podcastWithPublished(creator, 8);
  const [due, next, ...drafts] = await several(5, () => addMergedEpisode(server, creator, { podcastId }));
  await schedule(creator, due);
  const replies = await Promise.all(drafts.map(({ id }) => creator.post(`/episodes/${id}/publish`)));
  expect(outcomes(replies)).toEqual(['ok', 'plan_monthly_episodes', 'plan_monthly_episodes']);

  expect(await schedule(creator, next, '2040-06-01T05:29:00+05:30')).toMatchObject(
    refusal(402, 'plan_monthly_episodes'),
  );
  expect((await schedule(creator, next, '2040-06-01T05:30:00+05:30')).status).toBe(200);
  expect((await schedule(creator, next)).status).toBe(402);
  expect((await creator.post(`/episodes/${due.id}/publish`)).status).toBe(200);
});

test.each([
  ['POST', '/draft'],
  ['DELETE', ''],
])('an episode that has been out still counts in its month after %s /episodes/:id%s', async (method, path) => {
  const creator = await server.signIn();
  const podcastId = await podcastWithPublished(creator, 9);
  const [tenth, eleventh] = await several(2, () => addMergedEpisode(server, creator, { podcastId }));
  await creator.post(`/episodes/${tenth.id}/publish`);
  await creator.call(method, `/episodes/${tenth.id}${path}`);
  expect(await creator.post(`/episodes/${eleventh.id}/publish`)).toMatchObject(refusal(402, 'plan_monthly_episodes'));
});

test('when Pro lapses in a full month, its episodes can still go out early, or again', async () => {
  const creator = await signInPro(server);
  const podcastId = await podcastWithPublished(creator, 12);
  const [due, out] = await several(2, () => addMergedEpisode(server, creator, { podcastId }));
  await schedule(creator, due);
  await creator.post(`/episodes/${out.id}/publish`);
  await endPro.run(server.ctx, creator.user.email);

  await creator.post(`/episodes/${out.id}/draft`);
  for (const { id } of [due, out]) expect((await creator.post(`/episodes/${id}/publish`)).status).toBe(200);
});

test('Pro’s own hundred is explained, with no upgrade to offer', async () => {
  const creator = await signInPro(server);
  const podcastId = await podcastWithPublished(creator, 99);
  const [last, over] = await several(2, () => addEpisode(creator, { podcastId }));
  expect((await schedule(creator, last)).status).toBe(200);
  expect(await creator.post(`/episodes/${over.id}/publish`)).toMatchObject(refusal(402, 'pro_limit'));
});

test('when Pro lapses, all stays and goes out, and only new actions meet the Free limits', async () => {
  const creator = await server.signIn();
  await grantPro.run(server.ctx, creator.user.email, '1');
  const details = { ...PRIVATE, websiteUrl: 'https://example.org' };
  const [{ id: podcastId }] = await several(2, () => addPodcast(creator, details));
  const [late, ...episodes] = await several(5, () => addMergedEpisode(server, creator, { podcastId }));
  for (const episode of episodes) await schedule(creator, episode);

  server.clock.advance(DAY);
  const change = (changes: object) => creator.patch(`/podcasts/${podcastId}`, { ...details, ...changes });
  expect((await change({ title: 'Still ours' })).body).toMatchObject({ plan: 'free', visibility: 'private' });
  expect(await change({ websiteUrl: 'https://example.com' })).toMatchObject(refusal(402, 'plan_website_link'));
  expect((await schedule(creator, late)).status).toBe(402);
  expect((await schedule(creator, episodes[0], '2040-05-21T12:00:00Z')).status).toBe(200);

  server.clock.advance(7 * DAY);
  await server.runJob('publishDueEpisodes');
  expect((await creator.get(`/podcasts/${podcastId}`)).body.publishedCount).toBe(4);
});

test('the operator grants and ends Pro', async () => {
  const creator = await server.signIn();
  const { email } = creator.user;
  await expect(grantPro.run(server.ctx, email, 'soon')).rejects.toThrow('whole number');
  await grantPro.run(server.ctx, email.toUpperCase());
  expect((await creator.get('/me')).body).toMatchObject({ plan: 'pro', proExpiresAt: null });
  await endPro.run(server.ctx, email);
  expect((await creator.get('/me')).body.plan).toBe('free');
});
