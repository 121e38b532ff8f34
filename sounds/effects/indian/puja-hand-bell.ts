import { bell } from '../../parts/objects';
import { crackle } from '../../parts/textures';
import { loosely, series } from '../../parts/timing';
import { effect, layer, several } from '../../render/design';

export default effect({
  name: 'Puja Hand Bell',
  tags: ['ghanti', 'aarti', 'prayer', 'ringing', 'brass', 'worship'],
  design(kit) {
    const { random } = kit;
    const sides = several(2, () => bell(kit, 1560, 1.7));
    return layer(
      series(loosely(kit, 2.6, 0.12, 0.16), (swing) => sides[swing % 2]!.gain(random.around(2) - 3 * (swing % 2)))
        .tremolo(3.6, 0.25)
        .level(0),
      crackle(kit, 2.6, 14, 2500, 5000).width(0.2).level(-23),
    ).reverb('temple', -13);
  },
});
