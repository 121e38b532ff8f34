import { warble } from '../../parts/creatures';
import { wind } from '../../parts/elements';
import { bell } from '../../parts/objects';
import { evenly, loosely, series } from '../../parts/timing';
import { ambience, layer } from '../../render/design';

export default ambience({
  name: 'Temple Courtyard',
  tags: ['mandir', 'bells', 'prayer', 'india', 'spiritual', 'tanpura'],
  loopSeconds: 56,
  design(kit, seconds) {
    const { play, random, wander } = kit;
    const strings = ['G2', 'C3', 'C3', 'C2'].map((note) => play('tanpura', note, 4));
    const handBell = bell(kit, 1720, 1.3);
    const visitor = () =>
      series(evenly(random.pick([1, 1, 2]), 1.1), () => bell(kit, random.pick([523, 659, 784]), 4.5))
        .gain(random.between(-9, 0))
        .pan(random.between(-0.7, 0.7));
    return layer(
      layer(
        series(evenly(seconds + 4, 1), (pluck) => strings[pluck % 4]!)
          .lowpass(1300)
          .highpass(160)
          .slice(4, seconds + 4)
          .level(-8),
        series(loosely(kit, seconds, 3.5, 9), visitor)
          .lowpass(4000)
          .level(0),
        series(loosely(kit, 5, 0.13, 0.17), () => handBell)
          .fade(1.5)
          .pan(0.5)
          .level(-13)
          .at(30),
      ).reverb('temple', -3),
      wind(kit, seconds, wander(0.25, 0.5, 0.2)).level(-15),
      series(loosely(kit, seconds, 2, 7), () => warble(kit, 3, 4400).pan(random.around(1)))
        .reverb('outdoors', -6)
        .level(-14),
    );
  },
});
