import type { Segment } from '@mynah/core/arrangement/segment';
import type { JSONColumnType } from 'kysely';

/** Stored segments name their audio as `media:<id>`. */
interface ArrangementsTable {
  episodeId: string;
  revision: number;
  segments: JSONColumnType<Segment[]>;
}

/** The audio that an episode uses, or used lately and may bring back. */
interface EpisodeMediaTable {
  episodeId: string;
  mediaId: string;
  removedAt: Date | null;
}

interface RemovedTakesTable {
  episodeId: string;
  segmentId: string;
  segment: JSONColumnType<Segment>;
  layers: JSONColumnType<Segment[]>;
  removedAt: Date;
}

export interface ArrangementTables {
  arrangements: ArrangementsTable;
  episodeMedia: EpisodeMediaTable;
  removedTakes: RemovedTakesTable;
}
