import type { Category } from '@mynah/core/categories';
import type { TFunction } from 'i18next';
import { isBundled } from './clips';
import type { Entry } from './entries';
import { varied, type Filters } from './filters';
import { suggestionsFor } from './suggestions';
import { categoryName, moodName } from './words';

/** Worded as it is drawn, since the lines outlast a change of language. */
type Heading = (t: TFunction) => string;

/** A line of the picker's list: an entry, or the heading of those below it. */
export type Line = Entry | { key: string; heading: Heading };

const section = (heading: Heading, entries: readonly Entry[]): Line[] =>
  entries[0] ? [{ key: `above ${entries[0].key}`, heading }, ...entries] : [];

/** Search results, with the shelf of the best one first. */
export const byShelf = (found: readonly Entry[]) =>
  [...new Set(found.map(({ shelf }) => shelf))].flatMap((shelf) =>
    section(
      (t) => t(`sounds.shelves.${shelf}`),
      found.filter((entry) => entry.shelf === shelf),
    ),
  );

/** The heading names the filters, since a chosen tile or chip can be scrolled out of view. */
export function underFilters(entries: readonly Entry[], { collection, category, mood, length }: Filters) {
  const names = (t: TFunction) => [
    collection && t(`sounds.collections.${collection}`),
    category && categoryName(category),
    mood && moodName(mood),
    length && t(`sounds.lengths.${length}`),
  ];
  return section((t) => names(t).filter(Boolean).join('\u00a0· '), entries);
}

export function bundledFirst(entries: readonly Entry[]): Line[] {
  const bundled = entries.filter(({ main }) => isBundled(main));
  const others = entries.filter((entry) => !bundled.includes(entry));
  return [
    ...section((t) => t('sounds.sections.onDevice'), bundled),
    ...section((t) => t('sounds.sections.onServer'), others),
  ];
}

export function suggestedFirst(entries: readonly Entry[], category: Category | undefined): Line[] {
  const suggested = category ? suggestionsFor(category, entries) : [];
  const others = varied(entries).filter((entry) => !suggested.includes(entry));
  if (!category || suggested.length === 0) return others;
  return [
    ...section((t) => t('sounds.sections.suggested', { category: t(`categories.${category}`) }), suggested),
    ...section((t) => t('sounds.sections.rest'), others),
  ];
}
