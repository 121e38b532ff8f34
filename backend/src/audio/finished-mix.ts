import type { Cue } from '@mynah/core/mix/cue';
import { limit, LIMITER_REACH } from './limiter';
import { Mixer } from './mixer';
import type { Pcm } from './pcm';
import { BLOCK_SAMPLES, type Slice } from './slices';

/** A slice as its encoder gets it: mixed and limited, in blocks of interleaved stereo. Each overwrites the one before. */
export async function* finishedMix(cues: readonly Cue[], sources: ReadonlyMap<string, Pcm>, { from, to }: Slice) {
  const mixer = new Mixer(cues, sources, BLOCK_SAMPLES + 2 * LIMITER_REACH);
  for (let at = from; at < to; at += BLOCK_SAMPLES) {
    const count = Math.min(BLOCK_SAMPLES, to - at);
    yield limit(await mixer.blockAt(at - LIMITER_REACH)).subarray(2 * LIMITER_REACH, 2 * (LIMITER_REACH + count));
  }
}
