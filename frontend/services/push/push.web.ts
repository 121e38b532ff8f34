import type { Push } from './interface';

/** APNs and FCM deliver to the phone apps. A browser gets no notifications, and the app says so. */
export const push: Push = {
  platform: null,
  getPermission: async () => 'denied',
  requestPermission: async () => 'denied',
  openSettings: async () => {},
  getToken: async () => null,
  onOpen: () => () => {},
};
