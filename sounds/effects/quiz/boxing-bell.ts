import { bell, metal, wood } from '../../parts/objects';
import { evenly, series } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Boxing Bell',
  tags: ['round one', 'fight', 'ding ding', 'ring', 'versus', 'debate'],
  design(kit) {
    const gongStrike = () =>
      layer(bell(kit, 845, 2.4).level(0), metal(kit, 1320, 0.5).level(-8), wood(kit, 260, 0.05).level(-13));
    return series(evenly(3, 0.26), gongStrike).drive(1.3).reverb('hall', -12);
  },
});
