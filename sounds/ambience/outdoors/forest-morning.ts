import { hoot, trill, warble } from '../../parts/creatures';
import { leaves, wind } from '../../parts/elements';
import { inTurn, loosely, series } from '../../parts/timing';
import { ambience, layer, several, type Sound } from '../../render/design';

export default ambience({
  name: 'Forest Morning',
  tags: ['birds', 'dawn chorus', 'woods', 'birdsong', 'nature', 'peaceful'],
  loopSeconds: 56,
  design(kit, seconds) {
    const { random, scatter, wander } = kit;
    const bird = (shortestGap: number, longestGap: number, side: number, song: () => Sound) =>
      series(loosely(kit, seconds, shortestGap, longestGap).slice(1), () => song().gain(random.between(-5, 0))).pan(
        side,
      );
    const dove = () =>
      inTurn(
        [0.22, 0.45, 0.25].map((length) => hoot(kit, length, 510)),
        0.09,
      );
    const chorus = several(24, () => warble(kit, 4, random.between(2400, 5600)));
    const breeze = wander(0.45, 1, 0.17);
    return layer(
      layer(
        bird(5, 10, -0.5, () => warble(kit, random.pick([5, 7, 9]), 2500)).level(-2),
        bird(4, 9, 0.3, () => warble(kit, 6, 5000)).level(-4),
        bird(7, 13, 0.7, () => trill(kit, 14, 4800)).level(-6),
        bird(8, 15, -0.2, dove).level(-8),
      ).reverb('outdoors', -7),
      scatter({ seconds, perSecond: 2.4, grains: chorus, depthDb: 12 }).reverb('hall', 2).level(-9),
      leaves(kit, seconds, breeze).level(-17),
      wind(kit, seconds, (at) => breeze(at) / 2).level(-15),
    );
  },
});
