import { bubbles, crackle } from '../../parts/textures';
import { loosely, series } from '../../parts/timing';
import { ambience, curve, layer } from '../../render/design';

export default ambience({
  name: 'Underwater',
  tags: ['deep sea', 'diving', 'submerged', 'bubbles', 'ocean', 'muffled'],
  loopSeconds: 42,
  design(kit, seconds) {
    const { random, wander, wideNoise } = kit;
    const breath = () =>
      bubbles(kit, 2.4, curve('0:20 0.5:110 2.4:4'), 200, 1100).fade(0.2, 1.4).pan(random.around(0.8));
    return layer(
      wideNoise(seconds, 'pink')
        .highpass(50)
        .lowpass(wander(260, 560, 0.35), 1.6)
        .shape(wander(0.6, 1, 0.3))
        .level(-4),
      series(loosely(kit, seconds, 5, 9), breath)
        .lowpass(1300)
        .reverb('chamber', -4)
        .level(0),
      bubbles(kit, seconds, 7, 130, 380).lowpass(700).level(-8),
      crackle(kit, seconds, 25, 2500, 6000).level(-24),
    );
  },
});
