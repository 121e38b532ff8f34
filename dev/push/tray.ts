import type { Routes } from '@mynah/backend/http/app';
import type { PushMessage, PushSender } from '@mynah/backend/integrations/push/sender';

/** Stands in for APNs and FCM: holds what the server sends until the app's stand-in Push collects it. */
export function createPushTray() {
  const waiting = new Map<string, PushMessage[]>();

  const send: PushSender = async (token, message) => {
    waiting.set(token, [...(waiting.get(token) ?? []), message]);
    return { outcome: 'sent' };
  };

  const routes: Routes = (app) => {
    app.get<{ Params: { token: string } }>(
      '/dev/pushes/:token',
      { config: { auth: 'public' }, schema: { hide: true } },
      ({ params: { token } }) => waiting.get(token)?.splice(0) ?? [],
    );
  };

  return { senders: { ios: send, android: send }, routes };
}
