import { API_BASE } from '@mynah/core/api/common';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

function serverUrl() {
  // Metro caches a browser's copy of the app config, so there the variable is read directly.
  const configured: unknown =
    Platform.OS === 'web' ? process.env.EXPO_PUBLIC_API_URL : Constants.expoConfig?.extra?.apiUrl;
  if (typeof configured === 'string' && configured) return configured.replace(/\/+$/, '');
  if (Platform.OS === 'web') return window.location.origin;
  throw new Error('Set EXPO_PUBLIC_API_URL to the address of the Mynah server, and build the app again.');
}

/** The full address of an API path such as `/media`. */
export const apiUrl = (path: string) => serverUrl() + API_BASE + path;

/** The link to a screen such as `/show/…`, which opens in any browser. */
export const screenUrl = (path: string) => (Platform.OS === 'web' ? window.location.origin : serverUrl()) + path;
