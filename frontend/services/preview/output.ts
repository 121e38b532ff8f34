import { gainAt, type Curve } from '@mynah/core/mix/curve';
import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { TICK_MS, type Output, type Player, type PlayerState } from './player';

/** Until the audio session is set up, a phone on silent would play nothing. */
let isWaking = false;

class NativePlayer implements Player {
  private player?: AudioPlayer;
  private outcome?: 'ended' | 'failed';
  private hasLoaded = false;
  private isReleased = false;
  /** Where it is on its way to. */
  private target?: { sourceMs: number };
  private volume = 0;

  constructor(uri: Promise<string>) {
    uri.then((found) => this.load(found)).catch(this.fail);
  }

  get state(): PlayerState {
    return (
      this.outcome ?? (isWaking || !this.hasLoaded || this.target || this.player?.isBuffering ? 'loading' : 'ready')
    );
  }

  get positionMs() {
    return this.target?.sourceMs ?? (this.player?.currentTime ?? 0) * 1000;
  }

  seek(sourceMs: number) {
    const target = (this.target = { sourceMs });
    if (this.outcome === 'ended') this.outcome = undefined;
    if (!this.hasLoaded) return;
    // Without tolerances of zero, iOS lands wherever is quickest.
    this.player?.seekTo(sourceMs / 1000, 0, 0).then(() => {
      if (this.target === target) this.target = undefined;
    }, this.fail);
  }

  play() {
    this.player?.play();
  }

  pause() {
    this.player?.pause();
  }

  setRate(rate: number) {
    this.player?.setPlaybackRate(rate, 'high');
  }

  follow(gain: Curve, episodeMs: number) {
    const volume = gainAt(gain, episodeMs + TICK_MS / 2);
    if (this.player && volume !== this.volume) this.player.volume = this.volume = volume;
  }

  release() {
    this.isReleased = true;
    this.player?.pause();
    this.player?.remove();
    this.player?.release();
    this.player = undefined;
  }

  private fail = () => {
    this.outcome = 'failed';
  };

  private load(uri: string) {
    if (this.isReleased) return;
    // By default, pausing one player gives up the audio session that the next is about to need.
    const player = (this.player = createAudioPlayer({ uri }, { keepAudioSessionActive: true }));
    player.volume = this.volume;
    player.addListener('playbackStatusUpdate', ({ error, didJustFinish, isLoaded }) => {
      if (error) this.fail();
      else if (didJustFinish && !this.target) this.outcome = 'ended';
      else if (isLoaded) this.onLoaded();
    });
    if (player.isLoaded) this.onLoaded();
  }

  private onLoaded() {
    if (this.hasLoaded) return;
    this.hasLoaded = true;
    if (this.target) this.seek(this.target.sourceMs);
  }
}

export const output: Output = {
  mostGain: 1,
  wake() {
    const awake = () => (isWaking = false);
    isWaking = true;
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' }).then(awake, awake);
  },
  open: (uri) => new NativePlayer(uri),
};
