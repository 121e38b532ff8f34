import { holds, type Stretch } from '@mynah/core/audio/stretch';
import { AMBIENCE_FAMILIES, EFFECT_FAMILIES, GENRES, MOODS, type MusicCut } from '@mynah/core/library/vocabulary';
import { slotOfClip, type Clip } from './clips';
import type { Entry } from './entries';

const LENGTHS = {
  instant: { startMs: 0, endMs: 2000 },
  short: { startMs: 2000, endMs: 8000 },
  medium: { startMs: 8000, endMs: 30_000 },
  long: { startMs: 30_000, endMs: Infinity },
} satisfies Record<string, Stretch>;
export type Length = keyof typeof LENGTHS;

const SEEN_AT_A_GLANCE = 8;

const COLLECTIONS = ['favourites', 'recents'] as const;
export type Collection = (typeof COLLECTIONS)[number];

/** Entry keys, newest first. */
export type Collections = Record<Collection, readonly string[]>;

export interface Filters {
  collection?: Collection;
  category?: string;
  mood?: string;
  length?: Length;
}

const lasts = (length: Length) => (clip: Clip) => holds(LENGTHS[length], slotOfClip(clip).endMs);

const collected = (entries: readonly Entry[], keys: readonly string[]) =>
  keys.flatMap((key) => entries.find((entry) => entry.key === key) ?? []);

export function filtered(entries: readonly Entry[], filters: Filters, collections: Collections): Entry[] {
  const { collection, category, mood, length } = filters;
  return (collection ? collected(entries, collections[collection]) : entries).filter(
    ({ main, clips }) =>
      (!category || main.category === category) &&
      (!mood || main.moods?.includes(mood)) &&
      (!length || clips.some(lasts(length))),
  );
}

/** The cut that a row plays and adds: one of the length asked for, or else of the kind that is searched for or swapped. */
export const offeredClip = ({ clips, main }: Entry, length?: Length, cut?: MusicCut) =>
  clips.find(length ? lasts(length) : (clip) => clip.cut === cut) ?? main;

/** The words in use: those the app knows in its own order, then an operator's. */
const inOrder = (known: readonly string[], used: readonly string[]) => [
  ...new Set([...known.filter((word) => used.includes(word)), ...used]),
];

/** The filters that would find something among these entries. */
export function choicesIn(entries: readonly Entry[], collections: Collections) {
  const categories = entries.flatMap(({ main, shelf }) => (shelf === 'mine' ? [] : main.category));
  const moods = entries.flatMap(({ main }) => main.moods ?? []);
  const clips = entries.flatMap((entry) => entry.clips);
  const lengths = (Object.keys(LENGTHS) as Length[]).filter((length) => clips.some(lasts(length)));
  const needsTiles = categories.length > 0 || entries.length > SEEN_AT_A_GLANCE;
  return {
    collections: COLLECTIONS.filter((name) => needsTiles && collected(entries, collections[name]).length > 0),
    categories: inOrder([...GENRES, ...EFFECT_FAMILIES, ...AMBIENCE_FAMILIES], categories),
    moods: inOrder(MOODS, moods),
    lengths: lengths.length > 1 ? lengths : [],
  };
}

export type Choices = ReturnType<typeof choicesIn>;

/** Takes one from each category in turn, so that the first screenful shows the library's range. */
export function varied(entries: readonly Entry[]): Entry[] {
  const counts = new Map<string, number>();
  const ranked = entries.map((entry) => {
    const turn = counts.get(entry.main.category) ?? 0;
    counts.set(entry.main.category, turn + 1);
    return { entry, turn };
  });
  return ranked.sort((a, b) => a.turn - b.turn).map(({ entry }) => entry);
}
