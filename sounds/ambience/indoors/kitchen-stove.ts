import { hiss } from '../../parts/air';
import { metal, wood } from '../../parts/objects';
import { bubbles, crackle } from '../../parts/textures';
import { loosely, series } from '../../parts/timing';
import { ambience, layer } from '../../render/design';

export default ambience({
  name: 'Kitchen Stove',
  tags: ['cooking', 'simmering', 'frying', 'pot', 'recipe', 'food'],
  loopSeconds: 42,
  design(kit, seconds) {
    const { random, wander, wideNoise } = kit;
    const stir = () =>
      layer(
        series(loosely(kit, 1.8, 0.3, 0.5), () => metal(kit, 470, 0.14).gain(random.between(-8, 0))).level(0),
        hiss(kit, 2.6, 6000).fade(0.3, 1.8).level(-3),
      );
    return layer(
      bubbles(kit, seconds, wander(25, 60, 0.5), 170, 750)
        .lowpass(1500)
        .width(0.3)
        .pan(-0.4)
        .level(0),
      crackle(kit, seconds, wander(500, 1300, 0.3), 4000, 11_000)
        .width(0.4)
        .pan(0.35)
        .level(-4),
      wideNoise(seconds, 'pink').bandpass(320, 0.7).level(-10),
      series([8, 24.5, 34], stir).pan(0.35).level(-3),
      series(loosely(kit, 3, 0.28, 0.34), () => wood(kit, 260, 0.08))
        .pan(-0.1)
        .level(-5)
        .at(15),
    ).reverb('room', -11);
  },
});
