import { click, metal } from '../../parts/objects';
import { tinkle } from '../../parts/textures';
import { bounces, series } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Pots and Pans',
  tags: ['crash', 'clatter', 'kitchen', 'clumsy', 'accident', 'off stage'],
  design(kit) {
    const { random, sample } = kit;
    const pan = (hz: number, firstGap: number) => {
      const ring = metal(kit, hz, 0.55);
      return series(bounces(5, firstGap, 0.66), (bounce) =>
        layer(ring, click(kit, hz * 4, 0.06)).gain(-3.5 * bounce),
      ).pan(random.around(0.9));
    };
    const lid = metal(kit, 690, 0.12);
    return layer(
      layer(pan(260, 0.26), pan(430, 0.19).at(0.11), pan(345, 0.3).at(0.42), pan(590, 0.17).at(0.7)).level(0),
      sample('perc_impact2').level(-4),
      tinkle(kit, 1, 25, 2200, 5000).level(-9).at(0.2),
      series(bounces(28, 0.13, 0.91), (turn) => lid.gain(-0.3 * turn))
        .level(-8)
        .at(1.2),
    ).reverb('room', -9);
  },
});
