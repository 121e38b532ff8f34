import { hash } from 'node:crypto';
import { chaptersOf } from '@mynah/core/arrangement/chapters';
import {
  isBed,
  isInSequence,
  playsUnder,
  sequenceOf,
  type Arrangement,
  type Segment,
} from '@mynah/core/arrangement/segment';
import { keptStretches } from '@mynah/core/arrangement/timeline';

/** Any field that is not set aside here counts. A setting that is off equals one that is absent. */
function audibleParts(segment: Segment, sequence: Arrangement): string {
  const { id, order, name, label, marks, clipId, theme, cuts, under, bed, ...settings } = segment;
  return JSON.stringify([
    Object.entries(settings)
      .filter(([, value]) => value)
      .sort(),
    keptStretches(segment),
    under && [sequence.findIndex((host) => host.id === under.segmentId), under.atMs, Boolean(under.mute)],
    isBed(segment) && [sequence.map((member) => Number(playsUnder(segment, member))).join(''), bed?.maxMs],
  ]);
}

/** The same for two arrangements that merge into the same audio and chapters, whatever their ids, labels and marks. */
export function fingerprintOf(segments: Arrangement): string {
  const sequence = sequenceOf(segments);
  const printed = (segment: Segment) => audibleParts(segment, sequence);
  const beneath = segments.filter((segment) => !isInSequence(segment));
  return hash('sha256', JSON.stringify([sequence.map(printed), beneath.map(printed).sort(), chaptersOf(segments)]));
}
