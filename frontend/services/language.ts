import type { User } from '@mynah/core/api/accounts';
import { languageFor, loadLanguage } from '@/locales';
import { usePreferences } from '@/stores/preferences';
import { accountsApi } from './api/accounts';
import { DeviceError } from './device/device-error';

/** Switches the app's language and keeps the choice on the device. Null follows the device's own language. */
export async function chooseLanguage(language: string | null) {
  await loadLanguage(language).catch((cause: unknown) => {
    throw new DeviceError('unreachable', cause);
  });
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
