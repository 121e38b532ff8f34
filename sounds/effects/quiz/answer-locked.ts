import { swish } from '../../parts/air';
import { thickSaw } from '../../parts/electronics';
import { latch, thud } from '../../parts/objects';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Answer Locked',
  tags: ['final answer', 'lock in', 'confirm', 'decision', 'game show', 'tension'],
  design: (kit) =>
    layer(
      swish(kit, 0.22, 3000).level(-8),
      layer(latch(kit, 700).level(-1), thud(kit, 60, 0.6).level(-2).at(0.03)).at(0.15),
      layer([110, 165, 220].map((hz) => thickSaw(kit, 1.6, hz)))
        .lowpass(curve('0:4500 0.3:900 1.6:300'), 2)
        .fade(0.004, 1.5)
        .level(0)
        .at(0.18),
    ).reverb('hall', -11),
});
