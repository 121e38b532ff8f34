import { swish } from '../../parts/air';
import { click, thud } from '../../parts/objects';
import { rustle } from '../../parts/textures';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Page Turn',
  tags: ['book', 'paper', 'next chapter', 'flip', 'reading', 'story'],
  design: (kit) =>
    layer(
      rustle(kit, 0.3, 3800).shape(curve('0:0.4 0.06:0.8 0.2:0.25 0.3:0')).pan(0.4).level(-7),
      rustle(kit, 0.4, 2000).fade(0.25, 0.12).pan(curve('0:0.4 0.4:-0.4')).level(0).at(0.2),
      swish(kit, 0.35, 700).level(-7).at(0.28),
      layer(click(kit, 1100, 0.07), thud(kit, 150, 0.08).gain(-9))
        .pan(-0.4)
        .level(-3)
        .at(0.58),
    ).reverb('booth', -14),
});
