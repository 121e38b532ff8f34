import { MUSIC_CUTS } from '@mynah/core/library/vocabulary';
import { perObject } from '@mynah/core/memo';
import type { Clip } from './clips';

export const SHELVES = ['music', 'effects', 'ambience', 'mine'] as const;
export type Shelf = (typeof SHELVES)[number];

/** One row of the picker: a piece with its cuts, or a single clip. */
export interface Entry {
  key: string;
  shelf: Shelf;
  /** The clip that speaks for all: a piece's bed. */
  main: Clip;
  clips: Clip[];
}

export function shelfOf({ kind, loop }: Pick<Clip, 'kind' | 'loop'>): Shelf {
  if (kind === 'music') return 'music';
  return loop ? 'ambience' : 'effects';
}

export const entryKeyOf = ({ id, piece, cut }: Clip) => (piece && cut ? `piece:${piece}` : `clip:${id}`);

const cutOrder = ({ cut = 'bed' }: Clip) => MUSIC_CUTS.indexOf(cut);

export const entriesOf = perObject((clips: readonly Clip[]): Entry[] => {
  const groups = new Map<string, Clip[]>();
  for (const clip of clips) groups.set(entryKeyOf(clip), [...(groups.get(entryKeyOf(clip)) ?? []), clip]);
  return [...groups].map(([key, cuts]) => {
    const main = cuts.sort((a, b) => cutOrder(a) - cutOrder(b))[0]!;
    return { key, shelf: shelfOf(main), main, clips: cuts };
  });
});

export const ownEntriesOf = (clips: readonly Clip[]) =>
  entriesOf(clips).map((entry): Entry => ({ ...entry, shelf: 'mine' }));
