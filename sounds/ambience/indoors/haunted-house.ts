import { howl, wind } from '../../parts/elements';
import { resonate, wood } from '../../parts/objects';
import { creak } from '../../parts/textures';
import { loosely, series } from '../../parts/timing';
import { ambience, layer } from '../../render/design';

export default ambience({
  name: 'Haunted House',
  tags: ['horror', 'creepy', 'creaks', 'draught', 'spooky', 'true crime'],
  loopSeconds: 56,
  design(kit, seconds) {
    const { random, sample, wander, wideNoise } = kit;
    const draught = wander(0.35, 1, 0.2);
    const timber = () => {
      const length = random.between(0.6, 1.8);
      return creak(kit, length, wander(12, 120, 1.6), random.between(190, 420))
        .fade(length / 3)
        .gain(random.between(-7, 0))
        .pan(random.between(-0.8, 0.8));
    };
    return layer(
      resonate(wideNoise(seconds, 'pink'), [58, 30, 0], [82, 30, 0], [233, 50, 0], [247, 50, 0]).lowpass(700).level(-1),
      wind(kit, seconds, draught).lowpass(700).level(-5),
      layer(
        howl(kit, seconds, draught, 560).pan(-0.4).level(-4),
        series(loosely(kit, seconds, 5, 11), timber).level(-6),
        series([21, 21.9, 22.7, 44], () => wood(kit, 85, 0.25))
          .lowpass(600)
          .pan(0.6)
          .level(-4),
        sample('ambi_glass_rub').pitch(-3).fade(1).level(-17).at(33),
      ).reverb('hall', -3),
    );
  },
});
