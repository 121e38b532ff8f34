import { useQueryClient, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** Fetches again what screens show under a key, or only what is stale of it. A fetch that is under way goes on. */
export const reload = (client: QueryClient, queryKey: QueryKey, { stale }: { stale?: true } = {}) =>
  client.refetchQueries({ queryKey, type: 'active', stale }, { cancelRefetch: false });

/** Screens stay mounted behind others, so each reloads what is stale when it comes back into view. */
export function useFreshInView(queryKey: QueryKey) {
  const client = useQueryClient();
  useFocusEffect(useCallback(() => void reload(client, queryKey, { stale: true }), [client, queryKey]));
}
