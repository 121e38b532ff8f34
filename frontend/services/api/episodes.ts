import type { Page } from '@mynah/core/api/common';
import type { Episode, EpisodeChange, NewEpisode } from '@mynah/core/api/episodes';
import { http } from './client';

export const episodesApi = {
  list: (podcastId: string, page: number) =>
    http.get<Page<Episode>>(`/podcasts/${podcastId}/episodes`, { query: { page } }),
  get: (id: string) => http.get<Episode>(`/episodes/${id}`),
  create: (podcastId: string, episode: NewEpisode) => http.post<Episode>(`/podcasts/${podcastId}/episodes`, episode),
  change: (id: string, change: EpisodeChange) => http.patch<Episode>(`/episodes/${id}`, change),
  restore: (podcastId: string, id: string) => http.post<Episode>(`/podcasts/${podcastId}/episodes/${id}/restore`),
  merge: (id: string) => http.post<Episode>(`/episodes/${id}/merge`),
  cancelMerge: (id: string) => http.delete(`/episodes/${id}/merge`),
  publish: (id: string) => http.post<Episode>(`/episodes/${id}/publish`),
  schedule: (id: string, scheduledAt: Date) => http.post<Episode>(`/episodes/${id}/schedule`, { scheduledAt }),
  toDraft: (id: string) => http.post<Episode>(`/episodes/${id}/draft`),
  updateAudio: (id: string) => http.post<Episode>(`/episodes/${id}/update-audio`),
  delete: (id: string) => http.delete(`/episodes/${id}`),
};
