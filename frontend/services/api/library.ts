import type { Clip, NewSound, SoundChange } from '@mynah/core/api/library';
import { http } from './client';

export const libraryApi = {
  clips: () => http.get<Clip[]>('/library'),
  mine: () => http.get<Clip[]>('/sounds'),
  save: (sound: NewSound) => http.post<Clip>('/sounds', sound),
  change: (id: string, change: SoundChange) => http.patch<Clip>(`/sounds/${id}`, change),
  delete: (id: string) => http.delete(`/sounds/${id}`),
};
