import type { Source } from '../audio/source';
import { LIMITS } from '../limits';
import { clamp } from '../numbers';
import { assemble, inserted, patch, resequence, segmentById, shareBeds, type NewId } from './list';
import { ArrangementProblem } from './problems';
import {
  DEFAULT_BED_VOLUME,
  isVoice,
  layersOf,
  sequenceOf,
  type Arrangement,
  type Bed,
  type Layer,
  type Part,
  type Segment,
} from './segment';
import { split } from './shaping';
import { sourceUrlOf } from './source-url';
import { keptStretches, timelineOf, toSourceMs } from './timeline';

/** Audio that can be put into an episode: a take, an import or a library clip. */
export interface Sound extends Pick<Segment, 'kind' | 'clipId'> {
  source: Pick<Source, 'id' | 'durationMs'>;
  label: string;
  /** All of the source, if left out. */
  part?: Part;
}

const BED_LEVELS = { volume: DEFAULT_BED_VOLUME, fadeInMs: 1500, fadeOutMs: 3000 };

/** How a sound that mutes the voice starts out as a layer: as long as a word. */
export const BLEEP = { mute: true, maxMs: 600 };

const wholeOf = ({ source, kind, label, clipId, part }: Sound) => ({
  sourceUrl: sourceUrlOf(source.id),
  kind,
  label: label.slice(0, LIMITS.segmentName).replace(/[\uD800-\uDBFF]$/, ''),
  clipId,
  trimStartMs: 0,
  trimEndMs: source.durationMs,
  ...part,
});

/** A segment that plays all of a sound, ready for one of the `add…` edits. */
export function newSegment(id: string, sound: Sound): Segment {
  return { id, ...wholeOf(sound), order: 0, volume: 1, fadeInMs: 0, fadeOutMs: 0 };
}

export function newBed(id: string, sound: Sound, segmentIds: Bed['bed']['segmentIds']): Bed {
  return { ...newSegment(id, sound), ...BED_LEVELS, bed: { segmentIds } };
}

export function addAtIndex(segments: Arrangement, segment: Segment, index: number): Segment[] {
  return resequence(segments, inserted(sequenceOf(segments), index, segment));
}

/**
 * Adds after everything but a theme's outro. Where the theme has stings between takes, a new take gets one too. An
 * episode with one take has none to copy yet, so a themed episode names its `firstSting`.
 */
export function addAtEnd(segments: Arrangement, segment: Segment, newId: NewId, firstSting?: Sound): Segment[] {
  const sequence = sequenceOf(segments);
  const index = sequence.length - (sequence.at(-1)?.theme === 'outro' ? 1 : 0);
  const before = sequence[index - 1];
  const isSecondTake = firstSting && sequence.filter(isVoice).length === 1;
  const sting = isSecondTake ? newSegment(newId(), firstSting) : sequence.find(({ theme }) => theme === 'sting');
  const between: Segment[] =
    sting && before && isVoice(before) && isVoice(segment) ? [{ ...sting, id: newId(), theme: 'sting' }] : [];
  return resequence(segments, inserted(sequence, index, ...between, segment));
}

/** Adds at a moment of the episode, splitting what plays there, or beside it where that cannot be split. */
export function addAtTime(segments: Arrangement, segment: Segment, episodeMs: number, newId: NewId): Segment[] {
  const { sequence } = timelineOf(segments);
  const index = sequence.findIndex(({ endMs }) => endMs > episodeMs);
  const slot = sequence[index];
  if (!slot) return addAtIndex(segments, segment, sequence.length);
  try {
    return addAtIndex(split(segments, slot.segment.id, toSourceMs(slot, episodeMs), newId), segment, index + 1);
  } catch (error) {
    if (!(error instanceof ArrangementProblem)) throw error;
    return addAtIndex(segments, segment, episodeMs < (slot.startMs + slot.endMs) / 2 ? index : index + 1);
  }
}

function onHost(segments: Arrangement, under: Layer['under']): Layer['under'] {
  const host = segmentById(sequenceOf(segments), under.segmentId);
  return { ...under, atMs: clamp(Math.round(under.atMs), host.trimStartMs, host.trimEndMs - 1) };
}

export function addLayer(segments: Arrangement, segment: Segment, under: Layer['under']): Segment[] {
  return [...segments, { ...segment, under: onHost(segments, under) }];
}

/** Moves a layer along its host or to another, or sets whether it mutes its host. */
export function changeLayer(segments: Arrangement, id: string, change: Partial<Layer['under']>): Segment[] {
  const { under } = segmentById(segments, id);
  if (!under) throw new ArrangementProblem('bad_host', id);
  return patch(segments, id, { under: onHost(segments, { ...under, ...change }) });
}

export function addBed(segments: Arrangement, bed: Bed): Segment[] {
  return assemble(sequenceOf(segments), [...segments, bed]);
}

/** Sets what a bed lies under, or when it ends. A bed under nothing is removed. */
export function changeBed(segments: Arrangement, id: string, change: Partial<Bed['bed']>): Segment[] {
  const { bed } = segmentById(segments, id);
  if (!bed) throw new ArrangementProblem('bad_host', id);
  return assemble(sequenceOf(segments), patch(segments, id, { bed: { ...bed, ...change } }));
}

export function move(segments: Arrangement, id: string, toIndex: number): Segment[] {
  const sequence = sequenceOf(segments);
  const moved = segmentById(sequence, id);
  const others = sequence.filter((segment) => segment !== moved);
  return resequence(segments, inserted(others, clamp(toIndex, 0, others.length), moved));
}

/** Removes a segment with its layers, and any bed that lay under it alone. */
export function remove(segments: Arrangement, id: string): Segment[] {
  const others = (segment: Segment) => segment.id !== id;
  return resequence(segments, sequenceOf(segments).filter(others)).filter(others);
}

/** Takes a sound out of the sequence. Music becomes a bed under every take, and an effect a layer on the nearest one. */
export function putUnderVoice(segments: Arrangement, id: string): Segment[] {
  const sequence = sequenceOf(segments);
  const sound = { ...segmentById(sequence, id), overlapMs: undefined, theme: undefined };
  const others = remove(segments, id);
  if (sound.kind === 'music') {
    return addBed(others, { ...sound, ...BED_LEVELS, bed: { segmentIds: 'all' } });
  }
  const takes = sequence.filter(isVoice);
  const host = takes.find(({ order }) => order > sound.order) ?? takes.at(-1);
  if (!host || isVoice(sound)) throw new ArrangementProblem('bad_host', id);
  return addLayer(others, sound, { segmentId: host.id, atMs: keptStretches(host)[0]!.startMs });
}

/** Puts a copy, with copies of its layers and in the same beds, after a segment. */
export function duplicate(segments: Arrangement, id: string, newId: NewId): Segment[] {
  const sequence = sequenceOf(segments);
  const original = segmentById(sequence, id);
  const copy = { ...original, id: newId() };
  const layers = layersOf(segments, id).map((layer) => ({
    ...layer,
    id: newId(),
    under: { ...layer.under, segmentId: copy.id },
  }));
  const shared = [...shareBeds(segments, id, copy.id), ...layers];
  return resequence(shared, inserted(sequence, sequence.indexOf(original) + 1, copy));
}

/** Plays another sound in a segment's place, at its volume and with its fades. */
export function swapSound(segments: Arrangement, id: string, sound: Sound): Segment[] {
  return patch(segments, id, { cuts: undefined, marks: undefined, ...wholeOf(sound) });
}
