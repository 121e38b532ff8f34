import { open, type FileHandle } from 'node:fs/promises';
import { SAMPLE_RATE } from '@mynah/core/audio/loudness';
import { SAMPLE_BYTES } from './pcm';

const UNKNOWN_LENGTH = 0xff_ff_ff_ff;
const IEEE_FLOAT = 3;
const FIRST_CHUNK_AT = 12;
const HEAD_BYTES = 8;
const MOST_CHUNKS = 100;
/** Less than this after the audio is a disk sector's filling, or a stray tag. */
const LEAST_UNCOUNTED_BYTES = 512;
/** How tags begin. They may be cut short, or be appended with no chunk around them. */
const TAG = /^(LIST|id3|TAG|APET)/i;

function chunkHead(name: string, length: number): Buffer {
  const head = Buffer.alloc(HEAD_BYTES, name);
  head.writeUInt32LE(length, 4);
  return head;
}

/** Blocks of interleaved samples as a WAV stream, which ends when they do. */
export async function* wavStream(
  blocks: AsyncIterable<Float32Array>,
  channels: number,
): AsyncGenerator<ArrayBufferView> {
  const format = Buffer.alloc(16);
  format.writeUInt16LE(IEEE_FLOAT, 0);
  format.writeUInt16LE(channels, 2);
  format.writeUInt32LE(SAMPLE_RATE, 4);
  format.writeUInt32LE(SAMPLE_RATE * channels * SAMPLE_BYTES, 8);
  format.writeUInt16LE(channels * SAMPLE_BYTES, 12);
  format.writeUInt16LE(8 * SAMPLE_BYTES, 14);
  yield Buffer.concat([
    ...[chunkHead('RIFF', UNKNOWN_LENGTH), Buffer.from('WAVE')],
    ...[chunkHead('fmt ', format.length), format],
    chunkHead('data', UNKNOWN_LENGTH),
  ]);
  yield* blocks;
}

async function chunkAt(file: FileHandle, at: number) {
  const { buffer } = await file.read(Buffer.alloc(HEAD_BYTES), 0, HEAD_BYTES, at);
  const end = at + HEAD_BYTES + buffer.readUInt32LE(4);
  return { name: buffer.toString('latin1', 0, 4), end, next: end + (end % 2) };
}

async function findData(file: FileHandle) {
  for (let count = 0, at = FIRST_CHUNK_AT; count < MOST_CHUNKS; count++) {
    const chunk = await chunkAt(file, at);
    if (chunk.name === 'data') return chunk;
    at = chunk.next;
  }
  return undefined;
}

/** True if more audio, and no other chunk, follows what the header counts: the recorder died before updating it. */
export async function outrunsHeader(path: string): Promise<boolean> {
  const file = await open(path);
  try {
    const [{ size }, data] = await Promise.all([file.stat(), findData(file)]);
    if (!data || size - data.end < LEAST_UNCOUNTED_BYTES) return false;
    // Some writers leave out the byte that pads an odd length.
    const following = await Promise.all([chunkAt(file, data.end), chunkAt(file, data.next)]);
    return !following.some(({ name, end }) => TAG.test(name) || (/^[\w ]{4}$/.test(name) && end <= size));
  } finally {
    await file.close();
  }
}
