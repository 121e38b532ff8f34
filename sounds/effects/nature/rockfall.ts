import { farThunder } from '../../parts/elements';
import { rubble, rustle } from '../../parts/textures';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Rockfall',
  tags: ['landslide', 'earthquake', 'stones', 'rubble', 'collapse', 'avalanche'],
  design: (kit) =>
    layer(
      rubble(kit, 4.2, curve('0:25 0.8:160 2:120 4.2:3'), 500, 2600).fade(0, 2).level(-3),
      rubble(kit, 2.4, curve('0:6 0.8:30 2.4:3'), 90, 380).drive(2).level(0).at(0.35),
      farThunder(kit, 4).level(-2).at(0.2),
      rustle(kit, 4, 2400).fade(1, 2.5).level(-12),
    ).reverb('outdoors', -8),
});
