/** The languages that the app and its mails are written in. */
export const LOCALES = ['en', 'hi', 'ta', 'bn'] as const;
export type Locale = (typeof LOCALES)[number];

/** The first of some language tags that Mynah speaks, or else English. "ta-IN" counts as Tamil. */
export const firstLocale = (...tags: (string | null | undefined)[]): Locale =>
  tags.flatMap((tag) => LOCALES.filter((locale) => locale === tag?.toLowerCase().split(/[-_]/)[0]))[0] ?? 'en';
