import { clink } from '../../parts/objects';
import { bubbles } from '../../parts/textures';
import { bounces, loosely, series } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Stirring Tea',
  tags: ['teaspoon', 'cup', 'coffee', 'chai', 'china', 'break'],
  design(kit) {
    const { modes, noise, random } = kit;
    const cup = () =>
      modes(
        [1760, 0.22, random.around(6)],
        [4130, 0.14, random.around(6) - 2],
        [6950, 0.09, random.around(6) - 5],
        [9400, 0.05, -9],
      ).highpass(1100);
    return layer(
      series(loosely(kit, 1.8, 0.12, 0.24), () => cup().gain(random.between(-9, 0))).level(-3),
      layer(bubbles(kit, 1.9, 35, 500, 1600).level(0), noise(1.9, 'pink').bandpass(1760, 9).tremolo(3).level(-2))
        .fade(0.2)
        .level(-15),
      series([2.1, 2.25], cup).level(0),
      series(bounces(3, 0.07, 0.7), () => clink(kit, 2650, 0.12))
        .level(-4)
        .at(2.85),
    ).reverb('room', -14);
  },
});
