import { hiss } from '../../parts/air';
import { click, metal } from '../../parts/objects';
import { crackle } from '../../parts/textures';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Opening a Can',
  tags: ['soda', 'beer', 'fizz', 'ring pull', 'drink', 'crack open'],
  design(kit) {
    const { modes } = kit;
    return layer(
      metal(kit, 1500, 0.04).level(-9),
      hiss(kit, 0.32, curve('0:7500 0.32:4800')).fade(0.004, 0.3).level(-1).at(0.12),
      layer(metal(kit, 830, 0.11), click(kit, 1900, 0.07), modes([410, 0.12, 4]))
        .drive(2.5)
        .level(0)
        .at(0.27),
      crackle(kit, 1.8, curve('0:1100 1.8:120'), 4500, 11_000).fade(0.05, 1.4).level(-12).at(0.3),
    ).reverb('booth', -13);
  },
});
