import { hiss } from '../../parts/air';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Whoopee Cushion',
  tags: ['fart', 'raspberry', 'rude', 'prank', 'parp', 'toot'],
  design(kit) {
    const { noise, tone, wander } = kit;
    const slack = wander(0.8, 1.2, 26);
    const flaps = tone(0.95, (at) => (118 - 85 * at + 45 * Math.exp(-at * 16)) * slack(at), 'saw');
    const neck = layer(flaps, noise(0.95).times(flaps).gain(-11))
      .drive(3)
      .boost(curve('0:620 0.95:340'), 11, 2)
      .lowpass(2400);
    return layer(
      neck.shape(curve('0:0 0.015:1 0.55:0.8 0.66:0.05 0.7:0.8 0.79:0.05 0.85:0.6 0.95:0')).level(0),
      hiss(kit, 1.05, 1800).fade(0.02, 0.4).level(-24),
    ).reverb('booth', -13);
  },
});
