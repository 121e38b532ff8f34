import { firstLocale, type Locale } from '@mynah/core/locales';
import type { Context } from '../context';
import { bn } from './words/bn';
import { en } from './words/en';
import { hi } from './words/hi';
import { ta } from './words/ta';

const WORDS = { en, hi, ta, bn };

export interface Reader {
  to: string;
  locale: Locale;
  words: typeof en;
}

/** Whoever is at an address reads the language that they asked for, or else their account's, or else English. */
export async function readerAt({ db }: Context, to: string, askedFor?: string): Promise<Reader> {
  const account = await db.selectFrom('users').select('locale').where('email', '=', to).executeTakeFirst();
  const locale = firstLocale(askedFor, account?.locale);
  return { to, locale, words: WORDS[locale] };
}
