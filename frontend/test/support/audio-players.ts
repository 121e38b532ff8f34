import { useEffect, useReducer, useState } from 'react';

/** expo-audio's players, as its types and native source describe them, running on the test's clock. */
const USUAL = { loadMs: 20, seekMs: 20, startMs: 20, speed: 1, durationMs: Infinity, fails: false };

const habits = new Map();

/** Every player made in this test, released ones too. */
export const players = [];

/** How players of an address behave, or with `'*'` all of them. */
export const playersOf = (uri, changes) => habits.set(uri, changes);

export const soundingPlayers = () => players.filter((player) => player.isSounding);

export function resetPlayers() {
  habits.clear();
  players.length = 0;
}

class AudioPlayer {
  volume = 1;
  playbackRate = 1;
  playing = false;
  isLoaded = false;
  isBuffering = true;
  released = false;
  seeks = [];
  listeners = [];
  atMs = 0;
  movingFrom = Infinity;

  constructor(uri, options) {
    this.options = options;
    this.replace({ uri });
  }

  replace({ uri }) {
    Object.assign(this, { uri, habits: { ...USUAL, ...habits.get('*'), ...habits.get(uri) } });
    Object.assign(this, { isLoaded: false, isBuffering: true, atMs: 0, movingFrom: Infinity });
    setTimeout(() => {
      if (this.habits.fails) return this.emit({ error: 'Source error' });
      Object.assign(this, { isLoaded: true, isBuffering: false });
      this.emit({ isLoaded: true });
    }, this.habits.loadMs);
  }

  get isSounding() {
    return performance.now() >= this.movingFrom && this.currentTime * 1000 < this.habits.durationMs;
  }

  get reachedMs() {
    const { speed, durationMs } = this.habits;
    const movedMs = Math.max(0, performance.now() - this.movingFrom) * this.playbackRate * speed;
    return Math.min(this.atMs + movedMs, durationMs);
  }

  get currentTime() {
    if (this.reachedMs === this.habits.durationMs) this.emit({ didJustFinish: true });
    return this.reachedMs / 1000;
  }

  get currentStatus() {
    return { error: null, playing: this.playing, isBuffering: this.isBuffering, currentTime: this.reachedMs / 1000 };
  }

  change(fields, delayMs = 0) {
    if (this.released) throw new Error('The player was used after its release.');
    this.atMs = this.reachedMs;
    Object.assign(this, fields);
    this.movingFrom = this.playing && !this.isBuffering ? performance.now() + delayMs : Infinity;
    clearInterval(this.updates);
    if (this.playing && this.options?.updateInterval)
      this.updates = setInterval(this.update, this.options.updateInterval);
  }

  play = () => this.change({ playing: true }, this.habits.startMs);
  pause = () => this.change({ playing: false });
  setPlaybackRate = (playbackRate) => this.change({ playbackRate });
  remove = () => {};
  release = () => this.change({ playing: false, released: true });
  emit = (status) => this.listeners.forEach((listener) => listener({ ...this.currentStatus, ...status }));
  update = () => this.emit({ didJustFinish: this.reachedMs === this.habits.durationMs });
  setActiveForLockScreen = (_active, metadata, options) => void (this.lockScreen = { ...metadata, ...options });
  updateLockScreenMetadata = (metadata) => void Object.assign(this.lockScreen, metadata);
  clearLockScreenControls = () => void (this.lockScreen = undefined);

  async seekTo(seconds, ...tolerances) {
    this.seeks.push([seconds, ...tolerances]);
    await new Promise((resolve) => setTimeout(resolve, this.habits.seekMs));
    if (!this.released) this.change({ atMs: seconds * 1000 });
  }

  addListener(_event, listener) {
    this.listeners.push(listener);
    return { remove: () => this.listeners.splice(this.listeners.indexOf(listener), 1) };
  }
}

export function createAudioPlayer({ uri }, options) {
  players.push(new AudioPlayer(uri, options));
  return players.at(-1);
}

export function useAudioPlayer(uri, options) {
  const [player] = useState(() => createAudioPlayer({ uri }, options));
  useEffect(() => player.release, [player]);
  return player;
}

export function useAudioPlayerStatus(player) {
  const [{ error }, hear] = useReducer((_before, status) => status, { error: null });
  useEffect(() => {
    const listening = player.addListener('playbackStatusUpdate', (status) => status.error && hear(status));
    return () => void listening.remove();
  }, [player]);
  return { playing: player.playing, currentTime: player.currentTime, error };
}
