import type { MixPlan } from '@mynah/core/mix/plan';
import { clamp } from '@mynah/core/numbers';
import { createStore } from 'zustand';
import { takeAudioFocus } from '../audio-focus';
import type { Channel } from './channel';
import { Clock } from './clock';
import { TICK_MS, type Output } from './player';
import { Pool } from './pool';
import { readingsOf, type Reading } from './readings';

export interface PreviewState {
  /** `waiting` is playing that is held up by audio that has not arrived. */
  status: 'paused' | 'waiting' | 'playing';
  positionMs: number;
}

interface Surroundings {
  output: Output;
  uriOf: (sourceId: string) => Promise<string>;
  /** Called once for each source that a run has to leave out. */
  onUnplayable: (sourceId: string) => void;
}

const SILENCE: MixPlan = { durationMs: 0, blocks: [], cues: [] };

/** A paused preview loads what comes next once edits and scrubbing have rested this long. */
const REST_MS = 200;
const LONGEST_WAIT_MS = 15_000;
/** Players that stand still this long were paused by the system: a call came, or headphones were pulled out. */
const INTERRUPTED_MS = 1500;

/** Plays a mix plan at once from any point, with no merge. */
export class Preview {
  readonly store = createStore<PreviewState>(() => ({ status: 'paused', positionMs: 0 }));
  private readonly clock = new Clock();
  private readonly pool: Pool;
  private plan = SILENCE;
  private readings?: Reading[];
  private untilMs = Infinity;
  private waitingSince = 0;
  private timer?: ReturnType<typeof setTimeout>;
  private readonly retried = new Set<string>();
  private readonly unplayable = new Set<string>();

  constructor(private readonly around: Surroundings) {
    this.pool = new Pool((sourceId) => around.output.open(around.uriOf(sourceId)));
  }

  get positionMs() {
    return this.store.getState().positionMs;
  }

  get status() {
    return this.store.getState().status;
  }

  /** What still sounds at the same moment in the new plan plays on unbroken. */
  setPlan(plan: MixPlan) {
    this.plan = plan;
    this.readings = undefined;
    if (this.positionMs > plan.durationMs) this.store.setState({ positionMs: plan.durationMs });
    this.carryOn();
  }

  /** Plays from `fromMs`, or on from where it is, or from the start once it has reached the end. */
  play = (fromMs?: number, untilMs = Infinity) => {
    if (!takeAudioFocus(this.pause)) return;
    this.around.output.wake();
    this.retried.clear();
    this.unplayable.clear();
    this.untilMs = untilMs;
    this.waitAt(clamp(fromMs ?? (this.positionMs < this.endMs ? this.positionMs : 0), 0, this.plan.durationMs));
    this.carryOn();
  };

  pause = () => {
    if (this.status !== 'paused') this.stopAt(this.positionMs);
  };

  toggle = () => (this.status === 'paused' ? this.play() : this.pause());

  seek = (toMs: number) => {
    const positionMs = clamp(toMs, 0, this.plan.durationMs);
    if (positionMs >= this.untilMs) this.untilMs = Infinity;
    if (this.status === 'paused') this.store.setState({ positionMs });
    else this.waitAt(positionMs);
    this.carryOn();
  };

  /** Stops and lets go of its players. It can be played again. */
  release() {
    this.pause();
    clearTimeout(this.timer);
    this.pool.release();
  }

  private get endMs() {
    return Math.min(this.untilMs, this.plan.durationMs);
  }

  private after(delayMs: number, step: () => void) {
    clearTimeout(this.timer);
    this.timer = setTimeout(step, delayMs);
  }

  private carryOn() {
    if (this.status === 'paused') return this.after(REST_MS, this.preload);
    this.lineUp();
    this.tick();
  }

  private lineUp() {
    const { positionMs } = this;
    this.readings ??= readingsOf(this.plan, this.around.output.mostGain);
    const left = this.readings.filter(({ endMs, sourceId }) => endMs > positionMs && !this.unplayable.has(sourceId));
    this.pool.line(left);
    return left;
  }

  private preload = () => {
    this.lineUp();
    this.cueAll(this.positionMs);
    this.pool.prepare(this.positionMs);
  };

  private cueAll(positionMs: number) {
    for (const channel of this.pool.channels) {
      if (channel.reading.endMs > positionMs) channel.cue(positionMs);
      else channel.stop();
    }
  }

  private stopAt(positionMs: number) {
    for (const channel of this.pool.channels) channel.stop();
    this.after(REST_MS, this.preload);
    this.store.setState({ status: 'paused', positionMs });
  }

  /** When a call ends, expo-audio restarts the players that it interrupted, even if they were paused since. */
  private giveWay(positionMs: number) {
    this.pool.release();
    this.stopAt(positionMs);
  }

  private waitAt(positionMs: number) {
    this.cueAll(positionMs);
    this.waitingSince = performance.now();
    this.store.setState({ status: 'waiting', positionMs });
  }

  private tick = () => {
    if (this.status === 'playing') this.advance(performance.now());
    if (this.positionMs >= this.endMs) return this.stopAt(this.endMs);
    this.dropFailed();
    if (this.status === 'paused') return;

    this.pool.prepare(this.positionMs);
    const late = this.due().filter(({ player }) => player.state === 'loading' || player.state === 'failed');
    if (late.length === 0) return this.sound(performance.now());
    if (this.status === 'playing') this.waitAt(Math.min(this.positionMs, ...late.map(({ heardMs }) => heardMs)));
    this.after(TICK_MS / 3, this.tick);
  };

  private due() {
    return this.pool.channels.filter(({ reading }) => reading.startMs <= this.positionMs);
  }

  private advance(now: number) {
    const { clock, pool } = this;
    const isInStep = clock.sync(pool.channels, now);
    const missedMs = clock.missedMs(pool.channels, now);
    if (clock.stalledMs >= INTERRUPTED_MS) this.giveWay(clock.episodeMs(now));
    else if (!isInStep || missedMs !== undefined) this.waitAt(missedMs ?? clock.episodeMs(now));
    else this.store.setState({ positionMs: clamp(clock.episodeMs(now), this.positionMs, this.endMs) });
  }

  private sound(now: number) {
    const { clock, pool } = this;
    const isStarting = this.status === 'waiting';
    if (isStarting) clock.start(this.positionMs, now);
    const episodeMs = clock.episodeMs(now);
    let nextMs = Math.min(TICK_MS, this.endMs - episodeMs);
    for (const channel of pool.channels) {
      const startInMs = channel.cuedMs - clock.startDelayMs - episodeMs;
      if (!channel.isStarted && startInMs >= 1) nextMs = Math.min(nextMs, startInMs);
      else if (channel.player.state === 'ready') channel.sound(episodeMs, now);
    }
    this.after(Math.max(1, nextMs), this.tick);
    if (isStarting) this.store.setState({ status: 'playing' });
  }

  /** A source gets a second try, since its address may have expired. After that the rest plays without it. */
  private dropFailed() {
    const isOverdue = this.status === 'waiting' && performance.now() - this.waitingSince > LONGEST_WAIT_MS;
    const hasFailed = ({ player }: Channel) => player.state === 'failed' || (isOverdue && player.state === 'loading');
    for (const sourceId of new Set(this.due().flatMap((each) => (hasFailed(each) ? each.reading.sourceId : [])))) {
      this.pool.release(({ reading }) => reading.sourceId === sourceId);
      this.waitingSince = performance.now();
      if (this.retried.has(sourceId)) this.leaveOut(sourceId);
      this.retried.add(sourceId);
    }
  }

  private leaveOut(sourceId: string) {
    this.unplayable.add(sourceId);
    if (this.lineUp().length === 0) this.pause();
    this.around.onUnplayable(sourceId);
  }
}
