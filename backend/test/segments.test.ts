import { randomUUID } from 'node:crypto';
import { LIMITS } from '@mynah/core/limits';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { DAY } from '../src/time';
import { addMedia, arrange, createUpload, segmentOf, toneWav, upload } from './support/media';
import { useServer, type SignedIn } from './support/server';
import { addEpisode } from './support/shows';

const server = useServer();
let user: SignedIn, take: any, other: any, episode: any, path: string;

beforeAll(async () => {
  user = await server.signIn();
  take = await addMedia(server, user, toneWav(30, 440, 8000));
  other = await addMedia(server, user);
});

beforeEach(async () => {
  episode = await addEpisode(user);
  path = `/episodes/${episode.id}/segments`;
});

const save = (...segments: object[]) => arrange(user, episode.id, segments);
const refusal = (status: number, code: string) => ({ status, body: { error: { code } } });

describe('segments', () => {
  test('begin empty, and come back as saved with addresses that play', async () => {
    expect((await user.get(path)).body).toEqual({ revision: 0, segments: [] });
    const voice = segmentOf(take, { sourceUrl: take.audioUrl, trimEndMs: 30_400, cuts: [{ startMs: 10, endMs: 90 }] });
    const bed = segmentOf(other, { kind: 'music', bed: { segmentIds: 'all' } });

    const saved = await save(voice, bed);

    expect(saved.body).toMatchObject({
      revision: 1,
      segments: [
        { ...voice, episodeId: episode.id, trimEndMs: 30_000, volume: 1 },
        { ...bed, sourceUrl: other.audioUrl, volume: 0.5 },
      ],
    });
    expect((await user.get(path)).body).toEqual(saved.body);
  });

  test('can be sent back after their addresses have expired', async () => {
    const { body: saved } = await save(segmentOf(take));
    server.clock.advance(DAY);

    const { body: again } = await user.put(path, saved);

    expect(again.revision).toBe(2);
    expect(await server.guest.call('HEAD', again.segments[0].sourceUrl)).toMatchObject({ status: 200 });
  });

  test('keep a pasted name without the characters that cannot be stored', async () => {
    await save(segmentOf(take, { name: ' पहला\u0000 भाग\ud83d ' }));
    expect((await user.get(path)).body.segments[0].name).toBe('पहला भाग');
  });

  test('are saved by one of several requests from the same revision', async () => {
    for (const revision of [0, 1]) {
      const replies = await Promise.all(
        Array.from({ length: 8 }, () => user.put(path, { revision, segments: [segmentOf(take)] })),
      );
      const [winner, ...losers] = replies.sort((a, b) => a.status - b.status);

      expect(losers).toMatchObject(losers.map(() => refusal(409, 'stale_revision')));
      expect((await user.get(path)).body).toEqual(winner.body);
    }
  });

  test.each([
    ['crop_too_short', { trimStartMs: 5000, trimEndMs: 5999 }],
    ['crop_backwards', { trimStartMs: 5000, trimEndMs: 4000 }],
    ['crop_outside', { trimEndMs: 32_000 }],
    ['bad_host', { under: { segmentId: randomUUID(), atMs: 0 } }],
  ])('are refused as %s, naming the segment, and the draft stays', async (code, fields) => {
    const { body: saved } = await save(segmentOf(take));
    const bad = segmentOf(take, fields);

    const reply = await save(bad);

    expect(reply).toMatchObject(refusal(400, code));
    expect(reply.body.error.message).toContain(bad.id);
    expect((await user.get(path)).body).toEqual(saved);
  });

  test('can number a thousand, but not more, nor last over six hours', async () => {
    const many = (length: number, trimEndMs: number) =>
      Array.from({ length }, (_, order) => segmentOf(take, { order, trimEndMs }));

    expect((await save(...many(LIMITS.segments, 21_600))).body.segments).toHaveLength(LIMITS.segments);
    expect(await save(...many(LIMITS.segments, 21_601))).toMatchObject(refusal(400, 'too_long'));
    expect(await save(...many(LIMITS.segments + 1, 1000))).toMatchObject({ status: 400 });
  });

  test('are hidden from anyone who may not work on the episode', async () => {
    const stranger = await server.signIn();

    expect(await stranger.get(path)).toMatchObject({ status: 404 });
    expect(await stranger.get(`/episodes/${episode.id}/removed`)).toMatchObject({ status: 404 });
    expect(await stranger.put(path, { revision: 0, segments: [] })).toMatchObject({ status: 404 });
  });
});

describe('a source', () => {
  test("must be finished audio of the caller's own", async () => {
    const foreign = await addMedia(server, await server.signIn());
    const unfinished = randomUUID();
    await createUpload(user, 10, { id: unfinished });
    const part = await upload(user, toneWav(), { kind: 'part' });
    const ids = [foreign.id, unfinished, part, randomUUID()];

    for (const sourceUrl of [foreign.audioUrl, `${server.url}/a.mp3`, 'take.wav', ...ids.map((id) => `media:${id}`)]) {
      expect(await save(segmentOf(foreign, { sourceUrl }))).toMatchObject(refusal(400, 'unknown_source'));
    }
  });

  test("may be someone else's where the podcast already uses it, and can then be read", async () => {
    const shared = await addMedia(server, user);
    await save(segmentOf(shared));
    const ownerId = (await server.signIn()).user.id;
    await server.ctx.db.updateTable('media').set({ ownerId }).where('id', '=', shared.id).execute();
    const [sibling, elsewhere] = [await addEpisode(user, { podcastId: episode.podcastId }), await addEpisode(user)];

    expect(await user.get(`/media/${shared.id}`)).toMatchObject({ status: 200 });
    expect(await (await server.signIn()).get(`/media/${shared.id}`)).toMatchObject({ status: 404 });
    expect(await arrange(user, sibling.id, [segmentOf(shared)])).toMatchObject({ status: 200 });
    expect(await arrange(user, elsewhere.id, [segmentOf(shared)])).toMatchObject(refusal(400, 'unknown_source'));
  });
});

describe('a removed take', () => {
  const removed = async () => (await user.get(`/episodes/${episode.id}/removed`)).body;

  test('is listed with its edits and layers until it is brought back', async () => {
    const voice = segmentOf(take, { trimStartMs: 4000, name: 'Opening' });
    const layer = segmentOf(other, { kind: 'sfx', under: { segmentId: voice.id, atMs: 5000 } });
    await save(voice, layer);
    await save();

    const list = await removed();
    expect(list).toMatchObject([{ segment: { trimStartMs: 4000, name: 'Opening' }, layers: [{ id: layer.id }] }]);

    await save(list[0].segment, ...list[0].layers);
    expect(await removed()).toEqual([]);
    await save();
    expect(await removed()).toHaveLength(1);
  });

  test('is not made by undoing a split, but is by removing one half', async () => {
    const whole = segmentOf(take);
    const halves = [{ ...whole, trimEndMs: 9000 }, segmentOf(take, { order: 1, trimStartMs: 9000 })];
    await save(...halves);
    await save(whole);
    expect(await removed()).toEqual([]);

    await save(...halves);
    await save(halves[0]);
    expect(await removed()).toMatchObject([{ segment: { id: halves[1].id } }]);
  });

  test('is listed for 30 days', async () => {
    await save(segmentOf(take));
    await save();

    server.clock.advance(29 * DAY);
    expect(await removed()).toHaveLength(1);
    server.clock.advance(DAY);
    expect(await removed()).toEqual([]);
  });
});
