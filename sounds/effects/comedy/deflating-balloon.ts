import { hiss } from '../../parts/air';
import { click } from '../../parts/objects';
import { curve, effect, layer, sine } from '../../render/design';

export default effect({
  name: 'Deflating Balloon',
  tags: ['squeal', 'let down', 'air', 'anticlimax', 'fizzle out', 'raspberry'],
  design(kit) {
    const { tone, wander } = kit;
    const stretch = wander(0.88, 1.12, 9);
    const neck = tone(2, (at) => (1050 - 240 * at * at) * stretch(at), 'saw')
      .boost(1500, 7, 2)
      .lowpass(4200);
    return layer(
      neck
        .tremolo(curve('0:5 1.2:14 2:34'), 0.55)
        .fade(0.03, 0.1)
        .pan((at) => 0.4 * at * sine(1.6, at))
        .level(0),
      hiss(kit, 2.1, 4000).fade(0.05, 0.3).level(-15),
      click(kit, 600, 0.07).level(-9).at(2.25),
    ).reverb('room', -14);
  },
});
