import { latch, metal } from '../../parts/objects';
import { creak } from '../../parts/textures';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Cell Door',
  tags: ['prison', 'jail', 'slam', 'bars', 'locked up', 'true crime'],
  design(kit) {
    const { noise, sample } = kit;
    const rollers = layer(
      creak(kit, 1, curve('0:16 1:55'), 310).level(0),
      noise(1, 'pink').bandpass(curve('0:300 1:800'), 2).level(-3),
    );
    return layer(
      rollers.fade(0.15, 0.05).pan(curve('0:-0.6 1:0')).level(-8),
      layer(metal(kit, 128, 1.7).level(0), metal(kit, 415, 0.9).level(-3), sample('perc_impact1').level(-2))
        .drive(1.5)
        .level(0)
        .at(1),
      latch(kit, 520).level(-7).at(1.42),
    ).reverb('hall', -6);
  },
});
