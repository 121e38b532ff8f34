import { Platform } from 'react-native';
import { createJSONStorage, type StateStorage } from 'zustand/middleware';
import { toastError } from './toast';

/** Storage for a persisted store, which tells the user when a write fails. */
export const jsonStorage = <State>(storage: StateStorage, mayWrite = () => true) =>
  createJSONStorage<State>(() => ({
    getItem: (key) => storage.getItem(key),
    removeItem: (key) => storage.removeItem(key),
    async setItem(key, value) {
      try {
        if (mayWrite()) await storage.setItem(key, value);
      } catch {
        toastError({ code: 'storage_full' });
      }
    },
  }));

/** Reloads a persisted store when another browser tab writes it, so that neither tab overwrites the other's change. */
export function followOtherTabs(persisted: { getOptions: () => { name?: string }; rehydrate: () => unknown }) {
  if (Platform.OS !== 'web') return;
  window.addEventListener('storage', ({ key }) => {
    if (key === persisted.getOptions().name) persisted.rehydrate();
  });
}
