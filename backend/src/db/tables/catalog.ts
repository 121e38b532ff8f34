import type { Generated } from 'kysely';

/** It outlasts the subscriber's access to a private show, so check that before telling them anything. */
interface SubscriptionsTable {
  userId: string;
  podcastId: string;
  notify: Generated<boolean>;
  createdAt: Date;
}

/** What a show or a published episode is found by. Both texts are `tsvector`s. */
export interface SearchEntry {
  id: string;
  /** A show's weekly listens, or when an episode was published. */
  prominence: number;
  /** Its show is public and not deleted. */
  listed: boolean;
  titleKey: string;
  title: string;
  words: string;
}

export interface CatalogTables {
  episodeEntries: SearchEntry;
  showEntries: SearchEntry;
  subscriptions: SubscriptionsTable;
}
