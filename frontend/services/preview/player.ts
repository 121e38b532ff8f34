import type { Curve } from '@mynah/core/mix/curve';

/** A player is `loading` whenever it could not sound at once: while it opens, seeks or buffers. */
export type PlayerState = 'loading' | 'ready' | 'ended' | 'failed';

/** Plays one source. It opens paused and silent, and takes a seek before it has loaded. */
export interface Player {
  readonly state: PlayerState;
  readonly positionMs: number;
  seek(sourceMs: number): void;
  play(): void;
  pause(): void;
  setRate(rate: number): void;
  /** Called many times a second, with the moment of the curve that is heard now. */
  follow(gain: Curve, episodeMs: number): void;
  release(): void;
}

/** A platform's way of making sound. */
export interface Output {
  /** The highest gain that its players can apply. */
  mostGain: number;
  /** Called within the user's press, which is when a browser allows sound to start. */
  wake(): void;
  open(uri: Promise<string>): Player;
}

/** How many players one preview keeps, unless more than that have to sound at once. */
export const POOL_SIZE = 8;

/** How often the scheduler attends to its players. */
export const TICK_MS = 30;
