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
