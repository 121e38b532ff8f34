import * as SecureStore from 'expo-secure-store';
import type { StateStorage } from 'zustand/middleware';

// Uploads and playback go on while the phone is locked, and need the token then.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Storage for secrets: the iOS keychain or the Android keystore. */
export const vault: StateStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, options),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
  removeItem: (key) => SecureStore.deleteItemAsync(key, options),
};
