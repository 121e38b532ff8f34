import { rustle, tinkle } from '../../parts/textures';
import { series } from '../../parts/timing';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Glass Bangles',
  tags: ['chudiyan', 'jingle', 'jewellery', 'wrist', 'bride', 'clink'],
  design(kit) {
    const shake = (seconds: number) =>
      tinkle(kit, seconds, curve(`0:220 0.06:110 ${seconds}:8`), 3600, 7800)
        .width(0.4)
        .fade(0, seconds);
    return layer(
      series([0, 0.34, 0.85], (index) => shake(index === 2 ? 0.6 : 0.25)).level(0),
      rustle(kit, 1.2, 1500).fade(0.2, 0.6).level(-22),
    ).reverb('room', -13);
  },
});
