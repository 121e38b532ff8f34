import { sourceOfClip, type Clip } from '@mynah/core/api/library';
import { newSegment } from '@mynah/core/arrangement/placing';
import { LEVEL_STEP_MS } from '@mynah/core/audio/loudness';
import { lastSentence } from '@mynah/core/audio/speech';
import { lengthOf, unite } from '@mynah/core/audio/stretch';
import { LIMITS } from '@mynah/core/limits';
import { sum } from '@mynah/core/numbers';
import { DeviceError } from '../device/device-error';
import { dropArrival, land, noteArrival, type Arrival } from '../drafts/arrivals';
import { newId } from '../drafts/editing';
import { appendReadings, measurementFrom, type Reading } from '../drafts/readings';
import type { Workspace } from '../drafts/workspace';
import { files } from '../files';
import { soundOfClip } from '../sounds/clips';

const STORED_AT_ONCE = 5;
/** A longer run of steps without a look at the meter means that the app was in the background. */
const MOST_MISSED_STEPS = 10;
/** What was not seen counts as speech, so that nothing cuts it as a pause before the server has measured it. */
const UNSEEN: Reading = { lufs: -23, peak: 0.2 };

/** What is known of a take while it is spoken. All of it goes to the device as it happens. */
export class LiveTake {
  readonly readings: Reading[] = [];
  private storedReadings = 0;

  constructor(
    private readonly workspace: Workspace,
    public arrival: Arrival,
    private readonly onUnwritable: (cause: Error) => void,
  ) {}

  get lengthMs() {
    return this.readings.length * LEVEL_STEP_MS;
  }

  get keptMs() {
    return this.lengthMs - sum((this.arrival.cuts ?? []).map(lengthOf));
  }

  note(change: Partial<Arrival> = {}) {
    this.arrival = { ...this.arrival, ...change };
    return this.watch(noteArrival(this.workspace, this.arrival));
  }

  advanceTo(positionMs: number, reading: Reading) {
    const steps = Math.floor(positionMs / LEVEL_STEP_MS);
    const filler = steps - this.readings.length > MOST_MISSED_STEPS ? UNSEEN : reading;
    while (this.readings.length < steps) this.readings.push(filler);
    if (steps - this.storedReadings < STORED_AT_ONCE) return;
    void this.watch(appendReadings(this.arrival.id, this.readings.slice(this.storedReadings)));
    this.storedReadings = steps;
  }

  mark() {
    const marks = [...new Set(this.arrival.marks).add(this.lengthMs)];
    void this.note({ marks: marks.slice(-LIMITS.marksPerSegment) });
  }

  /** False if nothing has been said that is not cut already. */
  cutLastSentence() {
    const { cuts = [] } = this.arrival;
    const cut = this.lengthMs > 0 && lastSentence(measurementFrom(this.readings), cuts);
    if (cut) void this.note({ cuts: unite([...cuts, cut]) });
    return Boolean(cut);
  }

  place(clip: Omit<Clip, 'url'>) {
    const { id, layers = [], sources } = this.arrival;
    const under = { segmentId: id, atMs: this.lengthMs, mute: clip.mutesVoice };
    void this.note({
      layers: [...layers, { ...newSegment(newId(), soundOfClip(clip)), under }],
      sources: [...sources.filter((source) => source.id !== clip.sourceId), sourceOfClip(clip)],
    });
  }

  /** Puts it into its draft, once its file is finished. False if there was no audio to put there. */
  async finish() {
    const { workspace, arrival } = this;
    const isEmpty = this.lengthMs === 0 || (await files.sizeOf(arrival.path)) === 0;
    await (isEmpty ? dropArrival(workspace, arrival) : land(workspace, arrival, measurementFrom(this.readings)));
    return !isEmpty;
  }

  private watch(write: Promise<void>) {
    return write.catch((error) => this.onUnwritable(new DeviceError('storage_full', error)));
  }
}
