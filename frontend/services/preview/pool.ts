import { firstPassing } from '@mynah/core/numbers';
import { Channel } from './channel';
import { POOL_SIZE, type Player } from './player';
import type { Reading } from './readings';

const PRELOAD_MS = 5000;

const offsetOf = ({ sourceMs, startMs }: Reading) => Math.round(sourceMs - startMs);

/** True when both read the same audio at the same moment, so that one can take over the other's player as it plays. */
const inStep = (a: Reading, b: Reading) => a.sourceId === b.sourceId && offsetOf(a) === offsetOf(b);

function take(channels: Channel[], fits: (reading: Reading) => boolean): Channel | undefined {
  const index = channels.findIndex(({ reading }) => fits(reading));
  return index < 0 ? undefined : channels.splice(index, 1)[0];
}

/** Gives a player to each reading that sounds now or soon, and keeps a few more open for sources that come back. */
export class Pool {
  /** By the start of their readings. */
  channels: Channel[] = [];
  private idle: Channel[] = [];
  private queue: Reading[] = [];

  constructor(private readonly open: (sourceId: string) => Player) {}

  /** Sets what is still to be played, by start. */
  line(readings: Reading[]) {
    this.queue = readings;
  }

  prepare(episodeMs: number) {
    const before = this.channels;
    const wanted = this.wantedAt(episodeMs);
    const kept = wanted.map((reading) => take(before, (other) => inStep(reading, other)));
    for (const channel of before) channel.stop();
    this.idle.push(...before);
    this.channels = wanted.map((reading, index) => this.assign(reading, kept[index], episodeMs));
    const surplus = this.idle.splice(0, this.channels.length + this.idle.length - POOL_SIZE);
    for (const { player } of surplus) player.release();
  }

  /** Releases the players that match, or all. Any that are still wanted are opened afresh. */
  release(matches: (channel: Channel) => boolean = () => true) {
    const released = [...this.channels, ...this.idle].filter(matches);
    for (const { player } of released) player.release();
    this.channels = this.channels.filter((channel) => !released.includes(channel));
    this.idle = this.idle.filter((channel) => !released.includes(channel));
  }

  private wantedAt(episodeMs: number) {
    const count = firstPassing(this.queue, ({ startMs }) => startMs > episodeMs + PRELOAD_MS);
    const near = this.queue.slice(0, count).filter(({ endMs }) => endMs > episodeMs);
    if (near.length < count) this.queue.splice(0, count, ...near);
    return near.filter(({ startMs }, index) => index < POOL_SIZE || startMs <= episodeMs);
  }

  private assign(reading: Reading, kept: Channel | undefined, episodeMs: number) {
    if (kept?.reading === reading) return kept;
    const channel =
      kept ??
      take(this.idle, ({ sourceId }) => sourceId === reading.sourceId) ??
      new Channel(reading, this.open(reading.sourceId));
    channel.reading = reading;
    if (!channel.isStarted || reading.startMs > episodeMs) channel.cue(episodeMs);
    return channel;
  }
}
