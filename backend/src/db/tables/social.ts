import type { Report } from '@mynah/core/api/moderation';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

/** A deleted one keeps its row without the text, so that a late repeat of its POST cannot bring it back. */
interface CommentsTable {
  id: string;
  /** The order of arrival. */
  position: GeneratedAlways<number>;
  userId: string;
  episodeId: string;
  text: string;
  createdAt: Date;
  deleted: Generated<boolean>;
}

interface ThreadsTable {
  id: Generated<string>;
  listenerId: string;
  creatorId: string;
  podcastId: string;
  /** Null until its first message, and it is in nobody's list until then. */
  lastSentAt: Date | null;
}

interface MessagesTable {
  id: string;
  /** The order of arrival. */
  position: GeneratedAlways<number>;
  threadId: string;
  senderId: string;
  text: string;
  sentAt: Date;
  read: Generated<boolean>;
}
export type MessageRow = Selectable<MessagesTable>;

/** Only those that the operator has yet to deal with. */
interface ReportsTable extends Report {
  id: Generated<string>;
  reporterId: string | null;
  authorId: string;
  /** The text or title as it was when it was reported. */
  excerpt: string;
  createdAt: Date;
}

/** Triggers on `loves` and `comments` keep each episode's `loveCount` and `commentCount`. */
export interface SocialTables {
  loves: { userId: string; episodeId: string };
  comments: CommentsTable;
  threads: ThreadsTable;
  messages: MessagesTable;
  blocks: { userId: string; blockedId: string; createdAt: Date };
  reports: ReportsTable;
  episodeTakedowns: { episodeId: string };
}
