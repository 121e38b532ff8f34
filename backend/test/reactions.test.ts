import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { HOUR } from '../src/time';
import { refusal } from './support/client';
import { useServer } from './support/server';
import { addEpisode } from './support/shows';
import { addAudience, textsOf } from './support/social';

const server = useServer();

const countsOf = async ({ id }: any) => (await server.guest.get(`/episodes/${id}`)).body;

test('a love counts once however often it is sent, and can be taken back', async () => {
  const { listener, love } = await addAudience(server);
  await listener.post(love);
  expect((await listener.post(love)).body).toEqual({ loved: true, loveCount: 1 });
  expect((await server.guest.get(love)).body).toEqual({ loved: false, loveCount: 1 });
  await listener.delete(love);
  expect((await listener.delete(love)).body).toEqual({ loved: false, loveCount: 0 });
  expect(await server.guest.post(love)).toMatchObject(refusal(401, 'unauthorized'));
});

test('counts stay right when everyone acts at once, and twice', async () => {
  const { creator, episode, love, comments } = await addAudience(server);
  const crowd = await Promise.all(
    Array.from({ length: 12 }, async () => ({ ...(await server.signIn()), id: randomUUID() })),
  );
  const act = (people: any[], calls: (person: any) => Promise<any>[]) =>
    Promise.all([...people, ...people].flatMap(calls));

  const added = await act(crowd, ({ id, post }) => [post(love), post(comments, { id, text: 'Lovely' })]);
  expect(await countsOf(episode)).toMatchObject({ loveCount: 12, commentCount: 12 });
  const removed = await act(crowd.slice(7), (person) => [
    person.delete(love),
    person.delete(`/comments/${person.id}`),
    creator.delete(`/comments/${person.id}`),
  ]);
  expect(await countsOf(episode)).toMatchObject({ loveCount: 7, commentCount: 7 });
  expect([...added, ...removed].filter(({ status }) => status >= 300)).toEqual([]);
});

test('comments come newest first, in pages, with a name and never an email', async () => {
  const { listener, comments } = await addAudience(server);
  const nameless = await server.signIn();
  for (let count = 1; count <= 21; count++) await listener.post(comments, { text: `Comment ${count}` });
  await nameless.post(comments, { text: '  <b>बहुत</b>\r\nसुंदर\u0000 ' });

  const first = await server.guest.get(comments);
  expect(first.body.items.slice(0, 2)).toMatchObject([
    { text: '<b>बहुत</b>\nसुंदर', displayName: '', deleted: false },
    { text: 'Comment 21', displayName: 'मीरा जोशी', userId: listener.user.id },
  ]);
  expect(JSON.stringify(first.body)).not.toContain('@');
  expect(textsOf(await server.guest.get(`${comments}?page=${first.body.nextPage}`))).toEqual([
    'Comment 2',
    'Comment 1',
  ]);
});

test('an empty or overlong comment is refused, as is any reaction to a draft', async () => {
  const { creator, listener, comments } = await addAudience(server);
  for (const text of [' \n ', 'x'.repeat(501)]) {
    expect(await listener.post(comments, { text })).toMatchObject(refusal(400, 'invalid_input'));
  }
  expect(await listener.post(comments, { text: 'x'.repeat(500) })).toMatchObject({ status: 201 });
  const draft = await addEpisode(creator);
  expect(await creator.post(`/episodes/${draft.id}/love`)).toMatchObject(refusal(404, 'not_found'));
});

test('nobody else can delete a comment or take its id, and a late repeat does not bring it back', async () => {
  const { listener, episode, comments } = await addAudience(server);
  const stranger = await server.signIn();
  const comment = { id: randomUUID(), text: 'On second thoughts' };
  await listener.post(comments, comment);
  expect(await stranger.delete(`/comments/${comment.id}`)).toMatchObject(refusal(403, 'forbidden'));
  expect(await stranger.post(comments, comment)).toMatchObject(refusal(409, 'id_taken'));

  await listener.delete(`/comments/${comment.id}`);
  expect((await listener.post(comments, comment)).body).toMatchObject({ deleted: true, text: '' });
  expect(textsOf(await listener.get(comments))).toEqual([]);
  expect(await countsOf(episode)).toMatchObject({ commentCount: 0 });
});

test.each([
  ['loves', 600, ({ listener, love }: any) => listener.post(love)],
  ['comments', 120, ({ listener, comments }: any) => listener.post(comments, { text: 'Again' })],
  ['messages', 300, ({ listener, messages }: any) => listener.post(messages, { text: 'Again' })],
  ['conversations', 60, ({ listener, thread }: any) => listener.post('/threads', thread)],
  ['blocks', 120, ({ listener, creator }: any) => listener.put(`/blocks/${creator.user.id}`)],
  [
    'reports',
    30,
    ({ listener, episode }: any) =>
      listener.post('/reports', { kind: 'episode', subjectId: episode.id, reason: 'spam' }),
  ],
])('%s are limited to %i an hour', async (name, most, act) => {
  const audience = await addAudience(server);
  await act(audience);
  await server.ctx.db
    .updateTable('rateLimits')
    .set({ count: most - 1 })
    .execute();
  expect((await act(audience)).status).toBeLessThan(300);
  const refused = await act(audience);
  expect(refused).toMatchObject(refusal(429, 'rate_limited'));
  expect(refused.body.error.message).toContain(`Too many ${name}`);
  server.clock.advance(HOUR);
  expect((await act(audience)).status).toBeLessThan(300);
});
