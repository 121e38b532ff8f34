import { readFileSync } from 'node:fs';
import { X509Certificate } from '@peculiar/x509';
import type { Settings } from '../../config/settings';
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
  const { appId, appStoreUrl: url, appStoreSandboxUrl: sandboxUrl } = settings;
  const { appStoreIssuerId: issuerId, appStoreKeyId: keyId, appStoreKeyFile: key, appStoreRootFile: root } = settings;
  if (issuerId && keyId && key && root) {
    return appleStore({ appId, issuerId, keyId, key, root: readRoot(root), url, sandboxUrl });
  }
  if (![issuerId, keyId, key, root].some(Boolean)) return undefined;
  throw new OperatorError(
    'Set all of APP_STORE_ISSUER_ID, APP_STORE_KEY_ID, APP_STORE_KEY_FILE and APP_STORE_ROOT_FILE, or none.',
  );
}

const google = ({ appId, playKeyFile, playNotificationToken, playUrl }: Settings) =>
  playKeyFile && googleStore({ appId, account: playKeyFile, notificationToken: playNotificationToken, url: playUrl });

export const createAppStores = (settings: Settings): AppStores => ({
  apple: apple(settings),
  google: google(settings),
});
