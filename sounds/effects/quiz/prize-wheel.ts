import { click, wood } from '../../parts/objects';
import { paced, series } from '../../parts/timing';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Prize Wheel',
  tags: ['spin', 'wheel', 'random pick', 'lucky draw', 'clicking', 'raffle'],
  design(kit) {
    const { noise, random } = kit;
    const pegs = paced(4.2, (at) => 1.7 + 30 * (1 - at / 4.3) ** 2);
    return layer(
      series(pegs, (_, at) =>
        layer(wood(kit, 880 - 35 * at, 0.06), click(kit, 2800).gain(-6)).gain(random.around(2)),
      ).level(0),
      noise(3.6, 'pink')
        .bandpass(curve('0:500 3.6:150'), 1.5)
        .tremolo(curve('0:4 3.6:0.6'), 0.5)
        .fade(0.05, 3)
        .level(-9),
    ).reverb('room', -11);
  },
});
