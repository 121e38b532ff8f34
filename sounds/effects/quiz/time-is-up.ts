import { horn } from '../../parts/machines';
import { metal, resonate } from '../../parts/objects';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Time Is Up',
  tags: ['buzzer', 'out of time', 'end of round', 'klaxon', 'final', 'stop'],
  design(kit) {
    const { tone } = kit;
    const armature = tone(1.2, 100, 'square').times(tone(1.2, 350, 'saw'));
    return layer(
      horn(kit, 1.2, 233, 236).level(0),
      resonate(armature, [640, 4, 0], [1280, 5, -3]).fade(0.005, 0.1).level(-4),
      metal(kit, 480, 0.2).level(-12),
    ).reverb('hall', -11);
  },
});
