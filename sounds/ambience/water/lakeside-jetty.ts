import { wind } from '../../parts/elements';
import { wood } from '../../parts/objects';
import { bubbles, creak } from '../../parts/textures';
import { loosely, series } from '../../parts/timing';
import { ambience, curve, layer } from '../../render/design';

export default ambience({
  name: 'Lakeside Jetty',
  tags: ['lake', 'lapping water', 'boat', 'harbour', 'dock', 'ripples'],
  loopSeconds: 46,
  design(kit, seconds) {
    const { random, wander, wideNoise } = kit;
    const lap = () => {
      const length = random.between(1.1, 2);
      const slosh = wideNoise(length, 'pink')
        .bandpass(curve(`0:280 ${length * 0.4}:${random.between(700, 1300)} ${length}:400`), 1.2)
        .shape(wander(0.35, 1, 16));
      return layer(slosh.level(-2), bubbles(kit, length, 45, 260, 1900).level(0))
        .fade(length * 0.35, length * 0.65)
        .gain(random.between(-8, 0))
        .pan(random.around(0.9));
    };
    return layer(
      series(loosely(kit, seconds, 0.7, 1.9), lap).level(0),
      wind(kit, seconds, wander(0.3, 0.55, 0.2)).level(-11),
      series([7, 19.5, 24, 38], () => wood(kit, random.between(95, 125), 0.3).lowpass(700))
        .pan(0.5)
        .level(-6),
      series([12, 31], () => creak(kit, 0.9, curve('0:18 0.5:55 0.9:22'), 300).fade(0.3))
        .pan(0.4)
        .level(-13),
    );
  },
});
