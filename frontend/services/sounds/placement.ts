import { segmentById, type NewId } from '@mynah/core/arrangement/list';
import {
  addAtIndex,
  addAtTime,
  addBed,
  addLayer,
  BLEEP,
  changeBed,
  changeLayer,
  newBed,
  newSegment,
  remove,
  swapSound,
} from '@mynah/core/arrangement/placing';
import {
  isBed,
  isVoice,
  playsUnder,
  sequenceOf,
  type Arrangement,
  type Bed,
  type Segment,
} from '@mynah/core/arrangement/segment';
import { timelineOf, wordAt } from '@mynah/core/arrangement/timeline';
import { slotOfClip, soundOfClip, type Clip } from './clips';

/** Where a clip goes. `over` plays on top of what is there, and `split` parts it to make room. */
export type Placement =
  | { where: 'under'; segmentIds: Bed['bed']['segmentIds'] }
  | { where: 'over' | 'split'; atMs: number }
  | { where: 'between'; index: number }
  | { where: 'intro' | 'outro' }
  | { where: 'swap'; segmentId: string };

export type Levels = Pick<Segment, 'volume' | 'fadeInMs' | 'fadeOutMs'>;

/** Music with no named cut is taken for a bed from this length on, and for a jingle below it. */
const SHORTEST_BED_MS = 30_000;

const suitsBed = (clip: Clip) =>
  clip.cut ? clip.cut === 'bed' : clip.loop || (clip.kind === 'music' && slotOfClip(clip).endMs >= SHORTEST_BED_MS);

/** The place after the take whose end is nearest to the playhead. */
function nearestBreak(segments: Arrangement, playheadMs: number): number {
  const { sequence } = timelineOf(segments);
  const [nearest] = sequence
    .filter(({ segment }) => isVoice(segment))
    .sort((a, b) => Math.abs(a.endMs - playheadMs) - Math.abs(b.endMs - playheadMs));
  return nearest ? sequence.indexOf(nearest) + 1 : sequence.filter(({ segment }) => segment.theme !== 'outro').length;
}

/** What one tap does with a clip. */
export function usualPlacement(clip: Clip, segments: Arrangement, playheadMs: number, swapId?: string): Placement {
  if (swapId) return { where: 'swap', segmentId: swapId };
  if (clip.cut === 'intro' || clip.cut === 'outro') return { where: clip.cut };
  if (suitsBed(clip)) return { where: 'under', segmentIds: 'all' };
  if (clip.kind === 'sfx' && sequenceOf(segments).length > 0) return { where: 'over', atMs: playheadMs };
  return { where: 'between', index: nearestBreak(segments, playheadMs) };
}

interface Way {
  way: 'under' | 'playhead' | 'between';
  placement: Placement;
}

/** The ways in which a clip can be placed by hand, each at its likeliest spot, and the one that one tap would take. */
export function waysToPlace(clip: Clip, segments: Arrangement, playheadMs: number) {
  const { length } = sequenceOf(segments);
  const { where } = usualPlacement(clip, segments, playheadMs);
  const edges: Partial<Record<Placement['where'], number>> = { intro: 0, outro: length };
  const index = edges[where] ?? nearestBreak(segments, playheadMs);
  const under: Way = { way: 'under', placement: { where: 'under', segmentIds: 'all' } };
  const playhead: Way = { way: 'playhead', placement: { where: 'over', atMs: playheadMs } };
  const between: Way = { way: 'between', placement: { where: 'between', index } };
  const ways = length > 0 ? [under, playhead, between] : [under, between];
  return { ways, usual: ways.find(({ placement }) => placement.where === where) ?? between };
}

export function usualLevels(clip: Clip, { where }: Placement): Levels {
  const sound = soundOfClip(clip);
  const { volume, fadeInMs, fadeOutMs } = where === 'under' ? newBed('', sound, 'all') : newSegment('', sound);
  return { volume, fadeInMs, fadeOutMs };
}

/** Two tunes never play under one voice. Ambiences do add up, rain and a fire, but not the same one twice. */
function makeRoomFor(segments: Arrangement, bed: Bed): Arrangement {
  const sequence = sequenceOf(segments);
  const isRival = (other: Bed) => (bed.kind === 'music' && other.kind === 'music') || other.clipId === bed.clipId;
  return segments
    .filter(isBed)
    .filter(isRival)
    .reduce((left, rival) => {
      const members = sequence.filter((member) => playsUnder(rival, member));
      const kept = members.filter((member) => !playsUnder(bed, member));
      const isUntouched = members.length > 0 && kept.length === members.length;
      return isUntouched ? left : changeBed(left, rival.id, { segmentIds: kept.map(({ id }) => id) });
    }, segments);
}

/** An episode has one intro and one outro, so a new one takes the place of the old. */
function addAtEdge(segments: Arrangement, segment: Segment, theme: 'intro' | 'outro') {
  const earlier = segments.find((each) => each.theme === theme);
  const others = earlier ? remove(segments, earlier.id) : segments;
  return addAtIndex(others, { ...segment, theme }, theme === 'intro' ? 0 : sequenceOf(others).length);
}

/** A layer that muted a word goes on muting it, whatever sound it gets. */
function swap(segments: Arrangement, id: string, clip: Clip) {
  const swapped = swapSound(segments, id, soundOfClip(clip));
  const { under } = segmentById(swapped, id);
  return under && clip.mutesVoice ? changeLayer(swapped, id, { ...BLEEP, maxMs: under.maxMs ?? BLEEP.maxMs }) : swapped;
}

export function place(
  segments: Arrangement,
  clip: Clip,
  at: Placement,
  newId: NewId,
  levels?: Partial<Levels>,
): Segment[] {
  const segment = { ...newSegment(newId(), soundOfClip(clip)), ...usualLevels(clip, at), ...levels };
  switch (at.where) {
    case 'under': {
      const bed = { ...segment, bed: { segmentIds: at.segmentIds } };
      return addBed(makeRoomFor(segments, bed), bed);
    }
    case 'over': {
      const word = wordAt(segments, at.atMs);
      return word
        ? addLayer(segments, segment, { ...word, ...(clip.mutesVoice && BLEEP) })
        : addAtIndex(segments, segment, 0);
    }
    case 'split':
      return addAtTime(segments, segment, Math.round(at.atMs), newId);
    case 'between':
      return addAtIndex(segments, segment, at.index);
    case 'swap':
      return swap(segments, at.segmentId, clip);
    default:
      return addAtEdge(segments, segment, at.where);
  }
}
