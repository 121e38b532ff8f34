import { curve, layer, type Kit } from '../render/design';
import { readerOf, type Curve } from '../render/dsp/curve';
import { bubbles, crackle, raindrops } from './textures';

/** Moving air, whose `force` runs from 0 to 1. It grows brighter as it grows louder. */
export function wind({ wideNoise, wander }: Kit, seconds: number, force: Curve) {
  const [forceAt, buffet] = [readerOf(force), wander(0.8, 1, 5)];
  return wideNoise(seconds, 'pink')
    .bandpass((at) => 160 + 560 * forceAt(at), 0.9)
    .lowpass(3500)
    .shape((at) => forceAt(at) * buffet(at));
}

/** The note that wind makes on a wire or an edge. It reaches `hz` at full force. */
export function howl({ noise }: Kit, seconds: number, force: Curve, hz: number) {
  const forceAt = readerOf(force);
  const pitch = (at: number) => hz * (0.5 + 0.5 * forceAt(at));
  return noise(seconds)
    .bandpass(pitch, 22)
    .bandpass(pitch, 6)
    .shape((at) => forceAt(at) ** 2);
}

/** Leaves, which stir only in the stronger gusts. */
export function leaves({ wideNoise, wander }: Kit, seconds: number, force: Curve) {
  const [forceAt, flutter] = [readerOf(force), wander(0.6, 1, 22)];
  return wideNoise(seconds, 'pink')
    .bandpass(5200, 0.6)
    .shape((at) => forceAt(at) ** 2 * flutter(at));
}

/** Thunder from far enough away that only its roll arrives. */
export const farThunder = ({ wideNoise, wander }: Kit, seconds: number) =>
  wideNoise(seconds, 'pink')
    .lowpass(curve(`0:750 ${seconds}:200`))
    .lowpass(900)
    .highpass(45)
    .shape(wander(0.3, 1, 13))
    .shape(wander(0.3, 1, 1.9))
    .fade(0.25, seconds * 0.75)
    .normalised();

/** The even wash of rain too far off for its drops to be told apart. */
export const rainWash = ({ wideNoise, wander }: Kit, seconds: number, lowHz: number, highHz: number) =>
  wideNoise(seconds, 'pink')
    .highpass(lowHz)
    .lowpass(highHz)
    .shape(wander(0.65, 1, 0.22));

/** One wave: it gathers, breaks a quarter of the way through, and runs up the sand as foam. */
export function breaker(kit: Kit, seconds: number) {
  const over = (shares: string) => {
    const valueAt = readerOf(curve(shares));
    return (at: number) => valueAt(at / seconds);
  };
  const water = kit
    .wideNoise(seconds, 'pink')
    .highpass(70)
    .lowpass(over('0:300 0.18:700 0.26:3800 0.5:2400 1:900'), 0.5)
    .shape(kit.wander(0.7, 1, 9))
    .shape(over('0:0 0.08:0.15 0.19:0.4 0.26:1 0.42:0.6 0.7:0.14 1:0'));
  const foam = raindrops(kit, seconds, 700, 2500, 9500).shape(over('0:0 0.25:0 0.5:1 0.75:0.55 1:0'));
  return layer(water.level(0), foam.level(-11));
}

/** Water thrown up and falling back. */
export function splash(kit: Kit, seconds: number) {
  const spray = kit
    .wideNoise(seconds, 'pink')
    .bandpass(curve(`0:1100 0.08:3000 ${seconds}:4500`), 0.5)
    .shape(kit.wander(0.3, 1, 45));
  const drops = bubbles(kit, seconds, curve(`0:500 ${seconds / 2}:120 ${seconds}:5`), 500, 4500);
  return layer(spray.struck(0.012).level(0), drops.fade(0.02, seconds * 0.8).level(-4));
}

/** Burning wood: the flutter of flame, the hiss of sap, and fibres that snap in clusters. */
export function fire(kit: Kit, seconds: number) {
  const { wideNoise, wander } = kit;
  const [flurry, sap] = [wander(0, 1, 3), wander(0, 1, 1.3)];
  const flame = wideNoise(seconds, 'pink')
    .highpass(60)
    .lowpass(wander(220, 620, 4));
  const steam = wideNoise(seconds).bandpass(6000, 0.8);
  return layer(
    flame.shape(wander(0.5, 1, 7)).level(-6),
    steam.shape((at) => 0.3 + sap(at) ** 4).level(-16),
    crackle(kit, seconds, (at) => 12 + 130 * flurry(at) ** 5, 1200, 8000).level(-1),
  );
}

/** An explosion, whose highs are gone long before its lows. */
export const blast = ({ wideNoise, wander }: Kit, seconds: number) =>
  wideNoise(seconds, 'pink')
    .shape(wander(0.6, 1, 40))
    .struck(0.0005)
    .drive(4)
    .lowpass(curve(`0:10000 ${seconds / 5}:2200 ${seconds}:250`))
    .fade(0, seconds / 3)
    .normalised();
