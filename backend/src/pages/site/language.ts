import { firstLocale } from '@mynah/core/locales';
import { bn } from './words/bn';
import { en } from './words/en';
import { hi } from './words/hi';
import { ta } from './words/ta';

/** Digits are 0 to 9 in every language, as on the clocks. */
const DIGITS = { numberingSystem: 'latn' };

const speaking = (language: string, words: typeof en) => ({
  ...words,
  language,
  days: new Intl.DateTimeFormat(language, { ...DIGITS, dateStyle: 'medium', timeZone: 'UTC' }),
  numbers: new Intl.NumberFormat(language, DIGITS),
  languages: new Intl.DisplayNames(language, { type: 'language' }),
});

/** A page's own words and formats, as opposed to the creator's. */
export type Words = ReturnType<typeof speaking>;

const WORDS = { en: speaking('en', en), hi: speaking('hi', hi), ta: speaking('ta', ta), bn: speaking('bn', bn) };

/** In the first of these languages that Mynah speaks, or else English. */
export const wordsFor = (...languages: string[]): Words => WORDS[firstLocale(...languages)];
