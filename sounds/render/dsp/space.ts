import { dbToGain } from '@mynah/core/audio/loudness';
import { readerOf, shapedChannel, type Curve } from './curve';
import { filtered } from './filter';
import { addInto, panGains, silence, toSamples, type Stereo } from './stereo';

const ECHO_HZ = 3500;
const ECHO_PAN = 0.6;

export function panned([left, right]: Stereo, pan: Curve): Stereo {
  const panAt = readerOf(pan);
  return [
    shapedChannel(left, (seconds) => panGains(panAt(seconds))[0]),
    shapedChannel(right, (seconds) => panGains(panAt(seconds))[1]),
  ];
}

/** Adds duller repeats on alternate sides, each `db` below the one before. */
export function echoed(audio: Stereo, seconds: number, db: number, repeats: number): Stereo {
  const result = silence(audio[0].length + toSamples(seconds * repeats));
  const dull = filtered(audio, 'lowpass', ECHO_HZ);
  addInto(result, audio);
  for (let repeat = 1; repeat <= repeats; repeat++) {
    const [left, right] = panGains(repeat % 2 ? -ECHO_PAN : ECHO_PAN);
    const gain = dbToGain(db * repeat);
    addInto(result, dull, toSamples(seconds * repeat), left * gain, right * gain);
  }
  return result;
}
