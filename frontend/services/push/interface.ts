import type { PushPlatform } from '@mynah/core/api/devices';

/** Once it is `denied`, only the phone's own settings can change it. */
export type Permission = 'granted' | 'askable' | 'denied';

export interface Push {
  /** Null where no notification can arrive. */
  platform: PushPlatform | null;
  getPermission: () => Promise<Permission>;
  requestPermission: () => Promise<Permission>;
  openSettings: () => Promise<void>;
  getToken: () => Promise<string | null>;
  /** Reports each tap on a notification, also the one that started the app, until what it returns is called. */
  onOpen: (handler: (episodeId: string) => void) => () => void;
}
