import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { LIMITS } from '@mynah/core/limits';
import { parseBuffer } from 'music-metadata';
import { Upload } from 'tus-js-client';
import { v5 } from 'uuid';
import { afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { DAY } from '../src/time';
import { addMedia, chunkHeaders, createUpload, offsetOf, sendChunk, toneWav, TUS, upload } from './support/media';
import { useServer, type SignedIn } from './support/server';
import { isStored } from './support/stores';

const server = useServer({ env: { LOG_LEVEL: 'silent' } });
const TAKE = toneWav(2);
let user: SignedIn;
beforeAll(async () => void (user = await server.signIn()));
afterEach(() => void vi.restoreAllMocks());

const refusal = (status: number, code: string) => ({ status, body: { error: { code } } });
const mediaOf = async (id: string) => (await user.get(`/media/${id}`)).body;

describe('an upload', () => {
  test.each(['PATCH', 'POST'])('goes up by %s from a tus client, is measured once and then plays', async (method) => {
    const measure = vi.spyOn(server.ctx.integrations.pcm, 'measure');
    const url = await new Promise<string>((resolve, reject) => {
      const sending = new Upload(TAKE, {
        endpoint: `${server.url}/api/v1/media`,
        headers: user.headers,
        metadata: { filename: 'कहानी 1.MP3' },
        chunkSize: 20_000,
        overridePatchMethod: method === 'POST',
        onSuccess: () => resolve(sending.url!),
        onError: reject,
      });
      sending.start();
    });
    expect((await user.get(url)).body).toMatchObject({ status: 'processing', audioUrl: null, durationMs: null });

    await server.runJobs();
    const { body: media } = await user.get(url);
    await server.runJob('takeInUpload', { id: media.id });

    expect(measure).toHaveBeenCalledOnce();
    expect(media).toMatchObject({ status: 'ready', durationMs: 2000, reason: null, previewUrl: media.audioUrl });
    expect(media.source.lufs).toBeCloseTo(-13, 0);
    expect(media.audioUrl).toContain(`${server.url}/audio/${media.id}.wav?`);
    expect(TAKE.equals((await server.guest.get(media.audioUrl)).body)).toBe(true);
    expect(await offsetOf(user, media.id)).toBe(TAKE.length);
  });

  test('can come whole with its first request, under an id that the app chose', async () => {
    const id = randomUUID();
    const headers = { ...chunkHeaders(0), 'upload-length': TAKE.length, 'upload-metadata': `id ${btoa(id)}` };
    const created = await user.post('/media', TAKE, headers);

    expect(created.headers.get('location')).toBe(`${server.url}/api/v1/media/${id}`);
    expect(await mediaOf(id)).toMatchObject({ status: 'processing' });
  });

  test('can begin again under its id until it is accepted, and never after', async () => {
    const id = randomUUID();
    await createUpload(user, 5000, { id });
    await sendChunk(user, id, 0, TAKE.subarray(0, 100));
    await upload(user, Buffer.from('not audio'), { id });
    await server.runJobs();
    await upload(user, TAKE, { id });
    await server.runJobs();

    expect(await createUpload(user, 10, { id })).toMatchObject(refusal(409, 'id_taken'));
    expect(await sendChunk(user, id, 0, Buffer.alloc(10))).toMatchObject(refusal(409, 'wrong_offset'));
    expect(TAKE.equals((await user.get((await mediaOf(id)).audioUrl)).body)).toBe(true);
  });

  test('belongs to its owner alone', async () => {
    const [id, stranger] = [randomUUID(), await server.signIn()];
    await createUpload(user, TAKE.length, { id });

    expect(await createUpload(server.guest, 10)).toMatchObject(refusal(401, 'unauthorized'));
    expect(await createUpload(stranger, 10, { id })).toMatchObject(refusal(409, 'id_taken'));
    expect(await sendChunk(stranger, id, 0, TAKE)).toMatchObject(refusal(404, 'not_found'));
    expect(await stranger.call('HEAD', `/media/${id}`, undefined, TUS)).toMatchObject({ status: 404 });
    expect(await stranger.get(`/media/${id}`)).toMatchObject(refusal(404, 'not_found'));
    expect(await offsetOf(user, id)).toBe(0);
  });

  test('is refused past 500 MB before any byte is sent', async () => {
    expect((await server.guest.call('OPTIONS', '/media')).headers.get('tus-max-size')).toBe(`${LIMITS.uploadBytes}`);
    expect(await createUpload(user, LIMITS.uploadBytes)).toMatchObject({ status: 201 });
    expect(await createUpload(user, LIMITS.uploadBytes + 1)).toMatchObject(refusal(413, 'file_too_large'));
  });

  test('is refused past an account’s 20 GB a day, and counts once however often it begins', async () => {
    const [eager, id, taken] = [await server.signIn(), randomUUID(), randomUUID()];
    await upload(eager, TAKE, { id: taken });
    for (let tries = 0; tries < 3; tries++) await createUpload(eager, LIMITS.uploadBytes, { id });
    const replies = await Promise.all(Array.from({ length: 41 }, () => createUpload(eager, LIMITS.uploadBytes)));

    const refused = replies.filter(({ status }) => status !== 201);
    expect(refused).toMatchObject([refusal(429, 'daily_uploads'), refusal(429, 'daily_uploads')]);
    expect(refused[0].body.error.message).toBe('An account can upload 20 GB a day. Try again in 24 hours.');
    expect(await createUpload(eager, LIMITS.uploadBytes, { id })).toMatchObject({ status: 201 });
    expect(await createUpload(eager, TAKE.length, { id: taken })).toMatchObject(refusal(409, 'id_taken'));
    expect(await createUpload(eager, TAKE.length)).toMatchObject({ status: 201 });
    expect(await createUpload(user, LIMITS.uploadBytes)).toMatchObject({ status: 201 });
    server.clock.advance(DAY);
    expect(await createUpload(eager, LIMITS.uploadBytes)).toMatchObject({ status: 201 });
  });

  test('gets a JSON error for each breach of the protocol, and loses nothing by it', async () => {
    const id = randomUUID();
    await createUpload(user, 200, { id });
    await sendChunk(user, id, 0, Buffer.alloc(100));
    const create = (headers: object) => user.post('/media', undefined, headers);

    expect(await sendChunk(user, id, 50, Buffer.alloc(10))).toMatchObject(refusal(409, 'wrong_offset'));
    expect(await sendChunk(user, id, 100, Buffer.alloc(4_000_000))).toMatchObject(refusal(413, 'bad_request'));
    expect(await user.patch(`/media/${id}`, { offset: 100 }, TUS)).toMatchObject(refusal(400, 'bad_request'));
    expect(await create({ 'upload-length': '1' })).toMatchObject(refusal(412, 'bad_request'));
    for (const wrong of [{}, { 'upload-length': '-1' }, { 'upload-length': '1', 'upload-metadata': 'a b c' }]) {
      expect(await create({ ...TUS, ...wrong })).toMatchObject(refusal(400, 'invalid_input'));
    }
    for (const metadata of [{ id: 'take-1' }, { id: v5('a clip', v5.URL) }, { kind: 'clip' }]) {
      expect(await createUpload(user, 1, metadata)).toMatchObject(refusal(400, 'invalid_input'));
    }
    expect(await offsetOf(user, id)).toBe(100);
  });

  test.each([
    ['empty_file', ''],
    ['not_audio', 'These are my notes for the episode.'],
  ])('is rejected as %s with the cause, and its bytes are dropped', async (reasonCode, content) => {
    const media = await addMedia(server, user, Buffer.from(content));

    expect(media).toMatchObject({ status: 'rejected', reasonCode, reason: expect.stringMatching(/^This file/) });
    expect(await isStored(server.ctx.integrations.storage, `media/${media.id}`)).toBe(false);
  });

  test('is measured after a fault of the store, and says so if the fault never ends', async () => {
    const [id, unlucky] = [await upload(user, TAKE), await upload(user, TAKE)];
    const down = vi.spyOn(server.ctx.integrations.storage, 'withFile').mockRejectedValue(new Error('store is down'));
    await expect(server.runJob('takeInUpload', { id: unlucky })).rejects.toThrow('store is down');
    await server.runJobs();
    expect(await mediaOf(id)).toMatchObject({ status: 'processing' });

    down.mockRestore();
    server.clock.advance(DAY);
    await server.runJobs();
    expect(await mediaOf(id)).toMatchObject({ status: 'ready' });
    expect(await mediaOf(unlucky)).toMatchObject({ status: 'rejected', reasonCode: 'processing_failed' });
  });

  test("gets a preview copy after it is ready, if it is a browser's recording", async () => {
    const encode = ['-v', 'error', '-i', 'pipe:0', '-c:a', 'libopus', '-f', 'webm', 'pipe:1'];
    const id = await upload(user, execFileSync('ffmpeg', encode, { input: TAKE }));
    await server.runJob('takeInUpload', { id });
    expect(await mediaOf(id)).toMatchObject({ status: 'ready', previewUrl: null });

    await server.runJobs();
    const preview = await server.guest.get((await mediaOf(id)).previewUrl);
    expect(preview.headers.get('content-type')).toBe('audio/mpeg');
    expect((await parseBuffer(preview.body)).format.duration).toBeCloseTo(2, 0);
  });
});

describe('a take in parts', () => {
  const uploadParts = (...parts: Buffer[]) => Promise.all(parts.map((part) => upload(user, part, { kind: 'part' })));
  const join = (partIds: string[], id = randomUUID()) => user.post('/media/joined', { id, partIds });

  test('becomes one take of their bytes, however often it is asked for', async () => {
    const id = randomUUID();
    const partIds = await uploadParts(TAKE.subarray(0, 7), TAKE.subarray(7, 30_001), TAKE.subarray(30_001));
    await server.runJobs();
    expect(await mediaOf(partIds[1])).toMatchObject({ status: 'ready', audioUrl: null, source: null });

    expect(await join(partIds, id)).toMatchObject({ status: 202, body: { id, status: 'processing' } });
    await server.runJobs();
    const again = await join(partIds, id);

    expect(again.body).toMatchObject({ status: 'ready', durationMs: 2000 });
    expect(TAKE.equals((await server.guest.get(again.body.audioUrl)).body)).toBe(true);
    expect(await isStored(server.ctx.integrations.storage, `media/${partIds[1]}`)).toBe(false);
  });

  test.each(['the same', 'new'])('is joined again from %s parts after a failure on our side', async (which) => {
    const id = randomUUID();
    const halves = () => uploadParts(TAKE.subarray(0, 30_000), TAKE.subarray(30_000));
    const first = await halves();
    await join(first, id);
    vi.spyOn(server.ctx.integrations.storage, 'put').mockRejectedValueOnce(new Error('The store is down.'));
    await expect(server.runJob('takeInUpload', { id })).rejects.toThrow('The store is down.');
    expect(await mediaOf(id)).toMatchObject({ reasonCode: 'processing_failed' });

    expect(await join(which === 'new' ? await halves() : first, id)).toMatchObject({ status: 202 });
    await server.runJobs();
    expect(await mediaOf(id)).toMatchObject({ status: 'ready', durationMs: 2000 });
  });

  test("takes only the caller's own finished parts, each once", async () => {
    const [part, used] = await uploadParts(TAKE, TAKE);
    await join([used]);
    const unfinished = randomUUID();
    await createUpload(user, 10, { id: unfinished, kind: 'part' });
    const foreign = await upload(await server.signIn(), TAKE, { kind: 'part' });

    for (const other of [part, used, unfinished, foreign, await upload(user, TAKE), randomUUID()]) {
      expect(await join([part, other])).toMatchObject(refusal(400, 'unknown_part'));
    }
    expect(await join([part])).toMatchObject({ status: 202 });
  });

  test('is refused past 5 GB', async () => {
    const partIds = await uploadParts(...Array.from({ length: 11 }, () => Buffer.alloc(1)));
    await server.ctx.db.updateTable('media').set({ bytes: LIMITS.uploadBytes }).where('id', 'in', partIds).execute();

    expect(await join(partIds)).toMatchObject(refusal(413, 'take_too_large'));
  });
});
