import type { MixPlan } from '@mynah/core/mix/plan';
import { sum } from '@mynah/core/numbers';
import { CORES, withCoreShare } from './core-share';
import { writeEpisodeFile } from './mp3/episode-file';
import { framesBetween, joinRuns } from './mp3/join';
import type { EpisodeTags } from './mp3/tags';
import { msToSamples } from './pcm';
import { SliceEncoder, type EncoderOptions } from './slice-encoder';
import { slicesOf, type Slice, type SliceSizes } from './slices';
import type { Work } from './work';

/** Bounds memory: no more slices than this are under way or waiting to be written. */
const SLICES_AHEAD = 2 * CORES;

interface MergeOptions extends EncoderOptions, Work {
  tags: EpisodeTags;
  sliceSizes?: SliceSizes;
}

async function* joinedFrames(encoder: SliceEncoder, slices: readonly Slice[]): AsyncGenerator<Buffer[]> {
  const waiting = [...slices];
  const start = (count: number) => waiting.splice(0, count).map((slice) => encoder.encode(slice));
  const started = start(SLICES_AHEAD);
  let current = await started.shift()!;
  let written = 0;
  while (started.length > 0) {
    started.push(...start(1));
    const next = await started.shift()!;
    let join = joinRuns(current, next, written);
    if (join === undefined) {
      // Encoding is repeatable, so a longer run from the same start agrees with the frames already written.
      current = await encoder.encode({ from: current.from, to: next.to });
      join = joinRuns(current, next, written);
    }
    if (join === undefined) continue;
    yield framesBetween(current, written, join);
    [current, written] = [next, join];
  }
  yield framesBetween(current, written, Infinity);
}

/** Renders a plan as an episode's MP3 at `path`, and returns its size in bytes. After a failure the file is unfinished. */
export function mergeToMp3(plan: MixPlan, path: string, options: MergeOptions): Promise<number> {
  const { tags, onProgress, sliceSizes } = options;
  const samples = msToSamples(plan.durationMs);
  const slices = slicesOf(samples, CORES, sliceSizes);
  const total = sum(slices.map(({ from, to }) => to - from));
  let done = 0;
  const onSamples = (count: number) => onProgress?.(Math.min(1, (done += count) / total));
  return withCoreShare(async (share) => {
    const encoder = new SliceEncoder(plan.cues, share, { ...options, onSamples });
    try {
      return await writeEpisodeFile(path, { tags, samples, batches: joinedFrames(encoder, slices) });
    } finally {
      await encoder.close();
    }
  });
}
