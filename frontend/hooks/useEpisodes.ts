import type { Episode, EpisodeChange } from '@mynah/core/api/episodes';
import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { episodesApi } from '@/services/api/episodes';
import { isOnServer } from '@/services/drafts/draft';
import { setDiscarded } from '@/services/drafts/editing';
import { useWorkspaceState } from '@/services/drafts/workspace';
import { toast, toastError } from '@/stores/toast';
import { outdateCatalog } from './useCatalog';
import { reload } from './useFreshInView';
import { usePagedQuery } from './usePagedQuery';
import { podcastKeys } from './usePodcasts';

export const episodeKeys = {
  list: (podcastId: string) => ['episodes', 'list', podcastId] as const,
  one: (id: string) => ['episodes', 'one', id] as const,
};

function refreshLists(client: QueryClient, podcastId: string) {
  void client.invalidateQueries({ queryKey: episodeKeys.list(podcastId) });
  void client.invalidateQueries({ queryKey: podcastKeys.all });
  outdateCatalog(client);
}

/** Shows an episode that the server has just returned on every screen that has it. */
export function storeEpisode(client: QueryClient, episode: Episode) {
  client.setQueryData(episodeKeys.one(episode.id), episode);
  refreshLists(client, episode.podcastId);
}

/** How soon the server will change one of these by itself, by finishing a merge or publishing on schedule. */
function nextChangeMs(episodes: Episode[] = []): number | false {
  if (episodes.some(({ merge }) => merge.status === 'running')) return 2000;
  return episodes.some(({ status }) => status === 'scheduled') && 30_000;
}

/** A podcast's episodes. Its counts are kept in step with them. */
export function useEpisodes(podcastId: string) {
  const client = useQueryClient();
  const query = usePagedQuery({
    queryKey: episodeKeys.list(podcastId),
    fetchPage: (page) => episodesApi.list(podcastId, page),
    refetchInterval: ({ state }) => nextChangeMs(state.data?.pages.flatMap(({ items }) => items)),
  });
  // Counts change on the server too, when a scheduled episode goes out or a team member adds one.
  useEffect(() => void reload(client, podcastKeys.all, { stale: true }), [client, query.data]);
  return query;
}

const withStaleMerge = (episode: Episode): Episode =>
  episode.merge.status === 'done' ? { ...episode, merge: { ...episode.merge, status: 'stale' } } : episode;

/** An episode that the user works on, always as it is now. Edits that only this device has make its merge stale too. */
export function useOwnEpisode(id: string) {
  const isAhead = useWorkspaceState(({ drafts }) => !!drafts[id] && !isOnServer(drafts[id]));
  const query = useQuery({
    queryKey: episodeKeys.one(id),
    queryFn: () => episodesApi.get(id),
    staleTime: 0,
    refetchInterval: ({ state }) => nextChangeMs(state.data && [state.data]),
    select: isAhead ? withStaleMerge : undefined,
  });
  const { refetch } = query;
  useEffect(() => void refetch({ cancelRefetch: false }), [isAhead, refetch]);
  return query;
}

export function useChangeEpisode(id: string) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (change: EpisodeChange) => episodesApi.change(id, change),
    meta: { quiet: true },
    onSuccess: (episode) => storeEpisode(client, episode),
  });
}

/** Undoes a deletion, on the server and for the draft on this device. */
export async function restoreEpisode(client: QueryClient, { id, podcastId }: Pick<Episode, 'id' | 'podcastId'>) {
  storeEpisode(client, await episodesApi.restore(podcastId, id));
  setDiscarded(id, false);
}

export function useDeleteEpisode({ id, podcastId }: Episode) {
  const { t } = useTranslation();
  const client = useQueryClient();
  const restore = () => void restoreEpisode(client, { id, podcastId }).catch(toastError);
  return useMutation({
    mutationFn: () => episodesApi.delete(id),
    onSuccess() {
      setDiscarded(id, true);
      client.removeQueries({ queryKey: episodeKeys.one(id) });
      refreshLists(client, podcastId);
      toast(t('podcast.episodeDeleted'), { label: t('common.undo'), onPress: restore });
    },
  });
}
