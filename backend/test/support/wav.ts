/** WAV files without ffmpeg, which takes longer to start than they take to write. */
import { writeFile } from 'node:fs/promises';
import { SAMPLE_RATE } from '@mynah/core/audio/loudness';

const FORMATS = { integer: 1, float: 3 };

export function wavOf(interleaved: Int16Array | Float32Array, channels = 1, rate = SAMPLE_RATE): Buffer {
  const { buffer, byteOffset, byteLength, BYTES_PER_ELEMENT: bytes } = interleaved;
  const format = interleaved instanceof Float32Array ? FORMATS.float : FORMATS.integer;
  const words = (...values: number[]) => Buffer.from(Uint32Array.from(values).buffer);
  const pair = (low: number, high: number) => low + high * 0x10000;
  const frame = channels * bytes;
  return Buffer.concat([
    ...[Buffer.from('RIFF'), words(36 + byteLength)],
    ...[Buffer.from('WAVEfmt '), words(16, pair(format, channels), rate, rate * frame, pair(frame, 8 * bytes))],
    ...[Buffer.from('data'), words(byteLength), Buffer.from(buffer, byteOffset, byteLength)],
  ]);
}

/** Writes mono samples in 16 bits. */
export async function writeWav(path: string, samples: Float32Array) {
  await writeFile(path, wavOf(new Int16Array(samples.map((sample) => Math.round(sample * 0x7fff)))));
  return path;
}
