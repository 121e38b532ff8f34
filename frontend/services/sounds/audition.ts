import { sourceOfClip } from '@mynah/core/api/library';
import type { Arrangement } from '@mynah/core/arrangement/segment';
import { sourceStretchOf, toEpisodeMs, toSourceMs } from '@mynah/core/arrangement/timeline';
import type { Sources } from '@mynah/core/audio/source';
import { holds, lengthOf, type Stretch } from '@mynah/core/audio/stretch';
import { sourceMsAt } from '@mynah/core/mix/cue';
import { planMix, type MixPlan } from '@mynah/core/mix/plan';
import { clamp } from '@mynah/core/numbers';
import { slotOfClip, type Clip } from './clips';
import { place, type Levels, type Placement } from './placement';

/** A clip being tried: the stretch of a plan to play, and the segment in it that is the clip. */
export interface Audition extends Stretch {
  clip: Clip;
  plan: MixPlan;
  segmentId: string;
}

/** The episode that a clip is tried in, and where it would go. */
export interface Setting {
  segments: Arrangement;
  sources: Sources;
  placement: Placement;
  playheadMs: number;
  levels?: Partial<Levels>;
}

const ALONE: Setting = { segments: [], sources: {}, placement: { where: 'between', index: 0 }, playheadMs: 0 };
const TRIED_ID = 'tried';
const LEAD_IN_MS = 2000;
const LEAD_OUT_MS = 3000;
/** With less than this left after the playhead, a bed is tried from its start. */
const ENOUGH_MS = 10_000;

/** With a setting, the clip is placed as adding it would place it, so it is heard at the level it would have. */
export function auditionOf(clip: Clip, setting = ALONE): Audition {
  const { segments, sources, placement, playheadMs, levels } = setting;
  const ids = [TRIED_ID, 'second half'];
  const tried = place(segments, clip, placement, () => ids.shift()!, levels);
  const plan = planMix(tried, { [clip.sourceId]: sourceOfClip(clip), ...sources });
  const segmentId = placement.where === 'swap' ? placement.segmentId : TRIED_ID;
  const blocks = plan.blocks.filter((block) => block.segmentId === segmentId);
  const [first] = blocks;
  if (!first) return auditionOf(clip);
  if (!tried.some(({ id, bed }) => id === segmentId && bed)) {
    return {
      clip,
      plan,
      segmentId,
      startMs: Math.max(0, first.startMs - LEAD_IN_MS),
      endMs: Math.min(first.endMs + LEAD_OUT_MS, plan.durationMs),
    };
  }
  const ahead = blocks.find(({ endMs }) => endMs - playheadMs >= ENOUGH_MS);
  const startMs = ahead && holds(ahead, playheadMs) ? playheadMs : first.startMs;
  return { clip, plan, segmentId, startMs, endMs: blocks.at(-1)!.endMs };
}

const cuesOf = ({ plan, segmentId }: Audition) => plan.cues.filter((cue) => cue.segmentId === segmentId);

function cueAt(audition: Audition, episodeMs: number) {
  const cues = cuesOf(audition);
  return cues.find(({ endMs }) => endMs > episodeMs) ?? cues.at(-1)!;
}

/** The position in the clip that sounds at a moment of the audition. */
export function clipMsAt(audition: Audition, episodeMs: number): number {
  const cue = cueAt(audition, episodeMs);
  return toEpisodeMs(slotOfClip(audition.clip), sourceMsAt(cue, clamp(episodeMs, cue.startMs, cue.endMs)));
}

/** The audition that goes on from another position in the clip. A loop turns to it while the voice carries on. */
export function turnedTo(audition: Audition, episodeMs: number, clipMs: number): Audition & { fromMs: number } {
  const nowMs = episodeMs < audition.endMs ? episodeMs : audition.startMs;
  const cue = cueAt(audition, nowMs);
  const sourceMs = toSourceMs(slotOfClip(audition.clip), clipMs);
  if (!cue.loop) {
    const reader = [cue, ...cuesOf(audition)].find((each) => holds(sourceStretchOf(each), sourceMs));
    return { ...audition, fromMs: reader ? reader.startMs + sourceMs - reader.sourceMs : cue.startMs };
  }
  const loopMs = lengthOf(cue.loop);
  const turnMs = (sourceMs - sourceMsAt(cue, nowMs) + 2 * loopMs) % loopMs;
  const turned = { ...cue, sourceMs: sourceMsAt(cue, cue.startMs + turnMs) };
  const cues = audition.plan.cues.map((each) => (each === cue ? turned : each));
  return { ...audition, plan: { ...audition.plan, cues }, fromMs: nowMs };
}
