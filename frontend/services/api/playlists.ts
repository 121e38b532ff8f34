import type { Playlist, PlaylistSummary } from '@mynah/core/api/playlists';
import { http } from './client';

export const playlistsApi = {
  list: (episode?: string) => http.get<PlaylistSummary[]>('/playlists', { query: { episode } }),
  get: (id: string) => http.get<Playlist>(`/playlists/${id}`),
  create: (name: string) => http.post<Playlist>('/playlists', { name }),
  rename: (id: string, name: string) => http.patch<Playlist>(`/playlists/${id}`, { name }),
  delete: (id: string) => http.delete(`/playlists/${id}`),
  place: (id: string, episodeId: string, order?: number) =>
    http.put<Playlist>(`/playlists/${id}/episodes/${episodeId}`, { order }),
  remove: (id: string, episodeId: string) => http.delete<Playlist>(`/playlists/${id}/episodes/${episodeId}`),
};
