import type { Person } from '@mynah/core/api/moderation';
import { hasIndianScript } from '@mynah/core/scripts';
import { i18n } from '@/locales';

/** A letter with its marks, and the consonants that a virama joins to it. Hermes has no `Intl.Segmenter`. */
const SYLLABLE = /[\p{L}\p{N}](?:(?:\u094d|\u09cd|\u0a4d|\u0acd|\u0b4d|\u0c4d|\u0ccd|\u0d4d)\u200d?\p{L}|\p{M})*/u;

export const nameOf = ({ displayName }: Pick<Person, 'displayName'>) => displayName || i18n.t('social.unnamed');

/** The first letters of the first and last words. An Indian script gets one syllable, since two read as a word. */
export function initialsOf(name: string) {
  const [first = '', ...others] = name.split(' ').flatMap((word) => SYLLABLE.exec(word) ?? []);
  return hasIndianScript(first) ? first : (first + (others.at(-1) ?? '')).toUpperCase();
}

/** Lets an email address that ends a text wrap, at its @ and the dots before. Cut short, two could look the same. */
export const wrapEmail = (text: string) => text.replace(/\S+@(?=\S+$)/, (name) => name.replace(/[@.]/g, '\u200b$&'));
