import type { RemovedTake, StoredSegments } from '@mynah/core/api/segments';
import { assemble } from '@mynah/core/arrangement/list';
import { segmentSchema, sequenceOf, type Arrangement, type Segment } from '@mynah/core/arrangement/segment';
import { sourceIdOf, sourceUrlOf } from '@mynah/core/arrangement/source-url';
import { http } from './client';

export interface Revision {
  revision: number;
  segments: Arrangement;
}

/** The server names a source by an address that expires. */
const lasting = (segment: Segment): Segment => ({
  ...segmentSchema.parse(segment),
  sourceUrl: sourceUrlOf(sourceIdOf(segment.sourceUrl)!),
});

function toRevision(stored: StoredSegments): Revision {
  const segments = stored.segments.map(lasting);
  return { revision: stored.revision, segments: assemble(sequenceOf(segments), segments) };
}

export const segmentsApi = {
  get: async (episodeId: string) => toRevision(await http.get(`/episodes/${episodeId}/segments`)),
  put: async (episodeId: string, change: Revision) =>
    toRevision(await http.put(`/episodes/${episodeId}/segments`, change)),
  async removed(episodeId: string): Promise<RemovedTake[]> {
    const takes = await http.get<RemovedTake[]>(`/episodes/${episodeId}/removed`);
    return takes.map((take) => ({ ...take, segment: lasting(take.segment), layers: take.layers.map(lasting) }));
  },
};
