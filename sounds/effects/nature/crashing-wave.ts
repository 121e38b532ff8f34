import { breaker, farThunder, splash } from '../../parts/elements';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Crashing Wave',
  tags: ['sea', 'ocean', 'surf', 'beach', 'shore', 'spray'],
  design: (kit) =>
    layer(
      breaker(kit, 5.5).level(0),
      splash(kit, 2).fade(0.15, 0).level(-6).at(1.25),
      farThunder(kit, 2.5).level(-7).at(1.1),
    ).pan(curve('0:0.3 5:-0.3')),
});
