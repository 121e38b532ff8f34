import { hiss, whistle } from '../../parts/air';
import { blast } from '../../parts/elements';
import { crackle } from '../../parts/textures';
import { curve, effect, layer, several } from '../../render/design';

export default effect({
  name: 'Diwali Firecrackers',
  tags: ['fireworks', 'patakha', 'ladi', 'rocket', 'festival', 'celebration'],
  design(kit) {
    const { random, scatter, wander } = kit;
    const grains = several(14, () => blast(kit, random.between(0.05, 0.13)).highpass(220));
    return layer(
      hiss(kit, 0.5, 6000)
        .shape(wander(0.3, 1, 60))
        .fade(0.02)
        .level(-14),
      scatter({ seconds: 2.2, perSecond: curve('0:14 0.5:36 2:30 2.2:5'), grains, depthDb: 10 })
        .level(-1)
        .at(0.45),
      whistle(kit, 0.9, curve('0:1500 0.9:3300'), 0).fade(0.05, 0.5).level(-9).at(2.3),
      blast(kit, 1.2).level(0).at(3.3),
      crackle(kit, 1.2, curve('0:220 1.2:10'), 1800, 7000).level(-11).at(3.65),
    ).reverb('outdoors', -7);
  },
});
