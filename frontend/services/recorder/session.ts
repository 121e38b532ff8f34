import { LIMITS } from '@mynah/core/limits';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { createStore } from 'zustand';
import { holdSilence } from '../audio-focus';
import { DeviceError } from '../device/device-error';
import { whileArriving, type Arrival } from '../drafts/arrivals';
import type { Reading } from '../drafts/readings';
import type { Workspace } from '../drafts/workspace';
import { files } from '../files';
import type { Clip } from '../sounds/clips';
import type { Capture, Recorder } from './capture';
import { LiveTake } from './live-take';

const COUNT_FROM = 3;
/** More than the widest waveform shows. */
const RECENT_STEPS = 200;

export interface SessionState {
  phase: 'opening' | 'blocked' | 'ready' | 'countdown' | 'recording' | 'paused' | 'finishing';
  /** Why it is blocked. */
  error?: unknown;
  count: number;
  capture?: Pick<Capture, 'microphones' | 'microphoneId' | 'goesOnUnseen'>;
  /** The system paused it, not the creator. */
  isHeldUp: boolean;
  /** The last readings: of the take, or of the room before it begins. */
  recent: readonly Reading[];
  lengthMs: number;
  keptMs: number;
  arrival?: Arrival;
  /** Set when the visit is over. */
  outcome?: Outcome;
}

interface Outcome {
  /** Of the take, if there was one. */
  segmentId?: string;
  /** Why it ended before the creator meant it to, or has no take. */
  cause?: unknown;
}

interface Setting {
  recorder: Recorder;
  workspace: Workspace;
  chosenMicrophone: () => Promise<string | undefined>;
  describeTake: (path: string) => Arrival;
}

/** A phone without a vibrator rejects. */
const buzz = () => void Promise.allSettled([impactAsync(ImpactFeedbackStyle.Medium)]);

/** One visit to the recorder, from asking for the microphone until the take is in its draft. */
export class RecordingSession {
  readonly store = createStore<SessionState>(() => ({
    phase: 'opening',
    count: COUNT_FROM,
    isHeldUp: false,
    recent: [],
    lengthMs: 0,
    keptMs: 0,
  }));

  private capture?: Capture;
  private take?: LiveTake;
  /** Opening and closing follow one another, since a phone has only one microphone to give. */
  private changes = Promise.resolve();
  private onceOpen: 'countdown' | 'ready' = 'ready';
  private counter?: ReturnType<typeof setTimeout>;
  private releaseSilence?: () => void;
  private endTake?: () => void;
  private cause?: unknown;

  constructor(private readonly setting: Setting) {}

  private get phase() {
    return this.store.getState().phase;
  }

  /** Opens the chosen microphone in place of any that is open, and then counts down or waits. */
  open(next: 'countdown' | 'ready') {
    if (this.take) return;
    this.rest();
    this.onceOpen = next;
    this.changes = this.changes.then(async () => {
      this.releaseSilence = holdSilence();
      try {
        this.capture = await this.setting.recorder.open({
          microphoneId: await this.setting.chosenMicrophone(),
          onStep: () => this.tick(),
          onEnded: (cause) => this.end(cause),
        });
      } catch (error) {
        return this.store.setState({ phase: 'blocked', error });
      }
      this.store.setState({ phase: 'ready', capture: this.capture });
      if (this.onceOpen === 'countdown') this.countDown();
    });
  }

  /** Before a take, lets go of the microphone until the next `open`, so that sounds can be played. */
  rest() {
    if (this.take) return;
    this.leave();
    this.store.setState({ phase: 'opening', recent: [] });
  }

  countDown(count = COUNT_FROM) {
    if (count === 0) return this.begin();
    this.store.setState({ phase: 'countdown', count });
    this.counter = setTimeout(() => this.countDown(count - 1), 1000);
  }

  /** Calls the countdown off, also one that has yet to begin. */
  wait() {
    this.onceOpen = 'ready';
    clearTimeout(this.counter);
    if (this.phase === 'countdown' && !this.take) this.store.setState({ phase: 'ready' });
  }

  begin() {
    clearTimeout(this.counter);
    if (!this.capture || this.take) return;
    const { workspace, describeTake } = this.setting;
    const take = new LiveTake(workspace, describeTake(this.capture.path), (cause) => this.end(cause));
    this.take = take;
    const ended = new Promise<void>((resolve) => (this.endTake = resolve));
    void whileArriving(take.arrival.id, () => this.recordUntil(ended, take))
      .catch((cause: unknown) => ({ cause }))
      .then((outcome) => this.store.setState({ outcome }));
  }

  pause() {
    if (this.phase !== 'recording') return;
    this.store.setState({ phase: 'paused' });
    this.attempt((capture) => capture.pause());
  }

  resume() {
    if (this.phase === 'paused') this.record();
  }

  mark() {
    this.take?.mark();
  }

  redoLastSentence() {
    return this.take?.cutLastSentence() ?? false;
  }

  place(clip: Clip) {
    this.take?.place(clip);
  }

  /** Ends the visit. A take is always kept. */
  stop() {
    if (this.take) this.end();
    else this.store.setState({ outcome: {} });
  }

  /** For when the screen goes, for whatever reason. */
  leave() {
    if (this.take) return this.end();
    this.wait();
    this.changes = this.changes.then(async () => {
      const unused = this.capture?.path;
      await this.closeCapture();
      if (unused) await Promise.allSettled([files.remove(unused)]);
    });
  }

  private async recordUntil(ended: Promise<void>, take: LiveTake): Promise<Outcome> {
    // Before the first sample and after the last, since the microphone would hear it.
    buzz();
    await take.note();
    if (this.phase !== 'finishing') this.record();
    await ended;
    await this.closeCapture();
    buzz();
    if (await take.finish()) return { segmentId: take.arrival.id, cause: this.cause };
    return { cause: this.cause ?? new DeviceError('empty_recording') };
  }

  private record() {
    this.attempt((capture) => {
      capture.record();
      this.store.setState({ phase: 'recording', isHeldUp: false });
    }, 'microphone_busy');
    this.tick();
  }

  /** A microphone that fails a command is in no known state, so the take ends there. */
  private attempt(command: (capture: Capture) => void, code: DeviceError['code'] = 'microphone_lost') {
    try {
      if (this.capture) command(this.capture);
    } catch (error) {
      this.end(new DeviceError(code, error));
    }
  }

  private end(cause?: unknown) {
    if (!this.take) {
      this.leave();
      return this.store.setState({ phase: 'blocked', error: cause });
    }
    this.cause ??= cause;
    if (this.phase === 'finishing') return;
    this.store.setState({ phase: 'finishing' });
    this.tick();
    this.endTake?.();
  }

  private tick() {
    this.attempt((capture) => this.follow(capture.status()));
  }

  private follow({ isRecording, positionMs, reading }: ReturnType<Capture['status']>) {
    const { take } = this;
    if (!take) return this.store.setState(({ recent }) => ({ recent: [...recent.slice(1 - RECENT_STEPS), reading] }));

    take.advanceTo(positionMs, reading);
    const { lengthMs, keptMs, arrival } = take;
    this.store.setState({ recent: take.readings.slice(-RECENT_STEPS), lengthMs, keptMs, arrival });
    if (lengthMs >= LIMITS.episodeMs) this.end(new DeviceError('too_long'));
    if (this.phase === 'recording' && !isRecording) {
      this.store.setState({ isHeldUp: true });
      this.pause();
    }
  }

  /** Whatever was written is kept, even if the recorder fails as it stops. */
  private async closeCapture() {
    const { capture } = this;
    this.capture = undefined;
    clearTimeout(this.counter);
    await Promise.allSettled([capture?.close()]);
    this.releaseSilence?.();
  }
}
