import { thickSaw } from '../../parts/electronics';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Downlifter',
  tags: ['fall', 'sweep down', 'drop', 'release', 'wind down', 'electronic'],
  design(kit) {
    const { sample, wideNoise } = kit;
    return layer(
      wideNoise(3, 'pink').bandpass(curve('0:9000 1:2000 3:220'), 1.8).tremolo(curve('0:16 3:3'), 0.5).level(0),
      thickSaw(kit, 3, curve('0:660 3:55')).lowpass(curve('0:5000 3:250')).level(-5),
      sample('bd_boom').level(-5),
    )
      .fade(0.004, 2.6)
      .reverb('hall', -10);
  },
});
