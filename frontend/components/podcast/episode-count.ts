import type { Podcast } from '@mynah/core/api/podcasts';

export const episodeCountOf = ({ publishedCount, scheduledCount, failedCount, draftCount }: Podcast) =>
  publishedCount + scheduledCount + failedCount + draftCount;
