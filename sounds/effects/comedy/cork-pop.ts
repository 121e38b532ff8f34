import { click, thud } from '../../parts/objects';
import { crackle, creak } from '../../parts/textures';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Cork Pop',
  tags: ['champagne', 'bottle', 'plop', 'celebrate', 'fizz', 'wine'],
  design(kit) {
    const { tone } = kit;
    return layer(
      creak(kit, 0.2, curve('0:380 0.2:720'), 900).fade(0.02, 0.1).level(-15),
      layer(
        tone(0.13, curve('0:330 0.02:560 0.13:620')).struck().level(0),
        click(kit, 1400, 0.035).level(-6),
        thud(kit, 160, 0.07).level(-8),
      ).at(0.27),
      crackle(kit, 1.3, 900, 4500, 11_000).fade(0.1, 1.1).level(-17).at(0.32),
    )
      .drive(2.5)
      .reverb('room', -13);
  },
});
