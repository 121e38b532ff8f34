import type { Podcast } from '@mynah/core/api/podcasts';
import type { NewTeamMember, TeamInvitation, TeamMember, TeamRole } from '@mynah/core/api/team';
import { http } from './client';

export const teamApi = {
  list: (podcastId: string) => http.get<TeamMember[]>(`/podcasts/${podcastId}/team`),
  invite: (podcastId: string, member: NewTeamMember) => http.post(`/podcasts/${podcastId}/team`, member),
  changeRole: (podcastId: string, id: string, role: TeamRole) =>
    http.patch(`/podcasts/${podcastId}/team/${id}`, { role }),
  remove: (podcastId: string, id: string) => http.delete(`/podcasts/${podcastId}/team/${id}`),
  invitations: () => http.get<TeamInvitation[]>('/team-invitations'),
  join: (podcastId: string) => http.put<Podcast>(`/podcasts/${podcastId}/membership`),
  leave: (podcastId: string) => http.delete(`/podcasts/${podcastId}/membership`),
};
