import type { Generated } from 'kysely';

/** It outlasts the subscriber's access to a private show, so check that before telling them anything. */
interface SubscriptionsTable {
  userId: string;
  podcastId: string;
  notify: Generated<boolean>;
  createdAt: Date;
}

export interface CatalogTables {
  subscriptions: SubscriptionsTable;
}
