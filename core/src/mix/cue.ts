import { isVoice, type Segment } from '../arrangement/segment';
import type { Span } from '../arrangement/timeline';
import { lengthOf, type Stretch } from '../audio/stretch';
import type { Curve } from './curve';

export type Lane = 'voice' | 'music' | 'effects';

/** One unbroken reading of one source. */
export interface Cue extends Span {
  segmentId: string;
  sourceId: string;
  lane: Lane;
  /** On reaching this stretch's end, the reading goes on from its start. */
  loop?: Stretch;
  /** Over episode time, with a point at each end of the cue. Levelling, volume, fades and ducking are all in it. */
  gain: Curve;
}

export function laneOf(segment: Pick<Segment, 'kind'>): Lane {
  if (isVoice(segment)) return 'voice';
  return segment.kind === 'music' ? 'music' : 'effects';
}

/** The position in its source that a cue reads at a moment of the episode. */
export function sourceMsAt(cue: Cue, episodeMs: number): number {
  const straight = cue.sourceMs + episodeMs - cue.startMs;
  return cue.loop ? cue.loop.startMs + ((straight - cue.loop.startMs) % lengthOf(cue.loop)) : straight;
}
