import { beforeEach, expect, test } from 'vitest';
import { addMedia, arrange, segmentOf, toneWav, upload } from './support/media';
import { useServer, type SignedIn } from './support/server';
import { addEpisode } from './support/shows';

const server = useServer();
let user: SignedIn, take: any, sound: any;

const save = (who: SignedIn, sourceId: string, name = 'My jingle') =>
  who.post('/sounds', { sourceId, name, kind: 'music' });

beforeEach(async () => {
  user = await server.signIn();
  take = await addMedia(server, user);
  sound = (await save(user, take.id)).body;
});

test('a saved take is a clip that can be placed, renamed and removed', async () => {
  expect(sound).toMatchObject({ name: 'My jingle', kind: 'music', sourceId: take.id, durationSec: 2 });
  const placed = segmentOf(take, { sourceUrl: sound.url, kind: 'music' });
  expect(await arrange(user, (await addEpisode(user)).id, [placed])).toMatchObject({ status: 200 });

  await user.patch(`/sounds/${sound.id}`, { name: ' घंटी ' });
  await user.patch(`/sounds/${sound.id}`, { kind: 'sfx' });
  expect(await user.patch(`/sounds/${sound.id}`, {})).toMatchObject({ status: 200 });
  expect((await user.get('/sounds')).body).toMatchObject([{ id: sound.id, name: 'घंटी', kind: 'sfx' }]);

  expect(await user.delete(`/sounds/${sound.id}`)).toMatchObject({ status: 204 });
  expect((await user.get('/sounds')).body).toEqual([]);
  expect(await user.get(sound.url)).toMatchObject({ status: 200 });
});

test('saving the same take again makes no second sound', async () => {
  await save(user, take.id, 'Opening');
  expect((await user.get('/sounds')).body).toMatchObject([{ id: sound.id, name: 'Opening' }]);
});

test('another part of the same take is a sound of its own, if it lies within the take', async () => {
  const savePart = (part: object) => user.post('/sounds', { sourceId: take.id, name: 'Part', kind: 'sfx', part });
  const part = { trimStartMs: 500, trimEndMs: 2000, cuts: [{ startMs: 900, endMs: 1000 }] };
  expect(await savePart(part)).toMatchObject({ status: 201, body: { part } });
  expect((await savePart({ trimStartMs: 0, trimEndMs: 9000 })).body.error.code).toBe('crop_outside');
  expect((await user.get('/sounds')).body.map(({ name }) => name).sort()).toEqual(['My jingle', 'Part']);
});

test('sounds are private, and made only from finished uploads of their owner', async () => {
  const stranger = await server.signIn();
  const unknownSource = { status: 400, body: { error: { code: 'unknown_source' } } };

  expect((await stranger.get('/sounds')).body).toEqual([]);
  expect((await stranger.get('/library')).body).toEqual([]);
  expect(await stranger.patch(`/sounds/${sound.id}`, { name: 'Mine now' })).toMatchObject({ status: 404 });
  expect(await stranger.delete(`/sounds/${sound.id}`)).toMatchObject({ status: 404 });
  expect(await save(stranger, take.id)).toMatchObject(unknownSource);
  expect(await save(user, await upload(user, toneWav()))).toMatchObject(unknownSource);
});
