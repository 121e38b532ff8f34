import { DeviceError } from '../device/device-error';
import { files } from '../files';
import { appendPiece } from '../files/pieces';
import type { Transfer } from './transfer-types';

const PIECE_BYTES = 2 * 1024 * 1024;

export const transfer: Transfer = async (path, url, { signal, onProgress }) => {
  // Unless it is asked to keep them, a browser that is short of space may drop a site's files.
  void navigator.storage.persist();
  let kept = await files.sizeOf(path);
  const response = await fetch(url, {
    signal,
    cache: 'no-store',
    headers: kept > 0 ? { range: `bytes=${kept}-` } : {},
  });
  if (!response.ok || !response.body) throw new DeviceError('download_failed');

  const reader = response.body.getReader();
  const chunks: BlobPart[] = [];
  let arrived = kept;
  async function keepChunks() {
    kept = arrived;
    await appendPiece(path, new Blob(chunks.splice(0), { type: response.headers.get('content-type') ?? '' }));
  }

  try {
    for (let read = await reader.read(); !read.done; read = await reader.read()) {
      chunks.push(read.value);
      arrived += read.value.length;
      onProgress?.(arrived);
      if (arrived - kept >= PIECE_BYTES) await keepChunks();
    }
  } finally {
    if (chunks.length > 0) await keepChunks();
  }
};
