import { featureSettings, type Settings } from '../../config/settings';
import { apnsSender } from './apns';
import { fcmSender } from './fcm';
import type { PushSenders } from './sender';

export function createPushSenders(settings: Settings): PushSenders {
  const apns = featureSettings(settings, ['apnsKeyFile', 'apnsKeyId'], ['appleTeamId']);
  return {
    ios: apns && apnsSender(apns),
    android: settings.fcmKeyFile && fcmSender(settings.fcmKeyFile, settings.fcmUrl),
  };
}
