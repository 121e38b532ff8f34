import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { beforeEach, expect, test, vi } from 'vitest';
import { findMedia, mediaKey } from '../src/services/media/media';
import { loadPack } from '../src/services/library/packs';
import { DAY } from '../src/time';
import { addMedia, arrange, createUpload, segmentOf, sendChunk, toneWav, upload } from './support/media';
import { clipEntry, writePack } from './support/packs';
import { useServer, type SignedIn } from './support/server';
import { addEpisode } from './support/shows';
import { isStored } from './support/stores';

const server = useServer();
let user: SignedIn;
beforeEach(async () => void (user = await server.signIn()));

/** Cleans up now, and again when the days have passed. */
async function pass(days: number) {
  await server.runJob('cleanUpMedia');
  server.clock.advance(days * DAY);
  await server.runJob('cleanUpMedia');
  user = await server.signIn(user.user.email);
}

async function isKept(id: string) {
  const hasRow = (await findMedia(server.ctx, id)) !== undefined;
  expect(await isStored(server.ctx.integrations.storage, mediaKey(id))).toBe(hasRow);
  return hasRow;
}

const kept = (...ids: string[]) => Promise.all(ids.map(isKept));

test('an upload or a part is abandoned a week after its last bytes', async () => {
  const [abandoned, slow] = [randomUUID(), randomUUID()];
  for (const id of [abandoned, slow]) await createUpload(user, 100, { id });
  const part = await upload(user, Buffer.alloc(10), { kind: 'part' });

  await pass(6);
  await sendChunk(user, slow, 0, Buffer.alloc(10));
  await pass(1);

  expect(await kept(abandoned, part, slow)).toEqual([false, false, true]);
  expect(await createUpload(user, 100, { id: abandoned })).toMatchObject({ status: 201 });
});

test('a deleted episode’s takes go with it after 30 days, unless another episode has them', async () => {
  const [own, shared] = [await addMedia(server, user), await addMedia(server, user)];
  const { id, podcastId } = await addEpisode(user);
  await arrange(user, id, [segmentOf(own), segmentOf(shared)]);
  await arrange(user, (await addEpisode(user, { podcastId })).id, [segmentOf(shared)]);
  await user.delete(`/episodes/${id}`);

  await pass(30);
  await server.runJob('purgeDeletedEpisodes');
  expect(await kept(own.id, shared.id)).toEqual([false, true]);
});

test('audio goes 30 days after its last use by a draft, a removed take or a saved sound', async () => {
  const add = () => addMedia(server, user);
  const [unused, drafted, removed, saved] = [await add(), await add(), await add(), await add()];
  const all = [unused, drafted, removed, saved].map(({ id }) => id);
  const episode = await addEpisode(user);
  const staying = segmentOf(drafted);
  await arrange(user, episode.id, [staying, segmentOf(removed)]);
  await user.post('/sounds', { sourceId: saved.id, name: 'Jingle', kind: 'music' });

  await pass(29);
  expect(await kept(...all)).toEqual([true, true, true, true]);
  await arrange(user, episode.id, [staying]);
  await pass(30);
  await pass(29);
  expect(await kept(...all)).toEqual([false, true, true, true]);
  await pass(1);
  expect(await kept(...all)).toEqual([false, true, false, true]);
});

test('a table added later protects its media by a foreign key alone, even one that cascades', async () => {
  const { id } = await addMedia(server, user);
  await sql`create table trailers (audio_id uuid references media on delete cascade)`.execute(server.ctx.db);
  await sql`insert into trailers values (${id})`.execute(server.ctx.db);

  await pass(31);
  expect(await isKept(id)).toBe(true);
});

test('of clips that left the library, those stay that a draft uses or an app was bundled with', async () => {
  const files = { 'a.wav': toneWav(1, 200), 'b.wav': toneWav(1, 300), 'c.wav': toneWav(1, 400) };
  const load = async (name: string, ...ids: string[]) =>
    loadPack(server.ctx, await writePack(server, { name, clips: ids.map((id) => clipEntry(id)) }, files), {
      builtIn: true,
    });
  await load('library', 'a', 'b');
  await load('bundled', 'c');
  const ids = (await server.guest.get('/library')).body.map(({ sourceId }: any) => sourceId);
  await arrange(user, (await addEpisode(user)).id, [segmentOf({ id: ids[0], durationMs: 1000 })]);

  await pass(31);
  expect(await kept(...ids)).toEqual([true, true, true]);
  await Promise.all([load('library'), load('bundled')]);
  await pass(31);
  expect(await kept(...ids)).toEqual([true, false, true]);
});

test('a file that the store failed to remove is removed the next time', async () => {
  const { id } = await addMedia(server, user);
  vi.spyOn(server.ctx.integrations.storage, 'remove').mockRejectedValueOnce(new Error('store is down'));

  await expect(pass(31)).rejects.toThrow('store is down');
  expect(await isKept(id)).toBe(true);
  await pass(1);
  expect(await isKept(id)).toBe(false);
});
