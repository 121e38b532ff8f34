import type { AiTask, EpisodeAi } from '@mynah/core/api/ai';
import { http } from './client';

export const aiApi = {
  get: (episodeId: string) => http.get<EpisodeAi>(`/episodes/${episodeId}/ai`),
  start: (episodeId: string, task: AiTask) => http.post<EpisodeAi>(`/episodes/${episodeId}/${task}`),
  dismiss: (episodeId: string, task: AiTask) => http.delete<EpisodeAi>(`/episodes/${episodeId}/${task}`),
};
