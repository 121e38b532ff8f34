import type { Measurement, Source } from '../audio/source';
import { spareSilence } from '../audio/speech';
import { overlap, unite, within, type Stretch } from '../audio/stretch';
import { LIMITS } from '../limits';
import { clamp } from '../numbers';
import { assemble, patch, segmentById, shareBeds, type NewId } from './list';
import { ArrangementProblem } from './problems';
import { layersOf, sequenceOf, type Arrangement, type Cut, type Segment } from './segment';
import { sourceIdOf } from './source-url';
import { cropOf, keptMs, timelineOf } from './timeline';

const rounded = ({ startMs, endMs }: Stretch) => ({ startMs: Math.round(startMs), endMs: Math.round(endMs) });

export const ownCuts = (segment: Segment) => segment.cuts?.filter((cut) => !cut.pause) ?? [];

export const pauseCuts = (segment: Segment) => segment.cuts?.filter((cut) => cut.pause) ?? [];

/** The least that an edit must leave of a segment. One that is under a second already gets no shorter. */
export const leastKeptMs = (segment: Segment) => Math.min(LIMITS.shortestCropMs, keptMs(segment));

function reshape(segments: Arrangement, id: string, fields: Partial<Segment>): Segment[] {
  const before = segmentById(segments, id);
  if (keptMs({ ...before, ...fields }) < leastKeptMs(before)) throw new ArrangementProblem('crop_too_short', id);
  return patch(segments, id, fields);
}

export function crop(segments: Arrangement, id: string, kept: Stretch, source: Measurement): Segment[] {
  const { startMs, endMs } = rounded(kept);
  if (endMs <= startMs) throw new ArrangementProblem('crop_backwards', id);
  if (startMs < 0 || endMs > source.durationMs) throw new ArrangementProblem('crop_outside', id);
  return reshape(segments, id, { trimStartMs: startMs, trimEndMs: endMs });
}

/** Sets how long a layer plays. That is a crop, except for one that mutes its host and may have to fit a single word. */
export function resizeLayer(segments: Arrangement, id: string, lengthMs: number, source: Measurement): Segment[] {
  const { under, trimStartMs: startMs } = segmentById(segments, id);
  if (!under) throw new ArrangementProblem('bad_host', id);
  if (under.mute) {
    const maxMs = Math.max(Math.round(lengthMs), LIMITS.shortestBleepMs);
    return patch(segments, id, { trimEndMs: source.durationMs, under: { ...under, maxMs } });
  }
  const unlimited = patch(segments, id, { under: { ...under, maxMs: undefined } });
  return crop(unlimited, id, { startMs, endMs: startMs + lengthMs }, source);
}

/** Skips a stretch of the source. The segment stays one card. */
export function cutOut(segments: Arrangement, id: string, stretch: Stretch): Segment[] {
  const segment = segmentById(segments, id);
  const cut = rounded(stretch);
  if (cut.endMs <= cut.startMs) throw new ArrangementProblem('crop_backwards', id);
  const own = unite([...ownCuts(segment), ...within([cut], cropOf(segment))]);
  return reshape(segments, id, { cuts: [...own, ...pauseCuts(segment)] });
}

/** Takes back every cut that reaches into a stretch of the source. */
export function uncut(segments: Arrangement, id: string, stretch: Stretch): Segment[] {
  return patch(segments, id, { cuts: segmentById(segments, id).cuts?.filter((cut) => !overlap(cut, stretch)) });
}

/** What "Shorten pauses" cuts from a segment, and the time it saves. A pause that holds a layer is left for it. */
export function pauseShortening(segments: Arrangement, id: string, source: Measurement) {
  const segment = segmentById(segments, id);
  const whole = { ...segment, cuts: ownCuts(segment) };
  const layers = layersOf(segments, id).map((layer) => ({
    startMs: layer.under.atMs,
    endMs: layer.under.atMs + keptMs(layer),
  }));
  const isGone = (pause: Stretch) => whole.cuts.some((cut) => cut.startMs <= pause.startMs && pause.endMs <= cut.endMs);
  const cuts = within(spareSilence(source), cropOf(segment))
    .filter((pause) => !isGone(pause) && !layers.some((layer) => overlap(layer, pause)))
    .map((pause): Cut => ({ ...pause, pause: true }));
  return { cuts, savedMs: keptMs(whole) - keptMs({ ...whole, cuts: [...whole.cuts, ...cuts] }) };
}

export function shortenPauses(segments: Arrangement, id: string, source: Measurement): Segment[] {
  const { cuts } = pauseShortening(segments, id, source);
  return reshape(segments, id, { cuts: [...ownCuts(segmentById(segments, id)), ...cuts] });
}

export function restorePauses(segments: Arrangement, id: string): Segment[] {
  return patch(segments, id, { cuts: ownCuts(segmentById(segments, id)) });
}

function partOf(segment: Segment, side: Stretch): Segment {
  return {
    ...segment,
    trimStartMs: Math.max(segment.trimStartMs, side.startMs),
    trimEndMs: Math.min(segment.trimEndMs, side.endMs),
    cuts: segment.cuts?.filter((cut) => overlap(cut, side)),
    marks: segment.marks?.filter((mark) => side.startMs <= mark && mark < side.endMs),
  };
}

/** Makes two cards of one at a position in its source. The episode sounds exactly as before. */
export function split(segments: Arrangement, id: string, sourceMs: number, newId: NewId): Segment[] {
  const { sequence } = timelineOf(segments);
  const index = sequence.findIndex(({ segment }) => segment.id === id);
  const slot = sequence[index];
  if (!slot) throw new ArrangementProblem('unknown_segment', id);
  const atMs = Math.round(sourceMs);
  const first = { ...partOf(slot.segment, { startMs: 0, endMs: atMs }), fadeOutMs: 0 };
  const rest = partOf(slot.segment, { startMs: atMs, endMs: Infinity });
  const second = { ...rest, id: newId(), fadeInMs: 0, overlapMs: undefined };
  if (Math.min(keptMs(first), keptMs(second)) < LIMITS.shortestCropMs) {
    throw new ArrangementProblem('split_at_edge', id);
  }
  const overlapBefore = (sequence[index - 1]?.endMs ?? 0) - slot.startMs;
  const overlapAfter = slot.endMs - (sequence[index + 1]?.startMs ?? slot.endMs);
  if (
    keptMs(first) < Math.max(first.fadeInMs, 2 * overlapBefore) ||
    keptMs(second) < Math.max(second.fadeOutMs, 2 * overlapAfter)
  ) {
    throw new ArrangementProblem('split_in_fade', id);
  }
  const rehosted = shareBeds(segments, id, second.id).map((segment) =>
    segment.under?.segmentId === id && segment.under.atMs >= atMs
      ? { ...segment, under: { ...segment.under, segmentId: second.id } }
      : segment,
  );
  return assemble(
    sequenceOf(segments).flatMap((segment) => (segment.id === id ? [first, second] : segment)),
    rehosted,
  );
}

/**
 * Fits segments to the measured length of a source whose length was only estimated. One that ran to the estimated end
 * runs to the true end, so no audio is hidden, and a layer between the two ends moves to the true one.
 */
export function fitToMeasured(segments: Arrangement, source: Source, estimatedMs: number): Segment[] {
  const hostIds = segments.flatMap(({ id, sourceUrl }) => (sourceIdOf(sourceUrl) === source.id ? id : []));
  return segments.map((segment) => {
    const { under } = segment;
    const isPastEnd = under && hostIds.includes(under.segmentId) && under.atMs >= source.durationMs;
    const placed = isPastEnd ? { ...segment, under: { ...under, atMs: source.durationMs - 1 } } : segment;
    const reachesEnd = segment.trimEndMs >= Math.min(estimatedMs, source.durationMs);
    if (sourceIdOf(segment.sourceUrl) !== source.id || !reachesEnd) return placed;
    const trimEndMs = source.durationMs;
    const trimStartMs = clamp(trimEndMs - LIMITS.shortestCropMs, 0, segment.trimStartMs);
    const fitted = { ...placed, trimStartMs, trimEndMs };
    return keptMs(fitted) < Math.min(LIMITS.shortestCropMs, trimEndMs) ? { ...fitted, cuts: undefined } : fitted;
  });
}
