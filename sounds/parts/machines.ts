import { layer, several, type Kit } from '../render/design';
import { geometric, readerOf, type Curve } from '../render/dsp/curve';
import { click, latch, resonate, wood } from './objects';
import { loosely, paced, series } from './timing';

/** A piston engine: `firingHz` uneven bangs a second, through an exhaust that booms at `exhaustHz`. */
export function engine({ noise, random }: Kit, seconds: number, firingHz: Curve, exhaustHz: number) {
  const rateAt = readerOf(firingHz, geometric);
  const cylinders = several(2, () => noise(0.02).struck());
  const times = paced(seconds, (at) => rateAt(at) * (1 + random.around(0.015)));
  const bangs = series(times, (index) =>
    layer(cylinders[index % 2]!, noise(0.04).struck().gain(-11)).gain(random.around(2)),
  );
  return resonate(bangs, [exhaustHz, 1.2, 4], [exhaustHz * 2.7, 2, 0], [exhaustHz * 7, 1.5, -7]).lowpass(4500);
}

/** A car at a steady speed, which is mostly the noise of its tyres. */
export const rolling = ({ noise, tone, wander }: Kit, seconds: number, engineHz: number) =>
  layer(
    noise(seconds, 'pink').highpass(60).boost(900, 9, 0.8).normalised(),
    tone(seconds, wander(engineHz * 0.97, engineHz * 1.03, 0.7), 'saw')
      .lowpass(380)
      .gain(-8),
  );

/** A vehicle's horn: a buzzing diaphragm for each pitch, which takes a moment to reach it. */
export const horn = ({ tone }: Kit, seconds: number, ...pitches: number[]) =>
  layer(pitches.map((hz) => tone(seconds, (at) => hz * (1 - 0.08 * Math.exp(-at * 60)), 'saw')))
    .highpass(350)
    .drive(2.5)
    .boost(1900, 6, 1.5)
    .lowpass(4500)
    .fade(0.008, 0.03);

/** A key of a computer, which hits bottom and then springs back. */
export function keystroke(kit: Kit, hz = kit.random.between(380, 620)) {
  const { random } = kit;
  return layer(
    click(kit, random.between(2800, 4600)).gain(-7),
    wood(kit, hz, 0.055).at(0.008),
    wood(kit, hz * 1.9, 0.035)
      .gain(-8)
      .at(random.between(0.06, 0.09)),
  ).gain(random.between(-5, 0));
}

/** A word typed in `seconds`, and the space bar after it. */
export const typedWord = (kit: Kit, seconds: number) =>
  layer(
    series(loosely(kit, seconds, 0.055, 0.15), () => keystroke(kit).pan(kit.random.around(0.4))),
    keystroke(kit, 230).at(seconds + 0.05),
  );

/** A reflex camera: the mirror flips up, and falls again once the shutter has closed. */
export const shutter = (kit: Kit, hz: number, openSeconds: number) =>
  layer(
    latch(kit, hz),
    click(kit, hz * 3, 0.05).gain(-4),
    latch(kit, hz * 0.75).at(openSeconds),
    click(kit, hz * 2, 0.07)
      .gain(-4)
      .at(openSeconds + 0.01),
  );
