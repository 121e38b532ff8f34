import { SAMPLE_RATE } from '@mynah/core/audio/loudness';
import { CURVE_STEP, readerOf, type Curve } from './curve';
import { perChannel, toSamples, type Stereo } from './stereo';

const LONGEST_SECONDS = 120;

export const semitonesToRatio = (semitones: number) => 2 ** (semitones / 12);

/** Plays audio as a tape would: faster is higher, and a negative speed runs backwards. Ends when the tape does. */
export function varispeed(audio: Stereo, speed: Curve, seconds = LONGEST_SECONDS): Stereo {
  const speedAt = readerOf(speed);
  const samples = toSamples(seconds);
  const positions = [0];
  for (let at = 0, position = 0; at < samples && position < audio[0].length; at += CURVE_STEP) {
    position += speedAt(at / SAMPLE_RATE) * CURVE_STEP;
    positions.push(position);
  }
  return perChannel(audio, (channel) => readAlong(channel, positions, CURVE_STEP).subarray(0, samples));
}

/** Cubic interpolation, with `step` output samples from each position to the next. */
function readAlong(input: Float32Array, positions: readonly number[], step: number): Float32Array {
  const output = new Float32Array((positions.length - 1) * step);
  for (let block = 0; block < positions.length - 1; block++) {
    let position = positions[block]!;
    const speed = (positions[block + 1]! - position) / step;
    for (let i = block * step, end = i + step; i < end; i++, position += speed) {
      const whole = Math.floor(position);
      if (whole < 1 || whole + 2 >= input.length) continue;
      const t = position - whole;
      const a = input[whole - 1]!;
      const b = input[whole]!;
      const c = input[whole + 1]!;
      const d = input[whole + 2]!;
      output[i] = b + 0.5 * t * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)));
    }
  }
  return output;
}
