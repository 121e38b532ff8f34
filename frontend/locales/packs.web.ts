import type { Locale } from '@mynah/core/locales';

const PACKS = {
  hi: async () => (await import('./hi')).hi,
  ta: async () => (await import('./ta')).ta,
  bn: async () => (await import('./bn')).bn,
};

/** Each language is a bundle of its own, so the first load carries only English. */
export const loadPack = (language: Exclude<Locale, 'en'>): Promise<object> => PACKS[language]();
