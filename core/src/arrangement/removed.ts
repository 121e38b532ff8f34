import type { NewId } from './list';
import { addAtEnd, addAtIndex, addBed, addLayer } from './placing';
import { isBed, isInSequence, layersOf, sequenceOf, type Arrangement, type Segment } from './segment';

export interface Take {
  segment: Segment;
  layers: Segment[];
}

/** Undoing a split or a duplicate removes a segment, and yet none of its audio. */
export const isStillIn = (segments: Arrangement, take: Segment) =>
  segments.some(
    ({ id, sourceUrl, trimStartMs, trimEndMs }) =>
      sourceUrl === take.sourceUrl &&
      (id === take.id || (trimStartMs <= take.trimStartMs && take.trimEndMs <= trimEndMs)),
  );

/** The segments that a change removed, or gave another sound. */
export function goneFrom(before: Arrangement, after: Arrangement): Segment[] {
  const sourcesNow = new Map(after.map(({ id, sourceUrl }) => [id, sourceUrl]));
  return before.filter((segment) => sourcesNow.get(segment.id) !== segment.sourceUrl);
}

/** The takes among `gone` whose audio no longer plays, each with the layers that went with it. */
export function lostTakes(gone: Arrangement, after: Arrangement, isTake: (segment: Segment) => boolean): Take[] {
  const lost = gone.filter((segment) => isTake(segment) && !isStillIn(after, segment));
  const lostIds = new Set(lost.map(({ id }) => id));
  return lost
    .filter(({ under }) => !under || !lostIds.has(under.segmentId))
    .map((segment) => ({ segment, layers: layersOf(gone, segment.id) }));
}

function putBack(segments: Arrangement, segment: Segment, newId: NewId): Segment[] {
  const { under } = segment;
  if (isInSequence(segment)) return addAtIndex(segments, segment, segment.order);
  if (under && sequenceOf(segments).some(({ id }) => id === under.segmentId)) return addLayer(segments, segment, under);
  const withBed = isBed(segment) ? addBed(segments, segment) : [];
  if (withBed.length > segments.length) return withBed;
  return addAtEnd(segments, { ...segment, under: undefined, bed: undefined }, newId);
}

/** Brings a removed take back to where it was. A layer or a bed with nothing left to lie under goes to the end. */
export function restoreTake(segments: Arrangement, take: Take, newId: NewId): Segment[] {
  const withFreeId = (each: Segment) => (segments.some(({ id }) => id === each.id) ? { ...each, id: newId() } : each);
  const host = withFreeId(take.segment);
  return take.layers.reduce(
    (all, layer) => addLayer(all, withFreeId(layer), { atMs: 0, ...layer.under, segmentId: host.id }),
    putBack(segments, host, newId),
  );
}
