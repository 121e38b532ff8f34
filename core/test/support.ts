import { newSegment, type Sound } from '../src/arrangement/placing';
import type { Segment, SegmentKind } from '../src/arrangement/segment';
import { gainToDb } from '../src/audio/loudness';
import { toMeasurement, type Source } from '../src/audio/source';
import { holds } from '../src/audio/stretch';
import { sourceMsAt } from '../src/mix/cue';
import { gainAt } from '../src/mix/curve';
import type { MixPlan } from '../src/mix/plan';

let made = 0;
export const newId = () => `00000000-0000-4000-8000-${String(++made).padStart(12, '0')}`;

export const ROOM = -70;

/** A source made of parts, each `[seconds, LUFS]`. */
export function sourceWith(parts: [number, number][], extra: Partial<Source> = {}): Source {
  const levels = parts.flatMap(([seconds, lufs]) => Array(Math.round(seconds * 10)).fill(lufs));
  const peaks = levels.map((lufs) => 10 ** ((lufs + 6) / 20));
  return { id: newId(), ...toMeasurement(levels.length * 100, levels, peaks), ...extra };
}

export const soundOf = (source: Source, kind: SegmentKind = 'recording'): Sound => ({ source, kind, label: kind });

export const segmentOf = (source: Source, fields: Partial<Segment> = {}): Segment => ({
  ...newSegment(newId(), soundOf(source)),
  ...fields,
});

export const inOrder = (...segments: Segment[]) => segments.map((segment, order) => ({ ...segment, order }));

export const sourcesOf = (...sources: Source[]) => Object.fromEntries(sources.map((source) => [source.id, source]));

/** Everything that a plan plays at one moment. */
export function heardAt(plan: MixPlan, atMs: number) {
  return plan.cues
    .filter((cue) => holds(cue, atMs))
    .map((cue) => ({ sourceId: cue.sourceId, sourceMs: sourceMsAt(cue, atMs), gain: gainAt(cue.gain, atMs) }))
    .sort((a, b) => a.sourceId.localeCompare(b.sourceId) || a.sourceMs - b.sourceMs || a.gain - b.gain);
}

/** The gain, in dB, at which a plan plays a source at one moment. */
export const dbAt = (plan: MixPlan, source: Source, atMs: number) =>
  gainToDb(heardAt(plan, atMs).find(({ sourceId }) => sourceId === source.id)?.gain ?? 0);
