import type { Category } from '@mynah/core/categories';
import { useDeferredValue, useMemo } from 'react';
import type { Entry, Shelf } from '@/services/sounds/entries';
import { choicesIn, filtered, type Filters } from '@/services/sounds/filters';
import { bundledFirst, byShelf, suggestedFirst, underFilters, type Line } from '@/services/sounds/listing';
import { searchOver } from '@/services/sounds/search';
import { useSoundChoices } from '@/stores/sound-choices';
import { changeSoundView, useSoundViews } from '@/stores/sound-views';

const NO_FILTERS: Filters = {};

interface Options {
  /** What the view is remembered by. */
  viewKey: string;
  firstShelf: Shelf;
  /** The podcast's, for suggestions. */
  category?: Category;
  isOutOfReach: boolean;
}

/** The search text, shelf and filters that the user has chosen, and the lines that they leave. */
export function useBrowsing(entries: readonly Entry[], { viewKey, firstShelf, category, isOutOfReach }: Options) {
  const { text = '', shelf = firstShelf, filters = NO_FILTERS } = useSoundViews((views) => views[viewKey]) ?? {};
  const collections = useSoundChoices();
  const query = useDeferredValue(text.trim());
  const search = useMemo(() => searchOver(entries), [entries]);
  const shelved = useMemo(() => entries.filter((entry) => entry.shelf === shelf), [entries, shelf]);
  const choices = useMemo(() => choicesIn(shelved, collections), [shelved, collections]);
  const isFiltered = Object.values(filters).some(Boolean);

  const lines = useMemo((): Line[] => {
    if (query) return byShelf(search(query));
    const left = filtered(shelved, filters, collections);
    if (isOutOfReach && shelf !== 'mine') return bundledFirst(left);
    return isFiltered ? underFilters(left, filters) : suggestedFirst(left, category);
  }, [query, search, shelved, filters, collections, isOutOfReach, shelf, isFiltered, category]);

  return {
    text,
    setText: (typed: string) => changeSoundView(viewKey, { text: typed }),
    query,
    /** Builds the index ahead of the first letter. */
    prepareSearch: () => void search(''),
    shelf,
    setShelf: (chosen: Shelf) => changeSoundView(viewKey, { shelf: chosen, filters: NO_FILTERS }),
    filters,
    setFilters: (chosen: Filters) => changeSoundView(viewKey, { filters: chosen }),
    isFiltered,
    choices,
    lines,
  };
}

export type Browsing = ReturnType<typeof useBrowsing>;
