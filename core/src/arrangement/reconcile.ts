import { perObject } from '../memo';
import { assemble, inserted } from './list';
import { isInSequence, segmentSchema, sequenceOf, type Arrangement, type Segment } from './segment';

const FIELDS = segmentSchema.keyof().options.filter((field) => field !== 'order');

/** Field values as text. Parsing puts nested keys in the schema's order, whichever order they were stored in. */
const printed = perObject((segment: Segment): string[] => {
  const parsed = segmentSchema.parse(segment);
  return FIELDS.map((field) => JSON.stringify(parsed[field]));
});

function changedFields(before: Segment, after: Segment) {
  const [was, is] = [printed(before), printed(after)];
  return FIELDS.filter((_, index) => was[index] !== is[index]);
}

/** Fields that only make sense together, and so come from one side as a whole. */
const SHAPE = ['sourceUrl', 'clipId', 'label', 'trimStartMs', 'trimEndMs', 'cuts'] as const;

function combine(base: Segment, mine: Segment, theirs: Segment): Segment {
  const changed = changedFields(base, mine);
  const fields = SHAPE.some((field) => changed.includes(field)) ? [...changed, ...SHAPE] : changed;
  return { ...theirs, ...Object.fromEntries(fields.map((field) => [field, mine[field]])) };
}

const byId = (segments: Arrangement) => new Map(segments.map((segment) => [segment.id, segment]));

const isSameSegment = (a: Segment | undefined, b: Segment): a is Segment =>
  a === b || (a?.order === b.order && changedFields(a, b).length === 0);

/** `after`, made of the objects of `before` wherever nothing changed. It is `before` itself if nothing did. */
export function reusing(before: Arrangement, after: Arrangement): Arrangement {
  const known = byId(before);
  const reused = after.map((segment) => {
    const was = known.get(segment.id);
    return isSameSegment(was, segment) ? was : segment;
  });
  return reused.length === before.length && reused.every((each) => each === known.get(each.id)) ? before : reused;
}

export const isSameArrangement = (a: Arrangement, b: Arrangement) => reusing(a, b) === a;

/** Two arrangements have one text just when they are the same. */
export const arrangementText = (segments: Arrangement) =>
  segments
    .map((segment) => [segment.order, ...printed(segment)].join())
    .sort()
    .join('\n');

const orderOf = (segments: Arrangement) => sequenceOf(segments).map(({ id }) => id);

/** The order of whichever side reordered (mine if both), with the other side's own segments after their neighbours. */
function combineOrders(base: string[], mine: string[], theirs: string[]): string[] {
  const shared = (ids: string[], others: string[]) => ids.filter((id) => others.includes(id)).join();
  const [leading, following] = shared(mine, base) === shared(base, mine) ? [theirs, mine] : [mine, theirs];
  return following.reduce((order, id, index) => {
    if (order.includes(id)) return order;
    let at = order.indexOf(following[index - 1] ?? '') + 1;
    while (at < order.length && !following.includes(order[at]!)) at += 1;
    return inserted(order, at, id);
  }, leading);
}

/**
 * Joins two versions of a draft that both grew from `base`. What either side added stays, an edit wins over a
 * removal, and where both changed the same field, mine wins. All three name their sources in the same form.
 */
export function reconcile(base: Arrangement, mine: Arrangement, theirs: Arrangement): Segment[] {
  const [inBase, inMine, inTheirs] = [byId(base), byId(mine), byId(theirs)];
  const kept = byId(
    [...byId([...theirs, ...mine]).values()].flatMap((segment) => {
      const [was, my, their] = [inBase.get(segment.id), inMine.get(segment.id), inTheirs.get(segment.id)];
      if (!was) return segment;
      if (my && their) return combine(was, my, their);
      return changedFields(was, segment).length > 0 ? segment : [];
    }),
  );
  const order = combineOrders(orderOf(base), orderOf(mine), orderOf(theirs));
  const sequence = order.flatMap((id) => kept.get(id) ?? []).filter(isInSequence);
  return assemble(sequence, [...kept.values()]);
}
