import { Midi } from 'tonal';
import { dying } from '../dsp/curve';
import { addPartial } from '../dsp/generators';
import { Random } from '../dsp/random';
import { silence, toSamples, widened, type Stereo } from '../dsp/stereo';

const TANPURA_SECONDS = 7;

const HIGHEST_HZ = 5000;
const MOST_HARMONICS = 44;

/**
 * One pluck. The string grazes a curved bridge, which feeds a band of high harmonics that blooms after the pluck
 * and sinks as the string loses energy.
 */
export function tanpuraString(key: number): Stereo {
  const random = new Random(`tanpura ${key}`);
  const fundamental = Midi.midiToFreq(key);
  const audio = silence(toSamples(TANPURA_SECONDS));
  for (let harmonic = 1; harmonic <= Math.min(MOST_HARMONICS, HIGHEST_HZ / fundamental); harmonic++) {
    const hz = fundamental * harmonic;
    const strength = 0.1 * random.between(0.7, 1) * random.pick([-1, 1]);
    const [plain, blooming] = [harmonic ** -1.15, harmonic ** -0.55];
    addPartial(audio[harmonic % 2]!, hz + random.around(0.25), (seconds) => {
      const bloomHz = 750 + 2600 * Math.exp(-seconds / 1.5);
      const bloom = Math.exp(-((Math.log2(hz / bloomHz) / 0.4) ** 2)) * Math.min(1, seconds / 0.35);
      const edges = Math.min(1, seconds / 0.025, TANPURA_SECONDS - seconds);
      return strength * edges * dying(seconds, 20) * (plain + bloom * blooming);
    });
  }
  return widened(audio, 0.35);
}
