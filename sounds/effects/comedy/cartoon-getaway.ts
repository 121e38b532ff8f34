import { swish, whistle } from '../../parts/air';
import { paced, series } from '../../parts/timing';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Cartoon Getaway',
  tags: ['run away', 'scramble', 'feet', 'zip', 'dash', 'exit'],
  design(kit) {
    const { drum } = kit;
    const feet = [drum('highBongo', 115), drum('lowBlock'), drum('lowBongo', 115), drum('highBlock')];
    return layer(
      series(paced(0.95, curve('0:11 0.95:22')), (step) => feet[step % 4]!.pan(step % 2 ? 0.2 : -0.2)).level(0),
      whistle(kit, 0.5, curve('0:700 0.1:2700 0.5:1700'), -4).fade(0, 0.45).pan(curve('0:0 0.4:0.9')).level(-1).at(1),
      swish(kit, 0.3, 2400).level(-3).at(0.92),
    ).reverb('room', -14);
  },
});
