import type { Measurement, Sources } from '../audio/source';
import { lengthOf } from '../audio/stretch';
import { LIMITS } from '../limits';
import { sum } from '../numbers';
import { isBed, isInSequence, playsUnder, type Arrangement, type Bed, type Segment } from './segment';
import { sourceOf } from './source-url';
import { keptMs, timelineOf, uncutStretches } from './timeline';

/** Each repeat of each kept stretch takes memory in the mix plan. */
const MOST_BED_REPEATS = 100_000;

const MESSAGES = {
  too_many_segments: `An episode holds at most ${LIMITS.segments} segments.`,
  too_long: 'An episode can be at most 6 hours long.',
  too_many_repeats: `The beds of an episode can repeat at most ${MOST_BED_REPEATS} times in all. Use longer ones.`,
  duplicate_segment: 'Two segments have the same id.',
  unknown_segment: 'That segment is not in the episode.',
  unknown_source: 'A segment names audio that is neither in the library nor a finished upload of yours.',
  crop_backwards: 'A crop must end after it starts.',
  crop_too_short: 'A crop must keep at least 1 second.',
  crop_outside: 'A crop reaches past the end of its audio.',
  bad_host: 'A layer or a bed must lie under segments that play in the episode, and cannot be both.',
  split_at_edge: 'A split must leave at least 1 second on each side.',
  split_in_fade: 'A split cannot be that close to a fade.',
} as const;

export type ProblemCode = keyof typeof MESSAGES;

/** Why an arrangement or an edit is refused. */
export class ArrangementProblem extends Error {
  constructor(
    readonly code: ProblemCode,
    readonly segmentId?: string,
  ) {
    super(MESSAGES[code]);
  }
}

/** A clip's `durationSec` is rounded, so a crop made from it can end a little past the audio. */
const ROUNDING_MS = 1000;

/** Ends each crop that overshoots by no more than rounding at the true end of its audio. */
export function withExactEnds(segments: Arrangement, sources: Sources): Segment[] {
  return segments.map((segment) => {
    const endMs = sourceOf(segment, sources)?.durationMs ?? Infinity;
    const overshoot = segment.trimEndMs - endMs;
    return overshoot > 0 && overshoot <= ROUNDING_MS ? { ...segment, trimEndMs: endMs } : segment;
  });
}

const SHORTEST_BRIEF_CROP_MS = 100;

/** No edit crops audio that is under a second as a whole, but stored arrangements hold such crops and stay valid. */
const shortestCropOf = ({ durationMs }: Measurement) =>
  durationMs < LIMITS.shortestCropMs ? Math.min(SHORTEST_BRIEF_CROP_MS, durationMs) : LIMITS.shortestCropMs;

function cropProblem(segment: Segment, sources: Sources): ProblemCode | undefined {
  const source = sourceOf(segment, sources);
  if (!source) return 'unknown_source';
  if (segment.trimEndMs <= segment.trimStartMs) return 'crop_backwards';
  if (segment.trimEndMs > source.durationMs) return 'crop_outside';
  return sum(uncutStretches(segment).map(lengthOf)) < shortestCropOf(source) ? 'crop_too_short' : undefined;
}

function hostProblem({ under, bed }: Segment, hosts: ReadonlySet<string>): ProblemCode | undefined {
  const members = !bed || bed.segmentIds === 'all' ? [] : bed.segmentIds;
  const named = under ? [under.segmentId] : members;
  return (under && bed) || named.some((id) => !hosts.has(id)) ? 'bad_host' : undefined;
}

function bedRepeats(segments: Arrangement): number {
  const { sequence } = timelineOf(segments);
  const playedMs = (bed: Bed) => sum(sequence.filter(({ segment }) => playsUnder(bed, segment)).map(lengthOf));
  return sum(segments.filter(isBed).map((bed) => (playedMs(bed) / keptMs(bed)) * uncutStretches(bed).length));
}

/** The first reason why an arrangement cannot be stored or merged. */
export function problemWith(segments: Arrangement, sources: Sources): ArrangementProblem | undefined {
  if (segments.length > LIMITS.segments) return new ArrangementProblem('too_many_segments');
  if (new Set(segments.map(({ id }) => id)).size < segments.length) return new ArrangementProblem('duplicate_segment');
  const hosts = new Set(segments.filter(isInSequence).map(({ id }) => id));
  for (const segment of segments) {
    const code = cropProblem(segment, sources) ?? hostProblem(segment, hosts);
    if (code) return new ArrangementProblem(code, segment.id);
  }
  if (timelineOf(segments).durationMs > LIMITS.episodeMs) return new ArrangementProblem('too_long');
  return bedRepeats(segments) > MOST_BED_REPEATS ? new ArrangementProblem('too_many_repeats') : undefined;
}
