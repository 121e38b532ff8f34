import { hoot, trill } from '../../parts/creatures';
import { leaves } from '../../parts/elements';
import { series } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Cuckoo',
  tags: ['bird', 'call', 'spring', 'woods', 'crazy', 'countryside'],
  design(kit) {
    const { wander } = kit;
    const call = () => layer(hoot(kit, 0.15, 690), hoot(kit, 0.28, 555).at(0.29));
    return layer(
      series([0, 1.12, 2.27], call).level(0),
      leaves(kit, 3.4, wander(0.6, 1, 1))
        .fade(0.3, 1)
        .level(-27),
      trill(kit, 8, 5200).pan(-0.7).level(-24).at(1.6),
    ).reverb('outdoors', -7);
  },
});
