import { randomUUID } from 'node:crypto';
import { Metadata } from '@tus/server';
import { expect } from 'vitest';
import type { Client } from './client';
import type { TestServer } from './server';
import { wavOf } from './wav';

export const TUS = { 'tus-resumable': '1.0.0' };

export const chunkHeaders = (offset: number) => ({
  ...TUS,
  'content-type': 'application/offset+octet-stream',
  'upload-offset': `${offset}`,
});

/** A 16-bit mono WAV of one tone. */
export function toneWav(seconds = 2, hertz = 440, rate = 16_000): Buffer {
  const samples = Int16Array.from(
    { length: seconds * rate },
    (_, at) => 8000 * Math.sin((2 * Math.PI * hertz * at) / rate),
  );
  return wavOf(samples, 1, rate);
}

export const createUpload = (user: Client, bytes: number, metadata: Record<string, string> = {}) =>
  user.post('/media', undefined, {
    ...TUS,
    'upload-length': `${bytes}`,
    'upload-metadata': Metadata.stringify({ filename: 'take.wav', ...metadata }),
  });

export const sendChunk = (user: Client, id: string, offset: number, bytes: Uint8Array) =>
  user.patch(`/media/${id}`, bytes, chunkHeaders(offset));

export async function offsetOf(user: Client, id: string) {
  const { status, headers } = await user.call('HEAD', `/media/${id}`, undefined, TUS);
  expect(status).toBe(200);
  return Number(headers.get('upload-offset'));
}

/** Sends a whole file, and returns its media id. */
export async function upload(user: Client, file: Uint8Array, metadata?: Record<string, string>): Promise<string> {
  const created = await createUpload(user, file.length, metadata);
  expect(created).toMatchObject({ status: 201 });
  const id = created.headers.get('location')!.split('/').at(-1)!;
  if (file.length > 0) expect(await sendChunk(user, id, 0, file)).toMatchObject({ status: 204 });
  return id;
}

/** Uploads a file and runs the jobs that follow. Returns the reply of `GET /media/:id`. */
export async function addMedia(server: TestServer, user: Client, file: Uint8Array = toneWav()) {
  const id = await upload(user, file);
  await server.runJobs();
  return (await user.get(`/media/${id}`)).body;
}

/** A segment that plays all of some media. */
export const segmentOf = (media: { id: string; durationMs: number }, fields: object = {}) => ({
  id: randomUUID(),
  sourceUrl: `media:${media.id}`,
  kind: 'recording',
  order: 0,
  trimEndMs: media.durationMs,
  ...fields,
});

/** Replaces an episode's segments, from whichever revision it is at. */
export async function arrange(user: Client, episodeId: string, segments: object[]) {
  const path = `/episodes/${episodeId}/segments`;
  return user.put(path, { revision: (await user.get(path)).body.revision, segments });
}
