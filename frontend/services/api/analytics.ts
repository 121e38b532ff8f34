import type { AiredEpisode, Analytics, AnalyticsQuery, CsvLink } from '@mynah/core/api/analytics';
import { http } from './client';

type Query = Partial<AnalyticsQuery>;

export const analyticsApi = {
  get: (query: Query) => http.get<Analytics>('/analytics', { query }),
  episodes: (podcast: string) => http.get<AiredEpisode[]>('/analytics/episodes', { query: { podcast } }),
  csvLink: (query: Query) => http.get<CsvLink>('/analytics/export', { query }),
};
