import { fire } from '../../parts/elements';
import { thud } from '../../parts/objects';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Fire Whoosh',
  tags: ['flame', 'ignite', 'fireball', 'burn', 'roast', 'torch'],
  design(kit) {
    const { wander, wideNoise } = kit;
    const flare = wideNoise(1.8, 'pink')
      .lowpass(curve('0:250 0.25:3800 0.7:1100 1.8:300'), 1.2)
      .shape(wander(0.45, 1, 32));
    return layer(
      flare.fade(0.2, 1.4).drive(2).level(0),
      thud(kit, 58, 0.7).fade(0.08, 0).level(-7).at(0.1),
      fire(kit, 2.4).fade(0.2, 1.6).level(-7).at(0.25),
    ).reverb('room', -15);
  },
});
