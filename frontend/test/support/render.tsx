import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, cleanupAsync, configure, renderAsync } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { Providers } from '@/components/shell/Providers';
import { Overlays } from '@/components/ui/Overlays';
import { queryClient } from '@/services/query-client';
import { recorder } from '@/services/recorder/recorder';
import { useConfirm } from '@/stores/confirm';
import { closePaywall } from '@/stores/paywall';
import { usePreferences } from '@/stores/preferences';
import { endSession, useSession } from '@/stores/session';
import { hideToast } from '@/stores/toast';
import { answer } from './api';
import { aUser } from './samples';

const APP = path.join(__dirname, '../../app');

const quietPush = { platform: process.env.EXPO_OS, getPermission: async () => 'askable', onOpen: () => () => {} };

const standIns = () => ({
  push: quietPush,
  recorder,
  sharing: { canShareLinks: true, shareLink: jest.fn(async () => {}) },
});

configure({ asyncUtilTimeout: 20_000 });
notifyManager.setNotifyFunction((notify) => void act(notify));
const defaults = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...defaults.queries, retry: false, gcTime: Infinity },
  mutations: { ...defaults.mutations, gcTime: Infinity },
});

afterEach(async () => {
  await cleanupAsync();
  endSession();
  hideToast();
  closePaywall();
  queryClient.clear();
  onlineManager.setOnline(true);
  useConfirm.setState({ question: undefined });
  usePreferences.setState(usePreferences.getInitialState(), true);
  await AsyncStorage.clear();
});

/** Call before rendering. Each test gets a new account, and so empty account stores. */
export function signIn(changes = {}) {
  const user = aUser(changes);
  useSession.setState({ token: 'first-token', user });
  answer('GET /me', user);
  return user;
}

export const setOnline = (online) => act(async () => onlineManager.setOnline(online));

async function renderRoutes(files, load, location, services) {
  const context = Object.assign(load, { keys: () => files.map((file) => `./${file}`) });
  const all = { ...standIns(), ...services };
  await renderAsync(
    <Providers services={all}>
      <ExpoRoot context={context} location={location} />
    </Providers>,
  );
  return all;
}

/** Opens the whole app at an address, and returns its services. */
export function renderApp(location, services = {}) {
  const files = readdirSync(APP, { recursive: true }).filter((file) => file.endsWith('.tsx'));
  return renderRoutes(files, (file) => require(path.join(APP, file)), location, services);
}

/** Renders one screen or part, with the app's providers, toasts and dialogs around it. */
export function renderPart(element, services = {}) {
  const Route = () => (
    <>
      {element}
      <Overlays />
    </>
  );
  return renderRoutes(['index.tsx'], () => ({ default: Route }), '/', services);
}
