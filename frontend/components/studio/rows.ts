import { isBed, isLayer, playsUnder } from '@mynah/core/arrangement/segment';
import type { Arrangement, Bed, Layer, Segment } from '@mynah/core/arrangement/segment';
import { sourceOf } from '@mynah/core/arrangement/source-url';
import { timelineOf } from '@mynah/core/arrangement/timeline';
import type { Source, Sources } from '@mynah/core/audio/source';
import { shallow } from 'zustand/shallow';

/** All that one card draws. Nothing in it changes when another card is cropped or turned down. */
export interface Row {
  segment: Segment;
  source: Source | undefined;
  /** Where it starts in the episode, on the one card that the playhead is in. */
  currentFromMs: number | undefined;
  layers: Layer[];
  beds: Bed[];
  /** The beds that the card above does not have. */
  starting: Bed[];
  /** The beds that the card below has too. */
  continuing: Bed[];
}

export function rowsOf(segments: Arrangement, sources: Sources, currentId: string | undefined): Row[] {
  const allBeds = segments.filter(isBed);
  const allLayers = segments.filter(isLayer).sort((a, b) => a.under.atMs - b.under.atMs);
  return timelineOf(segments).sequence.map(({ segment, startMs }, index, sequence) => {
    const [above, below] = [sequence[index - 1]?.segment, sequence[index + 1]?.segment];
    const beds = allBeds.filter((bed) => playsUnder(bed, segment));
    return {
      segment,
      source: sourceOf(segment, sources),
      currentFromMs: segment.id === currentId ? startMs : undefined,
      layers: allLayers.filter(({ under }) => under.segmentId === segment.id),
      beds,
      starting: beds.filter((bed) => !above || !playsUnder(bed, above)),
      continuing: beds.filter((bed) => below && playsUnder(bed, below)),
    };
  });
}

export const isSameRow = (a: Row, b: Row) => (Object.keys(a) as (keyof Row)[]).every((key) => shallow(a[key], b[key]));
