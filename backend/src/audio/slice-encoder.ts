import { setMaxListeners } from 'node:events';
import type { Cue } from '@mynah/core/mix/cue';
import type { LimitFunction } from 'p-limit';
import { finishedMix } from './finished-mix';
import { LIMITER_REACH } from './limiter';
import { cuesBetween } from './mixer';
import { FRAME_SAMPLES, readFrames } from './mp3/frames';
import type { FrameRun } from './mp3/join';
import { encodeFrames } from './mp3/lame';
import type { Lease } from './pcm-cache';
import type { Slice } from './slices';

export type EncodedSlice = Slice & FrameRun;

export interface EncoderOptions {
  lease: (sourceId: string, signal: AbortSignal) => Promise<Lease>;
  signal?: AbortSignal;
}

/** Mixes, limits and encodes the slices of one episode. The first failure stops them all. */
export class SliceEncoder {
  private readonly stop = new AbortController();
  private readonly leases = new Map<string, Promise<Lease>>();
  private readonly endings: Promise<void>[] = [];
  private readonly onAbort = () => this.stop.abort(this.options.signal?.reason);

  constructor(
    private readonly cues: readonly Cue[],
    private readonly share: LimitFunction,
    private readonly options: EncoderOptions & { onSamples: (count: number) => void },
  ) {
    options.signal?.throwIfAborted();
    options.signal?.addEventListener('abort', this.onAbort);
    setMaxListeners(Infinity, this.stop.signal);
  }

  encode(slice: Slice): Promise<EncodedSlice> {
    const encoded = this.mixAndEncode(slice);
    this.endings.push(
      encoded.then(
        () => undefined,
        (error: unknown) => this.stop.abort(error),
      ),
    );
    return encoded;
  }

  /** Ends every process that still runs, and hands the sources back. */
  async close(): Promise<void> {
    this.options.signal?.removeEventListener('abort', this.onAbort);
    this.stop.abort();
    await Promise.all(this.endings);
    for (const lease of await Promise.allSettled(this.leases.values())) {
      if (lease.status === 'fulfilled') await lease.value.release();
    }
  }

  private async source(id: string) {
    const lease = this.leases.get(id) ?? this.share(() => this.options.lease(id, this.stop.signal));
    this.leases.set(id, lease);
    return [id, (await lease).pcm] as const;
  }

  private async mixAndEncode(slice: Slice): Promise<EncodedSlice> {
    const cues = cuesBetween(this.cues, slice.from - LIMITER_REACH, slice.to + LIMITER_REACH);
    const ids = [...new Set(cues.map(({ sourceId }) => sourceId))];
    const sources = new Map(await Promise.all(ids.map((id) => this.source(id))));
    const bytes = await this.share(() => {
      const blocks = this.counted(finishedMix(cues, sources, slice));
      return encodeFrames({ blocks, channels: 2, length: slice.to - slice.from }, this.stop.signal);
    });
    return { ...slice, first: slice.from / FRAME_SAMPLES, frames: readFrames(bytes) };
  }

  private async *counted(blocks: AsyncIterable<Float32Array>): AsyncGenerator<Float32Array> {
    for await (const stereo of blocks) {
      yield stereo;
      this.options.onSamples(stereo.length / 2);
    }
  }
}
