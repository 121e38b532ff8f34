import type { PlayableEpisode } from '@mynah/core/api/catalog';
import type { Playlist } from '@mynah/core/api/playlists';
import { clamp } from '@mynah/core/numbers';
import { changeListening, forgetUnfinished, resumeMsOf, savePosition, useListening } from '@/stores/listening';
import { usePlayer, type PlayerState } from '@/stores/player';
import { takeAudioFocus } from '../audio-focus';
import type { Report } from './deck-types';
import { countDown, hasRunOut, sleepFor, volumeBefore, type SleepSetting } from './sleep';
import { Source } from './source';
import { addToTally, endTally, sendTally } from './tally';
import { enterPlaylist, takeNext } from './up-next';

const SAVE_EVERY_MS = 5000;
/** Reports can arrive in a bunch. A step this much longer than the time it took is a jump, which was not heard. */
const JUMP_MS = 2000;

const source = new Source({ onReport: follow, onFault: giveUp });
let reportedAt = 0;
let savedMs = 0;

function save(episode: PlayableEpisode, positionMs: number) {
  savedMs = positionMs;
  savePosition(episode, positionMs);
}

export function saveProgress() {
  const { episode, positionMs } = usePlayer.getState();
  if (episode && positionMs !== savedMs) save(episode, positionMs);
  sendTally();
}

/** Puts an episode in the player, paused. */
export function cue(episode: PlayableEpisode, positionMs = resumeMsOf(useListening.getState(), episode.id)) {
  saveProgress();
  endTally();
  source.eject();
  savedMs = positionMs;
  usePlayer.setState({ episode, positionMs, status: 'paused', fault: undefined });
}

export function pause() {
  usePlayer.setState({ status: 'paused' });
  source.deck?.pause();
  saveProgress();
}

/** Also leaves the lock screen, whose Play button must not sound during a recording. */
function rest() {
  pause();
  source.close();
}

export function resume() {
  const { episode, status } = usePlayer.getState();
  if (!episode || status !== 'paused' || !takeAudioFocus(rest)) return;
  reportedAt = Date.now();
  usePlayer.setState({ status: 'buffering', fault: undefined });
  source.play(episode);
}

function seekTo(toMs: number) {
  const { episode } = usePlayer.getState();
  if (!episode) return;
  const positionMs = clamp(toMs, 0, episode.durationSec * 1000);
  usePlayer.setState({ positionMs });
  source.deck?.seek(positionMs);
  save(episode, positionMs);
}

/** Plays from `atMs`, or from where the episode was left. In a playlist, the episodes after it follow. */
export function playEpisode(episode: PlayableEpisode, { atMs, playlist }: { atMs?: number; playlist?: Playlist } = {}) {
  const isNew = usePlayer.getState().episode?.id !== episode.id;
  if (isNew) cue(episode);
  if (isNew || playlist) enterPlaylist(playlist);
  if (atMs !== undefined) seekTo(atMs);
  resume();
}

/** Moves within the player's episode, paused or not. Any other episode starts there. */
export function seekIn(episode: PlayableEpisode, atMs: number) {
  if (usePlayer.getState().episode?.id === episode.id) seekTo(atMs);
  else playEpisode(episode, { atMs });
}

export function skipIn(episode: PlayableEpisode, byMs: number) {
  const player = usePlayer.getState();
  const fromMs =
    player.episode?.id === episode.id ? player.positionMs : resumeMsOf(useListening.getState(), episode.id);
  seekIn(episode, fromMs + byMs);
}

export function playNext() {
  const next = takeNext();
  if (!next) return;
  cue(next);
  resume();
}

export const setSpeed = (speed: number) => void changeListening(() => ({ speed }));

export const applySpeed = (speed: number) => source.deck?.setSpeed(speed);

export function setSleep(setting: SleepSetting) {
  reportedAt = Date.now();
  usePlayer.setState({ sleep: sleepFor(setting) });
}

/** Empties the player and saves nothing, as when the stores have passed to another account. */
export function resetPlayer() {
  endTally();
  source.close();
  usePlayer.setState(usePlayer.getInitialState(), true);
}

export function closePlayer() {
  saveProgress();
  resetPlayer();
  void changeListening(() => ({ currentId: undefined }));
}

/** The advice to connect is outdated once there is a connection. */
export function followConnection(online: boolean) {
  if (online && usePlayer.getState().fault === 'offline') usePlayer.setState({ fault: undefined });
}

function finish(episode: PlayableEpisode) {
  const isBedtime = usePlayer.getState().sleep?.setting === 'episode';
  usePlayer.setState({ positionMs: episode.durationSec * 1000 });
  const next = takeNext();
  if (next) cue(next);
  else cue(episode, 0);
  if (next && !isBedtime) return resume();
  // What is left of tonight's timer must not stop tomorrow's episode.
  setSleep('off');
  source.close();
}

function giveUp(fault: PlayerState['fault']) {
  const { episode } = usePlayer.getState();
  pause();
  source.eject();
  usePlayer.setState({ fault });
  if (fault === 'gone' && episode) {
    forgetUnfinished(episode.id);
    playNext();
  }
  if (usePlayer.getState().fault) source.close();
}

function follow({ state, positionMs }: Report) {
  const { episode, ...before } = usePlayer.getState();
  if (!episode) return;
  const { speed } = useListening.getState();
  const elapsedMs = before.status === 'paused' ? 0 : Math.max(Date.now() - reportedAt, 0);
  reportedAt = Date.now();

  const stepMs = positionMs - before.positionMs;
  const wasSounding = before.status === 'playing' || state === 'playing';
  if (wasSounding && stepMs > 0 && stepMs < elapsedMs * speed + JUMP_MS) addToTally(episode.id, stepMs);
  if (state === 'ended') return finish(episode);

  const sleep = countDown(before.sleep, elapsedMs);
  usePlayer.setState({ status: state, positionMs, sleep: hasRunOut(sleep) ? undefined : sleep });
  source.deck?.setVolume(volumeBefore(sleep, (episode.durationSec * 1000 - positionMs) / speed));
  if (hasRunOut(sleep)) pause();
  else if (state === 'paused') saveProgress();
  else if (Math.abs(positionMs - savedMs) >= SAVE_EVERY_MS) save(episode, positionMs);
}
