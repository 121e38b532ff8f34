import type { Reach } from '@mynah/core/api/distribution';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { distributionApi } from '@/services/api/distribution';

const WHILE_SENDING_MS = 3000;

const reachKey = (podcastId: string) => ['distribution', podcastId];

export const useReach = (podcastId: string) =>
  useQuery({
    queryKey: reachKey(podcastId),
    queryFn: () => distributionApi.get(podcastId),
    refetchInterval: ({ state }) =>
      !!state.data?.platforms.some(({ delivery }) => delivery === 'sending') && WHILE_SENDING_MS,
  });

/** Runs any change of `distributionApi`, and shows the result. With `quiet`, the caller shows what fails. */
export function useChangeReach(podcastId: string, { quiet = false } = {}) {
  const client = useQueryClient();
  const queryKey = reachKey(podcastId);
  return useMutation({
    mutationFn: (change: () => Promise<Reach>) => change(),
    meta: { quiet },
    // In turn, since each reply replaces the whole picture.
    scope: { id: `distribution-${podcastId}` },
    async onSuccess(reach) {
      await client.cancelQueries({ queryKey });
      client.setQueryData(queryKey, reach);
    },
  });
}
