import type { PlayableEpisode } from '@mynah/core/api/catalog';
import type { TranscriptLine } from '@mynah/core/api/transcripts';
import { firstPassing } from '@mynah/core/numbers';
import { useEffect, useState } from 'react';
import { resumeMsOf, useListening } from '@/stores/listening';
import { usePlayer, type PlayerState } from '@/stores/player';

/** A wait shorter than this is not worth showing. */
const NOTICEABLE_MS = 400;
/** A player lands a hair before the place that it was sent to. */
const LANDING_MS = 50;

/** Part of the player's state, or undefined while it holds another episode. */
const useIfCurrent = <Value>(episodeId: string, select: (state: PlayerState) => Value) =>
  usePlayer((state) => (state.episode?.id === episodeId ? select(state) : undefined));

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
    const atMs = positionMs + LANDING_MS;
    return chapters.find(({ startMs, endMs }) => startMs <= atMs && atMs < endMs);
  });

/** Which of a transcript's lines has begun last, or -1. */
export const useLineIndex = (episodeId: string, lines: readonly TranscriptLine[]) =>
  useIfCurrent(
    episodeId,
    ({ positionMs }) => firstPassing(lines, ({ startMs }) => startMs > positionMs + LANDING_MS) - 1,
  ) ?? -1;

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
