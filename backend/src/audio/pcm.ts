import type { FileHandle } from 'node:fs/promises';
import { SAMPLE_RATE } from '@mynah/core/audio/loudness';

export const SAMPLE_BYTES = Float32Array.BYTES_PER_ELEMENT;

const BLOCK_SAMPLES = 65_536;

export const msToSamples = (ms: number) => Math.round((ms * SAMPLE_RATE) / 1000);

export const samplesToMs = (samples: number) => (samples * 1000) / SAMPLE_RATE;

export interface PcmLayout {
  /** Samples per channel. */
  length: number;
  storedChannels: number;
  /** The one channel of a stereo file that has a microphone on it, which then plays in both ears. */
  onlyChannel?: number;
}

/** Decoded audio on disk: interleaved 32-bit floats at 44.1 kHz. */
export class Pcm {
  readonly length: number;
  readonly channels: number;

  constructor(
    private readonly file: FileHandle,
    private readonly layout: PcmLayout,
  ) {
    this.length = layout.length;
    this.channels = layout.onlyChannel === undefined ? layout.storedChannels : 1;
  }

  /** Reads into `space`, which has room for stereo, and returns the part it filled. Past the end lies silence. */
  async read(from: number, count: number, space: Float32Array): Promise<Float32Array> {
    const { storedChannels, onlyChannel } = this.layout;
    const stored = space.subarray(0, Math.max(0, Math.min(count, this.length - from)) * storedChannels);
    const { bytesRead } = await this.file.read(stored, 0, stored.byteLength, from * storedChannels * SAMPLE_BYTES);
    if (bytesRead < stored.byteLength) throw new Error('Decoded audio ends before its stated length.');
    space.fill(0, stored.length, count * storedChannels);
    if (onlyChannel !== undefined) for (let at = 0; at < count; at++) space[at] = space[2 * at + onlyChannel]!;
    return space.subarray(0, count * this.channels);
  }

  /** All from `start` on. Each block is overwritten by the next. */
  async *blocks(start = 0): AsyncGenerator<Float32Array> {
    const space = new Float32Array(BLOCK_SAMPLES * 2);
    for (let from = start; from < this.length; from += BLOCK_SAMPLES) {
      yield await this.read(from, Math.min(BLOCK_SAMPLES, this.length - from), space);
    }
  }
}
