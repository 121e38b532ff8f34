import type { PlayableEpisode } from '@mynah/core/api/catalog';
import { create } from 'zustand';
import { withAccount } from '@/services/sign-in';
import { onAccountChange } from './session';

/** The episode that "Add to playlist" is open for. The shell draws the sheet, since signing in redraws every row. */
export const usePlaylistChoice = create<{ episodeId?: string }>(() => ({}));

export const choosePlaylistFor = ({ id }: PlayableEpisode) =>
  withAccount(() => usePlaylistChoice.setState({ episodeId: id }));

export const closePlaylistChoice = () => usePlaylistChoice.setState({ episodeId: undefined });

onAccountChange(closePlaylistChoice);
