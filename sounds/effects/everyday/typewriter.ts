import { bell, click, latch, metal, thud, wood } from '../../parts/objects';
import { creak } from '../../parts/textures';
import { inTurn, loosely, series } from '../../parts/timing';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Typewriter',
  tags: ['typing', 'keys', 'carriage return', 'bell', 'writer', 'vintage'],
  design(kit) {
    const { random } = kit;
    const letter = () =>
      layer(
        wood(kit, 330, 0.04).gain(-12),
        layer(metal(kit, random.between(850, 1150), 0.06), click(kit, 2200, 0.05), wood(kit, 210, 0.07).gain(-3)).at(
          0.025,
        ),
        click(kit, 3800).gain(-10).at(0.075),
      ).gain(random.around(3));
    return layer(
      inTurn(
        [0.6, 0.4, 0.7].map((seconds) => series(loosely(kit, seconds, 0.09, 0.17), letter)),
        0.14,
      )
        .drive(2)
        .level(0),
      bell(kit, 2090, 1.3).level(-2).at(2.2),
      creak(kit, 0.45, curve('0:45 0.45:110'), 820).level(-4).at(2.6),
      layer(latch(kit, 640), thud(kit, 120, 0.12).at(0.03))
        .level(0)
        .at(3.04),
    ).reverb('room', -12);
  },
});
