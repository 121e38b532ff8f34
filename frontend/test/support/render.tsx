import { renderAsync } from '@testing-library/react-native';
import { ExpoRoot, Stack } from 'expo-router';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { Providers } from '@/components/shell/Providers';
import { Overlays } from '@/components/ui/Overlays';
import { queryClient } from '@/services/query-client';
import { recorder } from '@/services/recorder/recorder';

export { setOnline, signIn } from './session';

const APP = path.join(__dirname, '../../app');

const quietPush = { platform: process.env.EXPO_OS, getPermission: async () => 'askable', onOpen: () => () => {} };

const standIns = () => ({
  push: quietPush,
  recorder,
  sharing: { canShareLinks: true, shareLink: jest.fn(async () => {}) },
});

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

/** Opens a stack of the given screens, by their routes, at `index`. */
export function renderStack(screens) {
  const Layout = () => (
    <>
      <Stack />
      <Overlays />
    </>
  );
  const routes = { ...screens, _layout: Layout };
  const files = Object.keys(routes).map((name) => `${name}.tsx`);
  return renderRoutes(files, (file) => ({ default: routes[path.basename(file, '.tsx')] }), '/');
}

/** Makes every reply old, as the passing of time would. */
export const outdateReplies = () => queryClient.invalidateQueries({ refetchType: 'none' });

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
