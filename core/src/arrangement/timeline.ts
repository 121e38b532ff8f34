import { gapsIn, holds, lengthOf, unite, type Stretch } from '../audio/stretch';
import { perObject } from '../memo';
import { clamp, firstPassing, sum } from '../numbers';
import { isLayer, sequenceOf, type Arrangement, type Segment } from './segment';

/** A stretch of the episode that plays a source straight through from `sourceMs`. */
export interface Span extends Stretch {
  sourceMs: number;
}

/** Where a segment sounds in the episode. */
export interface Slot extends Stretch {
  segment: Segment;
  spans: Span[];
}

export interface Timeline {
  sequence: Slot[];
  /** Only the layers whose word is heard. */
  layers: Slot[];
  byId: ReadonlyMap<string, Slot>;
  durationMs: number;
}

export const cropOf = (segment: Segment): Stretch => ({ startMs: segment.trimStartMs, endMs: segment.trimEndMs });

export const uncutStretches = perObject((segment: Segment) => gapsIn(unite(segment.cuts ?? []), cropOf(segment)));

/** The stretches of its source that a segment plays: its crop less its cuts, up to where a layer is ended early. */
export const keptStretches = perObject((segment: Segment): Stretch[] => {
  let leftMs = segment.under?.maxMs ?? Infinity;
  return uncutStretches(segment).flatMap((stretch) => {
    const lengthMs = Math.min(lengthOf(stretch), leftMs);
    leftMs -= lengthMs;
    return lengthMs > 0 ? { startMs: stretch.startMs, endMs: stretch.startMs + lengthMs } : [];
  });
});

export const keptMs = (segment: Segment) => sum(keptStretches(segment).map(lengthOf));

export const sourceStretchOf = (span: Span): Stretch => ({
  startMs: span.sourceMs,
  endMs: span.sourceMs + lengthOf(span),
});

export const longestOverlapMs = (before: Segment, after: Segment) =>
  Math.floor(Math.min(keptMs(before), keptMs(after)) / 2);

function slotFrom(startMs: number, segment: Segment): Slot {
  let endMs = startMs;
  const spans = keptStretches(segment).map((kept) => {
    const span = { startMs: endMs, endMs: endMs + lengthOf(kept), sourceMs: kept.startMs };
    endMs = span.endMs;
    return span;
  });
  return { segment, startMs, endMs, spans };
}

/** A segment on a clock of its own, which starts where it does. */
export const slotAlone = perObject((segment: Segment) => slotFrom(0, segment));

export const isHeard = (segment: Segment, sourceMs: number) =>
  keptStretches(segment).some((kept) => holds(kept, sourceMs));

/** Source time to episode time. A position that is cropped or cut away maps to where the audio resumes. */
export function toEpisodeMs(slot: Slot, sourceMs: number): number {
  const span = slot.spans[firstPassing(slot.spans, (each) => sourceStretchOf(each).endMs > sourceMs)];
  return span ? span.startMs + Math.max(0, sourceMs - span.sourceMs) : slot.endMs;
}

/** Episode time to source time. A position outside the slot maps to its nearer end. */
export function toSourceMs(slot: Slot, episodeMs: number): number {
  const span = slot.spans[firstPassing(slot.spans, ({ endMs }) => endMs > episodeMs)] ?? slot.spans.at(-1);
  return span ? span.sourceMs + clamp(episodeMs - span.startMs, 0, lengthOf(span)) : slot.segment.trimStartMs;
}

export const timelineOf = perObject((segments: Arrangement): Timeline => {
  const sequence: Slot[] = [];
  for (const segment of sequenceOf(segments)) {
    const before = sequence.at(-1);
    const early = before ? Math.min(segment.overlapMs ?? 0, longestOverlapMs(before.segment, segment)) : 0;
    sequence.push(slotFrom((before?.endMs ?? 0) - early, segment));
  }
  const hosts = new Map(sequence.map((slot) => [slot.segment.id, slot]));
  const layers = segments.filter(isLayer).flatMap((layer) => {
    const host = hosts.get(layer.under.segmentId);
    return host && isHeard(host.segment, layer.under.atMs) ? slotFrom(toEpisodeMs(host, layer.under.atMs), layer) : [];
  });
  const slots = [...sequence, ...layers];
  return {
    sequence,
    layers,
    byId: new Map(slots.map((slot) => [slot.segment.id, slot])),
    durationMs: Math.max(0, ...slots.map(({ endMs }) => endMs)),
  };
});

/** The word that sounds at a moment of the episode: its segment, and its position in that segment's source. */
export function wordAt(segments: Arrangement, episodeMs: number): { segmentId: string; atMs: number } | undefined {
  const { sequence } = timelineOf(segments);
  const slot = sequence[Math.max(0, firstPassing(sequence, ({ startMs }) => startMs > episodeMs) - 1)];
  return (
    slot && { segmentId: slot.segment.id, atMs: toSourceMs(slot, Math.min(Math.round(episodeMs), slot.endMs - 1)) }
  );
}
