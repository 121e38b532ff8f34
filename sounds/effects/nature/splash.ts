import { splash } from '../../parts/elements';
import { click } from '../../parts/objects';
import { bubbles } from '../../parts/textures';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Splash',
  tags: ['water', 'dive', 'pool', 'plunge', 'jump in', 'lake'],
  design(kit) {
    const { tone } = kit;
    return layer(
      click(kit, 1100, 0.1).level(-4),
      splash(kit, 1.1).level(0),
      tone(0.25, curve('0:130 0.25:330')).struck(0.01).level(-4).at(0.11),
      splash(kit, 1.3).fade(0.1, 0).level(-4).at(0.36),
      bubbles(kit, 1.4, curve('0:50 1.4:4'), 350, 1500).fade(0, 1).level(-11).at(0.6),
    ).reverb('outdoors', -17);
  },
});
