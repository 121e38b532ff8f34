import { swish } from '../../parts/air';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Quick Swish',
  tags: ['swipe', 'whip', 'swoosh', 'fast', 'cut', 'air'],
  design(kit) {
    const { noise } = kit;
    return layer(
      swish(kit, 0.3, 3400).pan(curve('0:0.7 0.3:-0.7')).level(0),
      swish(kit, 0.34, 620).level(-4),
      noise(0.2).bandpass(curve('0:3000 0.2:11000'), 7).fade(0.14, 0.05).level(-12),
    ).reverb('booth', -14);
  },
});
