import { passing } from '../../parts/air';
import { engine, rolling } from '../../parts/machines';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Car Passing',
  tags: ['drive by', 'road', 'vehicle', 'traffic', 'tyres', 'travel'],
  design(kit) {
    const { raw } = kit;
    return layer(
      passing(layer(rolling(kit, 4.4, 92).level(0), engine(kit, 4.4, 92, 130).level(-5)), 1.9, 6, 19).level(0),
      raw('car pass', 2).fade(0.3, 0.6).pan(curve('0:-0.3 1:0.7')).level(-6).at(1.5),
    ).reverb('outdoors', -15);
  },
});
