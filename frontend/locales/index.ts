import { firstLocale } from '@mynah/core/locales';
import { getLocales } from 'expo-localization';
import { createInstance, type PostProcessorModule } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';
import { en } from './en';
import { loadPack } from './packs';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Bengali and Tamil join a case ending to a foreign word with a hyphen. A word joiner keeps the two on one line. */
const keepEndings: PostProcessorModule = {
  type: 'postProcessor',
  name: 'keepEndings',
  process: (text) => text.replace(/[^\s\u0980-\u0bff]-(?=[\u0980-\u0bff])/g, '$&\u2060'),
};

export const i18n = createInstance().use(initReactI18next).use(keepEndings);
void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  interpolation: { escapeValue: false },
  postProcess: keepEndings.name,
});

/** Every language writes 0 to 9, as the clocks and number pads do. Bengali would otherwise mix in digits of its own. */
const DIGITS = { numberingSystem: 'latn' };

/** The app's language, with the device's regional habits where it has some for that language. */
const regionalTag = () =>
  getLocales().find(({ languageCode }) => languageCode === i18n.language)?.languageTag ?? i18n.language;

export const numberFormat = (options?: Intl.NumberFormatOptions) =>
  new Intl.NumberFormat(regionalTag(), { ...options, ...DIGITS });

export const dateFormat = (options: Intl.DateTimeFormatOptions) =>
  new Intl.DateTimeFormat(regionalTag(), { ...options, ...DIGITS });

i18n.services.formatter?.addCached('number', (_language, options: Intl.NumberFormatOptions) => {
  const numbers = numberFormat(options);
  return (value: number) => numbers.format(value);
});

/** The chosen language or, given none, the first of the device's languages that the app speaks. */
export const languageFor = (chosen: string | null) =>
  firstLocale(chosen, ...getLocales().map(({ languageCode }) => languageCode));

export async function loadLanguage(chosen: string | null) {
  const language = languageFor(chosen);
  if (language !== 'en') i18n.addResourceBundle(language, 'translation', await loadPack(language));
  await i18n.changeLanguage(language);
  if (Platform.OS === 'web') document.documentElement.lang = language;
}
