import { rainWash } from '../../parts/elements';
import { metal, resonate } from '../../parts/objects';
import { raindrops } from '../../parts/textures';
import { loosely, series } from '../../parts/timing';
import { drip } from '../../parts/water';
import { ambience, layer, several } from '../../render/design';

export default ambience({
  name: 'Rain on a Tin Roof',
  tags: ['rain', 'shelter', 'cosy', 'porch', 'drumming', 'sleep'],
  loopSeconds: 40,
  design(kit, seconds) {
    const { random, scatter, wander } = kit;
    const shower = wander(0.5, 1, 0.2);
    const sheets = several(40, () => metal(kit, random.between(260, 820), random.between(0.04, 0.09)).lowpass(4500));
    return layer(
      scatter({ seconds, perSecond: (at) => 190 * shower(at), grains: sheets, depthDb: 22 }).level(0),
      resonate(raindrops(kit, seconds, 300, 200, 1500), [170, 5, 0], [390, 6, 0], [710, 6, -3])
        .shape(shower)
        .level(-3),
      rainWash(kit, seconds, 600, 6000).level(-9),
      series(loosely(kit, seconds, 0.5, 1.3), () => drip(kit, random.between(750, 1050)).gain(random.around(6)))
        .pan(0.6)
        .level(-11),
    ).reverb('booth', -10);
  },
});
