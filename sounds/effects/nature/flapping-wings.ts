import { hiss, swish } from '../../parts/air';
import { click } from '../../parts/objects';
import { paced, series } from '../../parts/timing';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Flapping Wings',
  tags: ['birds', 'pigeons', 'take flight', 'fly away', 'flutter', 'flock'],
  design(kit) {
    const { random } = kit;
    const flap = () =>
      layer(
        swish(kit, 0.11, random.between(600, 1000)),
        click(kit, 1700, 0.04).gain(-8).at(0.05),
        hiss(kit, 0.09, 4500).fade(0.04).gain(-19),
      );
    const bird = (start: number, side: number) =>
      series(paced(1.6, curve(`0:${random.between(9, 11)} 1.6:6`)), flap)
        .fade(0, 1.5)
        .pan(curve(`0:0 1.6:${side}`))
        .at(start);
    return layer(bird(0, -0.9), bird(0.33, 0.8), bird(0.58, 0.2)).reverb('outdoors', -16);
  },
});
