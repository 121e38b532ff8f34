import type { StateStorage } from 'zustand/middleware';

/** A browser has no keychain. Its storage is private to the app's origin. */
export const vault: StateStorage = window.localStorage;
