import { findDownload, useArriving, useDownloads } from '@/stores/downloads';

export const useDownload = (episodeId: string) => useDownloads((state) => findDownload(state, episodeId));

/** From 0 to 1, while the episode is the one that is arriving. */
export const useArrivedShare = (episodeId: string) =>
  useArriving((arriving) => (arriving.episodeId === episodeId ? arriving.share : undefined));
