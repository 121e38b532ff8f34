import { hiss } from '../../parts/air';
import { howl, wind } from '../../parts/elements';
import { creak } from '../../parts/textures';
import { series } from '../../parts/timing';
import { ambience, curve, layer } from '../../render/design';

export default ambience({
  name: 'Blizzard',
  tags: ['snowstorm', 'howling wind', 'winter', 'cold', 'arctic', 'gale'],
  loopSeconds: 42,
  design(kit, seconds) {
    const { wander } = kit;
    const gale = wander(0.45, 1, 0.45);
    const edges = [430, 680, 1090].map((hz, edge) =>
      howl(kit, seconds, (at) => gale(at + edge * 0.5), hz)
        .pan(edge * 0.6 - 0.6)
        .level(-3 * edge),
    );
    return layer(
      edges,
      wind(kit, seconds, gale).level(-1),
      hiss(kit, seconds, 7500)
        .shape((at) => gale(at) ** 3)
        .level(-12),
      series([11, 27.5], () => creak(kit, 1.1, curve('0:14 0.6:60 1.1:20'), 240).fade(0.3))
        .pan(-0.5)
        .level(-15),
    );
  },
});
