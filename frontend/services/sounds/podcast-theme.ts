import type { Podcast } from '@mynah/core/api/podcasts';
import { podcastKeys } from '@/hooks/usePodcasts';
import { podcastsApi } from '../api/podcasts';
import { queryClient } from '../query-client';

type Choice = Pick<Podcast, 'id' | 'themePiece'>;

/** Puts the theme of a podcast's new episodes into effect on this device. */
export function showTheme({ id, themePiece }: Choice) {
  const themed = (podcast: Podcast) => (podcast.id === id ? { ...podcast, themePiece } : podcast);
  queryClient.setQueryData<Podcast>(podcastKeys.one(id), (podcast) => podcast && themed(podcast));
  queryClient.setQueryData<Podcast[]>(podcastKeys.mine, (podcasts) => podcasts?.map(themed));
}

export const sendTheme = ({ id, themePiece }: Choice) =>
  podcastsApi.setTheme(id, themePiece).then(() => void queryClient.invalidateQueries({ queryKey: podcastKeys.all }));
