import type {
  EpisodeDetails,
  PlayableEpisode,
  Show,
  ShowDetails,
  ShowsQuery,
  SubscribedShow,
  Subscription,
} from '@mynah/core/api/catalog';
import type { Page } from '@mynah/core/api/common';
import type { InvitedShow } from '@mynah/core/api/listeners';
import type { SearchHit, SearchQuery } from '@mynah/core/api/search';
import { http } from './client';

type Episodes = Page<PlayableEpisode>;

export const catalogApi = {
  shows: (query: ShowsQuery) => http.get<Page<Show>>('/shows', { query }),
  search: (query: SearchQuery) => http.get<Page<SearchHit>>('/search', { query }),
  invitedShows: () => http.get<InvitedShow[]>('/invited-shows'),
  show: (id: string) => http.get<ShowDetails>(`/shows/${id}`),
  showEpisodes: (id: string, page: number) => http.get<Episodes>(`/shows/${id}/episodes`, { query: { page } }),
  newEpisodes: (query: Omit<ShowsQuery, 'category'>) => http.get<Episodes>('/new-episodes', { query }),
  episode: (id: string) => http.get<EpisodeDetails>(`/episodes/${id}/published`),
};

export const subscriptionsApi = {
  list: (page: number) => http.get<Page<SubscribedShow>>('/subscriptions', { query: { page } }),
  episodes: (page: number) => http.get<Episodes>('/subscriptions/episodes', { query: { page } }),
  set: (showId: string, wanted: Partial<Subscription>) => http.put(`/shows/${showId}/subscription`, wanted),
  end: (showId: string) => http.delete(`/shows/${showId}/subscription`),
};
