import type { Cue } from '@mynah/core/mix/cue';
import { gainAt, type Curve } from '@mynah/core/mix/curve';
import { clamp, firstPassing } from '@mynah/core/numbers';
import { msToSamples, samplesToMs, type Pcm } from './pcm';

const MS_PER_SAMPLE = samplesToMs(1);

/** The cues that sound between two samples of the episode. */
export const cuesBetween = (cues: readonly Cue[], from: number, to: number) =>
  cues.filter(({ startMs, endMs }) => msToSamples(startMs) < to && msToSamples(endMs) > from);

/** Adds mono or stereo `source` to the stereo `mix` of the same duration, under a gain that moves from `first` by `step`. */
function addRamped(mix: Float32Array, source: Float32Array, channels: number, first: number, step: number) {
  const right = channels - 1;
  for (let at = 0, count = mix.length >> 1; at < count; at++) {
    const gain = first + at * step;
    mix[at << 1]! += source[at << right]! * gain;
    mix[(at << 1) | 1]! += source[(at << right) | right]! * gain;
  }
}

/** `mix` starts at sample `from` of the episode. */
function addUnderCurve(mix: Float32Array, source: Float32Array, channels: number, curve: Curve, from: number) {
  const count = mix.length / 2;
  for (let at = 0; at < count;) {
    const atMs = samplesToMs(from + at);
    const bendMs = curve[firstPassing(curve, (point) => point.atMs > atMs)]?.atMs ?? Infinity;
    const end = clamp(Math.ceil(bendMs / MS_PER_SAMPLE) - from, at + 1, count);
    const gain = gainAt(curve, atMs);
    const step = (gainAt(curve, samplesToMs(from + end - 1)) - gain) / Math.max(1, end - 1 - at);
    addRamped(mix.subarray(2 * at, 2 * end), source.subarray(at * channels), channels, gain, step);
    at = end;
  }
}

/** Where a cue reads at a sample of the episode, and for how many samples it goes straight on from there. */
function readingAt({ startMs, sourceMs, loop }: Cue, sample: number) {
  // Rounding the offset, not each end, lets the halves of a split meet to the sample.
  const straight = sample - msToSamples(startMs - sourceMs);
  if (!loop) return { position: straight, unbroken: Infinity };
  const [start, end] = [msToSamples(loop.startMs), msToSamples(loop.endMs)];
  const position = start + ((straight - start) % (end - start));
  return { position, unbroken: end - position };
}

/** Mixes any stretch of an episode on its own. */
export class Mixer {
  private readonly mix: Float32Array;
  private readonly space: Float32Array;

  constructor(
    private readonly cues: readonly Cue[],
    private readonly sources: ReadonlyMap<string, Pcm>,
    private readonly blockSamples: number,
  ) {
    this.mix = new Float32Array(2 * blockSamples);
    this.space = new Float32Array(2 * blockSamples);
  }

  /** One block of interleaved stereo, which the next call overwrites. Outside the episode lies silence. */
  async blockAt(from: number): Promise<Float32Array> {
    const to = from + this.blockSamples;
    this.mix.fill(0);
    for (const cue of cuesBetween(this.cues, from, to)) {
      const pcm = this.sources.get(cue.sourceId)!;
      const end = Math.min(to, msToSamples(cue.endMs));
      for (let at = Math.max(from, msToSamples(cue.startMs)); at < end;) {
        const { position, unbroken } = readingAt(cue, at);
        const count = Math.min(unbroken, end - at);
        const source = await pcm.read(position, count, this.space);
        addUnderCurve(this.mix.subarray(2 * (at - from), 2 * (at - from + count)), source, pcm.channels, cue.gain, at);
        at += count;
      }
    }
    return this.mix;
  }
}
