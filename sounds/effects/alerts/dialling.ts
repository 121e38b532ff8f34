import { beep, smallSpeaker } from '../../parts/electronics';
import { click } from '../../parts/objects';
import { series } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Dialling',
  tags: ['phone keypad', 'touch tone', 'dial a number', 'dialing', 'buttons', 'call'],
  design(kit) {
    const { random } = kit;
    const [rows, columns] = [
      [697, 770, 852],
      [1209, 1336, 1477],
    ];
    const key = () =>
      layer(beep(kit, random.between(0.08, 0.13), random.pick(rows), random.pick(columns)), click(kit, 1500).gain(-12));
    return smallSpeaker(
      layer(beep(kit, 0.6, 350, 440).gain(-3), series([0.62, 0.82, 1, 1.36, 1.55, 1.72, 2.1, 2.27, 2.47, 2.65], key)),
    );
  },
});
