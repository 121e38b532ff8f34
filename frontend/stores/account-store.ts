import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { persist, type PersistOptions } from 'zustand/middleware';
import { onAccountChange, useSession } from './session';
import { followOtherTabs, jsonStorage } from './storage';

type Options<State> = { name: string; version: number } & Pick<
  PersistOptions<State, Partial<State>>,
  'migrate' | 'partialize'
>;

/**
 * A Zustand store that is kept on the device, separately for each account and for guests. When the account changes it
 * empties at once and then loads that account's state. Wait for `loaded()` or `useLoaded()` before changing it.
 */
export function createAccountStore<State extends object>(initial: State, options: Options<State>) {
  const useLoaded = create(() => false);
  const storage = jsonStorage<Partial<State>>(AsyncStorage, useLoaded.getState);
  const store = create<State>()(persist(() => initial, { ...options, storage, skipHydration: true }));
  followOtherTabs(store.persist);

  async function load() {
    const name = `mynah.${options.name}.${useSession.getState().user?.id ?? 'guest'}`;
    useLoaded.setState(false);
    store.setState(initial, true);
    store.persist.setOptions({ name });
    await store.persist.rehydrate();
    if (store.persist.getOptions().name === name) useLoaded.setState(true);
  }

  let loading = load();
  onAccountChange(() => {
    loading = load();
  });

  async function loaded() {
    while (!useLoaded.getState()) await loading;
  }

  return Object.assign(store, { loaded, useLoaded });
}
