import { layer, several, type Kit, type Sound } from '../render/design';
import { readerOf, type Curve } from '../render/dsp/curve';

/** Makes a sound afresh for each of these times. */
export const series = (times: readonly number[], make: (index: number, at: number) => Sound) =>
  layer(times.map((at, index) => make(index, at).at(at)));

export const evenly = (count: number, gap: number) => several(count, (index) => index * gap);

/** Times at a rate that may speed up or slow down. */
export function paced(seconds: number, perSecond: Curve): number[] {
  const rateAt = readerOf(perSecond);
  const times = [];
  for (let at = 0; at < seconds; at += 1 / rateAt(at)) times.push(at);
  return times;
}

/** Times with uneven gaps, as a hand or an animal leaves them. */
export const loosely = ({ random }: Kit, seconds: number, shortestGap: number, longestGap: number) =>
  paced(seconds, () => 1 / random.between(shortestGap, longestGap));

/** The landings of a dropped thing, each flight lasting `kept` of the one before. */
export const bounces = (count: number, firstGap: number, kept: number) =>
  several(count, (index) => (firstGap * (1 - kept ** index)) / (1 - kept));

/** Plays sounds one after another. */
export function inTurn(sounds: readonly Sound[], gap = 0): Sound {
  let next = 0;
  return layer(
    sounds.map((sound) => {
      const start = next;
      next += sound.seconds + gap;
      return sound.at(start);
    }),
  );
}
