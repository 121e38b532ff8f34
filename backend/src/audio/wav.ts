import { SAMPLE_RATE } from '@mynah/core/audio/loudness';
import { SAMPLE_BYTES } from './pcm';

const UNKNOWN_LENGTH = 0xff_ff_ff_ff;
const IEEE_FLOAT = 3;

function chunkHead(name: string, length: number): Buffer {
  const head = Buffer.alloc(8, name);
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
