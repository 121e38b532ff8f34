import { DeviceError } from '../device/device-error';
import { files } from '../files';
import { appendPiece } from '../files/pieces';
import type { Transfer } from './transfer-types';

const PIECE_BYTES = 2 * 1024 * 1024;
/** A browser would wait for ever on a connection that has died without closing. */
const LONGEST_SILENCE_MS = 30_000;

async function keepBody(path: string, { body, headers }: Response, onChunk: (bytes: number) => void) {
  const reader = body!.getReader();
  const chunks: BlobPart[] = [];
  let heldBytes = 0;

  function keepChunks() {
    heldBytes = 0;
    return appendPiece(path, new Blob(chunks.splice(0), { type: headers.get('content-type') ?? '' }));
  }

  try {
    for (let read = await reader.read(); !read.done; read = await reader.read()) {
      chunks.push(read.value);
      onChunk(read.value.length);
      heldBytes += read.value.length;
      if (heldBytes >= PIECE_BYTES) await keepChunks();
    }
  } finally {
    if (chunks.length > 0) await keepChunks();
  }
}

export const transfer: Transfer = async (path, url, { signal, onProgress }) => {
  // Unless it is asked to keep them, a browser that is short of space may drop a site's files.
  void navigator.storage.persist();
  let arrived = await files.sizeOf(path);
  const hangUp = new AbortController();
  const timeSilence = () => setTimeout(() => hangUp.abort(), LONGEST_SILENCE_MS);
  let silence = timeSilence();
  try {
    const response = await fetch(url, {
      signal: AbortSignal.any([signal, hangUp.signal]),
      cache: 'no-store',
      headers: arrived > 0 ? { range: `bytes=${arrived}-` } : {},
    });
    if (!response.ok) throw new DeviceError('download_failed');
    await keepBody(path, response, (bytes) => {
      clearTimeout(silence);
      silence = timeSilence();
      onProgress?.((arrived += bytes));
    });
  } finally {
    clearTimeout(silence);
    hangUp.abort();
  }
};
