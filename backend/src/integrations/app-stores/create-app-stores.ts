import { readFileSync } from 'node:fs';
import { X509Certificate } from '@peculiar/x509';
import { featureSettings, type Settings } from '../../config/settings';
import { OperatorError } from '../../errors';
import type { AppStores } from './app-store';
import { appleStore } from './apple';
import { googleStore } from './google';

function readRoot(file: string) {
  try {
    return new X509Certificate(readFileSync(file));
  } catch (cause) {
    throw new OperatorError('Set APP_STORE_ROOT_FILE to the path of AppleRootCA-G3.cer.', { cause });
  }
}

function apple(settings: Settings) {
  const given = featureSettings(settings, ['appStoreIssuerId', 'appStoreKeyId', 'appStoreKeyFile', 'appStoreRootFile']);
  if (!given) return undefined;
  return appleStore({
    appId: given.appId,
    issuerId: given.appStoreIssuerId,
    keyId: given.appStoreKeyId,
    key: given.appStoreKeyFile,
    root: readRoot(given.appStoreRootFile),
    url: given.appStoreUrl,
    sandboxUrl: given.appStoreSandboxUrl,
  });
}

const google = ({ appId, playKeyFile, playNotificationToken, playUrl }: Settings) =>
  playKeyFile && googleStore({ appId, account: playKeyFile, notificationToken: playNotificationToken, url: playUrl });

export const createAppStores = (settings: Settings): AppStores => ({
  apple: apple(settings),
  google: google(settings),
});
