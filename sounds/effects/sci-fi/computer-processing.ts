import { beep, mainsHum } from '../../parts/electronics';
import { wood } from '../../parts/objects';
import { evenly, loosely, series } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Computer Processing',
  tags: ['data', 'calculating', 'bleeps', 'loading', 'mainframe', 'hacking'],
  design(kit) {
    const { random } = kit;
    const pitches = [740, 988, 1175, 1480, 1760, 2217];
    return layer(
      series(evenly(34, 0.06), () => beep(kit, 0.04, random.pick(pitches)).pan(random.around(0.9))).level(0),
      series(loosely(kit, 2, 0.015, 0.11), () => wood(kit, 900, 0.02)).level(-10),
      mainsHum(kit, 2.5).fade(0.05, 0.4).level(-13),
      beep(kit, 0.35, 988, 1480).fade(0, 0.25).level(0).at(2.15),
    ).reverb('room', -15);
  },
});
