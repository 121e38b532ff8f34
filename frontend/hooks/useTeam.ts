import type { Podcast } from '@mynah/core/api/podcasts';
import type { NewTeamMember, TeamRole } from '@mynah/core/api/team';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { teamApi } from '@/services/api/team';
import { useUser } from '@/stores/session';
import { storePodcast, podcastKeys } from './usePodcasts';

const teamKey = (podcastId: string) => ['team', podcastId];

export const useTeam = (podcastId: string) =>
  useQuery({ queryKey: teamKey(podcastId), queryFn: () => teamApi.list(podcastId) });

/** Each resolves once the list shows the change. The caller shows what fails. */
export function useTeamActions(podcastId: string) {
  const client = useQueryClient();
  const reload = () => client.invalidateQueries({ queryKey: teamKey(podcastId) });
  return {
    invite: (member: NewTeamMember) => teamApi.invite(podcastId, member).then(reload),
    changeRole: (id: string, role: TeamRole) => teamApi.changeRole(podcastId, id, role).then(reload),
    remove: (id: string) => teamApi.remove(podcastId, id).then(reload),
  };
}

export function useTeamInvitations() {
  const enabled = useUser() !== null;
  return useQuery({ queryKey: podcastKeys.invitations, queryFn: teamApi.invitations, enabled });
}

/** The user's own place on a team. Leaving also declines an invitation. */
export function useMembership(podcastId: string) {
  const client = useQueryClient();
  const onSettled = () => void client.invalidateQueries({ queryKey: podcastKeys.invitations });
  const join = useMutation({
    mutationFn: () => teamApi.join(podcastId),
    onSuccess: (podcast) => void storePodcast(client, podcast),
    onSettled,
  });
  const leave = useMutation({
    mutationFn: () => teamApi.leave(podcastId),
    onSuccess() {
      client.setQueryData<Podcast[]>(podcastKeys.mine, (mine) => mine?.filter(({ id }) => id !== podcastId));
      return client.invalidateQueries({ refetchType: 'none' });
    },
    onSettled,
  });
  return { join, leave };
}
