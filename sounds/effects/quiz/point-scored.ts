import { chip } from '../../parts/electronics';
import { clink } from '../../parts/objects';
import { inTurn } from '../../parts/timing';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Point Scored',
  tags: ['coin', 'collect', 'score', 'plus one', 'arcade', 'reward'],
  design(kit) {
    const { tone } = kit;
    return layer(
      inTurn([chip(kit, 0.04, 784), chip(kit, 0.04, 1175), chip(kit, 0.4, 1568).struck()]).level(0),
      clink(kit, 3136, 0.45).level(-8).at(0.08),
      tone(0.08, curve('0:260 0.08:520')).fade(0.004, 0.04).level(-8),
    ).reverb('room', -17);
  },
});
