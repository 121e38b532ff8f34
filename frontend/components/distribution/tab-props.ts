import type { Reach } from '@mynah/core/api/distribution';
import type { Podcast } from '@mynah/core/api/podcasts';

export interface TabProps {
  podcast: Podcast;
  reach: Reach;
}
