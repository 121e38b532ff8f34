import { clink } from '../../parts/objects';
import { series } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Tapping a Glass',
  tags: ['toast', 'speech', 'attention', 'wedding', 'spoon', 'clink'],
  design(kit) {
    const { modes, random } = kit;
    const tap = () =>
      layer(
        modes(
          [1245, 1.5, 0],
          [1247.5, 1.4, -7],
          [3010, 0.7, random.around(4) - 3],
          [5480, 0.35, -6],
          [8520, 0.16, -10],
        ).level(0),
        clink(kit, 4300, 0.04).level(-11),
      );
    return series([0, 0.21, 0.41, 0.62, 0.82], (index) => tap().gain(index - 4)).reverb('chamber', -12);
  },
});
