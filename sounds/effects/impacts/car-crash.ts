import { rolling } from '../../parts/machines';
import { metal, thud } from '../../parts/objects';
import { tinkle } from '../../parts/textures';
import { loosely, series } from '../../parts/timing';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Car Crash',
  tags: ['skid', 'tyres', 'brakes', 'collision', 'accident', 'wreck'],
  design(kit) {
    const { random, raw } = kit;
    const crumple = series(loosely(kit, 0.35, 0.02, 0.07), () => metal(kit, random.between(140, 480), 0.25)).drive(4);
    return layer(
      raw('skid', 1, -3).level(-4),
      rolling(kit, 0.9, 80).fade(0.05).level(-10),
      layer(raw('car crash', 2).level(0), crumple.level(-3), thud(kit, 55, 0.6).level(-3)).at(0.8),
      tinkle(kit, 1.4, curve('0:220 0.5:50 1.4:3'), 2800, 8500).fade(0, 1).level(-9).at(0.9),
    ).reverb('outdoors', -12);
  },
});
