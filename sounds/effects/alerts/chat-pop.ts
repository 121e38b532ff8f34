import { drip } from '../../parts/water';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Chat Pop',
  tags: ['message', 'bubble', 'text', 'comment', 'notification', 'blip'],
  design(kit) {
    const { play } = kit;
    return layer(
      drip(kit, 520).level(-2),
      drip(kit, 830).level(0).at(0.095),
      play('kalimba', 'A5', 0.1).slice(0, 0.35).fade(0, 0.3).level(-11).at(0.1),
    ).reverb('booth', -14);
  },
});
