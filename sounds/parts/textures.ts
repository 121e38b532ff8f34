import { layer, several, type Kit, type Sound } from '../render/design';
import { geometric, readerOf, type Curve } from '../render/dsp/curve';
import { click, clink, resonate, wood } from './objects';
import { paced, series } from './timing';
import { drip, patter } from './water';

const GRAINS = 48;

/** A mass of small events, whose pitches lie evenly between two. */
const cloudOf =
  (grain: (kit: Kit, hz: number) => Sound, depthDb: number) =>
  (kit: Kit, seconds: number, perSecond: Curve, lowHz: number, highHz: number) => {
    const grains = several(GRAINS, () => grain(kit, geometric(lowHz, highHz, kit.random.next())));
    return kit.scatter({ seconds, perSecond, grains, depthDb });
  };

export const crackle = cloudOf((kit, hz) => click(kit, hz, kit.random.between(0.005, 0.025)), 24);
export const raindrops = cloudOf(patter, 22);
export const bubbles = cloudOf(drip, 22);
export const tinkle = cloudOf((kit, hz) => clink(kit, hz, kit.random.between(0.06, 0.3)), 18);
export const rubble = cloudOf((kit, hz) => wood(kit, hz, 0.025 + 14 / hz), 20);

/** Paper, cloth or leaves: a hiss that catches and slips, with small creases snapping in it. */
export const rustle = (kit: Kit, seconds: number, hz: number) =>
  layer(
    kit
      .wideNoise(seconds, 'pink')
      .bandpass(hz, 0.7)
      .shape(kit.wander(0.25, 1, 28))
      .normalised(),
    crackle(kit, seconds, 260, hz / 2, hz * 2.5).normalised(),
  ).normalised();

/** Two surfaces that stick and slip `perSecond` times, each slip knocking on a body that rings from `hz` up. */
export function creak({ noise, random, wander }: Kit, seconds: number, perSecond: Curve, hz: number) {
  const [rateAt, unsteady, slip] = [readerOf(perSecond, geometric), wander(0.92, 1.08, 14), noise(0.002).struck(0)];
  const times = paced(seconds, (at) => rateAt(at) * unsteady(at));
  const slips = series(times, () => slip.gain(random.around(5)))
    .shape(wander(0.45, 1, 7))
    .lowpass(hz * 6);
  return resonate(slips, [hz, 9, 0], [hz * 1.7, 12, -1], [hz * 2.9, 14, -3], [hz * 4.6, 12, -8], [hz * 7.3, 9, -15]);
}
