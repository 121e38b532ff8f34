import { birdNote } from '../../parts/creatures';
import { leaves } from '../../parts/elements';
import { series } from '../../parts/timing';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Koel',
  tags: ['bird', 'cuckoo', 'kuhu', 'summer', 'mango season', 'morning'],
  design(kit) {
    const { wander } = kit;
    // Each call is pitched a little above the last, as the bird works itself up.
    const call = (index: number) => {
      const hz = 930 * 1.055 ** index;
      const rise = curve(`0:${hz * 1.05} 0.12:${hz * 1.5} 0.24:${hz * 1.52} 0.36:${hz * 1.25}`);
      return layer(
        birdNote(kit, 0.14, curve(`0:${hz * 0.88} 0.14:${hz}`)).gain(-4),
        birdNote(kit, 0.36, rise).at(0.15),
      ).gain(index);
    };
    return layer(
      series([0, 1, 1.95, 2.85], call).level(0),
      leaves(kit, 3.9, wander(0.6, 1, 1))
        .fade(0.2, 1)
        .level(-28),
    ).reverb('outdoors', -9);
  },
});
