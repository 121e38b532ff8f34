import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { COMMANDS } from '../src/admin/commands';
import { refusal } from './support/client';
import { useServer } from './support/server';
import { addAudience, textsOf } from './support/social';

const server = useServer();

const admin = (name: string, ...args: string[]) => COMMANDS.get(name)!.run(server.ctx, ...args);
const report = (person: any, kind: string, subjectId: string, reason = 'spam') =>
  person.post('/reports', { kind, subjectId, reason });

test('someone whom a creator blocks can neither write to them nor be read on their show, until unblocked', async () => {
  const { creator, listener, thread, comments, messages } = await addAudience(server);
  await listener.post(comments, { text: 'Rude' });
  await creator.put(`/blocks/${listener.user.id}`);

  expect((await creator.get('/blocks')).body.items).toEqual([{ id: listener.user.id, displayName: 'मीरा जोशी' }]);
  expect(await listener.post(comments, { text: 'Ruder' })).toMatchObject(refusal(403, 'comments_closed'));
  for (const person of [creator, listener]) {
    expect(await person.post(messages, { text: 'Hello' })).toMatchObject(refusal(403, 'thread_closed'));
    expect((await person.get(`/threads/${thread.id}`)).body.blocked).toBe(person === creator);
  }
  expect([textsOf(await server.guest.get(comments)), textsOf(await listener.get(comments))]).toEqual([[], ['Rude']]);

  await creator.delete(`/blocks/${listener.user.id}`);
  expect(await listener.post(messages, { text: 'Sorry' })).toMatchObject({ status: 201 });
  expect(textsOf(await creator.get(comments))).toEqual(['Rude']);
});

test("a listener's block hides comments from them alone", async () => {
  const { creator, listener, comments } = await addAudience(server);
  const other = await server.signIn();
  await other.post(comments, { text: 'Spoiler' });
  await listener.put(`/blocks/${other.user.id}`);
  expect([textsOf(await listener.get(comments)), textsOf(await creator.get(comments))]).toEqual([[], ['Spoiler']]);
  expect(await listener.put(`/blocks/${listener.user.id}`)).toMatchObject(refusal(400, 'own_account'));
});

test('the operator reads reports, and takes down or dismisses what they name', async () => {
  const { creator, listener, episode, comments, messages } = await addAudience(server);
  const { body: comment } = await listener.post(comments, { text: 'Cheap watches\nhere' });
  const { body: message } = await listener.post(messages, { text: 'Buy one' });
  await report(creator, 'comment', comment.id);
  await report(creator, 'comment', comment.id);
  await report(await server.signIn(), 'comment', comment.id, 'other');
  await report(creator, 'message', message.id);
  await report(listener, 'episode', episode.id);
  expect(await report(listener, 'comment', comment.id)).toMatchObject(refusal(400, 'own_content'));
  expect((await admin('reports')).split('\n').slice(0, 3)).toEqual([
    `comment ${comment.id}`,
    expect.stringContaining(`By ${listener.user.email}. Reports: 2 (other, spam)`),
    '  "Cheap watches\\nhere"',
  ]);

  expect(await admin('take-down', 'comment', comment.id)).toContain('Reports closed: 2');
  await admin('take-down', 'message', message.id);
  await admin('dismiss', 'episode', episode.id);
  expect([textsOf(await creator.get(comments)), textsOf(await creator.get(messages))]).toEqual([[], []]);
  expect((await server.guest.get(`/episodes/${episode.id}`)).body.commentCount).toBe(0);
  expect(await admin('reports')).toBe('There are no reports.');
  await expect(admin('take-down', 'show', randomUUID())).rejects.toThrow('No show has the id');
  await expect(admin('take-down', 'post', '7')).rejects.toThrow('Give a kind');
});

test('a creator is told of a takedown, and cannot undo it', async () => {
  const { creator, episode } = await addAudience(server);
  const podcast = `/podcasts/${episode.podcastId}`;
  const { rssUrl } = (await creator.get(podcast)).body;
  await admin('take-down', 'episode', episode.id);
  await server.runJobs();
  expect(server.inbox.latestTo(creator.user.email)?.subject).toBe(`“${episode.title}” was taken down`);

  expect(await creator.post(`${podcast}/episodes/${episode.id}/restore`)).toMatchObject(refusal(403, 'taken_down'));
  expect(await creator.post(`/episodes/${episode.id}/publish`)).toMatchObject({ status: 404 });
  expect((await creator.get(`${podcast}/episodes?deleted=true`)).body.items).toEqual([]);
  expect(await server.guest.get(episode.audioUrl)).toMatchObject({ status: 404 });
  expect((await server.guest.get(rssUrl)).body).not.toContain(episode.id);

  await admin('take-down', 'show', episode.podcastId);
  expect(await creator.patch(podcast, { visibility: 'public' })).toMatchObject({ status: 404 });
  expect(await server.guest.get(rssUrl)).toMatchObject({ status: 410 });
});
