import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

/** Tells TanStack Query, which the rest of the app asks, when the device is connected and the app is in front. */
export async function watchConnection() {
  const report = ({ isConnected }: NetworkState) => onlineManager.setOnline(isConnected !== false);
  addNetworkStateListener(report);
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
  report(await getNetworkStateAsync());
}
