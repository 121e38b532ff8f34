import { hiss } from '../../parts/air';
import { splash } from '../../parts/elements';
import { bubbles } from '../../parts/textures';
import { loosely, series } from '../../parts/timing';
import { ambience, layer } from '../../render/design';

export default ambience({
  name: 'Waterfall',
  tags: ['falls', 'rapids', 'roar', 'river', 'gorge', 'white noise'],
  loopSeconds: 34,
  design(kit, seconds) {
    const { random, wander, wideNoise } = kit;
    return layer(
      wideNoise(seconds, 'pink')
        .highpass(55)
        .lowpass(480)
        .shape(wander(0.7, 1, 6))
        .level(0),
      wideNoise(seconds, 'pink')
        .bandpass(wander(800, 1300, 0.4), 0.5)
        .shape(wander(0.75, 1, 19))
        .level(-1),
      hiss(kit, seconds, 7000)
        .shape(wander(0.4, 1, 0.3))
        .level(-13),
      bubbles(kit, seconds, 140, 350, 2200).level(-7),
      series(loosely(kit, seconds, 0.9, 3), () => splash(kit, 0.9).fade(0.1, 0).pan(random.around(1))).level(-10),
    );
  },
});
