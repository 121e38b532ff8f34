import { breaker } from '../../parts/elements';
import { bubbles } from '../../parts/textures';
import { series } from '../../parts/timing';
import { ambience, layer } from '../../render/design';

export default ambience({
  name: 'Sea Waves',
  tags: ['ocean', 'beach', 'surf', 'shore', 'seaside', 'calm'],
  loopSeconds: 54,
  design(kit, seconds) {
    const { random, wander, wideNoise } = kit;
    const starts = [0, 7.5, 16.5, 23, 32, 40.5, 47.5, 54];
    return layer(
      series(starts, () => breaker(kit, random.between(10, 12.5)).gain(random.between(-4, 0)).pan(random.around(0.7)))
        .boost(2600, -3)
        .level(0),
      wideNoise(seconds, 'pink')
        .highpass(60)
        .lowpass(650)
        .shape(wander(0.65, 1, 0.25))
        .level(-9),
      bubbles(kit, seconds, wander(5, 90, 0.25), 900, 3500).level(-21),
    );
  },
});
