import { createAccountStore } from './account-store';

export interface WaitingCover {
  podcastId: string;
  /** The id that its upload has. */
  id: string;
  path: string;
}

/** Pictures that were chosen as covers and have yet to reach the server. */
export const useWaitingCovers = createAccountStore<{ covers: WaitingCover[] }>(
  { covers: [] },
  { name: 'covers', version: 1 },
);
