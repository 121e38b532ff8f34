import type { Page } from '@mynah/core/api/common';
import type { Message, NewMessage, Thread, Unread } from '@mynah/core/api/messages';
import type { Person, Report } from '@mynah/core/api/moderation';
import type { Comment, Love, NewComment } from '@mynah/core/api/reactions';
import { http } from './client';

export const lovesApi = {
  get: (episodeId: string) => http.get<Love>(`/episodes/${episodeId}/love`),
  set: (episodeId: string, loved: boolean) => (loved ? http.post : http.delete)<Love>(`/episodes/${episodeId}/love`),
};

export const commentsApi = {
  list: (episodeId: string, page: number) =>
    http.get<Page<Comment>>(`/episodes/${episodeId}/comments`, { query: { page } }),
  add: (episodeId: string, comment: NewComment) => http.post<Comment>(`/episodes/${episodeId}/comments`, comment),
  delete: (id: string) => http.delete(`/comments/${id}`),
};

export const threadsApi = {
  list: (page: number) => http.get<Page<Thread>>('/threads', { query: { page } }),
  open: (podcastId: string) => http.post<Thread>('/threads', { podcastId }),
  get: (id: string) => http.get<Thread>(`/threads/${id}`),
  unread: () => http.get<Unread>('/threads/unread'),
  messages: (id: string, page: number) => http.get<Page<Message>>(`/threads/${id}/messages`, { query: { page } }),
  send: (id: string, message: NewMessage) => http.post<Message>(`/threads/${id}/messages`, message),
  markRead: (id: string, upToId: string) => http.post<Unread>(`/threads/${id}/read`, { upToId }),
};

export const moderationApi = {
  report: (report: Report) => http.post('/reports', report),
  blocked: (page: number) => http.get<Page<Person>>('/blocks', { query: { page } }),
  setBlocked: (userId: string, blocked: boolean) => (blocked ? http.put : http.delete)(`/blocks/${userId}`),
};
