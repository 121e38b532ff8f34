import type { User } from '@mynah/core/api/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { followOtherTabs, jsonStorage } from './storage';

interface Preferences {
  theme: User['theme'];
  /** Null follows the device. */
  language: string | null;
  /** The language that Home's shows are filtered by. */
  showLanguage?: string;
  /** Whether this device wants notifications. */
  notify: boolean;
  notifyOffered?: boolean;
  /** The push token that the server may hold. */
  pushToken?: string;
}

/** Choices that belong to the device, whoever is signed in. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ theme: 'system', language: null, notify: true }), {
    name: 'mynah.preferences',
    version: 1,
    storage: jsonStorage(AsyncStorage),
    skipHydration: true,
  }),
);
followOtherTabs(usePreferences.persist);
