import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { refusal } from './support/client';
import { useServer } from './support/server';
import { addPodcast } from './support/shows';
import { addAudience, textsOf } from './support/social';

const server = useServer();

const threadsOf = async (person: any) => (await person.get('/threads')).body.items;
const unreadOf = async (person: any) => (await person.get('/threads/unread')).body.unreadCount;

test('a listener and a creator talk in one thread, which is listed from its first message', async () => {
  const { creator, listener, thread, messages } = await addAudience(server);
  expect((await listener.post('/threads', { podcastId: thread.podcastId })).body.id).toBe(thread.id);
  expect(await threadsOf(creator)).toEqual([]);

  await listener.post(messages, { text: 'Who plays the keeper?' });
  await creator.post(messages, { text: 'My uncle!' });
  expect(textsOf(await listener.get(messages))).toEqual(['My uncle!', 'Who plays the keeper?']);
  const seen = [...(await threadsOf(creator)), ...(await threadsOf(listener))];
  expect(seen).toMatchObject([
    { listenerId: listener.user.id, other: { displayName: 'मीरा जोशी' }, lastMessage: { text: 'My uncle!' } },
    { creatorId: creator.user.id, other: { displayName: 'Asha Rao' }, unreadCount: 1 },
  ]);
  expect(JSON.stringify(seen)).not.toContain('@');
});

test('the latest thread comes first, and only what was seen is marked as read', async () => {
  const { creator, listener, thread, messages } = await addAudience(server);
  const other = await server.signIn();
  const { body: second } = await other.post('/threads', { podcastId: thread.podcastId });
  const { body: seen } = await listener.post(messages, { text: 'One' });
  await other.post(`/threads/${second.id}/messages`, { text: 'Hello' });
  await listener.post(messages, { text: 'Two' });
  expect(await threadsOf(creator)).toMatchObject([
    { id: thread.id, unreadCount: 2 },
    { id: second.id, unreadCount: 1 },
  ]);

  await listener.post(`/threads/${thread.id}/read`);
  expect([await unreadOf(creator), await unreadOf(listener)]).toEqual([3, 0]);
  expect((await creator.post(`/threads/${thread.id}/read`, { upToId: seen.id })).body).toEqual({ unreadCount: 2 });
  expect((await listener.get(messages)).body.items).toMatchObject([{ read: false }, { read: true }]);
  expect((await creator.post(`/threads/${thread.id}/read`)).body).toEqual({ unreadCount: 1 });
});

test('a message sent again arrives once, and an empty or overlong one is refused', async () => {
  const { creator, listener, messages } = await addAudience(server);
  const message = { id: randomUUID(), text: 'x'.repeat(1000) };
  const replies = await Promise.all([1, 2, 3].map(() => listener.post(messages, message)));
  expect(replies.map(({ status }) => status)).toEqual([201, 201, 201]);
  expect(await creator.post(messages, message)).toMatchObject(refusal(409, 'id_taken'));
  for (const text of ['', 'x'.repeat(1001)]) {
    expect(await listener.post(messages, { text })).toMatchObject(refusal(400, 'invalid_input'));
  }
  expect(await unreadOf(creator)).toBe(1);
});

test('a thread is closed to everyone else, and a creator has none with themselves', async () => {
  const { creator, listener, thread, messages } = await addAudience(server);
  const { body: message } = await listener.post(messages, { text: 'Between us' });
  const stranger = await server.signIn();
  const tries = await Promise.all([
    stranger.get(`/threads/${thread.id}`),
    stranger.get(messages),
    stranger.post(messages, { text: 'Hello' }),
    stranger.post(`/threads/${thread.id}/read`),
    stranger.post('/reports', { kind: 'message', subjectId: message.id, reason: 'spam' }),
  ]);
  for (const reply of tries) expect(reply).toMatchObject(refusal(404, 'not_found'));
  expect(await creator.post('/threads', thread)).toMatchObject(refusal(400, 'own_show'));
});

test('a listener who loses a private show loses its thread', async () => {
  const [creator, listener] = [await server.signIn(), await server.signIn()];
  const podcast = await addPodcast(creator, { visibility: 'private' });
  const { body: invited } = await creator.post(`/podcasts/${podcast.id}/listeners`, { email: listener.user.email });
  const messages = `/threads/${(await listener.post('/threads', { podcastId: podcast.id })).body.id}/messages`;
  await listener.post(messages, { text: 'Thanks for having me' });
  await creator.post(messages, { text: 'Welcome' });

  await creator.delete(`/podcasts/${podcast.id}/listeners/${invited.id}`);
  expect([await threadsOf(listener), await unreadOf(listener)]).toEqual([[], 0]);
  expect(await creator.post(messages, { text: 'Still there?' })).toMatchObject(refusal(403, 'thread_closed'));
});
