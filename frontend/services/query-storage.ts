import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
  type PersistedClient,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { onAccountChange, useSession } from '@/stores/session';
import { isGone } from './api/api-error';
import { CACHE_AGE_MS, queryClient } from './query-client';

/** Drafts share a browser's 5 MB with this cache, and Android reads no value over 2 MB. */
const MOST_CHARACTERS = 600_000;

function serializeNewest(client: PersistedClient) {
  let room = MOST_CHARACTERS;
  const queries = [...client.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > room) return false;
      room -= length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'mynah.cache',
  serialize: serializeNewest,
});

const optionsNow = (): PersistQueryClientOptions => ({
  queryClient,
  persister,
  maxAge: CACHE_AGE_MS,
  buster: `${Constants.expoConfig?.version}:${useSession.getState().user?.id}`,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ state, meta }) =>
      state.data !== undefined && !isGone(state.error) && meta?.persist !== false,
  },
});

/** Keeps replies on the device so that screens open offline. Another account or release starts with none. */
export async function keepQueriesOnDevice() {
  let stop = persistQueryClientSubscribe(optionsNow());
  onAccountChange(() => {
    stop();
    stop = persistQueryClientSubscribe(optionsNow());
    void persistQueryClientSave(optionsNow());
  });
  await persistQueryClientRestore(optionsNow());
  // The last changes before the app closed may not have been written, so nothing restored counts as fresh.
  await queryClient.invalidateQueries();
}
