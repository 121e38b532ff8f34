import { metal, resonate } from '../../parts/objects';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Sword Draw',
  tags: ['blade', 'unsheathe', 'shing', 'knife', 'duel', 'fantasy'],
  design(kit) {
    const { modes, noise, wander } = kit;
    const edge = noise(0.42)
      .shape(wander(0.5, 1, 120))
      .bandpass(curve('0:1800 0.42:7000'), 2)
      .fade(0.1, 0.02);
    return layer(
      metal(kit, 620, 0.07).level(-10),
      layer(edge.level(-3), resonate(edge, [2350, 60, 0], [3870, 70, 0], [5610, 80, 0], [7930, 80, 0]).level(0)),
      modes([1170, 1.2, -9], [2350, 1.5, -4], [3870, 1.4, -2], [5610, 1.3, 0], [5618, 1.2, -5], [7930, 0.9, -3])
        .highpass(700)
        .level(1)
        .at(0.4),
    ).reverb('chamber', -13);
  },
});
