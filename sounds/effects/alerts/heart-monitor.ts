import { hiss } from '../../parts/air';
import { beep } from '../../parts/electronics';
import { series } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Heart Monitor',
  tags: ['hospital', 'flatline', 'ecg', 'beep', 'medical', 'pulse'],
  design(kit) {
    const pulse = (seconds: number) => layer(beep(kit, seconds, 960), beep(kit, seconds, 1920, 2880).gain(-19));
    return layer(
      series([0, 0.75, 1.5, 2.35, 3.4], () => pulse(0.11)).level(0),
      pulse(1.9).fade(0, 0.7).level(-1).at(4.6),
      hiss(kit, 6, 1300).tremolo(0.35).fade(0.2, 1).level(-27),
    ).reverb('room', -15);
  },
});
