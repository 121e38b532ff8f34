import { blast } from '../../parts/elements';
import { thud } from '../../parts/objects';
import { rubble } from '../../parts/textures';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Explosion',
  tags: ['blast', 'bomb', 'boom', 'kaboom', 'debris', 'blow up'],
  design(kit) {
    const { raw } = kit;
    return layer(
      blast(kit, 3.6).level(0),
      raw('explosion', 2.4, -3).level(-2),
      thud(kit, 44, 1.4).level(-4),
      rubble(kit, 2.4, curve('0:90 1:35 2.4:2'), 300, 2200).lowpass(2600).fade(0.3, 1.6).level(-13).at(0.45),
    ).reverb('outdoors', -7);
  },
});
