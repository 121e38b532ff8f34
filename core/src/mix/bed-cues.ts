import { playsUnder, type Bed } from '../arrangement/segment';
import { keptStretches, slotAlone, type Slot } from '../arrangement/timeline';
import type { Source } from '../audio/source';
import { lengthOf, type Stretch } from '../audio/stretch';
import { laneOf, type Cue } from './cue';
import { equalPower, fade, gentle, multiply, type Curve } from './curve';
import { clickGuard } from './slot-cues';

const SHORTEST_FADE_IN_MS = 250;
const SHORTEST_FADE_OUT_MS = 1000;
/** Audio that was not made to loop crosses over into its own start for this long. */
const WRAP_MS = 1000;
/** A crop this close to a clip's loop points still means the whole loop. */
const WHOLE_LOOP_SLACK_MS = 1000;

function memberRuns(bed: Bed, sequence: readonly Slot[]): Stretch[] {
  const runs: Stretch[] = [];
  let current: Stretch | undefined;
  for (const { segment, startMs, endMs } of sequence) {
    if (!playsUnder(bed, segment)) current = undefined;
    else if (current) current.endMs = endMs;
    else runs.push((current = { startMs, endMs }));
  }
  return runs;
}

/** Where a bed plays: through each run of adjacent members, for `maxMs` in all, ending on a bar line. */
export function bedRuns(bed: Bed, sequence: readonly Slot[], barMs: number | undefined): Stretch[] {
  let leftMs = bed.bed.maxMs ?? Infinity;
  return memberRuns(bed, sequence).flatMap((run) => {
    const availableMs = Math.min(lengthOf(run), leftMs);
    leftMs -= availableMs;
    const playedMs = barMs && availableMs >= 2 * barMs ? Math.floor(availableMs / barMs) * barMs : availableMs;
    return playedMs > 0 ? { startMs: run.startMs, endMs: run.startMs + Math.round(playedMs) } : [];
  });
}

function seamlessLoop(bed: Bed, { loopPoints }: Source): Stretch | undefined {
  const isWhole =
    loopPoints &&
    keptStretches(bed).some(
      ({ startMs, endMs }) =>
        startMs <= loopPoints.startMs + WHOLE_LOOP_SLACK_MS && endMs >= loopPoints.endMs - WHOLE_LOOP_SLACK_MS,
    );
  return isWhole ? loopPoints : undefined;
}

/** Fills a run with overlapping passes of `passMs`, each with the fades that join it to its neighbours. */
function passes(run: Stretch, passMs: number): (Stretch & { joins: Curve[] })[] {
  const wrapMs = Math.min(WRAP_MS, Math.floor(passMs / 4));
  const count = Math.max(1, Math.ceil((lengthOf(run) - wrapMs) / (passMs - wrapMs)));
  return Array.from({ length: count }, (_, index) => {
    const startMs = run.startMs + index * (passMs - wrapMs);
    const endMs = Math.min(startMs + passMs, run.endMs);
    const joins = [
      index > 0 ? fade(startMs, startMs + wrapMs, equalPower) : [],
      index < count - 1 ? fade(endMs, endMs - wrapMs, equalPower) : [],
    ];
    return { startMs, endMs, joins };
  });
}

/** The cues that play a bed through one run. */
export function bedCues(bed: Bed, run: Stretch, source: Source, level: Curve[]): Cue[] {
  const fadeMs = (ownMs: number, shortestMs: number) => Math.min(Math.max(ownMs, shortestMs), lengthOf(run) / 2);
  const throughout = [
    ...level,
    fade(run.startMs, run.startMs + fadeMs(bed.fadeInMs, SHORTEST_FADE_IN_MS), gentle),
    fade(run.endMs, run.endMs - fadeMs(bed.fadeOutMs, SHORTEST_FADE_OUT_MS), gentle),
  ];
  const played = { segmentId: bed.id, sourceId: source.id, lane: laneOf(bed) };
  const loop = seamlessLoop(bed, source);
  if (loop) return [{ ...played, ...run, sourceMs: loop.startMs, loop, gain: multiply(throughout, run) }];
  const once = slotAlone(bed);
  return passes(run, once.endMs).flatMap((pass) =>
    once.spans.flatMap((span) => {
      const startMs = pass.startMs + span.startMs;
      const endMs = Math.min(pass.startMs + span.endMs, pass.endMs);
      if (endMs <= startMs) return [];
      const atCuts = [
        startMs > pass.startMs ? clickGuard(startMs, 1) : [],
        endMs < pass.endMs ? clickGuard(endMs, -1) : [],
      ];
      const gain = multiply([...throughout, ...pass.joins, ...atCuts], { startMs, endMs });
      return { ...played, startMs, endMs, sourceMs: span.sourceMs, gain };
    }),
  );
}
