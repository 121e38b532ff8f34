import type { NewPodcast } from '@mynah/core/api/podcasts';

/** A sample show as it is written down. The shows, their hosts and their stories are invented, and model-written. */
export interface Script extends NewPodcast {
  /** The owner's display name, and the part of their email before `@example.com`. */
  host: [name: string, mailbox: string];
  weeklyListens: number;
  /** Newest first. */
  episodes: [title: string, description: string, chapters?: string[]][];
}
