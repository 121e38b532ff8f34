import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { signOut } from '../src/admin/sign-out';
import { transaction } from '../src/context';
import { lockRow } from '../src/db/lock-row';
import { AS_DRAFT, updateEpisode } from '../src/services/hosting/episodes';
import { setPlan } from '../src/services/pro/plans';
import { sendMessage } from '../src/services/social/messages';
import { DAY } from '../src/time';
import { refusal } from './support/client';
import { addMedia, arrange, segmentOf } from './support/media';
import { addPublishedEpisode, signInPro } from './support/publishing';
import { useServer } from './support/server';
import { addEpisode, addPodcast } from './support/shows';
import { addAudience } from './support/social';
import { addTeamMember } from './support/team';

const server = useServer();

/** Searches every row of every table, the job queue's too. */
async function tablesHolding(...traces: string[]) {
  const { db } = server.ctx;
  const tables = (await db.introspection.getTables()).filter(({ isView }) => !isView);
  const selects = tables.map(
    ({ schema, name }) =>
      sql`select ${name} as name from ${sql.id(schema!, name)} t where t::text ~* ${traces.join('|')}`,
  );
  const { rows } = await sql<{ name: string }>`${sql.join(selects, sql` union `)}`.execute(db.withoutPlugins());
  return rows.map(({ name }) => name);
}

async function untilBlocked() {
  const blocked = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(async () => (await blocked.execute(server.ctx.db)).rows, { interval: 10 }).toHaveLength(1);
}

test('only the account’s own email confirms its deletion', async () => {
  const person = await server.signIn();
  expect(await person.delete('/me', { email: 'other@example.com' })).toMatchObject(refusal(400, 'wrong_email'));
  expect(await person.get('/me')).toMatchObject({ status: 200 });
  expect(await person.delete('/me', { email: ` ${person.user.email.toUpperCase()} ` })).toMatchObject({ status: 204 });
});

test('the keeper of deleted accounts’ podcasts is not mailed, nor taken for a mistyped email', async () => {
  const leaver = await server.signIn();
  const { id } = await addEpisode(leaver);
  await server.ctx.db.updateTable('episodes').set({ status: 'failed' }).where('id', '=', id).execute();
  await leaver.delete('/me', leaver.user);
  await expect.soft(server.runJob('mailPublishingFailure', { id })).resolves.toBeUndefined();
  await expect(signOut.run(server.ctx, 'asha.example.com')).rejects.toThrow('No account has the email');
});

test('a table that deletion has never heard of is erased too', async () => {
  const { db } = server.ctx;
  const [leaver, stayer] = [await server.signIn(), await server.signIn()];
  const tables = { by_key: 'author uuid references users', by_id: 'user_id uuid', by_email: 'invited_email text' };
  for (const [name, column] of Object.entries(tables)) {
    await sql.raw(`create table ${name} (${column})`).execute(db);
    for (const { user } of [leaver, stayer]) {
      await sql`insert into ${sql.raw(name)} values (${name === 'by_email' ? user.email : user.id})`.execute(db);
    }
  }
  await leaver.delete('/me', leaver.user);
  expect(await tablesHolding(leaver.user.id, leaver.user.email)).toEqual([]);
  expect(await tablesHolding(stayer.user.id, stayer.user.email)).toEqual(expect.arrayContaining(Object.keys(tables)));
});

test.each([
  ['an episode and then its podcast', 'episode', (tx: any, { id }: any) => updateEpisode(tx, id, AS_DRAFT)],
  ['a thread and then its sender', 'thread', (tx: any, to: any) => sendMessage(tx, to.creatorId, to, { text: 'Bye' })],
] as const)('deletion and work that locks %s both succeed', async (_, first, finish) => {
  const { creator, love, [first]: row } = await addAudience(server);
  await creator.post(love);

  const { deleting } = await transaction(server.ctx, async (tx) => {
    await lockRow(tx, `${first}s`, row.id);
    const deleting = creator.delete('/me', creator.user);
    await untilBlocked();
    await finish(tx, row);
    return { deleting };
  });
  expect(await deleting).toMatchObject({ status: 204 });
  expect(await tablesHolding(creator.user.id)).toEqual([]);
});

test.each([
  ['post', '/devices', { token: 'late', platform: 'ios' }],
  ['patch', '/me', { displayName: 'Late' }],
] as const)('a %s to %s that its account’s deletion overtakes is refused', async (method, path, body) => {
  const leaver = await server.signIn();
  const { writing } = await transaction(server.ctx, async ({ db }) => {
    await db.deleteFrom('users').where('id', '=', leaver.user.id).execute();
    const writing = leaver[method](path, body);
    await untilBlocked();
    return { writing };
  });
  expect(await writing).toMatchObject(refusal(404, 'not_found'));
});

test('nothing of a person is left, and their podcasts go as deleted ones do', async () => {
  const { creator: host, listener: fan, episode, love, comments } = await addAudience(server);
  const leaver = await signInPro(server);
  const { id, email } = leaver.user;
  const otherDevice = await server.signIn(email);
  await leaver.patch('/me', { displayName: 'Zubeida Quillfeather' });
  const podcast = await addPodcast(leaver, { title: 'Marmalade Hour' });
  const own = await addPublishedEpisode(server, leaver, { podcastId: podcast.id, title: 'Marmalade begins' });
  const take = await addMedia(server, leaver);
  await arrange(leaver, (await addEpisode(leaver, { podcastId: podcast.id })).id, [segmentOf(take)]);
  const closed = await addPodcast(host, { visibility: 'private' });
  await setPlan(server.ctx, host.user.id, 'pro');
  await addTeamMember(server, host, episode.podcastId, 'editor', email);
  const { body: thread } = await leaver.post('/threads', { podcastId: episode.podcastId });
  const { body: comment } = await leaver.post(comments, { text: 'A pomegranate comment' });
  await server.ctx.db.insertInto('identities').values({ issuer: 'any', subject: 'zubeida', userId: id }).execute();
  const deeds = await Promise.all([
    leaver.post('/devices', { token: 'pomegranate', platform: 'ios' }),
    leaver.post(love),
    fan.post(love),
    leaver.post(`/threads/${thread.id}/messages`, { text: 'A pomegranate message' }),
    host.post(`/threads/${thread.id}/messages`, { text: 'Thank you, Zubeida' }),
    leaver.put(`/shows/${episode.podcastId}/subscription`),
    leaver.post('/sounds', { sourceId: take.id, name: 'Pomegranate jingle', kind: 'sfx' }),
    leaver.post('/playlists', { name: 'Pomegranate walks' }),
    leaver.put(`/blocks/${fan.user.id}`),
    fan.put(`/blocks/${id}`),
    leaver.post('/reports', { kind: 'episode', subjectId: episode.id, reason: 'other' }),
    host.post('/reports', { kind: 'comment', subjectId: comment.id, reason: 'spam' }),
    host.post(`/podcasts/${closed.id}/listeners`, { email }),
    host.post(`/podcasts/${closed.id}/team`, { email, role: 'viewer' }),
    server.guest.post('/auth/code', { email }),
  ]);
  expect(deeds.filter(({ status }) => status >= 300)).toEqual([]);
  const traces = [id, email, 'zubeida', 'quillfeather', 'pomegranate'];
  expect(await tablesHolding('quillfeather')).toEqual(expect.arrayContaining(['users', 'show_entries']));

  expect(await leaver.delete('/me', { email })).toMatchObject({ status: 204 });
  await server.runJobs();
  await server.runJob('forgetExpired');
  expect(await tablesHolding(...traces)).toEqual([]);
  expect(await otherDevice.get('/me')).toMatchObject(refusal(401, 'unauthorized'));
  expect((await fan.get(`/episodes/${episode.id}`)).body).toMatchObject({ loveCount: 1, commentCount: 0 });
  for (const address of [podcast.rssUrl, own.audioUrl]) expect((await fan.get(address)).status).toBe(410);
  expect((await fan.get('/search?q=marmalade')).body.items).toEqual([]);

  await server.runJob('cleanUpMedia');
  server.clock.advance(30 * DAY);
  await server.runJobs();
  await server.runJob('purgeDeletedPodcasts');
  expect(await tablesHolding('marmalade', podcast.id, take.id)).toEqual([]);
  expect((await (await server.signIn(email)).get('/podcasts')).body).toEqual([]);
});
