import { passing } from '../../parts/air';
import { warble } from '../../parts/creatures';
import { leaves, wind } from '../../parts/elements';
import { loosely, series } from '../../parts/timing';
import { ambience, layer } from '../../render/design';

export default ambience({
  name: 'Summer Meadow',
  tags: ['field', 'grasshoppers', 'bees', 'cicadas', 'countryside', 'afternoon'],
  loopSeconds: 48,
  design(kit, seconds) {
    const { noise, random, tone, wander, wideNoise } = kit;
    const breeze = wander(0.35, 1, 0.2);
    const grasshopper = () =>
      noise(random.between(1.2, 2.6))
        .bandpass(random.between(7000, 9500), 4)
        .tremolo(random.between(11, 19))
        .fade(0.6, 0.1)
        .gain(random.between(-8, 0))
        .pan(random.between(-0.8, 0.8));
    const bee = () =>
      passing(
        tone(5, wander(205, 245, 3), 'saw')
          .lowpass(1900)
          .shape(wander(0.6, 1, 5)),
        2.4,
        0.6,
        1.2,
      );
    return layer(
      wind(kit, seconds, (at) => breeze(at) * 0.6).level(-7),
      leaves(kit, seconds, breeze).level(-10),
      series(loosely(kit, seconds, 1, 3.6), grasshopper).level(-5),
      wideNoise(seconds)
        .bandpass(5600, 9)
        .tremolo(110, 0.7)
        .shape(wander(0.1, 1, 0.14))
        .level(-10),
      series([9, 33], bee).level(-4),
      series([4, 20, 27, 41], () => warble(kit, 11, 4200))
        .pan(0.4)
        .reverb('outdoors', -3)
        .level(-8),
    );
  },
});
