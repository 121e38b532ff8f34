import type { Locale } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export interface LanguagePack {
  strings: typeof en;
  dates: Locale;
}

/** English is the fallback and ships with the app. Any other pack is listed as `() => import(…)`, and loads when chosen. */
const PACKS: Record<string, () => Promise<LanguagePack>> = {
  en: async () => ({ strings: en, dates: enUS }),
};

export const i18n = createInstance();
void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  interpolation: { escapeValue: false },
});

let dates = enUS;
export const dateLocale = () => dates;

/** Switches to a language or, given none, to the first of the device's languages that the app speaks. */
export async function loadLanguage(chosen: string | null) {
  const wanted = [chosen, ...getLocales().map(({ languageCode }) => languageCode)];
  const language = wanted.find((code) => code && code in PACKS) ?? 'en';
  const pack = await PACKS[language]!();
  dates = pack.dates;
  i18n.addResourceBundle(language, 'translation', pack.strings);
  await i18n.changeLanguage(language);
  if (Platform.OS === 'web') document.documentElement.lang = language;
}
