import type { ShowDetails, Subscription } from '@mynah/core/api/catalog';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { subscriptionsApi } from '@/services/api/catalog';
import { useServices } from '@/services/context';
import { offerNotifications } from '@/services/push/registration';
import { withAccount } from '@/services/sign-in';
import { useUser } from '@/stores/session';
import { catalogKeys } from './useCatalog';
import { usePagedQuery } from './usePagedQuery';

const ALL = [...catalogKeys.all, 'subscriptions'] as const;

export function useSubscriptions() {
  const enabled = useUser() !== null;
  return usePagedQuery({ queryKey: [...ALL, 'shows'], fetchPage: subscriptionsApi.list, enabled });
}

export function useSubscribedEpisodes() {
  const enabled = useUser() !== null;
  return usePagedQuery({ queryKey: [...ALL, 'episodes'], fetchPage: subscriptionsApi.episodes, enabled });
}

/** Changes the subscription to a show. A change shows at once, and gives way to `saved` again if it fails. */
export function useSubscription(showId: string, saved: Subscription | null) {
  const client = useQueryClient();
  const { push } = useServices();
  const showKey = catalogKeys.show(showId);
  const outcomeOf = (wanted: Partial<Subscription> | null) => wanted && { notify: true, ...saved, ...wanted };

  const { mutate, isPending, variables } = useMutation({
    mutationFn: (wanted: Partial<Subscription> | null) =>
      wanted ? subscriptionsApi.set(showId, wanted) : subscriptionsApi.end(showId),
    scope: { id: `subscription-${showId}` },
    async onSuccess(_reply, wanted) {
      if (outcomeOf(wanted)?.notify) void offerNotifications(push);
      client.setQueryData<ShowDetails>(showKey, (show) => show && { ...show, subscription: outcomeOf(wanted) });
      await Promise.all([showKey, ALL].map((queryKey) => client.invalidateQueries({ queryKey })));
    },
  });

  return {
    subscription: isPending ? outcomeOf(variables) : saved,
    subscribe: () => withAccount(() => mutate({})),
    unsubscribe: () => mutate(null),
    setNotify: (notify: boolean) => mutate({ notify }),
  };
}
