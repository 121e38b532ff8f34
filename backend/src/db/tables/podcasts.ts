import type { Episode } from '@mynah/core/api/episodes';
import type { Podcast } from '@mynah/core/api/podcasts';
import type { Category } from '@mynah/core/categories';
import type { Generated, Selectable } from 'kysely';

interface PodcastsTable {
  id: Generated<string>;
  ownerId: string;
  title: string;
  description: Generated<string>;
  category: Category;
  language: string;
  explicit: Generated<boolean>;
  visibility: Generated<Podcast['visibility']>;
  websiteUrl: string | null;
  trackingPrefix: string | null;
  micrositeEnabled: Generated<boolean>;
  themePiece: string | null;
  /** The feed's `podcast:guid`, assigned once. */
  feedGuid: Generated<string>;
  /** Opens the owner's own feed while the show is private. */
  feedToken: Generated<string>;
  createdAt: Generated<Date>;
  updatedAt: Generated<Date>;
  deletedAt: Date | null;
}
export type PodcastRow = Selectable<PodcastsTable>;

interface EpisodesTable {
  id: Generated<string>;
  podcastId: string;
  title: string;
  description: Generated<string>;
  showNotes: Generated<string>;
  durationSec: Generated<number>;
  status: Generated<Episode['status']>;
  scheduledAt: Date | null;
  publishedAt: Date | null;
  transcriptId: string | null;
  loveCount: Generated<number>;
  commentCount: Generated<number>;
  createdAt: Generated<Date>;
  updatedAt: Generated<Date>;
  deletedAt: Date | null;
}
export type EpisodeRow = Selectable<EpisodesTable>;

export interface PodcastTables {
  podcasts: PodcastsTable;
  episodes: EpisodesTable;
}
