import { focusManager, onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { i18n } from '@/locales';
import { usePreferences } from '@/stores/preferences';
import { useSession } from '@/stores/session';
import { toast } from '@/stores/toast';
import { devicesApi } from '../api/devices';
import type { Permission, Push } from './interface';

/** `failed` means that the server may not know what this device wants. */
export const useRegistration = create<{ permission?: Permission; failed: boolean }>(() => ({ failed: false }));

async function tellServer(push: Push) {
  const { platform } = push;
  if (!platform) return;
  const permission = await push.getPermission();
  useRegistration.setState({ permission });

  const { notify, pushToken } = usePreferences.getState();
  const isWanted = notify && permission === 'granted' && useSession.getState().token !== null;
  const token = isWanted ? await push.getToken() : null;
  if (token) {
    // Noted first, since the call may arrive though its reply is lost.
    usePreferences.setState({ pushToken: token });
    await devicesApi.register({ token, platform });
  } else if (pushToken) {
    await devicesApi.forget(pushToken);
    usePreferences.setState({ pushToken: undefined });
  }
}

let lastTurn = Promise.resolve();

/** Calls take turns, so that the server ends with the latest wish. */
export function refreshRegistration(push: Push) {
  const report = (failed: boolean) => () => useRegistration.setState({ failed });
  lastTurn = lastTurn.then(() => tellServer(push)).then(report(false), report(true));
}

/** The token and the permission can both change while the app is away, so it looks again on every return. */
export function keepRegistered(push: Push) {
  const refreshIf = (condition: boolean) => condition && refreshRegistration(push);
  const watchers = [
    useSession.subscribe((now, before) => refreshIf(now.token !== before.token)),
    focusManager.subscribe(refreshIf),
    onlineManager.subscribe(refreshIf),
  ];
  refreshRegistration(push);
  return () => watchers.forEach((stop) => stop());
}

export async function switchNotifications(push: Push, notify: boolean) {
  usePreferences.setState({ notify, notifyOffered: true });
  if (notify) useRegistration.setState({ permission: await push.requestPermission() });
  refreshRegistration(push);
}

/** For the first subscription on a device: a phone asks for permission, and a browser says where notifications go. */
export async function offerNotifications(push: Push) {
  if (usePreferences.getState().notifyOffered) return;
  if (!push.platform) {
    usePreferences.setState({ notifyOffered: true });
    return toast(i18n.t('notifications.onPhones'));
  }
  // A phone lets the question be asked about once, so it is kept until something can come of it.
  const platforms = await devicesApi.platforms().catch(() => undefined);
  if (platforms?.includes(push.platform)) await switchNotifications(push, true);
}
