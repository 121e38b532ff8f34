import type { RemovedTake } from '@mynah/core/api/segments';
import { assemble } from '@mynah/core/arrangement/list';
import { isSameArrangement, reusing } from '@mynah/core/arrangement/reconcile';
import { goneFrom, isStillIn, lostTakes } from '@mynah/core/arrangement/removed';
import { sequenceOf, type Arrangement, type Segment } from '@mynah/core/arrangement/segment';
import { fitToMeasured } from '@mynah/core/arrangement/shaping';
import { sourceIdOf } from '@mynah/core/arrangement/source-url';
import type { Sources } from '@mynah/core/audio/source';
import type { Stretch } from '@mynah/core/audio/stretch';
import { perObject } from '@mynah/core/memo';
import type { Revision } from '../api/segments';
import { mistakenBlanks, putBackBlanks } from './blanks';

/** A recording or an import that is on this device. */
export interface LocalFile {
  path: string;
  /** What a saved copy is called. */
  name: string;
  /** The length that its segments were laid out by. It goes once the server has the audio and has measured it. */
  estimatedMs?: number;
  /** What the recorder cut as silent, until the server's measurement has checked it. */
  blanks?: Stretch[];
  /** Set when its upload begins: its own id, or those of its parts. */
  uploadIds?: string[];
  /** An import that not every player can open or seek in exactly. The server has a copy that all can. */
  playsPoorly?: boolean;
  refusal?: { code: string | null; message: string | null };
}

export interface ServerCopy extends Revision {
  title: string;
  /** Digests of saves that were sent on top of this revision. The server may have taken one, though no reply came. */
  unanswered?: string[];
}

export interface Draft {
  id: string;
  podcastId: string;
  title: string;
  segments: Arrangement;
  /** What the server had when last heard from. Null for an episode that it does not know yet. */
  server: ServerCopy | null;
  /** By source id. */
  files: Readonly<Record<string, LocalFile>>;
  removed: readonly RemovedTake[];
  touchedAt: number;
  /** Its episode was deleted on this device, which can be undone. */
  discarded?: boolean;
}

export function emptyDraft({ id, podcastId, title }: Pick<Draft, 'id' | 'podcastId' | 'title'>): Draft {
  return { id, podcastId, title, segments: [], server: null, files: {}, removed: [], touchedAt: Date.now() };
}

export const mediaIdOf = perObject((segment: Segment) => sourceIdOf(segment.sourceUrl)!);

export const mediaIdsOf = (segments: Arrangement) => [...new Set(segments.map(mediaIdOf))];

export const segmentsOfTakes = (takes: readonly RemovedTake[]) =>
  takes.flatMap(({ segment, layers }) => [segment, ...layers]);

/** The sources that it plays, or would if its removed takes were brought back. */
export const keptMediaIds = ({ segments, removed }: Draft) => mediaIdsOf([...segments, ...segmentsOfTakes(removed)]);

export const isUnsent = (file: LocalFile | undefined): file is LocalFile & { estimatedMs: number } =>
  file?.estimatedMs !== undefined;

/** The sources that it plays and the server does not have yet. */
export const unsentMediaIds = perObject(({ segments, files }: Draft) =>
  mediaIdsOf(segments).filter((id) => isUnsent(files[id])),
);

/** The part of it that the server can accept now. */
export const sendable = perObject(({ segments, files }: Draft) => {
  const known = segments.filter((segment) => !isUnsent(files[mediaIdOf(segment)]));
  return assemble(sequenceOf(known), known);
});

/** True after an unanswered save even if its edits were undone: only a later revision shuts that save out. */
export const hasSegmentsToSend = perObject(
  (draft: Draft) =>
    !draft.server || Boolean(draft.server.unanswered) || !isSameArrangement(draft.server.segments, sendable(draft)),
);

export const hasEditsToSend = (draft: Draft) => draft.server?.title !== draft.title || hasSegmentsToSend(draft);

export const isOnServer = (draft: Draft) => unsentMediaIds(draft).length === 0 && !hasEditsToSend(draft);

export const keyOfTake = ({ segment }: RemovedTake) => segment.id + segment.sourceUrl;

/** The latest first, each once, leaving out those that are back among the segments. */
export function stillRemoved(takes: readonly RemovedTake[], segments: Arrangement): RemovedTake[] {
  const oldestFirst = [...takes].sort((a, b) => a.removedAt.localeCompare(b.removedAt));
  const latest = new Set(new Map(oldestFirst.map((take) => [keyOfTake(take), take])).values());
  return oldestFirst.filter((take) => latest.has(take) && !isStillIn(segments, take.segment)).reverse();
}

/** Every change of segments goes through here, so that a take that leaves them is always kept among the removed. */
export function withSegments(draft: Draft, changed: Arrangement): Draft {
  const segments = reusing(draft.segments, changed);
  if (segments === draft.segments) return draft;
  const removedAt = new Date().toISOString();
  const lost = lostTakes(goneFrom(draft.segments, segments), segments, ({ clipId }) => !clipId);
  const removed = stillRemoved([...draft.removed, ...lost.map((take) => ({ ...take, removedAt }))], segments);
  const isSameList = lost.length === 0 && removed.length === draft.removed.length;
  return { ...draft, segments, removed: isSameList ? draft.removed : removed, touchedAt: Date.now() };
}

/** Brings segments that were laid out while the files were as `then` in line with all that was measured since. */
export function refit(segments: Arrangement, then: Draft['files'], now: Draft['files'], sources: Sources) {
  return Object.entries(then).reduce((fitted, [id, file]) => {
    const source = sources[id];
    if (!source || !isUnsent(file) || isUnsent(now[id])) return fitted;
    return fitToMeasured(putBackBlanks(fitted, id, mistakenBlanks(source, file.blanks)), source, file.estimatedMs);
  }, segments);
}

export function withFiles(draft: Draft, files: Draft['files'], sources: Sources): Draft {
  const fit = (segments: Arrangement) => reusing(segments, refit(segments, draft.files, files, sources));
  const removed = draft.removed.map((take) => ({
    ...take,
    segment: fit([take.segment])[0]!,
    layers: [...fit(take.layers)],
  }));
  return { ...draft, files, segments: fit(draft.segments), removed };
}
