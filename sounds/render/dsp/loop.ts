import { shaped } from './curve';
import { addInto, dot, energyOf, excerpt, perChannel, secondsOf, silence, toSamples, type Stereo } from './stereo';

/** Longer than any filter or limiter remembers. */
const SETTLING_SAMPLES = toSamples(1);

/** Lays whatever sounds before `from` or after the loop's end onto the loop, as a repeat would. */
export function folded(audio: Stereo, from: number, length: number): Stereo {
  const loop = silence(length);
  for (let at = length - from; at > -audio[0].length; at -= length) addInto(loop, audio, at);
  return loop;
}

/** The loop with its own end before it and its own start after it. */
export function wrapped(loop: Stereo, margin: number): Stereo {
  const { length } = loop[0];
  const result = silence(length + 2 * margin);
  for (const at of [margin - length, margin, margin + length]) addInto(result, loop, at);
  return result;
}

/** Processes a loop as if it had always been playing, so that its end still meets its start. */
export const asLoop = (loop: Stereo, process: (audio: Stereo) => Stereo) =>
  perChannel(process(wrapped(loop, SETTLING_SAMPLES)), (channel) =>
    channel.subarray(SETTLING_SAMPLES, -SETTLING_SAMPLES),
  );

/** Makes a loop of a texture by fading what follows `length` into its start, at a steady power. */
export function crossfaded(audio: Stereo, length: number, overlap: number): Stereo {
  const [head, tail] = [excerpt(audio, 0, overlap), excerpt(audio, length, overlap)];
  const shared = (dot(head[0], tail[0]) + dot(head[1], tail[1])) / Math.sqrt(energyOf(head) * energyOf(tail) + 1e-20);
  const fade = (side: (angle: number) => number) => (seconds: number) => {
    const angle = ((seconds / secondsOf(head)) * Math.PI) / 2;
    return side(angle) / Math.sqrt(1 + Math.max(shared, -0.5) * Math.sin(2 * angle));
  };
  const loop = silence(length);
  addInto(loop, shaped(head, fade(Math.sin)));
  addInto(loop, shaped(tail, fade(Math.cos)));
  addInto(loop, excerpt(audio, overlap, length - overlap), overlap);
  return loop;
}
