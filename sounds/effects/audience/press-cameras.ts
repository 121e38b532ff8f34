import { shutter } from '../../parts/machines';
import { evenly, loosely, series } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Press Cameras',
  tags: ['paparazzi', 'photographers', 'shutters', 'red carpet', 'press conference', 'famous'],
  design(kit) {
    const { random } = kit;
    const photographer = (start: number) => {
      const [hz, gap] = [random.between(1100, 2300), random.between(0.1, 0.19)];
      return series(evenly(random.pick([2, 3, 5, 7]), gap), () => shutter(kit, hz, 0.045))
        .gain(random.between(-9, 0))
        .pan(random.between(-0.8, 0.8))
        .at(start);
    };
    return layer(loosely(kit, 2.8, 0.1, 0.32).map(photographer)).reverb('chamber', -9);
  },
});
