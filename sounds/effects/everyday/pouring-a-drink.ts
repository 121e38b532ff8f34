import { bubbles } from '../../parts/textures';
import { loosely, series } from '../../parts/timing';
import { drip } from '../../parts/water';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Pouring a Drink',
  tags: ['water', 'glass', 'fill', 'tea', 'wine', 'glug'],
  design(kit) {
    const { noise, wander } = kit;
    // The air left in the glass shortens as it fills, so its note climbs.
    const column = curve('0:520 1.4:850 2.6:1750');
    const stream = noise(2.6, 'pink')
      .highpass(400)
      .shape(wander(0.1, 1, 40));
    return layer(
      layer(
        bubbles(kit, 2.6, 260, 600, 4200).boost(column, 12, 5).width(0.4).level(0),
        stream.bandpass(column, 16).level(-1),
        stream.level(-10),
      )
        .fade(0.04, 0.35)
        .level(0),
      series(loosely(kit, 2, 0.14, 0.22), (glug) => drip(kit, 290 - glug * 7).fade(0.015, 0))
        .level(-11)
        .at(0.15),
      series([0, 0.22], (drop) => drip(kit, 1500 + drop * 300))
        .level(-10)
        .at(2.7),
    ).reverb('booth', -12);
  },
});
