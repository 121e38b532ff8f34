import type { NewPodcast, Podcast } from '@mynah/core/api/podcasts';
import { http } from './client';

export const podcastsApi = {
  mine: () => http.get<Podcast[]>('/podcasts'),
  get: (id: string) => http.get<Podcast>(`/podcasts/${id}`),
  create: (podcast: NewPodcast) => http.post<Podcast>('/podcasts', podcast),
  setTheme: (id: string, piece: string | null) => http.put(`/podcasts/${id}/theme`, { piece }),
};
