import { sourceOfClip } from '@mynah/core/api/library';
import { BLEEP, newSegment } from '@mynah/core/arrangement/placing';
import { LEVEL_STEP_MS } from '@mynah/core/audio/loudness';
import { lastSentence } from '@mynah/core/audio/speech';
import { lengthOf, unite } from '@mynah/core/audio/stretch';
import { LIMITS } from '@mynah/core/limits';
import { sum } from '@mynah/core/numbers';
import { Platform } from 'react-native';
import { DeviceError } from '../device/device-error';
import { dropArrival, estimate, land, noteArrival, type Arrival } from '../drafts/arrivals';
import { newId } from '../drafts/editing';
import { appendReadings, measurementFrom, type Reading } from '../drafts/readings';
import type { Workspace } from '../drafts/workspace';
import { files } from '../files';
import { soundOfClip, type Clip } from '../sounds/clips';
import { UNSEEN } from './capture';

const STORED_AT_ONCE = 5;
/** After a longer run of steps without a look at the meter, one reading says nothing of them. A hidden tab misses 10. */
const MOST_MISSED_STEPS = 7;
/** Nobody knows where the sentences end in an unseen stretch this long, so Redo stops short of it. */
const LONG_UNSEEN_STEPS = 50;
/** Dead silence that lasts this long was a call or a muted microphone, and no pause in speech. */
const SHORTEST_BLANK_MS = 10_000;
/** Left of a blank at each end, since the meter's clock and the file's differ a little. */
const BLANK_MARGIN_MS = 1000;
/** More than a file's header and one step of audio take up, in any of the formats. */
const MOST_EMPTY_BYTES = 16 * 1024;

/** What is known of a take while it is spoken. All of it goes to the device as it happens. */
export class LiveTake {
  readonly readings: Reading[] = [];
  private storedReadings = 0;
  private unseenSteps = 0;
  private redoFromMs = 0;
  /** Where there was last a sound. A silence before the first, or one that holds a mark or a pad, is no blank. */
  private blankFromMs = Infinity;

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
    while (this.readings.length < steps) {
      if (filler.peak > 0 && Platform.OS === 'android') this.endBlank();
      this.readings.push(filler);
      this.unseenSteps = filler === UNSEEN ? this.unseenSteps + 1 : 0;
    }
    if (this.unseenSteps >= LONG_UNSEEN_STEPS) this.redoFromMs = this.lengthMs;
    if (steps - this.storedReadings < STORED_AT_ONCE) return;
    void this.watch(appendReadings(this.arrival.id, this.readings.slice(this.storedReadings)));
    this.storedReadings = steps;
  }

  mark() {
    this.blankFromMs = Infinity;
    const marks = [...new Set(this.arrival.marks).add(this.lengthMs)];
    void this.note({ marks: marks.slice(-LIMITS.marksPerSegment) });
  }

  /** False if nothing has been said that is not cut already. */
  cutLastSentence() {
    const { cuts = [] } = this.arrival;
    const spared = { startMs: 0, endMs: this.redoFromMs };
    const cut = this.lengthMs > 0 && lastSentence(measurementFrom(this.readings), [spared, ...cuts]);
    if (cut) void this.note({ cuts: unite([...cuts, cut]) });
    return Boolean(cut);
  }

  place(clip: Clip) {
    this.blankFromMs = Infinity;
    const { id, cuts = [], layers = [], sources } = this.arrival;
    // If the take ends here, the end of a cut is never heard. Just before the cut is the same moment of the episode.
    const cutToHere = cuts.find(({ startMs, endMs }) => startMs > 0 && endMs === this.lengthMs);
    const atMs = cutToHere ? cutToHere.startMs - 1 : this.lengthMs;
    const under = { segmentId: id, atMs, ...(clip.mutesVoice && BLEEP) };
    void this.note({
      layers: [...layers, { ...newSegment(newId(), soundOfClip(clip)), under }],
      sources: [...sources.filter((source) => source.id !== clip.sourceId), sourceOfClip(clip)],
    });
  }

  /** Puts it into its draft, once its file is finished. False if there was no audio to put there. */
  async finish() {
    const { workspace, arrival } = this;
    const isMetered = this.lengthMs > 0;
    if ((await files.sizeOf(arrival.path)) <= (isMetered ? 0 : MOST_EMPTY_BYTES)) {
      await dropArrival(workspace, arrival);
      return false;
    }
    await land(workspace, arrival, isMetered ? measurementFrom(this.readings) : await estimate(arrival.path));
    return true;
  }

  /** Android records on through a call, and is given silence. The editor can put back what this cuts. */
  private endBlank() {
    const { blankFromMs, lengthMs } = this;
    this.blankFromMs = lengthMs;
    if (lengthMs - blankFromMs < SHORTEST_BLANK_MS) return;
    const { cuts = [], blanks = [] } = this.arrival;
    const blank = { startMs: blankFromMs + BLANK_MARGIN_MS, endMs: lengthMs - BLANK_MARGIN_MS };
    void this.note({ cuts: unite([...cuts, blank]), blanks: [...blanks, blank] });
  }

  private watch(write: Promise<void>) {
    return write.catch((error) => this.onUnwritable(new DeviceError('storage_full', error)));
  }
}
