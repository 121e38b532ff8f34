// Hermes has no Intl.PluralRules, by which i18next chooses a plural form.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/hi.js';
import '@formatjs/intl-pluralrules/locale-data/ta.js';
import '@formatjs/intl-pluralrules/locale-data/bn.js';
import type { Locale } from '@mynah/core/locales';
import { bn } from './bn';
import { hi } from './hi';
import { ta } from './ta';

const PACKS = { hi, ta, bn };

export const loadPack = async (language: Exclude<Locale, 'en'>): Promise<object> => PACKS[language];
