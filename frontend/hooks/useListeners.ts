import { useQueryClient } from '@tanstack/react-query';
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

/** Each resolves once the list shows the change. The caller shows what fails. */
export function useListenerActions(podcastId: string) {
  const client = useQueryClient();
  const reload = () => client.invalidateQueries({ queryKey: listenersKey(podcastId) });
  return {
    invite: (email: string) => listenersApi.invite(podcastId, email).then(reload),
    revoke: (id: string) => listenersApi.revoke(podcastId, id).then(reload),
  };
}
