import { bell, metal } from '../../parts/objects';
import { paced, series } from '../../parts/timing';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Bicycle Bell',
  tags: ['bike', 'ring ring', 'cycle', 'tring', 'street', 'postman'],
  design(kit) {
    const { random } = kit;
    const dome = bell(kit, 2780, 1.1);
    const thumb = () =>
      series(paced(0.2, curve('0:24 0.2:38')), () =>
        layer(dome.gain(random.around(4)), metal(kit, 900, 0.025).gain(-8)),
      );
    return series([0, 0.36], thumb).reverb('outdoors', -18);
  },
});
