import { multiply, type Curve } from '@mynah/core/mix/curve';
import { Mixer, type Strip } from './browser-mixer';
import type { Output, Player, PlayerState } from './player';

/** Gains are handed to the audio thread this far ahead, so a busy page delays no fade, cut or bleep. */
const SCHEDULED_MS = 6000;
const CLOCK_SLACK_MS = 15;

let shared: Mixer | undefined;
const mixer = () => (shared ??= new Mixer());

class ElementPlayer implements Player {
  private readonly strip: Strip = mixer().lend();
  private hasFailed = false;
  private isReleased = false;
  /** Where it will start, until the element knows its audio. */
  private startMs = 0;
  private scheduled?: { gain: Curve; zeroAtMs: number; renewAtMs: number };

  constructor(uri: Promise<string>) {
    uri.then((found) => this.load(found)).catch(() => (this.hasFailed = true));
  }

  get state(): PlayerState {
    const { error, ended, seeking, readyState, HAVE_FUTURE_DATA } = this.strip.element;
    if (this.hasFailed || error) return 'failed';
    if (ended && !seeking) return 'ended';
    return seeking || readyState < HAVE_FUTURE_DATA ? 'loading' : 'ready';
  }

  get positionMs() {
    const { readyState, currentTime, HAVE_NOTHING } = this.strip.element;
    return readyState === HAVE_NOTHING ? this.startMs : currentTime * 1000;
  }

  seek(sourceMs: number) {
    this.startMs = sourceMs;
    this.strip.element.currentTime = sourceMs / 1000;
  }

  play() {
    this.strip.element.play().catch((error: DOMException) => {
      // A pause that overtakes the start is no failure.
      if (error.name !== 'AbortError') this.hasFailed = true;
    });
  }

  pause() {
    this.strip.element.pause();
    this.scheduled = undefined;
  }

  setRate(rate: number) {
    this.strip.element.playbackRate = rate;
  }

  follow(gain: Curve, episodeMs: number) {
    const { scheduled, strip } = this;
    const zeroAtMs = strip.fader.context.currentTime * 1000 - episodeMs;
    const isInStep = scheduled?.gain === gain && Math.abs(scheduled.zeroAtMs - zeroAtMs) < CLOCK_SLACK_MS;
    if (isInStep && episodeMs < scheduled.renewAtMs) return;

    this.scheduled = { gain, zeroAtMs, renewAtMs: episodeMs + SCHEDULED_MS / 2 };
    const level = strip.fader.gain.cancelScheduledValues(0);
    multiply([gain], { startMs: episodeMs, endMs: episodeMs + SCHEDULED_MS }).forEach((point, index) => {
      const seconds = Math.max(0, zeroAtMs + point.atMs) / 1000;
      if (index === 0) level.setValueAtTime(point.gain, seconds);
      else level.linearRampToValueAtTime(point.gain, seconds);
    });
  }

  release() {
    this.isReleased = true;
    this.strip.fader.gain.cancelScheduledValues(0).value = 0;
    mixer().takeBack(this.strip);
  }

  private load(uri: string) {
    if (this.isReleased) return;
    this.strip.element.src = uri;
    this.seek(this.startMs);
  }
}

export const output: Output = {
  mostGain: Infinity,
  wake: () => mixer().unlock(),
  open: (uri) => new ElementPlayer(uri),
};
