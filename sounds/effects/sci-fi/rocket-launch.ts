import { flanged } from '../../parts/air';
import { blast } from '../../parts/elements';
import { crackle } from '../../parts/textures';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Rocket Launch',
  tags: ['lift off', 'blast off', 'space', 'roar', 'thrust', 'take off'],
  design(kit) {
    const { wander, wideNoise } = kit;
    const exhaust = wideNoise(6.5, 'pink')
      .shape(wander(0.6, 1, 28))
      .drive(3)
      .lowpass(curve('0:400 1.4:3600 3.5:1700 6.5:260'));
    return layer(
      blast(kit, 1.4).level(-3),
      flanged(exhaust, 0.09).fade(1, 3.8).level(0),
      crackle(kit, 5, 240, 400, 2600).fade(1, 3).level(-6).at(0.6),
    ).reverb('outdoors', -9);
  },
});
