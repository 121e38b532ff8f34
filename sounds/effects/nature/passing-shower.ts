import { rainWash } from '../../parts/elements';
import { raindrops } from '../../parts/textures';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Passing Shower',
  tags: ['rain', 'raindrops', 'downpour', 'cloudburst', 'weather', 'wet'],
  design: (kit) =>
    layer(
      raindrops(kit, 6.5, curve('0:14 1:40 2.5:130 4.5:50 6.5:3'), 500, 2800).level(-1),
      raindrops(kit, 6, curve('0:5 1:120 2.5:1400 4:900 6:10'), 1800, 8000).level(0),
      rainWash(kit, 5.6, 300, 5500).fade(2.4, 2.4).level(-2).at(0.3),
    ).reverb('outdoors', -16),
});
