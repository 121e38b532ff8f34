import { bubbles } from '../../parts/textures';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Bubbles',
  tags: ['underwater', 'bubbling', 'potion', 'gurgle', 'boiling', 'diving'],
  design(kit) {
    const { raw } = kit;
    return layer(
      bubbles(kit, 2, curve('0:45 0.5:30 2:5'), 240, 750).level(0),
      bubbles(kit, 2.2, curve('0:10 0.8:70 2.2:4'), 800, 2400).level(-7),
      raw('bubbles', 1.6).fade(0.05, 1).level(-7),
    )
      .lowpass(4000)
      .reverb('room', -11);
  },
});
