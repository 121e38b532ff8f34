import { isVoice } from '../arrangement/segment';
import { sourceIdOf } from '../arrangement/source-url';
import { sourceStretchOf, type Slot, type Span, type Timeline } from '../arrangement/timeline';
import type { Source } from '../audio/source';
import { lengthOf, unite } from '../audio/stretch';
import { laneOf, type Cue } from './cue';
import { dips, equalPower, fade, gentle, multiply, shifted, type Curve } from './curve';
import { eveningCurve } from './even-voices';

const CLICK_GUARD_MS = 5;

export const clickGuard = (silentMs: number, direction: 1 | -1) =>
  fade(silentMs, silentMs + direction * CLICK_GUARD_MS, (progress) => progress, 1);

const shareSource = (a: Slot, b: Slot) => sourceIdOf(a.segment.sourceUrl) === sourceIdOf(b.segment.sourceUrl);

/** True for the untouched halves of a split, which join with no fade. */
function runsOn(before: Slot | undefined, after: Slot | undefined): boolean {
  const [last, first] = [before?.spans.at(-1), after?.spans[0]];
  if (!before || !after || !last || !first) return false;
  const [a, b] = [before.segment, after.segment];
  return (
    last.endMs === first.startMs &&
    sourceStretchOf(last).endMs === first.sourceMs &&
    shareSource(before, after) &&
    a.kind === b.kind &&
    a.volume === b.volume &&
    a.fadeOutMs + b.fadeInMs === 0 &&
    !a.reduceNoise === !b.reduceNoise &&
    !a.evenVoices === !b.evenVoices
  );
}

/** Two voices or two sounds that overlap cross over. A voice over music does not: the music ducks. */
function crossfadeMs(before: Slot | undefined, after: Slot | undefined): number {
  return before && after && isVoice(before.segment) === isVoice(after.segment) ? before.endMs - after.startMs : 0;
}

function edgeFade(slot: Slot, direction: 1 | -1, ownMs: number, crossMs: number): Curve {
  const silentMs = direction === 1 ? slot.startMs : slot.endMs;
  const fadeMs = Math.min(Math.max(ownMs, crossMs), lengthOf(slot));
  return fade(silentMs, silentMs + direction * fadeMs, crossMs > 0 ? equalPower : gentle);
}

/** Silences a slot under each muting layer of its take, so that a bleep holds across a split. */
export function mutingOf(slot: Slot, { layers, byId }: Timeline): Curve {
  const muting = layers.filter(({ segment: { under } }) => {
    const host = under?.mute && byId.get(under.segmentId);
    return host && shareSource(host, slot);
  });
  return dips(unite(muting, 2 * CLICK_GUARD_MS), 0, CLICK_GUARD_MS, CLICK_GUARD_MS);
}

function eveningOf(span: Span, source: Source): Curve {
  return shifted(multiply([eveningCurve(source)], sourceStretchOf(span)), span.startMs - span.sourceMs);
}

interface Surroundings {
  before?: Slot;
  after?: Slot;
  /** What depends on the rest of the episode: the slot's level, ducking and muting. */
  curves: Curve[];
}

/** One cue for each stretch that a segment in the sequence, or a layer, keeps. */
export function slotCues(slot: Slot, source: Source, { before, after, curves }: Surroundings): Cue[] {
  const { segment, spans } = slot;
  const throughout = [
    edgeFade(slot, 1, segment.fadeInMs, crossfadeMs(before, slot)),
    edgeFade(slot, -1, segment.fadeOutMs, crossfadeMs(slot, after)),
    ...curves,
  ];
  return spans.map((span, index) => {
    const keepsAttack = span.sourceMs === 0 && segment.kind === 'sfx' && !source.loopPoints;
    const startsClean = keepsAttack || (index === 0 && runsOn(before, slot));
    const endsClean = index === spans.length - 1 && runsOn(slot, after);
    const own = [
      startsClean ? [] : clickGuard(span.startMs, 1),
      endsClean ? [] : clickGuard(span.endMs, -1),
      segment.evenVoices && isVoice(segment) ? eveningOf(span, source) : [],
    ];
    const gain = multiply([...throughout, ...own], span);
    return { ...span, segmentId: segment.id, sourceId: source.id, lane: laneOf(segment), gain };
  });
}
