import { wood } from '../../parts/objects';
import { creak, rustle } from '../../parts/textures';
import { loosely, series } from '../../parts/timing';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Footsteps on Wood',
  tags: ['steps', 'walking', 'floorboards', 'shoes', 'approaching', 'hallway'],
  design(kit) {
    const { random, raw } = kit;
    const step = (index: number) =>
      layer(
        wood(kit, random.between(105, 135), 0.15).level(0),
        raw('footstep', 0.2, index % 2 ? -2 : 0).level(-1),
        wood(kit, random.between(240, 320), 0.06).level(-9).at(random.between(0.08, 0.11)),
        rustle(kit, 0.12, 1700).fade(0.04, 0.07).level(-20).at(0.09),
      ).gain(Math.min(0, index * 1.5 - 6));
    return layer(
      series(loosely(kit, 3.9, 0.53, 0.58), step)
        .drive(2)
        .level(0),
      creak(kit, 0.3, curve('0:60 0.3:170'), 330).fade(0.1).level(-15).at(1.8),
    )
      .pan(curve('0:-0.6 4:0.3'))
      .reverb('room', -8);
  },
});
