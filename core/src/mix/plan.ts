import { isBed, type Arrangement, type Segment } from '../arrangement/segment';
import { heardSourceOf } from '../arrangement/source-url';
import { timelineOf } from '../arrangement/timeline';
import type { Source, Sources } from '../audio/source';
import type { Stretch } from '../audio/stretch';
import { bedCues, bedRuns } from './bed-cues';
import { laneOf, type Cue, type Lane } from './cue';
import { duckingFor } from './ducking';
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
  const ducking = duckingFor([...sequence, ...layers], sources);

  const block = (segment: Segment, { startMs, endMs }: Stretch, cuesOf: (source: Source) => Cue[]): Block => {
    const source = heardSourceOf(segment, sources);
    return { segmentId: segment.id, lane: laneOf(segment), startMs, endMs, cues: source ? cuesOf(source) : [] };
  };

  const blocks = [
    ...sequence.map((slot, index) => {
      const curves = [ducking(slot.segment), mutingOf(slot, timeline)];
      const surroundings = { before: sequence[index - 1], after: sequence[index + 1], curves };
      return block(slot.segment, slot, (source) => slotCues(slot, source, surroundings));
    }),
    ...layers.map((slot) =>
      block(slot.segment, slot, (source) => slotCues(slot, source, { curves: [ducking(slot.segment)] })),
    ),
    ...segments.filter(isBed).flatMap((bed) => {
      const runs = bedRuns(bed, sequence, heardSourceOf(bed, sources)?.barMs);
      return runs.map((run) => block(bed, run, (source) => bedCues(bed, run, source, ducking(bed))));
    }),
  ];
  return { durationMs, blocks, cues: blocks.flatMap(({ cues }) => cues).sort((a, b) => a.startMs - b.startMs) };
}
