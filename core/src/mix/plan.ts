import { isBed, type Arrangement, type Segment } from '../arrangement/segment';
import { heardSourceOf } from '../arrangement/source-url';
import { timelineOf } from '../arrangement/timeline';
import { dbToGain } from '../audio/loudness';
import type { Source, Sources } from '../audio/source';
import type { Stretch } from '../audio/stretch';
import { bedCues, bedRuns } from './bed-cues';
import { laneOf, type Cue, type Lane } from './cue';
import { steady, type Curve } from './curve';
import { duckingFor, speechOf } from './ducking';
import { levellingFor } from './levelling';
import { mutingOf, slotCues } from './slot-cues';

/** What the timeline draws: a segment, or one run of a bed. */
export interface Block extends Stretch {
  segmentId: string;
  lane: Lane;
  cues: Cue[];
}

/** What plays when, and how loud. The timeline draws it, the preview plays it and the server renders it. */
export interface MixPlan {
  durationMs: number;
  blocks: Block[];
  /** Every block's cues, by start. */
  cues: Cue[];
}

/** A segment whose source is not in `sources` keeps its place in time, and has no cues. */
export function planMix(segments: Arrangement, sources: Sources): MixPlan {
  const timeline = timelineOf(segments);
  const { sequence, layers, durationMs } = timeline;
  const speech = [...sequence, ...layers].flatMap((slot) => speechOf(slot, sources));
  const ducking = duckingFor(speech);
  const levelling = levellingFor(segments, sequence, speech);

  const block = (
    segment: Segment,
    { startMs, endMs }: Stretch,
    cuesOf: (source: Source, level: Curve[]) => Cue[],
  ): Block => {
    const source = heardSourceOf(segment, sources);
    const cues = source
      ? cuesOf(source, [steady(dbToGain(levelling(segment, source)) * segment.volume), ducking(segment)])
      : [];
    return { segmentId: segment.id, lane: laneOf(segment), startMs, endMs, cues };
  };

  const blocks = [
    ...sequence.map((slot, index) =>
      block(slot.segment, slot, (source, level) => {
        const curves = [...level, mutingOf(slot, timeline)];
        return slotCues(slot, source, { before: sequence[index - 1], after: sequence[index + 1], curves });
      }),
    ),
    ...layers.map((slot) => block(slot.segment, slot, (source, curves) => slotCues(slot, source, { curves }))),
    ...segments.filter(isBed).flatMap((bed) => {
      const runs = bedRuns(bed, sequence, heardSourceOf(bed, sources)?.barMs);
      return runs.map((run) => block(bed, run, (source, level) => bedCues(bed, run, source, level)));
    }),
  ];
  return { durationMs, blocks, cues: blocks.flatMap(({ cues }) => cues).sort((a, b) => a.startMs - b.startMs) };
}
