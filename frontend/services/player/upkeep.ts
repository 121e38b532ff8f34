import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { useListening } from '@/stores/listening';
import { usePlayer } from '@/stores/player';
import { useSession } from '@/stores/session';
import { applySpeed, cue, followConnection, resetPlayer, saveProgress } from './controls';

async function cueLastEpisode() {
  await useListening.loaded();
  const { currentId, unfinished } = useListening.getState();
  const last = unfinished.find(({ id }) => id === currentId);
  if (last && !usePlayer.getState().episode) cue(last);
}

/** Ties the player to the account and to the app's comings and goings, until the returned function is called. */
export function lookAfterPlayer() {
  const leaving = AppState.addEventListener('change', saveProgress);
  const subscriptions = [
    onlineManager.subscribe(followConnection),
    useListening.subscribe((now, before) => now.speed !== before.speed && applySpeed(now.speed)),
    useSession.subscribe((now, before) => {
      if (now.user?.id === before.user?.id) return;
      // A guest who signs in listens on. What an account was playing may be private.
      if (before.user) resetPlayer();
      if (now.user) void cueLastEpisode();
    }),
  ];
  void cueLastEpisode();

  return () => {
    leaving.remove();
    for (const unsubscribe of subscriptions) unsubscribe();
    resetPlayer();
  };
}
