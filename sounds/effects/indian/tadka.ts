import { metal } from '../../parts/objects';
import { crackle } from '../../parts/textures';
import { series } from '../../parts/timing';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Tadka',
  tags: ['sizzle', 'frying', 'tempering', 'hot oil', 'mustard seeds', 'cooking'],
  design(kit) {
    const { sample } = kit;
    return layer(
      crackle(kit, 3.6, curve('0:3500 1:1800 3.6:400'), 3000, 11_000).level(0),
      sample('ambi_sauna').slice(0.1, 3.7).highpass(1500).level(-4),
      crackle(kit, 3.2, curve('0:8 1:45 3.2:8'), 900, 3200).level(-4),
      series([0, 1.5, 1.85], () => metal(kit, 540, 0.22)).level(-8),
    )
      .fade(0, 1.6)
      .reverb('booth', -13);
  },
});
