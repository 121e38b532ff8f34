import { wind } from '../../parts/elements';
import { loosely, series } from '../../parts/timing';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Wind Chimes',
  tags: ['chimes', 'breeze', 'porch', 'peaceful', 'garden', 'meditation'],
  design(kit) {
    const { modes, random } = kit;
    const tubes = [784, 880, 1047, 1175, 1397].map((hz, index) =>
      modes([hz, 3.4, 0], [hz + 1.1, 3, -9], [hz * 2.76, 2, -5], [hz * 5.4, 0.8, -12])
        .highpass(500)
        .pan(index * 0.3 - 0.6),
    );
    return layer(
      series(loosely(kit, 3, 0.06, 0.45), (_, at) => random.pick(tubes).gain(random.between(-8, 0) - 2 * at)).level(0),
      wind(kit, 4.5, curve('0:0.3 1:0.7 4.5:0')).fade(0.2).level(-19),
    ).reverb('outdoors', -13);
  },
});
