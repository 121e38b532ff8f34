import { MUSIC_CUTS } from '@mynah/core/library/vocabulary';
import MiniSearch, { type SearchOptions } from 'minisearch';
import { i18n } from '@/locales';
import type { Entry } from './entries';
import { categoryName, moodName } from './words';

const LONGEST_QUERY = 100;

/** Each is tried only if those before it found nothing, so that "rain" does not also bring "train". */
const ATTEMPTS: SearchOptions[] = [
  { combineWith: 'AND' },
  { combineWith: 'AND', fuzzy: (term) => term.length > 3 && 1 },
  { combineWith: 'AND', fuzzy: (term) => term.length > 4 && 2 },
  { combineWith: 'OR', prefix: false },
];

const singular = (word: string) =>
  word.length > 3
    ? word
        .replace(/ies$/, 'y')
        .replace(/(ch|sh|ss|x)es$/, '$1')
        .replace(/([^su])s$/, '$1')
    : word;

const termsOf = (text: string) =>
  (MiniSearch.getDefault('tokenize') as (text: string) => string[])(
    text
      .toLowerCase()
      .normalize('NFD')
      .replace(/[\u0300-\u036f'’]/g, ''),
  )
    .filter(Boolean)
    .map(singular);

/** The tag "lo-fi" is also found as "lofi", and the name "Drum Roll" as "drumroll". "In trouble" is no "intro". */
const withJoined = (phrases: readonly string[], gaps: RegExp) =>
  [...new Set(phrases.flatMap((phrase) => [phrase, phrase.replace(gaps, '')]))].join(' ');

/** The cut that a search such as "calm intro" asks for. */
export function cutNamedIn(text: string) {
  const terms = termsOf(text);
  const isNamed = (name: string) => termsOf(name).every((term) => terms.includes(term));
  return MUSIC_CUTS.find((cut) => isNamed(cut) || isNamed(i18n.t(`sounds.cuts.${cut}`)));
}

function documentOf({ main, shelf, clips }: Entry, id: number, synonyms: readonly string[][]) {
  const { name, tags, category, moods = [], instruments = [] } = main;
  const own = new Set(termsOf([name, category, ...tags, ...moods, ...instruments].join(' ')));
  return {
    id,
    name: withJoined([name], /[\s-]/g),
    words: withJoined(
      [...tags, ...instruments, ...moods, ...moods.map(moodName), category, categoryName(category)],
      /-/g,
    ),
    related: [
      ...synonyms.filter((group) => group.some((term) => own.has(term))).flat(),
      ...clips.flatMap(({ cut }) => (cut ? [cut, i18n.t(`sounds.cuts.${cut}`)] : [])),
      i18n.t(`sounds.search.shelfWords.${shelf}`),
    ].join(' '),
  };
}

function indexOf(entries: readonly Entry[]) {
  const synonyms = i18n.t('sounds.search.synonyms').split(';').map(termsOf);
  const index = new MiniSearch({
    fields: ['name', 'words', 'related'],
    tokenize: termsOf,
    searchOptions: { prefix: true, boost: { name: 6, words: 2, related: 0.5 } },
  });
  index.addAll(entries.map((entry, id) => documentOf(entry, id, synonyms)));
  return index;
}

/** Finds entries as the user types, best first. The index is built by the first search in each language. */
export function searchOver(entries: readonly Entry[]) {
  const indexes: Record<string, MiniSearch> = {};
  return (text: string): Entry[] => {
    const index = (indexes[i18n.language] ??= indexOf(entries));
    for (const attempt of ATTEMPTS) {
      const hits = index.search(text.slice(0, LONGEST_QUERY), attempt);
      if (hits.length > 0) return hits.map(({ id }) => entries[id as number]!);
    }
    return [];
  };
}
