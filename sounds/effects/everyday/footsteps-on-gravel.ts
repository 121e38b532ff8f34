import { thud } from '../../parts/objects';
import { crackle } from '../../parts/textures';
import { loosely, series } from '../../parts/timing';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Footsteps on Gravel',
  tags: ['steps', 'walking', 'crunch', 'path', 'outdoors', 'hiking'],
  design(kit) {
    const { noise, random, wander } = kit;
    const crunch = (seconds: number) =>
      layer(
        crackle(kit, seconds, curve(`0:1800 ${seconds}:120`), 700, 6000).level(0),
        noise(seconds, 'pink')
          .bandpass(800, 0.7)
          .shape(wander(0.2, 1, 80))
          .level(-4),
      )
        .fade(0.02, seconds * 0.8)
        .width(0.4);
    const step = (index: number) =>
      layer(thud(kit, 85, 0.1).level(-9), crunch(0.18), crunch(0.28).gain(-2).at(random.between(0.1, 0.14)))
        .gain(random.around(3))
        .pan(index % 2 ? 0.15 : -0.15);
    return series(loosely(kit, 3.6, 0.56, 0.63), step).reverb('outdoors', -22);
  },
});
