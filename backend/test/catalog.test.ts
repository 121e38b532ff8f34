import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { findPlayable } from '../src/services/listening/playable-episodes';
import { refusal, type Client } from './support/client';
import { addMergedEpisode, addPublishedEpisode, signInPro } from './support/publishing';
import { useServer, type SignedIn } from './support/server';
import { addEpisode, addPodcast, setWeeklyListens } from './support/shows';

const server = useServer();
let creator: SignedIn;

beforeAll(async () => {
  creator = await signInPro(server);
  await creator.patch('/me', { displayName: 'Asha Rao' });
});
beforeEach(async () => void (await server.ctx.db.deleteFrom('podcasts').execute()));

const titles = async (path: string, client: Client = server.guest) =>
  (await client.get(path)).body.items.map(({ title }: any) => title);

const publish = (show: any, title: string, more = {}) =>
  addPublishedEpisode(server, creator, { podcastId: show.id, title, ...more });

async function addShow(title: string, { listens = 0, ...details }: Record<string, any> = {}) {
  const show = await addPodcast(creator, { title, ...details });
  await setWeeklyListens(server, show.id, listens);
  return { ...show, episode: await publish(show, `${title} 1`) };
}

describe('a guest', () => {
  test('browses public shows by their listens, filtered by category and language', async () => {
    await addShow('Quiet');
    await addPodcast(creator, { title: 'Empty' });
    await addShow('Loud', { listens: 90, category: 'Health & Fitness' });
    await addShow('कहानी', { listens: 40, language: 'hi' });
    await addShow('Private', { listens: 99, visibility: 'private' });
    await creator.delete(`/podcasts/${(await addShow('Deleted')).id}`, { title: 'Deleted' });

    expect(await titles('/shows?category&language=&page')).toEqual(['Loud', 'कहानी', 'Quiet', 'Empty']);
    expect(await titles('/shows?category=Health+%26+Fitness')).toEqual(['Loud']);
    expect(await titles('/shows?category=Fiction&language=HI')).toEqual(['कहानी']);
    expect(await titles('/new-episodes')).toEqual(['कहानी 1', 'Loud 1', 'Quiet 1']);
    expect(await titles('/new-episodes?language=hi')).toEqual(['कहानी 1']);
    expect(await server.guest.get('/shows?category=Gossip')).toMatchObject(refusal(400, 'invalid_input'));
  });

  test('gets a show without its creator’s settings, and episodes that play', async () => {
    const show = await addShow('Night Tales', { trackingPrefix: 'https://example.org/e/' });
    const chapters = [{ title: 'The crossing', startMs: 0, endMs: 2000 }];
    const description = 'कहानियाँ\n'.repeat(100).trim();
    const { id } = await publish(show, 'The lighthouse', { description, chapters });
    const draft = await addEpisode(creator, { podcastId: show.id });

    const { body } = await server.guest.get(`/shows/${show.id}`);
    expect(body).toMatchObject({ author: 'Asha Rao', episodeCount: 2, role: 'listener', subscription: null });
    expect(JSON.stringify(body)).not.toMatch(/feedToken|example\.(org|com)/);
    const [episode] = (await server.guest.get(`/shows/${show.id}/episodes`)).body.items;
    expect(episode).toMatchObject({ id, chapters, showTitle: 'Night Tales', coverUrl: show.coverUrl });
    expect(episode.summary).toMatch(/^(कहानियाँ ){20,30}कहानियाँ…$/);
    expect((await server.guest.get(episode.audioUrl)).body).toHaveLength(episode.audioBytes);
    expect((await server.guest.get(`/episodes/${id}/published`)).body).toMatchObject({ ...episode, description });
    expect(await creator.get(`/episodes/${draft.id}/published`)).toMatchObject(refusal(404, 'not_found'));
  });
});

test('a show’s count and latest episode follow publishing, also of many at once, and removal', async () => {
  const show = await addShow('Daily');
  const drafts = await Promise.all(
    Array.from({ length: 20 }, () => addMergedEpisode(server, creator, { podcastId: show.id, title: 'Middle' })),
  );
  await Promise.all(drafts.map(({ id }) => creator.post(`/episodes/${id}/publish`)));
  const last = await publish(show, 'Last');
  expect(await titles('/new-episodes')).toEqual(['Last']);
  expect(await titles(`/shows/${show.id}/episodes?page=2`)).toEqual(['Middle', 'Daily 1']);

  await creator.delete(`/episodes/${last.id}`);
  expect(await titles('/new-episodes')).toEqual(['Middle']);
  expect((await server.guest.get('/shows')).body.items).toMatchObject([{ episodeCount: 21 }]);
});

describe('a subscription', () => {
  test('needs an account, notifies unless told not to, and can be repeated and ended', async () => {
    const [show, listener] = [await addShow('Night Tales'), await server.signIn()];
    await addShow('Other');
    const path = `/shows/${show.id}/subscription`;
    expect(await server.guest.put(path)).toMatchObject(refusal(401, 'unauthorized'));
    expect((await listener.put(path)).body).toEqual({ userId: listener.user.id, podcastId: show.id, notify: true });
    await listener.put(path, { notify: false });
    expect((await listener.put(path, {})).body.notify).toBe(false);

    expect((await listener.get('/subscriptions')).body.items).toMatchObject([{ id: show.id, notify: false }]);
    expect(await titles('/subscriptions/episodes', listener)).toEqual(['Night Tales 1']);
    expect((await listener.get(`/shows/${show.id}`)).body.subscription).toEqual({ notify: false });
    expect((await creator.get(`/shows/${show.id}`)).body.subscription).toBeNull();

    await listener.delete(path);
    expect(await titles('/subscriptions', listener)).toEqual([]);
  });

  test('to a private show gives nothing before an invitation, or after it is revoked', async () => {
    const [show, listener] = [await addShow('Family', { visibility: 'private' }), await server.signIn()];
    const subscribe = () => listener.put(`/shows/${show.id}/subscription`);
    const playable = () => findPlayable(server.ctx, listener.user, [show.episode.id]);
    expect(await subscribe()).toMatchObject(refusal(404, 'not_found'));

    const { body: invitation } = await creator.post(`/podcasts/${show.id}/listeners`, { email: listener.user.email });
    await subscribe();
    expect(await titles('/subscriptions/episodes', listener)).toEqual(['Family 1']);
    expect((await server.guest.get((await playable())[0].audioUrl)).status).toBe(200);

    await creator.delete(`/podcasts/${show.id}/listeners/${invitation.id}`);
    expect(await titles('/subscriptions', listener)).toEqual([]);
    expect(await titles('/subscriptions/episodes', listener)).toEqual([]);
    expect(await playable()).toEqual([]);
  });
});
