import { ArrangementProblem } from './problems';
import { isInSequence, isVoice, sequenceOf, type Arrangement, type Segment } from './segment';

/** Makes the id of a new segment. */
export type NewId = () => string;

/** How early the voice comes in over a theme's intro. */
const INTRO_TAIL_MS = 2500;

export function segmentById(segments: Arrangement, id: string): Segment {
  const segment = segments.find((each) => each.id === id);
  if (!segment) throw new ArrangementProblem('unknown_segment', id);
  return segment;
}

/** Changes fields of one segment. All the others stay the same objects, so their cards need no new render. */
export function patch(segments: Arrangement, id: string, fields: Partial<Segment>): Segment[] {
  const target = segmentById(segments, id);
  return segments.map((each) => (each === target ? { ...each, ...fields } : each));
}

function attached(segment: Segment, hosts: ReadonlySet<string>): Segment | [] {
  const { under, bed } = segment;
  if (under) return hosts.has(under.segmentId) ? segment : [];
  if (!bed || bed.segmentIds === 'all') return segment;
  const segmentIds = bed.segmentIds.filter((id) => hosts.has(id));
  if (segmentIds.length === 0) return [];
  return segmentIds.length === bed.segmentIds.length ? segment : { ...segment, bed: { ...bed, segmentIds } };
}

/** A numbered sequence, then those layers and beds of `others` that still have something to lie under. */
export function assemble(sequence: Arrangement, others: Arrangement): Segment[] {
  const hosts = new Set(sequence.map(({ id }) => id));
  return [
    ...sequence.map((segment, order) => (segment.order === order ? segment : { ...segment, order })),
    ...others.filter((segment) => !isInSequence(segment)).flatMap((segment) => attached(segment, hosts)),
  ];
}

/**
 * Gives an arrangement a new sequence. An overlap belongs to the join of two segments, so it ends when they are
 * parted: a moved take never talks over another, and whichever take follows the intro comes in over its tail.
 */
export function resequence(segments: Arrangement, sequence: Arrangement): Segment[] {
  const followed = new Map(sequenceOf(segments).map(({ id }, index, all) => [id, all[index - 1]?.id]));
  const rejoined = sequence.map((segment, index) => {
    const before = sequence[index - 1];
    if (before && followed.get(segment.id) === before.id) return segment;
    const overlapMs = before?.theme === 'intro' && isVoice(segment) ? INTRO_TAIL_MS : undefined;
    return segment.overlapMs === overlapMs ? segment : { ...segment, overlapMs };
  });
  return assemble(rejoined, segments);
}

/** Puts `newId` in every bed that lists `memberId`. */
export function shareBeds(segments: Arrangement, memberId: string, newId: string): Segment[] {
  return segments.map((segment) => {
    const { bed } = segment;
    if (!bed || bed.segmentIds === 'all' || !bed.segmentIds.includes(memberId)) return segment;
    return { ...segment, bed: { ...bed, segmentIds: [...bed.segmentIds, newId] } };
  });
}

export const inserted = <T>(items: readonly T[], index: number, ...added: T[]) => [
  ...items.slice(0, index),
  ...added,
  ...items.slice(index),
];
