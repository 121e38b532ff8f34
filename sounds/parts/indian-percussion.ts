import { curve, layer, several, type Kit } from '../render/design';
import { click } from './objects';

/** A string of ankle bells. Each call of the result shakes it: the pellets rattle, and settle within `seconds`. */
export function ankleBells({ modes, random, scatter }: Kit) {
  const grains = several(40, () => {
    const hz = random.between(2700, 4600);
    return modes([hz, 0.13, -5], [hz * 1.62, 0.12, 0], [hz * 2.31, 0.08, -2], [hz * 3.1, 0.05, -7]);
  });
  return (seconds: number) =>
    scatter({ seconds, perSecond: curve(`0:1600 0.04:600 ${seconds}:40`), grains, spread: 0.4 })
      .shape(curve(`0:1 ${seconds}:0.3`))
      .normalised();
}

/** The two heads of a dhol: the bass under a heavy curved stick, and the treble under a thin cane. */
export const dholHeads = (kit: Kit) => ({
  bass: layer(
    kit.drum('surdo', 120).slice(0, 0.6).fade(0, 0.4).level(-2),
    kit.sample('drum_tom_lo_hard').pitch(-2).slice(0, 0.5).fade(0, 0.4).level(-3),
    kit.play('tabla', 'ge!', 0.4).level(-4),
  )
    .drive(2)
    .level(0),
  treble: layer(
    kit.drum('highTimbale', 115).slice(0, 0.22).fade(0, 0.18).level(0),
    kit.play('tabla', 'tak!', 0.2).pitch(5).level(-3),
    click(kit, 3000, 0.04).level(-8),
  ).level(-3),
});
