import type { Category } from '@mynah/core/categories';
import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { isGone } from '@/services/api/api-error';
import { catalogApi } from '@/services/api/catalog';
import { useUser } from '@/stores/session';
import { reload, useFreshInView } from './useFreshInView';
import { usePagedQuery } from './usePagedQuery';

const ASK_AGAIN_MS = 10 * 60 * 1000;

interface Filters {
  category?: Category;
  language?: string;
}

export const catalogKeys = {
  all: ['catalog'] as const,
  shows: (filters: Filters) => ['catalog', 'shows', filters] as const,
  invited: ['catalog', 'invited'] as const,
  show: (id: string) => ['catalog', 'show', id] as const,
  showEpisodes: (id: string) => ['catalog', 'show-episodes', id] as const,
  newEpisodes: (language?: string) => ['catalog', 'new-episodes', { language }] as const,
  episode: (id: string) => ['catalog', 'episode', id] as const,
};

/** For when a creator has changed something that listeners see. */
export const outdateCatalog = (client: QueryClient) =>
  void client.invalidateQueries({ queryKey: catalogKeys.all, refetchType: 'none' });

export const useFreshCatalog = () => useFreshInView(catalogKeys.all);

/** Pull-to-refresh for a list that shows several of the catalogue's queries. */
export function useRefreshCatalog() {
  const client = useQueryClient();
  const { isPending, mutate } = useMutation({ mutationFn: () => reload(client, catalogKeys.all) });
  return { refreshing: isPending, onRefresh: () => mutate() };
}

export const useShows = ({ category, language }: Filters) =>
  usePagedQuery({
    queryKey: catalogKeys.shows({ category, language }),
    fetchPage: (page) => catalogApi.shows({ category, language, page }),
  });

export function useInvitedShows() {
  const enabled = useUser() !== null;
  return useQuery({ queryKey: catalogKeys.invited, queryFn: catalogApi.invitedShows, enabled });
}

export const useShow = (id: string) => useQuery({ queryKey: catalogKeys.show(id), queryFn: () => catalogApi.show(id) });

export const useShowEpisodes = (id: string) =>
  usePagedQuery({ queryKey: catalogKeys.showEpisodes(id), fetchPage: (page) => catalogApi.showEpisodes(id, page) });

export const useNewEpisodes = (language?: string) =>
  usePagedQuery({
    queryKey: catalogKeys.newEpisodes(language),
    fetchPage: (page) => catalogApi.newEpisodes({ language, page }),
  });

const episodeQuery = (id: string) => ({ queryKey: catalogKeys.episode(id), queryFn: () => catalogApi.episode(id) });

export const useEpisodeDetails = (id: string) => useQuery(episodeQuery(id));

/** Whether an episode that the device remembers has since been removed, or closed to this listener. */
export function useIsEpisodeGone(id: string) {
  const { error, fetchStatus } = useQuery({ ...episodeQuery(id), staleTime: ASK_AGAIN_MS });
  return isGone(error) && fetchStatus === 'idle';
}
