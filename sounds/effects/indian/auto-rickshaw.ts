import { passing } from '../../parts/air';
import { engine, horn } from '../../parts/machines';
import { metal } from '../../parts/objects';
import { loosely, series } from '../../parts/timing';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Auto Rickshaw',
  tags: ['tuk tuk', 'three wheeler', 'street', 'horn', 'traffic', 'ride'],
  design(kit) {
    const putter = engine(kit, 5, curve('0:24 1.6:46 1.8:31 5:52'), 210).drive(2);
    return passing(
      layer(
        putter.level(0),
        series(loosely(kit, 5, 0.05, 0.2), () => metal(kit, 760, 0.05)).level(-15),
        series([1.5, 1.75], () => horn(kit, 0.16, 560)).level(1),
      ),
      2.3,
      7,
      7,
    ).reverb('outdoors', -14);
  },
});
