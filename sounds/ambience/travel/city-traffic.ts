import { mirrored, passing } from '../../parts/air';
import { engine, horn, rolling } from '../../parts/machines';
import { loosely, series } from '../../parts/timing';
import { ambience, curve, layer } from '../../render/design';

export default ambience({
  name: 'City Traffic',
  tags: ['street', 'cars', 'road', 'urban', 'town', 'commute'],
  loopSeconds: 52,
  design(kit, seconds) {
    const { random, wander, wideNoise } = kit;
    const car = (index: number) => {
      const pass = passing(rolling(kit, 8, random.between(55, 110)), 4, random.between(7, 16), random.between(11, 17));
      return index % 2 ? mirrored(pass).gain(-5) : pass.gain(random.between(-3, 0));
    };
    return layer(
      wideNoise(seconds, 'pink')
        .highpass(45)
        .lowpass(700)
        .shape(wander(0.7, 1, 0.2))
        .level(-6),
      series(loosely(kit, seconds + 2, 1.8, 5), car)
        .slice(4, seconds + 4)
        .lowpass(4500)
        .level(0),
      passing(engine(kit, 11, curve('0:32 4:56 4.6:38 11:60'), 90), 5.5, 12, 8)
        .level(-3)
        .at(20),
      series([11, 39.5, 39.85], () => horn(kit, 0.24, 410, 515))
        .lowpass(1500)
        .pan(0.6)
        .reverb('outdoors', 2)
        .level(-8),
    );
  },
});
