import { sourceStretchOf, type Span } from '@mynah/core/arrangement/timeline';
import { lengthOf } from '@mynah/core/audio/stretch';
import type { Cue } from '@mynah/core/mix/cue';
import { equalPower, fade, multiply } from '@mynah/core/mix/curve';
import type { MixPlan } from '@mynah/core/mix/plan';

/** What one player plays without a seek. */
export type Reading = Span & Pick<Cue, 'sourceId' | 'lane' | 'gain'>;

/** No player loops a stretch without a gap, so two take turns and cross over in the audio before the loop's start. */
const SEAM_MS = 150;

function passesOf({ loop, ...cue }: Cue): Reading[] {
  if (!loop) return [cue];
  const seamMs = Math.min(SEAM_MS, loop.startMs);
  const firstSeamMs = cue.startMs + loop.endMs - cue.sourceMs;
  const count = 1 + Math.max(0, Math.ceil((cue.endMs - firstSeamMs) / lengthOf(loop)));
  return Array.from({ length: count }, (_, index) => {
    const fullMs = firstSeamMs + (index - 1) * lengthOf(loop);
    const startMs = index === 0 ? cue.startMs : fullMs - seamMs;
    const endMs = Math.min(fullMs + lengthOf(loop), cue.endMs);
    const curves = [
      cue.gain,
      index > 0 ? fade(startMs, fullMs, equalPower) : [],
      index < count - 1 ? fade(endMs, endMs - seamMs, equalPower) : [],
    ];
    const sourceMs = loop.startMs + startMs - fullMs;
    return { ...cue, startMs, endMs, sourceMs, gain: multiply(curves, { startMs, endMs }) };
  });
}

/** The halves of a split stay on one player. */
function joined(readings: readonly Reading[]): Reading[] {
  const latest = new Map<string, Reading>();
  return readings.filter((reading) => {
    const before = latest.get(reading.sourceId);
    const runsOn = before?.endMs === reading.startMs && sourceStretchOf(before).endMs === reading.sourceMs;
    if (runsOn) Object.assign(before, { endMs: reading.endMs, gain: [...before.gain, ...reading.gain] });
    else latest.set(reading.sourceId, reading);
    return !runsOn;
  });
}

/** A plan as readings, by start. Where it asks for more than `mostGain`, all levels are scaled down together. */
export function readingsOf(plan: MixPlan, mostGain: number): Reading[] {
  const readings = joined(plan.cues.flatMap(passesOf).sort((a, b) => a.startMs - b.startMs));
  const highest = readings.flatMap(({ gain }) => gain).reduce((most, { gain }) => Math.max(most, gain), 0);
  if (highest <= mostGain) return readings;
  return readings.map((reading) => ({
    ...reading,
    gain: reading.gain.map(({ atMs, gain }) => ({ atMs, gain: (gain / highest) * mostGain })),
  }));
}
