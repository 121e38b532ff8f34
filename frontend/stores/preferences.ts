import type { User } from '@mynah/core/api/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { followOtherTabs, jsonStorage } from './storage';

interface Preferences {
  theme: User['theme'];
  /** Null follows the device. */
  language: string | null;
  /** Whether Sign in has been offered, which happens unasked only on the first start. */
  welcomed: boolean;
}

/** Choices that belong to the device, whoever is signed in. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ theme: 'system', language: null, welcomed: false }), {
    name: 'mynah.preferences',
    version: 1,
    storage: jsonStorage(AsyncStorage),
    skipHydration: true,
  }),
);
followOtherTabs(usePreferences.persist);
