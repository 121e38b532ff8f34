import type { NewPodcast, Podcast, PodcastChange } from '@mynah/core/api/podcasts';
import { http } from './client';

export const podcastsApi = {
  mine: () => http.get<Podcast[]>('/podcasts'),
  get: (id: string) => http.get<Podcast>(`/podcasts/${id}`),
  create: (podcast: NewPodcast) => http.post<Podcast>('/podcasts', podcast),
  change: (id: string, change: PodcastChange) => http.patch<Podcast>(`/podcasts/${id}`, change),
  delete: (id: string, title: string) => http.delete(`/podcasts/${id}`, { title }),
  setTheme: (id: string, piece: string | null) => http.put(`/podcasts/${id}/theme`, { piece }),
};
