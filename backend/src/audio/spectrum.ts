import FFT from 'fft.js';

export const WINDOW_SAMPLES = 2048;
export const BINS = WINDOW_SAMPLES / 2 + 1;

/** Applied going in and again coming out, windows that overlap by half add up to exactly 1. */
const WINDOW = Float64Array.from({ length: WINDOW_SAMPLES }, (_, at) =>
  Math.sin((Math.PI * (at + 0.5)) / WINDOW_SAMPLES),
);

/**
 * The spectrum of one window of mono or stereo audio. The two channels go in as the real and imaginary parts of one
 * signal, so one transform serves both, and one gain for each bin keeps the stereo image.
 */
export class Spectrum {
  private readonly fft = new FFT(WINDOW_SAMPLES);
  private readonly wave = new Float64Array(2 * WINDOW_SAMPLES);
  private readonly values = new Float64Array(2 * WINDOW_SAMPLES);
  private readonly powers = new Float64Array(BINS);

  constructor(private readonly channels: number) {}

  /** Takes a window of interleaved samples, and returns the power in each bin. */
  analyse(samples: Float32Array): Float64Array {
    const { channels, wave, values, powers } = this;
    for (let at = 0; at < WINDOW_SAMPLES; at++) {
      wave[2 * at] = samples[at * channels]! * WINDOW[at]!;
      wave[2 * at + 1] = samples[(at + 1) * channels - 1]! * WINDOW[at]!;
    }
    this.fft.transform(values, wave);
    powers.fill(0);
    for (let at = 0; at < WINDOW_SAMPLES; at++) {
      powers[Math.min(at, WINDOW_SAMPLES - at)]! += values[2 * at]! ** 2 + values[2 * at + 1]! ** 2;
    }
    return powers;
  }

  /** Scales each bin of the window last analysed, and adds the audio that this gives to `samples`. */
  addScaled(gains: Float64Array, samples: Float32Array): void {
    const { channels, wave, values } = this;
    for (let at = 0; at < WINDOW_SAMPLES; at++) {
      const gain = gains[Math.min(at, WINDOW_SAMPLES - at)]!;
      values[2 * at]! *= gain;
      values[2 * at + 1]! *= gain;
    }
    this.fft.inverseTransform(wave, values);
    for (let channel = 0; channel < channels; channel++) {
      for (let at = 0; at < WINDOW_SAMPLES; at++)
        samples[at * channels + channel]! += wave[2 * at + channel]! * WINDOW[at]!;
    }
  }
}
