import { create } from 'zustand';
import type { Shelf } from '@/services/sounds/entries';
import type { Filters } from '@/services/sounds/filters';

interface SoundView {
  text?: string;
  shelf?: Shelf;
  filters?: Filters;
}

/** Where the user is in each open picker. It outlives the component, which an editor or a change of layout replaces. */
export const useSoundViews = create<Record<string, SoundView | undefined>>(() => ({}));

export const changeSoundView = (key: string, change: SoundView) =>
  useSoundViews.setState((views) => ({ [key]: { ...views[key], ...change } }));

export const forgetSoundView = (key: string) => useSoundViews.setState({ [key]: undefined });
