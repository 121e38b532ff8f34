import { wood } from '../../parts/objects';
import { bounces, paced, series } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Coin Drop',
  tags: ['money', 'spin', 'coin toss', 'change', 'table', 'penny'],
  design(kit) {
    const { modes, random } = kit;
    const ring = (seconds: number) =>
      layer(
        modes(
          [3620, seconds, random.around(6) - 4],
          [6240, seconds, random.around(6)],
          [8310, seconds * 0.7, -3],
          [12_400, seconds / 2, -8],
        ).highpass(2200),
        wood(kit, 480, 0.03).gain(-13),
      );
    return layer(
      series(bounces(5, 0.2, 0.7), (bounce) => ring(0.45).gain(-2 * bounce)).level(0),
      series(
        paced(1.15, (at) => 13 / Math.sqrt(1.02 - at / 1.15)),
        () => ring(0.1),
      )
        .fade(0, 0.1)
        .level(-5)
        .at(0.58),
    ).reverb('booth', -12);
  },
});
