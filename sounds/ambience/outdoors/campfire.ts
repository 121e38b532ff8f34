import { fire, wind } from '../../parts/elements';
import { click } from '../../parts/objects';
import { crackle, rubble } from '../../parts/textures';
import { loosely, series } from '../../parts/timing';
import { ambience, curve, layer } from '../../render/design';

export default ambience({
  name: 'Campfire',
  tags: ['fire', 'crackling', 'bonfire', 'camping', 'fireplace', 'cosy'],
  loopSeconds: 44,
  design(kit, seconds) {
    const { random, wander } = kit;
    const settle = () =>
      layer(rubble(kit, 0.3, 25, 180, 600).level(0), crackle(kit, 1.5, curve('0:220 1.5:5'), 1500, 7000).level(-1));
    return layer(
      fire(kit, seconds).width(0.7).level(0),
      series(loosely(kit, seconds, 0.4, 3.2), () =>
        click(kit, random.between(700, 2000), 0.05).gain(random.between(-9, 0)).pan(random.around(0.6)),
      ).level(-5),
      series([13, 33.5], settle).level(-5),
      wind(kit, seconds, wander(0.3, 0.6, 0.15)).level(-20),
    );
  },
});
