import type { Page } from '@mynah/core/api/common';
import type { Listener } from '@mynah/core/api/listeners';
import { http } from './client';

export const listenersApi = {
  list: (podcastId: string, page: number) =>
    http.get<Page<Listener>>(`/podcasts/${podcastId}/listeners`, { query: { page } }),
  invite: (podcastId: string, email: string) => http.post<Listener>(`/podcasts/${podcastId}/listeners`, { email }),
  revoke: (podcastId: string, id: string) => http.delete(`/podcasts/${podcastId}/listeners/${id}`),
};
