import type { ShowLink } from '@mynah/core/api/distribution';
import type { EpisodeRow, PodcastRow } from '../../db/tables/podcasts';
import type { Words } from './language';

export interface SiteShow extends PodcastRow {
  /** Empty until the owner has given a name. */
  author: string;
  coverUrl: string;
  feedUrl: string;
  pageUrl: string;
  words: Words;
}

export interface SiteEpisode extends EpisodeRow {
  audioUrl: string;
  pageUrl: string;
  embedUrl: string;
}

/** What every page of a microsite has. */
export interface Site {
  show: SiteShow;
  links: ShowLink[];
  /** The same thing in the app. */
  appUrl: string;
}
