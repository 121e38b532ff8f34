import { latch } from '../../parts/objects';
import { creak } from '../../parts/textures';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Creaking Door',
  tags: ['door opening', 'hinge', 'squeak', 'old house', 'spooky', 'enter'],
  design(kit) {
    const { raw } = kit;
    const hinge = creak(kit, 2, curve('0:22 0.3:70 0.7:310 1:240 1.3:420 1.65:90 2:16'), 430).fade(0.08, 0.25);
    return layer(
      latch(kit, 980).level(-4),
      hinge.level(0).at(0.25),
      raw('creak', 1.4, -5).lowpass(5000).level(-5).at(0.5),
    ).reverb('room', -9);
  },
});
