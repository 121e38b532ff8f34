import { clamp } from '@mynah/core/numbers';
import type { Channel } from './channel';

const SYNC_EVERY_MS = 100;
const LONGEST_START_DELAY_MS = 250;
/** A player further out than this is not nudged back but started again. */
const LOST_MS = 150;

/** Keeps the episode's time. It follows the voice, which is never bent or cut short, and the other players follow it. */
export class Clock {
  /** How long a player takes to sound once it is started, as learnt from those so far. */
  startDelayMs = 20;
  /** How long the leading player has stood still, although it was started and has audio. */
  stalledMs = 0;
  private zeroAt = 0;
  private syncedAt = 0;
  private leadMs?: number;

  /** Players started now will be heard from this moment of the episode. */
  start(episodeMs: number, now: number) {
    this.zeroAt = now + this.startDelayMs - episodeMs;
    this.stalledMs = 0;
  }

  episodeMs(now: number) {
    return now - this.zeroAt;
  }

  /** Brings the clock and the players into step. Returns false when one of them is too far out for that. */
  sync(channels: readonly Channel[], now: number): boolean {
    if (now - this.syncedAt < SYNC_EVERY_MS) return true;
    this.syncedAt = now;
    const settled = channels.filter((channel) => channel.isSettled(now));
    const lead = settled.find(({ reading }) => reading.lane === 'voice') ?? settled[0];
    if (!lead) return true;

    for (const channel of settled) this.learnStartDelay(channel.takeStartDelayMs(now));
    const leadMs = lead.heardMs;
    this.stalledMs = leadMs === this.leadMs ? this.stalledMs + SYNC_EVERY_MS : 0;
    this.leadMs = leadMs;
    this.zeroAt = now - leadMs;
    return settled.every((channel) => {
      const aheadMs = channel === lead ? 0 : channel.heardMs - leadMs;
      channel.correct(aheadMs);
      return Math.abs(aheadMs) <= LOST_MS;
    });
  }

  /** Where a busy app has let a player's start go by, if it has. */
  missedMs(channels: readonly Channel[], now: number) {
    const isMissed = ({ isStarted, cuedMs, player }: Channel) =>
      !isStarted && cuedMs < this.episodeMs(now) - LOST_MS && player.state !== 'ended';
    return channels.find(isMissed)?.cuedMs;
  }

  private learnStartDelay(delayMs: number | undefined) {
    if (delayMs !== undefined) this.startDelayMs = (this.startDelayMs + clamp(delayMs, 0, LONGEST_START_DELAY_MS)) / 2;
  }
}
