import {
  MutationCache,
  QueryClient,
  type InvalidateOptions,
  type InvalidateQueryFilters,
  type QueryKey,
} from '@tanstack/react-query';
import { usePaywall } from '@/stores/paywall';
import { onAccountChange } from '@/stores/session';
import { toastError } from '@/stores/toast';
import { hasStatus, isTemporary } from './api/api-error';

declare module '@tanstack/react-query' {
  interface Register {
    /** `persist: false` keeps a query off the device's storage. */
    queryMeta: { persist?: boolean };
    /** A failed mutation shows a toast, unless it is `quiet` because its caller shows the error. */
    mutationMeta: { quiet?: boolean };
  }
}

export const CACHE_AGE_MS = 21 * 24 * 60 * 60 * 1000;

/** React Query lets a first load that began before an invalidation count as fresh. Here it is made again. */
class StrictQueryClient extends QueryClient {
  override async invalidateQueries<Key extends QueryKey>(
    filters?: InvalidateQueryFilters<Key>,
    options?: InvalidateOptions,
  ) {
    const firstLoads = this.getQueryCache()
      .findAll({ ...filters, fetchStatus: 'fetching' })
      .filter(({ state }) => state.data === undefined);
    await super.invalidateQueries(filters, options);
    if (firstLoads.length === 0 || options?.cancelRefetch === false) return;
    await Promise.allSettled(firstLoads.flatMap(({ promise }) => promise ?? []));
    await super.invalidateQueries({ ...filters, predicate: (query) => firstLoads.includes(query) }, options);
  }
}

export const queryClient = new StrictQueryClient({
  defaultOptions: {
    queries: {
      staleTime: 15_000,
      gcTime: CACHE_AGE_MS,
      retry: (failures, error) => failures < 2 && isTemporary(error),
    },
    // With no connection a save fails at once and says so, instead of waiting unseen.
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({
    onError(error, _variables, _result, mutation) {
      const isOnPaywall = hasStatus(error, 402) && usePaywall.getState().open;
      if (!mutation.meta?.quiet && !isOnPaywall) toastError(error);
    },
  }),
});

// Resetting, unlike clearing, also empties the screens that are showing the data.
onAccountChange(() => {
  for (const query of queryClient.getQueryCache().getAll()) query.reset();
  queryClient.getMutationCache().clear();
});
