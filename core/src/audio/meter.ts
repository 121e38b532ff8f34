import { LEVEL_STEP_MS, powerToLufs, SAMPLE_RATE } from './loudness';
import { toMeasurement, type Measurement } from './source';

const PEAKS_PER_LEVEL = 2;
const SAMPLES_PER_LEVEL = (SAMPLE_RATE * LEVEL_STEP_MS) / 1000;
const SAMPLES_PER_PEAK = SAMPLES_PER_LEVEL / PEAKS_PER_LEVEL;

/** Reads one channel of 44.1 kHz audio, a block at a time, and keeps its energy and peak per 50 ms. */
export class ChannelMeter {
  readonly energies: number[] = [];
  readonly peaks: number[] = [];
  samples = 0;
  private readonly state = new Float64Array(4);

  /** `block` holds whole frames of `channels` interleaved samples. */
  read(block: Float32Array, channel = 0, channels = 1): this {
    for (let at = channel; at < block.length;) {
      const filled = this.samples % SAMPLES_PER_PEAK;
      const count = Math.min(SAMPLES_PER_PEAK - filled, Math.ceil((block.length - at) / channels));
      if (filled === 0) {
        this.energies.push(0);
        this.peaks.push(0);
      }
      this.accumulate(block, at, count, channels);
      at += count * channels;
    }
    return this;
  }

  private accumulate(block: Float32Array, from: number, count: number, stride: number) {
    // The K-weighting of ITU-R BS.1770 at 44.1 kHz: a high shelf, then a high-pass. As constants of the module, V8
    // would fetch these again for each sample.
    const SHELF_B0 = 1.5308412300503478;
    const SHELF_B1 = -2.6509799951547297;
    const SHELF_B2 = 1.169079079921587;
    const SHELF_A1 = -1.6636551132560204;
    const SHELF_A2 = 0.7125954280732254;
    const HIGH_PASS_A1 = -1.989169673629796;
    const HIGH_PASS_A2 = 0.9891990357870393;
    // Keeps the filters' state out of the denormal range, where arithmetic is many times slower.
    const BIAS = 1e-20;

    // Read one by one: V8 boxes destructured values, which makes this loop twice as slow.
    let shelf1 = this.state[0]!;
    let shelf2 = this.state[1]!;
    let pass1 = this.state[2]!;
    let pass2 = this.state[3]!;
    let energy = 0;
    let peak = 0;
    for (let at = from, end = from + count * stride; at < end; at += stride) {
      const sample = block[at]!;
      // Each sum takes its newest term last, so that the rest of it need not wait for the sample before.
      const shelved = SHELF_B0 * sample + BIAS + shelf1;
      shelf1 = SHELF_B1 * sample + shelf2 - SHELF_A1 * shelved;
      shelf2 = SHELF_B2 * sample - SHELF_A2 * shelved;
      const weighted = shelved + pass1;
      pass1 = pass2 - 2 * shelved - HIGH_PASS_A1 * weighted;
      pass2 = shelved - HIGH_PASS_A2 * weighted;
      energy += weighted * weighted;
      if (Math.abs(sample) > peak) peak = Math.abs(sample);
    }
    const last = this.peaks.length - 1;
    this.energies[last]! += energy;
    this.peaks[last] = Math.max(this.peaks[last]!, peak);
    this.samples += count;
    this.state.set([shelf1, shelf2, pass1, pass2]);
  }
}

/** What two ears hear. For audio that plays the same in both, pass one meter twice. */
export function measurementOf(left: ChannelMeter, right: ChannelMeter): Measurement {
  const energyAt = (index: number) => (left.energies[index] ?? 0) + (right.energies[index] ?? 0);
  const levels = Array.from({ length: Math.ceil(left.samples / SAMPLES_PER_LEVEL) }, (_, step) =>
    powerToLufs((energyAt(step * PEAKS_PER_LEVEL) + energyAt(step * PEAKS_PER_LEVEL + 1)) / SAMPLES_PER_LEVEL),
  );
  const peaks = left.peaks.map((peak, index) => Math.max(peak, right.peaks[index] ?? 0));
  return toMeasurement((left.samples * 1000) / SAMPLE_RATE, levels, peaks);
}
