import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { http } from '@/services/api/client';
import type { Permission, Push } from '@/services/push/interface';

export interface Arrival {
  title: string;
  body: string;
  episodeId: string;
}

/** Store `denied` here to see the app without permission. */
const PERMISSION = 'mynah.dev.push-permission';
const TOKEN = 'mynah.dev.push-token';
const COLLECT_EVERY_MS = 2000;

/** The notifications on show, and what a tap on one calls. */
export const useTray = create<{ arrivals: Arrival[]; open?: (episodeId: string) => void }>(() => ({ arrivals: [] }));

async function collect() {
  const token = await AsyncStorage.getItem(TOKEN);
  if (!token || !onlineManager.isOnline()) return;
  const fresh = await http.get<Arrival[]>(`/dev/pushes/${token}`).catch(() => []);
  if (fresh.length > 0) useTray.setState(({ arrivals }) => ({ arrivals: [...fresh, ...arrivals] }));
}

const getPermission = async () => ((await AsyncStorage.getItem(PERMISSION)) ?? 'askable') as Permission;

const allow = () => AsyncStorage.setItem(PERMISSION, 'granted');

/** Has a made-up token, and receives what the dev server sends to it. It passes for a phone, in a browser too. */
export const localPush: Push = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  getPermission,
  openSettings: allow,

  async requestPermission() {
    if ((await getPermission()) === 'askable') await allow();
    return getPermission();
  },

  async getToken() {
    const token = (await AsyncStorage.getItem(TOKEN)) ?? `local-${randomUUID()}`;
    await AsyncStorage.setItem(TOKEN, token);
    return token;
  },

  onOpen(open) {
    useTray.setState({ open });
    const timer = setInterval(() => void collect(), COLLECT_EVERY_MS);
    return () => clearInterval(timer);
  },
};
