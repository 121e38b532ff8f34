import { idSchema } from '@mynah/core/api/common';
import { NEW_EPISODES_CHANNEL } from '@mynah/core/api/devices';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '@/locales';
import type { Permission, Push } from './interface';

/** While the app is open a notification is silent: it may be recording or playing. */
const WHILE_OPEN = { shouldShowBanner: true, shouldShowList: true, shouldPlaySound: false, shouldSetBadge: false };

function permissionOf({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): Permission {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'denied';
}

/** Android asks for permission only once a channel exists. */
async function ensureChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(NEW_EPISODES_CHANNEL, {
    name: i18n.t('notifications.newEpisodes'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export const push: Push = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  openSettings,
  getPermission: async () => permissionOf(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await ensureChannel();
    return permissionOf(await Notifications.requestPermissionsAsync());
  },

  async getToken() {
    await ensureChannel();
    return String((await Notifications.getDevicePushTokenAsync()).data);
  },

  onOpen(handler) {
    function open(tap: Notifications.NotificationResponse | null) {
      const episodeId = idSchema.safeParse(tap?.notification.request.content.data?.episodeId).data;
      if (!episodeId) return;
      Notifications.clearLastNotificationResponse();
      handler(episodeId);
    }

    Notifications.setNotificationHandler({ handleNotification: async () => WHILE_OPEN });
    const taps = Notifications.addNotificationResponseReceivedListener(open);
    open(Notifications.getLastNotificationResponse());
    return () => taps.remove();
  },
};
