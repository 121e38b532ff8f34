import type { Segment } from '@mynah/core/arrangement/segment';
import type { Generated, JSONColumnType, Selectable } from 'kysely';

interface MergedArrangement {
  episodeId: string;
  revision: number;
  fingerprint: string;
}

/** An episode's last finished merge. Each merge is a media row of its own, which stays while anything points at it. */
interface MergesTable extends MergedArrangement {
  mediaId: string;
}

/** A merge that is waiting, running or has failed. Its job stops when the row goes. */
interface MergeRunsTable extends MergedArrangement {
  id: string;
  /** As they were when the merge was asked for. */
  segments: JSONColumnType<Segment[]>;
  starts: Generated<number>;
  progress: Generated<number>;
  failed: Generated<boolean>;
}

export type MergeRunRow = Selectable<MergeRunsTable>;

export interface MergeTables {
  merges: MergesTable;
  mergeRuns: MergeRunsTable;
}
