import { playableEpisodeSchema, type PlayableEpisode } from '@mynah/core/api/catalog';
import { createAccountStore } from './account-store';

export const SPEEDS = [0.5, 0.75, 1, 1.25, 1.5, 1.75, 2];

const MOST_POSITIONS = 1000;
const MOST_UNFINISHED = 12;
/** Someone who stops during the closing words has heard the episode. */
const CLOSING = { share: 0.03, mostMs: 20_000 };

interface Listening {
  speed: number;
  /** Where each episode was left, in milliseconds, the latest last. */
  positions: Record<string, number | 'finished' | undefined>;
  /** The latest first. */
  unfinished: PlayableEpisode[];
  /** The episode that the player holds again when the app next opens. */
  currentId?: string;
}

export const useListening = createAccountStore<Listening>(
  { speed: 1, positions: {}, unfinished: [] },
  { name: 'listening', version: 1 },
);

export async function changeListening(change: (now: Listening) => Partial<Listening>) {
  await useListening.loaded();
  useListening.setState(change);
}

export function resumeMsOf({ positions }: Listening, episodeId: string) {
  const position = positions[episodeId];
  return typeof position === 'number' ? position : 0;
}

const without = (episodes: PlayableEpisode[], episodeId: string) => episodes.filter(({ id }) => id !== episodeId);

export function savePosition(episode: PlayableEpisode, positionMs: number) {
  const durationMs = episode.durationSec * 1000;
  const isFinished = positionMs >= durationMs - Math.min(durationMs * CLOSING.share, CLOSING.mostMs);
  // Parsing leaves out the long texts that the Episode screen's copy has.
  const begun = isFinished || positionMs === 0 ? [] : [playableEpisodeSchema.parse(episode)];
  void changeListening(({ positions, unfinished }) => {
    const others = Object.entries(positions).filter(([id]) => id !== episode.id);
    return {
      positions: {
        ...Object.fromEntries(others.slice(1 - MOST_POSITIONS)),
        [episode.id]: isFinished ? 'finished' : Math.round(positionMs),
      },
      unfinished: [...begun, ...without(unfinished, episode.id)].slice(0, MOST_UNFINISHED),
      currentId: episode.id,
    };
  });
}

export const forgetUnfinished = (episodeId: string) =>
  void changeListening(({ unfinished }) => ({ unfinished: without(unfinished, episodeId) }));
