import type { Play } from '@mynah/core/api/plays';
import { http } from './client';

export const playsApi = {
  record: ({ episodeId, ...play }: Play & { episodeId: string }) => http.post(`/episodes/${episodeId}/plays`, play),
};
