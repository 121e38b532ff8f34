import { useMutation, useQueryClient } from '@tanstack/react-query';
import { listenersApi } from '@/services/api/listeners';
import { usePagedQuery } from './usePagedQuery';

const listenersKey = (podcastId: string) => ['listeners', podcastId];

export const useListeners = (podcastId: string) =>
  usePagedQuery({
    queryKey: listenersKey(podcastId),
    fetchPage: (page) => listenersApi.list(podcastId, page),
    // Each row holds someone's secret feed.
    meta: { persist: false },
  });

/** The caller shows what fails. */
export function useListenerActions(podcastId: string) {
  const client = useQueryClient();
  const { mutateAsync } = useMutation({
    mutationFn: (call: () => Promise<unknown>) => call(),
    meta: { quiet: true },
    onSuccess: () => client.invalidateQueries({ queryKey: listenersKey(podcastId) }),
  });
  return {
    invite: (email: string) => mutateAsync(() => listenersApi.invite(podcastId, email)),
    revoke: (id: string) => mutateAsync(() => listenersApi.revoke(podcastId, id)),
  };
}
