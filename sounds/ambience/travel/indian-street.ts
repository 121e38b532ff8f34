import { mirrored, passing } from '../../parts/air';
import { engine, horn } from '../../parts/machines';
import { bell } from '../../parts/objects';
import { evenly, inTurn, loosely, series } from '../../parts/timing';
import { ambience, layer, several } from '../../render/design';

export default ambience({
  name: 'Indian Street',
  tags: ['traffic', 'horns', 'auto rickshaw', 'scooters', 'busy road', 'city'],
  loopSeconds: 50,
  design(kit, seconds) {
    const { random, wander, wideNoise } = kit;
    const twoStroke = (index: number) => {
      const pass = passing(
        engine(kit, 7, wander(24, 58, 0.5), random.between(140, 240)),
        3.5,
        random.between(5, 10),
        7,
      );
      return (index % 2 ? mirrored(pass) : pass).gain(random.between(-6, 0));
    };
    const honk = () => {
      const hz = random.between(340, 620);
      const toot = horn(kit, random.between(0.1, 0.45), hz, hz * random.pick([1.01, 1.2, 1.26]));
      return inTurn(
        several(random.pick([1, 2, 2, 3]), () => toot),
        0.08,
      )
        .lowpass(random.between(900, 2600))
        .gain(random.between(-14, 0))
        .pan(random.between(-0.8, 0.8));
    };
    const cycleBell = bell(kit, 2650, 0.8);
    return layer(
      wideNoise(seconds, 'pink')
        .highpass(55)
        .lowpass(1000)
        .shape(wander(0.75, 1, 0.4))
        .level(-8),
      series(loosely(kit, seconds + 2, 2.5, 5.5), twoStroke)
        .slice(3, seconds + 3)
        .level(0),
      series(loosely(kit, seconds, 0.5, 2.8), honk)
        .reverb('outdoors', -2)
        .level(2),
      series([14, 37], () => series(evenly(7, 0.035), () => cycleBell))
        .pan(-0.5)
        .level(-13),
    );
  },
});
