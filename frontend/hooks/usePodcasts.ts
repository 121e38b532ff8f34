import { skipToken, useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import type { Podcast, PodcastChange } from '@mynah/core/api/podcasts';
import { podcastsApi } from '@/services/api/podcasts';
import { discardDraftsOf } from '@/services/drafts/editing';
import { useUser } from '@/stores/session';
import { outdateCatalog } from './useCatalog';

export const podcastKeys = {
  all: ['podcasts'] as const,
  mine: ['podcasts', 'mine'] as const,
  invitations: ['podcasts', 'invitations'] as const,
  one: (id?: string) => ['podcasts', 'one', id] as const,
};

/** Shows a podcast that the server has just returned on every screen that has it. */
export function storePodcast(client: QueryClient, podcast: Podcast) {
  client.setQueryData(podcastKeys.one(podcast.id), podcast);
  outdateCatalog(client);
  return client.invalidateQueries({ queryKey: podcastKeys.mine });
}

export function useMyPodcasts() {
  const enabled = useUser() !== null;
  return useQuery({ queryKey: podcastKeys.mine, queryFn: podcastsApi.mine, enabled });
}

export function usePodcast(id: string | undefined) {
  const client = useQueryClient();
  return useQuery({
    queryKey: podcastKeys.one(id),
    queryFn: id ? () => podcastsApi.get(id) : skipToken,
    placeholderData: () => client.getQueryData<Podcast[]>(podcastKeys.mine)?.find((podcast) => podcast.id === id),
  });
}

export function useCreatePodcast() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: podcastsApi.create,
    meta: { quiet: true },
    onSuccess: (podcast) => storePodcast(client, podcast),
  });
}

export function useChangePodcast(id: string) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (change: PodcastChange) => podcastsApi.change(id, change),
    meta: { quiet: true },
    onSuccess: (podcast) => storePodcast(client, podcast),
  });
}

export function useDeletePodcast(id: string, onDeleted: () => void) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (title: string) => podcastsApi.delete(id, title),
    meta: { quiet: true },
    onSuccess() {
      discardDraftsOf(id);
      client.setQueryData<Podcast[]>(podcastKeys.mine, (podcasts) => podcasts?.filter((other) => other.id !== id));
      // Any list may hold it. Its own screens are about to close, so nothing is fetched now.
      void client.invalidateQueries({ refetchType: 'none' });
      onDeleted();
    },
  });
}
