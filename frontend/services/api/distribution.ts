import type { Mark, PlayerColors, Reach } from '@mynah/core/api/distribution';
import { http } from './client';

export const distributionApi = {
  get: (id: string) => http.get<Reach>(`/podcasts/${id}/distribution`),
  submitEverywhere: (id: string) => http.post<Reach>(`/podcasts/${id}/distribution`),
  submit: (id: string, platform: string) => http.post<Reach>(`/podcasts/${id}/distribution/${platform}`),
  mark: (id: string, platform: string, mark: Mark) => http.put<Reach>(`/podcasts/${id}/distribution/${platform}`, mark),
  addLink: (id: string, url: string) => http.post<Reach>(`/podcasts/${id}/links`, { url }),
  removeLink: (id: string, linkId: string) => http.delete<Reach>(`/podcasts/${id}/links/${linkId}`),
  setColors: (id: string, colors: PlayerColors) => http.put<Reach>(`/podcasts/${id}/player-colors`, colors),
  resetColors: (id: string) => http.delete<Reach>(`/podcasts/${id}/player-colors`),
};
