import type { JoinedTake, Media } from '@mynah/core/api/media';
import { http } from './client';

export const mediaApi = {
  get: (id: string) => http.get<Media>(`/media/${id}`),
  join: (take: JoinedTake) => http.post<Media>('/media/joined', take),
  cleaned: (id: string) => http.post<Media>(`/media/${id}/cleaned`),
};
