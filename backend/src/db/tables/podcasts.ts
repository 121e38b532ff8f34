import type { Episode } from '@mynah/core/api/episodes';
import type { Podcast } from '@mynah/core/api/podcasts';
import type { TeamRole } from '@mynah/core/api/team';
import type { Chapter } from '@mynah/core/arrangement/chapters';
import type { Category } from '@mynah/core/categories';
import type { Generated, JSONColumnType, Selectable, Updateable, UpdateObject } from 'kysely';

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
  /** A trigger raises it whenever a published episode's status, `updatedAt` or `transcriptId` is written. */
  feedVersion: Generated<number>;
  /** Null while the cover is drawn from the title. */
  coverId: string | null;
  emailInFeedUntil: Date | null;
  /** Its listens in the last seven days, by which shows trend. */
  weeklyListens: Generated<number>;
  /** A trigger keeps these three true of its published episodes. */
  episodeCount: Generated<number>;
  lastEpisodeId: string | null;
  lastPublishedAt: Date | null;
  createdAt: Generated<Date>;
  updatedAt: Generated<Date>;
  deletedAt: Date | null;
}
export type PodcastRow = Selectable<PodcastsTable>;
export type PodcastUpdate = Updateable<PodcastsTable>;

interface EpisodesTable {
  id: Generated<string>;
  podcastId: string;
  title: string;
  description: Generated<string>;
  showNotes: Generated<string>;
  durationSec: Generated<number>;
  /** The merge that listeners get, with its size and chapters. A later merge does not change them. */
  audioId: string | null;
  audioBytes: Generated<number>;
  chapters: JSONColumnType<Chapter[], string | undefined>;
  status: Generated<Episode['status']>;
  scheduledAt: Date | null;
  /** When it last went out. It stays if the episode goes back to draft. */
  publishedAt: Date | null;
  transcriptId: string | null;
  loveCount: Generated<number>;
  commentCount: Generated<number>;
  createdAt: Generated<Date>;
  updatedAt: Generated<Date>;
  deletedAt: Date | null;
}
export type EpisodeRow = Selectable<EpisodesTable>;
export type EpisodeUpdate = UpdateObject<{ episodes: EpisodesTable }, 'episodes'>;

/** Someone who may hear a private show, with or without an account. Revoking deletes the row. */
interface InvitedListenersTable {
  id: Generated<string>;
  podcastId: string;
  email: string;
  /** Opens their own feed. */
  token: string;
  invitedAt: Date;
}
export type InvitedListenerRow = Selectable<InvitedListenersTable>;

/** Removing, leaving and declining all delete the row. */
interface TeamMembersTable {
  id: Generated<string>;
  podcastId: string;
  /** Null until the invitation is accepted. */
  userId: string | null;
  invitedEmail: string;
  role: TeamRole;
  invitedAt: Date;
}

export interface PodcastTables {
  teamMembers: TeamMembersTable;
  invitedListeners: InvitedListenersTable;
  podcasts: PodcastsTable;
  episodes: EpisodesTable;
}
