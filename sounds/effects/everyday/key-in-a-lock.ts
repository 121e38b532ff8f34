import { hiss } from '../../parts/air';
import { latch, metal, wood } from '../../parts/objects';
import { creak, tinkle } from '../../parts/textures';
import { loosely, series } from '../../parts/timing';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Key in a Lock',
  tags: ['keys', 'unlock', 'door', 'jingle', 'bolt', 'coming home'],
  design(kit) {
    const { random } = kit;
    const pins = series(loosely(kit, 0.2, 0.025, 0.045), () => metal(kit, random.between(1700, 2400), 0.03));
    return layer(
      tinkle(kit, 0.6, curve('0:120 0.15:25 0.3:110 0.6:10'), 3000, 7500).width(0.5).level(-3),
      layer(pins.level(0), hiss(kit, 0.2, 4500).fade(0.03).level(-7))
        .level(-4)
        .at(0.75),
      creak(kit, 0.2, curve('0:60 0.2:140'), 740).level(-11).at(1.2),
      layer(latch(kit, 680), wood(kit, 130, 0.16).at(0.03))
        .level(0)
        .at(1.38),
      tinkle(kit, 0.25, 45, 3000, 7500).level(-10).at(1.44),
    ).reverb('room', -12);
  },
});
