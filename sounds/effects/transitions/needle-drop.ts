import { click, thud } from '../../parts/objects';
import { crackle, creak } from '../../parts/textures';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Needle Drop',
  tags: ['vinyl', 'record player', 'crackle', 'gramophone', 'vintage', 'nostalgia'],
  design(kit) {
    const { sample } = kit;
    return layer(
      thud(kit, 70, 0.3).level(0),
      click(kit, 1500, 0.05).level(-2),
      creak(kit, 0.14, curve('0:700 0.14:200'), 800).fade(0.01, 0.08).level(-6).at(0.04),
      sample('vinyl_hiss').slice(1, 3.8).fade(0.05, 0.9).level(-7).at(0.05),
      crackle(kit, 2.5, curve('0:70 2.5:12'), 900, 6000).width(0.4).level(-7).at(0.1),
      thud(kit, 85, 0.12).level(-12).at(1.8),
    ).drive(2);
  },
});
