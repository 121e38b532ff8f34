import { bell, latch, metal, thud } from '../../parts/objects';
import { tinkle } from '../../parts/textures';
import { evenly, loosely, series } from '../../parts/timing';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Jackpot',
  tags: ['slot machine', 'coins', 'payout', 'big win', 'casino', 'money'],
  design: (kit) =>
    layer(
      series(evenly(3, 0.24), () => layer(latch(kit, 800), thud(kit, 120, 0.1).at(0.03))).level(-3),
      series(evenly(14, 0.1), (index) => bell(kit, [1047, 1319, 1760][index % 3]!, 0.6))
        .level(0)
        .at(0.75),
      tinkle(kit, 2.2, curve('0:40 0.4:90 1.6:60 2.2:4'), 3200, 7000).level(-2).at(0.95),
      series(loosely(kit, 1.9, 0.05, 0.14), () => metal(kit, 520, 0.1))
        .level(-10)
        .at(1),
    ).reverb('room', -12),
});
