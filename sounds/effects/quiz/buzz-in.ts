import { chip } from '../../parts/electronics';
import { bell, wood } from '../../parts/objects';
import { inTurn } from '../../parts/timing';
import { effect, layer, several } from '../../render/design';

export default effect({
  name: 'Buzz In',
  tags: ['buzzer', 'contestant', 'button', 'fastest finger', 'I know', 'game show'],
  design(kit) {
    const { tone } = kit;
    return layer(
      wood(kit, 300, 0.06).level(-7),
      inTurn(several(8, (index) => chip(kit, 0.045, index % 2 ? 932 : 622)))
        .level(-1)
        .at(0.02),
      layer(bell(kit, 1245, 0.7).level(0), tone(0.6, 622, 'triangle').struck().level(-3)).at(0.38),
    ).reverb('room', -14);
  },
});
