import { MUSIC_CUTS } from '@mynah/core/library/vocabulary';
import MiniSearch, { type SearchOptions } from 'minisearch';
import { i18n } from '@/locales';
import type { Entry } from './entries';
import { categoryName, moodName } from './words';

const LONGEST_QUERY = 100;
const LONGEST_SHORT_WORD = 6;

const lettersOf = (word: string) => [...word].sort().join('');

/** A short word with a letter changed is mostly another word: whoever types "scream" does not want a stream. */
function couldMean(typed: string, word: string, edits: number) {
  if (word.startsWith(typed) || lettersOf(typed) === lettersOf(word)) return true;
  return typed.length > LONGEST_SHORT_WORD || (edits === 1 && typed[0] === word[0] && typed.length !== word.length);
}

/** Each is tried only if those before it found nothing, so that typos are guessed at last. */
const attemptsFor = (terms: readonly string[]): SearchOptions[] => [
  { combineWith: 'AND' },
  ...[1, 2].map((edits): SearchOptions => ({
    combineWith: 'AND',
    fuzzy: (term) => term.length > edits + 2 && edits,
    boostDocument: (_id, word) => Number(terms.some((typed) => couldMean(typed, word, edits))),
  })),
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
    const query = text.slice(0, LONGEST_QUERY);
    const terms = termsOf(query);
    // "Door bell" is the Doorbell, before any door with a bell in it.
    const asOneWord = terms.length > 1 ? index.search(terms.join(''), { fields: ['name'], prefix: false }) : [];
    for (const attempt of attemptsFor(terms)) {
      const hits = [...asOneWord, ...index.search(query, attempt)];
      if (hits.length > 0) return [...new Set(hits.map(({ id }) => entries[id as number]!))];
    }
    return [];
  };
}
