import { farThunder, rainWash, wind } from '../../parts/elements';
import { bubbles, raindrops } from '../../parts/textures';
import { ambience, layer } from '../../render/design';

export default ambience({
  name: 'Monsoon',
  tags: ['heavy rain', 'downpour', 'baarish', 'gutter', 'puddles', 'tropical'],
  loopSeconds: 44,
  design(kit, seconds) {
    const { wander } = kit;
    const squall = wander(0.6, 1, 0.17);
    return layer(
      rainWash(kit, seconds, 130, 3200).level(-3),
      raindrops(kit, seconds, 700, 1400, 7000).shape(squall).boost(3000, -4).level(-3),
      raindrops(kit, seconds, wander(70, 170, 0.3), 280, 1400).level(-2),
      bubbles(kit, seconds, wander(40, 110, 0.5), 450, 2200)
        .width(0.3)
        .pan(-0.55)
        .level(-7),
      wind(kit, seconds, squall).level(-9),
      farThunder(kit, 8).pan(0.4).level(-3).at(21),
    );
  },
});
