import type { Distribution, PlayerColors } from '@mynah/core/api/distribution';
import type { Generated, Selectable } from 'kysely';

/** A podcast has a row for a platform once something has been done about it. */
interface DistributionsTable {
  id: string;
  podcastId: string;
  platform: string;
  status: Generated<Distribution['status']>;
  /** How it was handed in. Null if it never was, though a platform may list it anyway. */
  submittedBy: Distribution['method'] | null;
  delivery: Distribution['delivery'];
  listingUrl: string | null;
  reason: string | null;
  /** When the server last looked for its listing. */
  checkedAt: Date | null;
  updatedAt: Date;
}
export type DistributionRow = Selectable<DistributionsTable>;

/** A pasted link that is no platform's listing. */
interface ShowLinksTable {
  id: Generated<string>;
  podcastId: string;
  url: string;
  createdAt: Date;
}

export interface DistributionTables {
  /** One row: the last transaction that changed what a partner's catalogue may list. */
  catalogVersion: { changedBy: string };
  distributions: DistributionsTable;
  playerColors: PlayerColors & { podcastId: string };
  showLinks: ShowLinksTable;
}
