import { thud } from '../../parts/objects';
import { creak, rubble, rustle } from '../../parts/textures';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Falling Tree',
  tags: ['timber', 'wood', 'crack', 'branches', 'forest', 'collapse'],
  design: (kit) =>
    layer(
      creak(kit, 1.7, curve('0:9 0.8:28 1.7:95'), 210).fade(0, 0.3).level(-4),
      rubble(kit, 1.8, curve('0:6 1.2:20 1.8:90'), 450, 1700).level(-5),
      rustle(kit, 2.2, 3200).shape(curve('0:0 0.9:0.5 1.1:1 1.5:0.25 2.2:0')).level(-4).at(1.3),
      layer(
        thud(kit, 52, 0.9).level(0),
        rubble(kit, 0.8, curve('0:260 0.2:50 0.8:5'), 160, 1400).fade(0, 0.7).level(0),
      ).at(2.35),
    ).reverb('outdoors', -9),
});
