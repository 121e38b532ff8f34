import type { PlayableEpisode } from '@mynah/core/api/catalog';
import { create } from 'zustand';
import type { Sleep } from '@/services/player/sleep';

export interface PlayerState {
  episode?: PlayableEpisode;
  status: 'playing' | 'buffering' | 'paused';
  /** Why it stopped, when the listener did not ask it to. */
  fault?: 'offline' | 'gone' | 'failed';
  positionMs: number;
  /** The playlist that is being played, and what is left of it. */
  playlistId?: string;
  upNext: PlayableEpisode[];
  sleep?: Sleep;
}

/** What the player is doing. Only `services/player` changes it. */
export const usePlayer = create<PlayerState>(() => ({ status: 'paused', positionMs: 0, upNext: [] }));
