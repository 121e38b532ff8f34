import { resonate } from '../../parts/objects';
import { bubbles } from '../../parts/textures';
import { loosely, series } from '../../parts/timing';
import { drip } from '../../parts/water';
import { ambience, layer } from '../../render/design';

export default ambience({
  name: 'Dripping Cave',
  tags: ['cavern', 'drips', 'echo', 'underground', 'tunnel', 'dungeon'],
  loopSeconds: 48,
  design(kit, seconds) {
    const { random, wander, wideNoise } = kit;
    const stalactite = (hz: number, gap: number, side: number) =>
      series(loosely(kit, seconds, gap * 0.8, gap * 1.25), () =>
        drip(kit, hz * random.between(0.85, 1.18)).gain(random.between(-7, 0)),
      ).pan(side);
    return layer(
      layer(
        stalactite(820, 2.9, -0.5),
        stalactite(1350, 1.7, 0.6).gain(-4).at(0.6),
        stalactite(560, 5.3, 0.1).at(1.4),
        bubbles(kit, seconds, 4, 900, 3000).gain(-9),
      )
        .reverb('temple', 0)
        .level(0),
      bubbles(kit, seconds, 60, 500, 1700).lowpass(1400).level(-17),
      resonate(wideNoise(seconds, 'pink'), [88, 4, 0], [205, 6, -2], [340, 7, -5])
        .lowpass(900)
        .shape(wander(0.6, 1, 0.2))
        .level(-12),
    );
  },
});
