import { hiss } from '../../parts/air';
import { click, wood } from '../../parts/objects';
import { tinkle } from '../../parts/textures';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Glass Smash',
  tags: ['shatter', 'break', 'window', 'bottle', 'shards', 'crash'],
  design: (kit) =>
    layer(
      layer(click(kit, 2400, 0.08), wood(kit, 380, 0.08).gain(-3))
        .drive(2)
        .level(-1),
      hiss(kit, 0.7, 6500).struck().level(-2),
      tinkle(kit, 0.4, curve('0:900 0.4:60'), 1700, 8500).level(0),
      tinkle(kit, 1.2, curve('0:130 0.4:40 1.2:3'), 2800, 9000).fade(0, 0.9).level(-5).at(0.36),
    ).reverb('room', -12),
});
