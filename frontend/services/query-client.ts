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

/**
 * An invalidation in React Query restarts only reloads that it would refetch. Any other running load would land with
 * what was true before, and count as fresh. Here such a reload is dropped, and a first load is invalidated once it lands.
 */
class StrictQueryClient extends QueryClient {
  override async invalidateQueries<Key extends QueryKey>(
    filters?: InvalidateQueryFilters<Key>,
    options?: InvalidateOptions,
  ) {
    const running = this.getQueryCache().findAll({ ...filters, fetchStatus: 'fetching' });
    const loads = running.map(({ promise }) => promise);
    const refetching = super.invalidateQueries(filters, options);
    const missed = running.filter(({ promise }, index) => promise === loads[index]);
    if (missed.length > 0 && options?.cancelRefetch !== false) {
      await Promise.allSettled(
        missed.map(async (query) => (query.state.data === undefined ? query.promise : query.cancel({ revert: true }))),
      );
      await super.invalidateQueries({ ...filters, predicate: (query) => missed.includes(query) }, options);
    }
    await refetching;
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
