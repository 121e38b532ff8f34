import type { PlayableEpisode } from '@mynah/core/api/catalog';
import type { Playlist } from '@mynah/core/api/playlists';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { playlistsApi } from '@/services/api/playlists';
import { followPlaylist } from '@/services/player/up-next';
import { toastError } from '@/stores/toast';

const playlistKeys = {
  all: ['playlists'] as const,
  lists: ['playlists', 'list'] as const,
  list: (episodeId?: string) => ['playlists', 'list', { episodeId }] as const,
  one: (id: string) => ['playlists', 'one', id] as const,
};

/** With an episode, each playlist says whether it holds it, and that is asked afresh each time. */
export const usePlaylists = (episodeId?: string) =>
  useQuery({
    queryKey: playlistKeys.list(episodeId),
    queryFn: () => playlistsApi.list(episodeId),
    ...(episodeId && { gcTime: 0, meta: { persist: false } }),
  });

export const usePlaylist = (id: string) =>
  useQuery({ queryKey: playlistKeys.one(id), queryFn: () => playlistsApi.get(id) });

/** Runs calls that answer with a playlist, in the order they were made. The caller shows what fails. */
export function useChangePlaylist() {
  const client = useQueryClient();
  return useMutation({
    mutationKey: playlistKeys.all,
    mutationFn: (call: () => Promise<Playlist>) => call(),
    scope: { id: 'playlists' },
    meta: { quiet: true },
    onSuccess(playlist) {
      const queryKey = playlistKeys.one(playlist.id);
      followPlaylist(playlist);
      // The screen may already show a later change, which this reply lacks.
      if (client.isMutating({ mutationKey: playlistKeys.all }) === 1) client.setQueryData(queryKey, playlist);
      else void client.invalidateQueries({ queryKey, refetchType: 'none' });
      return client.invalidateQueries({ queryKey: playlistKeys.lists });
    },
  });
}

export function useDeletePlaylist(id: string) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => playlistsApi.delete(id),
    onSuccess() {
      followPlaylist({ id, episodes: [] });
      void client.invalidateQueries({ queryKey: playlistKeys.one(id), refetchType: 'none' });
      return client.invalidateQueries({ queryKey: playlistKeys.lists });
    },
  });
}

/** Puts an episode at a place in a playlist, or with null removes it. It shows at once, and is taken back if it fails. */
export function useArrangePlaylist(id: string) {
  const client = useQueryClient();
  const { mutateAsync } = useChangePlaylist();
  return useCallback(
    (episode: PlayableEpisode, order: number | null) => {
      const queryKey = playlistKeys.one(id);
      const before = client.getQueryData<Playlist>(queryKey);
      if (!before) return;
      const episodes = before.episodes.filter((other) => other.id !== episode.id);
      if (order !== null) episodes.splice(order, 0, episode);
      void client.cancelQueries({ queryKey });
      client.setQueryData(queryKey, { ...before, episodes });

      const call = () =>
        order === null ? playlistsApi.remove(id, episode.id) : playlistsApi.place(id, episode.id, order);
      mutateAsync(call).catch((error: unknown) => {
        toastError(error);
        client.setQueryData<Playlist>(queryKey, (shown) => shown && before);
        void client.invalidateQueries({ queryKey });
      });
    },
    [client, id, mutateAsync],
  );
}
