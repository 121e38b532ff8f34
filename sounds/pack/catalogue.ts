import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { AMBIENCE_FAMILIES, EFFECT_FAMILIES, GENRES } from '@mynah/core/library/vocabulary';
import type { Work } from '../render/work';

export const SOUNDS_DIR = path.dirname(import.meta.dirname);

const SHELVES = { music: GENRES, effects: EFFECT_FAMILIES, ambience: AMBIENCE_FAMILIES };
type Shelf = keyof typeof SHELVES;

/** One source file: `<shelf>/<category>/<id>.ts`. */
export interface Entry {
  id: string;
  shelf: Shelf;
  category: string;
  file: string;
}

function entriesOn(shelf: Shelf): Entry[] {
  const categories: readonly string[] = SHELVES[shelf];
  const names = readdirSync(path.join(SOUNDS_DIR, shelf), { recursive: true, encoding: 'utf8' });
  return names
    .filter((name) => name.endsWith('.ts'))
    .sort()
    .map((name) => {
      const category = path.dirname(name);
      if (!categories.includes(category))
        throw new Error(`${shelf}/${name} must be in one of ${categories.join(', ')}.`);
      return { id: path.basename(name, '.ts'), shelf, category, file: path.join(SOUNDS_DIR, shelf, name) };
    });
}

/** Every source, in the order that makes a part-built library most useful: one piece of each genre comes first. */
export function catalogue(): Entry[] {
  const music = entriesOn('music');
  const placeInGenre = (entry: Entry) => music.filter(({ category }) => category === entry.category).indexOf(entry);
  const first = music.filter((entry) => placeInGenre(entry) === 0);
  const later = music.filter((entry) => placeInGenre(entry) > 0).sort((a, b) => placeInGenre(a) - placeInGenre(b));
  return [...first, ...entriesOn('effects'), ...entriesOn('ambience'), ...later];
}

/** The sources that match any of these ids, categories or shelves. With none, all of them. */
export function select(filters: readonly string[]): Entry[] {
  const all = catalogue();
  const matches = ({ id, category, shelf }: Entry, filter: string) => [id, category, shelf].includes(filter);
  const unknown = filters.find((filter) => !all.some((entry) => matches(entry, filter)));
  if (unknown) throw new Error(`No sound, category or folder is called "${unknown}".`);
  return all.filter((entry) => filters.length === 0 || filters.some((filter) => matches(entry, filter)));
}

export const openWork = async ({ file }: Entry) =>
  ((await import(pathToFileURL(file).href)) as { default: Work }).default;
