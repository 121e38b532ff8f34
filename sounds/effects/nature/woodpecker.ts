import { leaves } from '../../parts/elements';
import { click, wood } from '../../parts/objects';
import { paced, series } from '../../parts/timing';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Woodpecker',
  tags: ['bird', 'drumming', 'pecking', 'tree', 'forest', 'knocking'],
  design(kit) {
    const trunk = wood(kit, 690, 0.05);
    const burst = () =>
      series(paced(0.8, curve('0:16 0.8:23')), (_, at) => layer(trunk, click(kit, 1900).gain(-9)).gain(-14 * at * at));
    return layer(series([0, 1.7], burst).level(0), leaves(kit, 3, 1).fade(0.2, 1).level(-26)).reverb('outdoors', -5);
  },
});
