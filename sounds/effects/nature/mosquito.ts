import { clap } from '../../parts/hands';
import { effect, layer, sine } from '../../render/design';

export default effect({
  name: 'Mosquito',
  tags: ['insect', 'buzz', 'fly', 'swat', 'annoying', 'slap'],
  design(kit) {
    const { tone, wander } = kit;
    const [wingbeat, nearness] = [wander(520, 680, 4), wander(0.25, 1, 2.5)];
    const whine = tone(2.8, wingbeat, 'saw')
      .lowpass(3200)
      .shape(nearness)
      .shape(wander(0.8, 1, 40));
    return layer(
      whine
        .fade(0.2, 0.02)
        .pan((at) => 0.8 * sine(0.55, at))
        .level(0),
      clap(kit, 1200).drive(2).level(1).at(2.8),
    ).reverb('booth', -15);
  },
});
