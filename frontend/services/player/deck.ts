import { createAudioPlayer, setAudioModeAsync, type AudioPlayer, type AudioStatus } from 'expo-audio';
import type { Deck, OpenDeck, Report, Track } from './deck-types';

const MODE = { playsInSilentMode: true, interruptionMode: 'doNotMix', shouldPlayInBackground: true } as const;

// A locked iPhone would not give the audio session back for the next episode.
const OPTIONS = { updateInterval: 250, keepAudioSessionActive: true };

class NativeDeck implements Deck {
  private player?: AudioPlayer;
  private hasLoaded = false;
  private isWanted = false;
  private speed = 1;
  /** Where it is on its way to. Until it arrives, its events tell of the old place or the old episode. */
  private target?: { ms: number };

  constructor(
    private readonly onReport: (report: Report) => void,
    private readonly onFailure: () => void,
  ) {}

  load({ uri, ...metadata }: Track, atMs: number) {
    this.hasLoaded = false;
    this.target = { ms: atMs };
    this.pause();
    if (this.player) {
      this.player.replace({ uri });
      this.player.updateLockScreenMetadata(metadata);
    } else {
      // The Studio and the recorder set modes of their own, and the deck is closed while they have the sound.
      setAudioModeAsync(MODE).catch(this.fail);
      this.player = createAudioPlayer({ uri }, OPTIONS);
      this.player.addListener('playbackStatusUpdate', this.hear);
      this.player.setActiveForLockScreen(true, metadata, { showSeekBackward: true, showSeekForward: true });
    }
    this.startOnceLoaded();
  }

  play() {
    this.isWanted = true;
    if (!this.target) this.sound();
  }

  pause() {
    this.isWanted = false;
    this.player?.pause();
  }

  seek(ms: number) {
    const target = (this.target = { ms });
    if (!this.hasLoaded) return;
    // Without tolerances of zero, iOS lands wherever is quickest.
    this.player?.seekTo(ms / 1000, 0, 0).then(() => {
      if (this.target !== target) return;
      this.target = undefined;
      if (this.isWanted) this.sound();
    }, this.fail);
  }

  setSpeed(speed: number) {
    this.speed = speed;
    this.player?.setPlaybackRate(speed, 'high');
  }

  setVolume(volume: number) {
    if (this.player) this.player.volume = volume;
  }

  close() {
    const { player } = this;
    this.player = undefined;
    player?.pause();
    player?.clearLockScreenControls();
    player?.remove();
    player?.release();
  }

  private sound() {
    try {
      this.player?.play();
    } catch {
      // iOS refuses the audio session during a call.
      this.fail();
    }
  }

  private startOnceLoaded() {
    if (!this.player?.isLoaded || !this.target) return;
    this.hasLoaded = true;
    this.setSpeed(this.speed);
    this.seek(this.target.ms);
  }

  private fail = () => {
    if (this.player) this.onFailure();
  };

  private hear = (sent: AudioStatus) => {
    if (sent.error) return this.fail();
    if (!this.hasLoaded) return this.startOnceLoaded();
    if (!this.player) return;
    if (sent.didJustFinish) return this.onReport({ state: 'ended', positionMs: sent.currentTime * 1000 });
    if (this.target) return;

    // An event that disagrees is either from before the last command, or the work of the lock screen or a call.
    const { playing, isBuffering, currentTime } = sent.playing === this.isWanted ? sent : this.player.currentStatus;
    if (!isBuffering) this.isWanted = playing;
    const stateIfWanted = isBuffering ? 'buffering' : 'playing';
    this.onReport({ state: this.isWanted ? stateIfWanted : 'paused', positionMs: currentTime * 1000 });
  };
}

export const openDeck: OpenDeck = (onReport, onFailure) => new NativeDeck(onReport, onFailure);
