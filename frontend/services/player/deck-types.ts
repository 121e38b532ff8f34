export const SKIP_MS = 15_000;

export interface Track {
  uri: string;
  title: string;
  artist: string;
  artworkUrl: string;
}

export interface Report {
  state: 'playing' | 'buffering' | 'paused' | 'ended';
  positionMs: number;
}

/** What sounds an episode, also in the background, and shows it on the lock screen. */
export interface Deck {
  load: (track: Track, atMs: number) => void;
  play: () => void;
  pause: () => void;
  seek: (toMs: number) => void;
  /** Keeps the pitch. */
  setSpeed: (speed: number) => void;
  setVolume: (volume: number) => void;
  close: () => void;
}

/** A deck reports each change, the lock screen's too, and several times a second while it plays. */
export type OpenDeck = (onReport: (report: Report) => void, onFailure: () => void) => Deck;
