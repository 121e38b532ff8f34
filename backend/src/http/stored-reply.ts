import { pipeline, Transform, type Readable } from 'node:stream';
import type { FastifyReply, FastifyRequest } from 'fastify';
import parseRange from 'range-parser';
import { ApiError } from '../errors';
import type { ByteRange, Storage } from '../integrations/storage/storage';
import { callerHas } from './etags';
import { watchSentBytes } from './sent-bytes';

export interface StoredFile {
  key: string;
  bytes: number;
  contentType: string;
  /** Names exactly these bytes, and becomes the ETag. */
  version: string;
  cacheControl: string;
  /** Sent in place of as many stored bytes. */
  overlay?: { at: number; bytes: Buffer };
  /** Told which bytes went out, once the reply has ended or broken off. */
  onSent?: (sent: ByteRange) => void;
}

/** HTTP lets a server ignore a range that it cannot read, and several at once: the whole file is sent then. */
function rangeOf({ headers }: FastifyRequest, bytes: number, etag: string): ByteRange | undefined {
  if (!headers.range?.startsWith('bytes=') || (headers['if-range'] ?? etag) !== etag) return undefined;
  // range-parser refuses a suffix that is longer than the file, which HTTP takes to mean all of it.
  if (Number(/^bytes=-(\d+)$/.exec(headers.range)?.[1]) > bytes) return { start: 0, end: bytes - 1 };
  const ranges = parseRange(bytes, headers.range, { combine: true });
  if (ranges === -1) {
    throw new ApiError(416, 'bad_range', `This file has ${bytes} bytes.`, {
      headers: { 'content-range': `bytes */${bytes}` },
    });
  }
  return ranges !== -2 && ranges.length === 1 ? ranges[0] : undefined;
}

async function read(storage: Storage, { key, overlay }: StoredFile, range?: ByteRange): Promise<Readable> {
  const stored = await storage.read(key, range);
  if (!overlay) return stored;
  let ahead = overlay.at - (range?.start ?? 0);
  const overlaid = new Transform({
    transform(chunk: Buffer, _, send) {
      if (-ahead < overlay.bytes.length) overlay.bytes.copy(chunk, Math.max(ahead, 0), Math.max(-ahead, 0));
      ahead -= chunk.length;
      send(null, chunk);
    },
  });
  // A fault reaches the reply through the stream itself.
  return pipeline(stored, overlaid, () => undefined);
}

/**
 * Answers GET or HEAD for a stored file, with ranges and revalidation, and asks the store for nothing but the bytes that
 * it sends. Give the route both methods: the HEAD that Fastify adds by itself would lose the length.
 */
export async function sendStored(reply: FastifyReply, storage: Storage, file: StoredFile): Promise<FastifyReply> {
  const { request } = reply;
  const caching = { etag: `"${file.version}"`, 'cache-control': file.cacheControl };
  if (callerHas(request, caching.etag)) return reply.status(304).headers(caching).send();

  const range = rangeOf(request, file.bytes, caching.etag);
  const body = request.method === 'HEAD' ? undefined : await read(storage, file, range);
  const { onSent } = file;
  const start = range?.start ?? 0;
  if (body && onSent) watchSentBytes(reply.raw, (bytes) => onSent({ start, end: start + bytes - 1 }));
  if (range) reply.status(206).header('content-range', `bytes ${range.start}-${range.end}/${file.bytes}`);
  return reply
    .headers({
      ...caching,
      'accept-ranges': 'bytes',
      'content-type': file.contentType,
      'content-length': range ? range.end - range.start + 1 : file.bytes,
    })
    .send(body);
}
