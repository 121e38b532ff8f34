import { howl, leaves, wind } from '../../parts/elements';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Gust of Wind',
  tags: ['breeze', 'howl', 'blow', 'tumbleweed', 'cold', 'deserted'],
  design(kit) {
    const force = curve('0:0.15 0.9:0.7 1.5:1 2.1:0.65 2.6:0.8 4.4:0');
    return layer(
      wind(kit, 4.4, force).level(0),
      howl(kit, 4.4, force, 780).level(-2),
      howl(kit, 4.4, force, 1270).level(-11),
      leaves(kit, 4.4, force).level(-12),
    )
      .pan(curve('0:-0.5 4.4:0.5'))
      .fade(0.1, 0.5);
  },
});
