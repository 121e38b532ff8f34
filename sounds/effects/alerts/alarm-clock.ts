import { bell, metal } from '../../parts/objects';
import { paced, series } from '../../parts/timing';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Alarm Clock',
  tags: ['wake up', 'ringing bells', 'morning', 'wind-up', 'time is up', 'reminder'],
  design(kit) {
    const { random } = kit;
    const domes = [bell(kit, 1870, 0.7).pan(-0.3), bell(kit, 2240, 0.6).pan(0.3)];
    const hammer = paced(2.6, curve('0:27 1.8:24 2.6:15'));
    return layer(
      series(hammer, (stroke) => domes[stroke % 2]!.gain(random.around(4))).level(0),
      series(hammer, () => metal(kit, 610, 0.05)).level(-7),
    ).reverb('room', -12);
  },
});
