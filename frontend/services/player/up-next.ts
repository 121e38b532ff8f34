import type { Playlist } from '@mynah/core/api/playlists';
import { onlineManager } from '@tanstack/react-query';
import { findDownload, useDownloads } from '@/stores/downloads';
import { usePlayer } from '@/stores/player';

/** Keeps what comes next in step with the playlist that is being played. */
export function followPlaylist({ id, episodes }: Pick<Playlist, 'id' | 'episodes'>) {
  const { playlistId, episode: current, upNext } = usePlayer.getState();
  if (id !== playlistId) return;
  const index = episodes.findIndex((episode) => episode.id === current?.id);
  const waiting = new Set(upNext.map((episode) => episode.id));
  usePlayer.setState({
    upNext: index < 0 ? episodes.filter((episode) => waiting.has(episode.id)) : episodes.slice(index + 1),
  });
}

export function enterPlaylist(playlist: Playlist | undefined) {
  usePlayer.setState({ playlistId: playlist?.id, upNext: [] });
  if (playlist) followPlaylist(playlist);
}

/** Removes the next episode from the line. With no connection that is the next downloaded one, if any is. */
export function takeNext() {
  const { upNext } = usePlayer.getState();
  const firstPlayable = upNext.findIndex(
    ({ id }) => onlineManager.isOnline() || findDownload(useDownloads.getState(), id)?.status === 'done',
  );
  const [next, ...later] = upNext.slice(Math.max(firstPlayable, 0));
  usePlayer.setState({ upNext: later });
  return next;
}
