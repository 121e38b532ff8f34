import { thickSaw } from '../../parts/electronics';
import { howl } from '../../parts/elements';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Ominous Drone',
  tags: ['dark', 'dread', 'true crime', 'sinister', 'low hum', 'mystery'],
  design(kit) {
    const { sample } = kit;
    return layer(
      layer(thickSaw(kit, 6, 55), thickSaw(kit, 6, 77.8).gain(-4))
        .lowpass(curve('0:200 2.5:850 6:180'), 2.5)
        .level(0),
      sample('ambi_glass_hum').slice(0.8, 6.8).level(-4),
      howl(kit, 6, curve('0:0.5 3:1 6:0.4'), 1100).level(-11),
    )
      .fade(0.5, 3)
      .reverb('temple', -6);
  },
});
