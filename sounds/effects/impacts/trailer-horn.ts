import { thickSaw } from '../../parts/electronics';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Trailer Horn',
  tags: ['braam', 'brass', 'epic', 'ominous', 'cinematic', 'doom'],
  design(kit) {
    const { play } = kit;
    const opening = curve('0:300 0.18:3400 1.2:1500 3:250');
    return layer(
      layer(thickSaw(kit, 3, 65.4), thickSaw(kit, 3, 98).gain(-5))
        .drive(3)
        .lowpass(opening, 1.4)
        .fade(0.03, 1.8)
        .level(-1),
      play('trombone', '@ff G2+C3+Eb3', 2.4).drive(2.5).fade(0, 1.5).level(0),
      play('tuba', '@ff C2', 2.4).fade(0, 1.2).level(-5),
      play('taiko', '@ff C3', 0.5).level(-5),
    ).reverb('hall', -7);
  },
});
