/** The account, the connection and the device's storage, reset after each test. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, cleanupAsync, configure } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { queryClient } from '@/services/query-client';
import { useConfirm } from '@/stores/confirm';
import { closePaywall } from '@/stores/paywall';
import { usePreferences } from '@/stores/preferences';
import { endSession, useSession } from '@/stores/session';
import { hideToast } from '@/stores/toast';
import { answer } from './api';
import { aUser } from './samples';

configure({ asyncUtilTimeout: 20_000 });
// Not on a timer, so that an answer reaches the screen within the act() that asked for it.
notifyManager.setScheduler(queueMicrotask);
const defaults = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...defaults.queries, retry: false, gcTime: Infinity },
  mutations: { ...defaults.mutations, gcTime: Infinity },
});

afterEach(async () => {
  await cleanupAsync();
  endSession();
  hideToast();
  closePaywall();
  queryClient.clear();
  onlineManager.setOnline(true);
  useConfirm.setState({ question: undefined });
  usePreferences.setState(usePreferences.getInitialState(), true);
  await AsyncStorage.clear();
  for (const entry of Paths.document.list()) entry.delete();
});

/** Call before rendering. Each test gets a new account, and so empty account stores. */
export function signIn(changes = {}) {
  const user = aUser(changes);
  useSession.setState({ token: 'first-token', user });
  answer('GET /me', user);
  return user;
}

export const setOnline = (online) => act(async () => onlineManager.setOnline(online));
