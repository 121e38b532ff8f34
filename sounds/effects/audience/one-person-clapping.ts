import { handsOf } from '../../parts/crowd';
import { rustle } from '../../parts/textures';
import { paced, series } from '../../parts/timing';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'One Person Clapping',
  tags: ['clap', 'applause', 'solo', 'alone', 'single', 'well done'],
  design(kit) {
    const { random } = kit;
    const hands = handsOf(kit, 1150);
    return layer(
      series(paced(2.1, curve('0:4.4 0.8:5.2 2.1:3.8')), (_, at) => random.pick(hands).gain(random.around(2) - at * at))
        .drive(2)
        .level(0),
      rustle(kit, 2.2, 1200).tremolo(4.8).fade(0.1, 0.6).level(-27),
    ).reverb('room', -10);
  },
});
