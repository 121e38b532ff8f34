import type { PlayableEpisode } from '@mynah/core/api/catalog';
import { useEffect, useState } from 'react';
import { resumeMsOf, useListening } from '@/stores/listening';
import { usePlayer, type PlayerState } from '@/stores/player';

/** A wait shorter than this is not worth showing. */
const NOTICEABLE_MS = 400;

/** Part of the player's state, or undefined while it holds another episode. */
const useIfCurrent = <Value>(episodeId: string, select: (state: PlayerState) => Value) =>
  usePlayer((state) => (state.episode?.id === episodeId ? select(state) : undefined));

/** In milliseconds. It changes several times a second, so use it in small components. */
export const usePosition = (episodeId: string) => useIfCurrent(episodeId, ({ positionMs }) => positionMs);

export const useIsPlaying = (episodeId: string) =>
  useIfCurrent(episodeId, ({ status }) => status !== 'paused') ?? false;

export const useFault = (episodeId: string) => useIfCurrent(episodeId, ({ fault }) => fault);

/** Where the episode is, or was left, in milliseconds that change once a second. */
export function useProgressMs(episodeId: string) {
  const live = useIfCurrent(episodeId, ({ positionMs }) => Math.floor(positionMs / 1000) * 1000);
  const saved = useListening((listening) => resumeMsOf(listening, episodeId));
  return live ?? saved;
}

export const useChapter = ({ id, chapters }: PlayableEpisode) =>
  useIfCurrent(id, ({ positionMs }) => {
    // A player lands a hair before the place that it was sent to.
    const atMs = positionMs + 50;
    return chapters.find(({ startMs, endMs }) => startMs <= atMs && atMs < endMs);
  });

export function useIsBuffering(episodeId: string) {
  const isWaiting = useIfCurrent(episodeId, ({ status }) => status === 'buffering');
  const [isNoticeable, setNoticeable] = useState(false);
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => setNoticeable(true), NOTICEABLE_MS);
    return () => {
      clearTimeout(timer);
      setNoticeable(false);
    };
  }, [isWaiting]);
  return isNoticeable;
}
