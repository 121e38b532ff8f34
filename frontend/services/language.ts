import type { User } from '@mynah/core/api/accounts';
import { languageFor, loadLanguage } from '@/locales';
import { usePreferences } from '@/stores/preferences';
import { toastError } from '@/stores/toast';
import { accountsApi } from './api/accounts';
import { DeviceError } from './device/device-error';

const switchTo = (language: string | null) =>
  loadLanguage(language).catch((cause: unknown) => {
    throw new DeviceError('unreachable', cause);
  });

/** Speaks the language that was chosen on this device, and whichever another browser tab chooses later. */
export function followChosenLanguage() {
  usePreferences.persist.onFinishHydration(({ language }) => void switchTo(language).catch(toastError));
  return switchTo(usePreferences.getState().language);
}

/** Switches the app's language and keeps the choice on the device. Null follows the device's own language. */
export async function chooseLanguage(language: string | null) {
  await switchTo(language);
  usePreferences.setState({ language });
}

/**
 * At sign-in, a device that is in English only for want of a choice takes the account's language. Any other gives the
 * account its own, which the server writes mails in.
 */
export async function agreeOnLanguage({ locale }: User) {
  const chosen = usePreferences.getState().language;
  const language = languageFor(chosen);
  if (language === locale) return;
  if (!chosen && language === 'en') await chooseLanguage(languageFor(locale));
  else await accountsApi.change({ locale: language });
}
