import { latch, thud } from '../../parts/objects';
import { creak } from '../../parts/textures';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Lift Arriving',
  tags: ['elevator', 'ding', 'doors open', 'floor', 'going up', 'elevator pitch'],
  design(kit) {
    const { modes, noise } = kit;
    const doors = layer(
      noise(1.5, 'pink').bandpass(curve('0:250 0.7:620 1.5:280'), 1.2).level(0),
      creak(kit, 1.5, curve('0:14 0.7:38 1.5:12'), 240).level(-6),
    );
    return layer(
      modes([988, 2.2, 0], [990, 2, -9], [2726, 0.7, -12], [5335, 0.2, -18]).level(0),
      latch(kit, 600).level(-14).at(0.65),
      doors.fade(0.4, 0.3).pan(curve('0:0 1.5:0.5')).level(-12).at(0.7),
      thud(kit, 85).level(-13).at(2.15),
    ).reverb('chamber', -12);
  },
});
