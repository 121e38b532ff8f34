import type { Player } from './player';
import type { Reading } from './readings';

/** A player this close to its place is left there: a seek would cost more than it corrects. */
const NEAR_MS = 20;
/** A player's own position can be trusted this long after it was started. */
const SETTLE_MS = 250;
const DRIFTED_MS = 35;
const CAUGHT_UP_MS = 10;
const RATE_NUDGE = 0.04;

/** A player, and the reading that it plays or last played. */
export class Channel {
  /** The moment of the episode from which it will sound. */
  cuedMs = 0;
  private startedAt?: number;
  private isTimed = false;
  private rate = 1;

  constructor(
    public reading: Reading,
    readonly player: Player,
  ) {}

  get isStarted() {
    return this.startedAt !== undefined;
  }

  /** The moment of the episode that its player has reached. */
  get heardMs() {
    return this.reading.startMs + this.player.positionMs - this.reading.sourceMs;
  }

  isSettled(now: number) {
    return this.startedAt !== undefined && now - this.startedAt >= SETTLE_MS && this.player.state === 'ready';
  }

  /** Stops, and gets ready to sound from a moment of the episode, or from its own start if that is later. */
  cue(episodeMs: number) {
    this.stop();
    const { startMs, sourceMs } = this.reading;
    this.cuedMs = Math.max(episodeMs, startMs);
    if (Math.abs(this.heardMs - this.cuedMs) > NEAR_MS) this.player.seek(sourceMs + this.cuedMs - startMs);
  }

  sound(episodeMs: number, now: number) {
    this.player.follow(this.reading.gain, episodeMs);
    if (this.isStarted) return;
    this.startedAt = now;
    this.isTimed = false;
    this.player.play();
  }

  stop() {
    if (!this.isStarted) return;
    this.startedAt = undefined;
    this.player.pause();
    this.setRate(1);
  }

  /** How long its player took to start. It is told once for each start. */
  takeStartDelayMs(now: number): number | undefined {
    if (this.isTimed || this.startedAt === undefined) return undefined;
    this.isTimed = true;
    return now - this.startedAt - (this.heardMs - this.cuedMs);
  }

  /** Plays a little faster or slower until it is back in step, which unlike a seek leaves no gap. */
  correct(aheadMs: number) {
    const allowedMs = this.rate === 1 ? DRIFTED_MS : CAUGHT_UP_MS;
    this.setRate(Math.abs(aheadMs) > allowedMs ? 1 - Math.sign(aheadMs) * RATE_NUDGE : 1);
  }

  private setRate(rate: number) {
    if (rate !== this.rate) this.player.setRate((this.rate = rate));
  }
}
