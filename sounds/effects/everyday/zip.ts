import { click, clink } from '../../parts/objects';
import { creak, rustle } from '../../parts/textures';
import { paced, series } from '../../parts/timing';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Zip',
  tags: ['zipper', 'bag', 'jacket', 'packing', 'zip it', 'tent'],
  design(kit) {
    const { random } = kit;
    const pull = curve('0:90 0.12:380 0.24:170 0.4:620 0.62:900 0.68:200');
    const tooth = click(kit, 1700, 0.005);
    return layer(
      series(paced(0.68, pull), () => tooth.gain(random.around(4)))
        .boost(800, 8)
        .fade(0.03)
        .level(0),
      creak(kit, 0.68, pull, 760).level(-8),
      rustle(kit, 0.75, 900).fade(0.1).level(-15),
      clink(kit, 3400, 0.06).level(-10).at(0.69),
    ).reverb('booth', -15);
  },
});
