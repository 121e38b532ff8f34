import type { Collections } from '@/services/sounds/filters';
import { createAccountStore } from './account-store';

const MOST_RECENTS = 30;

export const useSoundChoices = createAccountStore<Collections>(
  { favourites: [], recents: [] },
  { name: 'sounds', version: 1 },
);

const without = (keys: readonly string[], key: string) => keys.filter((other) => other !== key);

export async function toggleFavourite(key: string) {
  await useSoundChoices.loaded();
  useSoundChoices.setState(({ favourites }) => ({
    favourites: favourites.includes(key) ? without(favourites, key) : [key, ...favourites],
  }));
}

export async function noteRecent(key: string) {
  await useSoundChoices.loaded();
  useSoundChoices.setState(({ recents }) => ({ recents: [key, ...without(recents, key)].slice(0, MOST_RECENTS) }));
}
