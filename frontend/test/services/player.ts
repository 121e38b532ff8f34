import { onlineManager } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { holdSilence } from '@/services/audio-focus';
import { pause, playEpisode, resume, setSleep, setSpeed, skipIn } from '@/services/player/controls';
import { lookAfterPlayer } from '@/services/player/upkeep';
import { useListening } from '@/stores/listening';
import { useOutbox } from '@/stores/outbox';
import { usePlayer } from '@/stores/player';
import { endSession } from '@/stores/session';
import { answer, refusal } from '../support/api';
import { players, playersOf, soundingPlayers } from '../support/audio-players';
import { phone } from '../support/audio-recorders';
import { addDownload } from '../support/downloads';
import { signIn } from '../support/session';
import { aPlayableEpisode } from '../support/samples';

const [first, second, third] = ['First', 'Second', 'Third'].map((title) =>
  aPlayableEpisode({ title, audioUrl: `https://mynah.test/${title}.mp3` }),
);
const playlist = { id: 'walk', name: 'Walk', episodes: [first, second, third] };

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
const sounding = () => soundingPlayers()[0];
const plays = () => useOutbox.getState().actions.map(({ payload }) => payload);

let user, quit;
beforeEach(async () => {
  jest.useFakeTimers();
  playersOf('*', { durationMs: 600_000 });
  user = signIn();
  quit = lookAfterPlayer();
  await pass(0);
});
afterEach(() => quit());

test('it plays in the background and on the lock screen, whose buttons it follows', async () => {
  playEpisode(first, { atMs: 90_000 });
  expect(usePlayer.getState().status).toBe('buffering');
  await pass(1000);
  const player = sounding();
  expect(player.currentTime).toBeCloseTo(91, 0);
  expect(phone.mode).toMatchObject({ shouldPlayInBackground: true, playsInSilentMode: true });
  expect(player.lockScreen).toMatchObject({ title: 'First', artist: 'Night Tales', showSeekForward: true });

  player.pause();
  player.update();
  expect(usePlayer.getState().status).toBe('paused');
  player.play();
  await pass(500);
  expect(usePlayer.getState().status).toBe('playing');

  pause();
  player.emit({ playing: true });
  expect(usePlayer.getState().status).toBe('paused');
});

test('the sleep timer counts listening time, fades for 10 s and pauses, with no timer of its own', async () => {
  playersOf('*', {});
  playEpisode({ ...first, durationSec: 3600 });
  setSpeed(2);
  await pass(1000);
  const player = sounding();
  setSleep(5);
  expect(jest.getTimerCount()).toBe(1);
  await pass(100_000);
  pause();
  await pass(3_600_000);
  resume();
  await pass(189_000);
  expect(player).toMatchObject({ volume: 1, playbackRate: 2 });
  await pass(6000);
  expect(player.volume).toBeCloseTo(0.5, 1);
  await pass(5500);
  expect(soundingPlayers()).toEqual([]);
  expect(Math.abs(player.currentTime - 602)).toBeLessThan(1.5);

  resume();
  await pass(500);
  expect(sounding().volume).toBe(1);
});

test('a playlist plays on through one player, until the sleep timer ends it with an episode', async () => {
  playEpisode(first, { playlist, atMs: 598_000 });
  await pass(4000);
  expect(sounding()).toMatchObject({ uri: second.audioUrl, lockScreen: { title: 'Second' } });
  expect(players).toHaveLength(1);
  expect(useListening.getState().positions[first.id]).toBe('finished');

  setSleep('episode');
  playEpisode(second, { atMs: 590_000 });
  await pass(5000);
  expect(sounding().volume).toBeCloseTo(0.5, 1);
  await pass(7000);
  expect(soundingPlayers()).toEqual([]);
  expect(usePlayer.getState()).toMatchObject({ episode: third, status: 'paused', sleep: undefined });
});

test('the sleep timer ends with the last episode', async () => {
  playEpisode(first, { atMs: 599_000 });
  setSleep(5);
  await pass(3000);
  expect(usePlayer.getState()).toMatchObject({ status: 'paused', sleep: undefined });
});

test('a download gives way to a new merge of the same size, but not to a new address of its own audio', async () => {
  const uri = await addDownload(first);
  await addDownload(second);
  playEpisode({ ...first, audioUrl: 'https://mynah.test/another-pass/First.mp3' });
  await pass(1000);
  expect(sounding().uri).toBe(uri);
  playEpisode({ ...second, audioUrl: 'https://mynah.test/remixed.mp3' });
  await pass(1000);
  expect(sounding().uri).toContain('remixed');
});

test('it asks for a connection only until there is one', async () => {
  playersOf(first.audioUrl, { fails: true });
  onlineManager.setOnline(false);
  playEpisode(first);
  await pass(1000);
  expect(usePlayer.getState().fault).toBe('offline');
  onlineManager.setOnline(true);
  expect(usePlayer.getState().fault).toBeUndefined();
});

test('with no connection, a playlist goes on to its next download', async () => {
  const uri = await addDownload(third);
  playEpisode(first, { playlist, atMs: 599_000 });
  onlineManager.setOnline(false);
  await pass(3000);
  expect(sounding().uri).toBe(uri);
});

test('a play counts the seconds that were heard, and none that were skipped or paused', async () => {
  playEpisode(first);
  await pass(1000);
  expect(plays()).toMatchObject([{ episodeId: first.id, secondsPlayed: 0, os: Platform.OS }]);
  const [{ id }] = plays();

  await pass(30_000);
  skipIn(first, 15_000);
  await pass(10_000);
  void sounding().seekTo(300);
  await pass(10_000);
  pause();
  await pass(60_000);
  expect(plays()).toMatchObject([{ id, secondsPlayed: expect.closeTo(51, -0.5) }]);

  resume();
  await pass(15_000);
  expect(plays()).toMatchObject([{ id, secondsPlayed: 60 }]);
  playEpisode(second);
  await pass(1000);
  expect(plays()).toMatchObject([{ id, secondsPlayed: expect.closeTo(66, -0.5) }, { episodeId: second.id }]);
});

test('speed and position belong to the account, and signing out leaves nothing of them', async () => {
  setSpeed(1.5);
  playEpisode(first, { atMs: 100_000 });
  await pass(10_000);
  endSession();
  await pass(1000);
  expect(soundingPlayers()).toEqual([]);
  expect(useListening.getState()).toEqual({ speed: 1, positions: {}, unfinished: [] });

  signIn(user);
  await pass(1000);
  expect(usePlayer.getState()).toMatchObject({ episode: { id: first.id }, status: 'paused' });
  resume();
  await pass(1000);
  expect(sounding().playbackRate).toBe(1.5);
  expect(sounding().currentTime).toBeGreaterThan(110);
});

test('an expired address is renewed, a withdrawn episode is passed over, and a lasting failure stops', async () => {
  for (const { audioUrl } of playlist.episodes) playersOf(audioUrl, { fails: true });
  answer(`GET /episodes/${first.id}/published`, { ...first, audioUrl: 'https://mynah.test/renewed.mp3' });
  answer(`GET /episodes/${second.id}/published`, refusal(404, 'not_found'));
  const asked = answer(`GET /episodes/${third.id}/published`, third);

  playEpisode(first, { playlist, atMs: 595_000 });
  await pass(1000);
  expect(sounding().uri).toContain('renewed');
  await pass(6000);
  expect(usePlayer.getState()).toMatchObject({ episode: { title: 'Third' }, status: 'paused', fault: 'failed' });
  expect(asked).toHaveBeenCalledTimes(1);

  playersOf(third.audioUrl, {});
  resume();
  await pass(1000);
  expect(usePlayer.getState()).toMatchObject({ status: 'playing', fault: undefined });
});

test('a recording silences it and takes it off the lock screen', async () => {
  playEpisode(first, { atMs: 50_000 });
  await pass(1000);
  const release = holdSilence();
  resume();
  await pass(1000);
  expect(players).toMatchObject([{ released: true, lockScreen: undefined }]);

  release();
  resume();
  await pass(1000);
  expect(sounding().currentTime).toBeCloseTo(52, 0);
});
