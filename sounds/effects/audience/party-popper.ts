import { hiss } from '../../parts/air';
import { blast } from '../../parts/elements';
import { crackle } from '../../parts/textures';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Party Popper',
  tags: ['confetti', 'pop', 'celebrate', 'surprise', 'birthday', 'congratulations'],
  design(kit) {
    const { tone } = kit;
    return layer(
      blast(kit, 0.14).highpass(200).level(0),
      tone(0.07, curve('0:700 0.07:220')).struck().level(-4),
      hiss(kit, 0.35, curve('0:3000 0.35:8000')).struck(0.01).level(-9),
      crackle(kit, 1.4, curve('0:500 0.5:160 1.4:5'), 3000, 9000).fade(0.1, 0.9).level(-14).at(0.08),
    )
      .drive(3)
      .reverb('room', -10);
  },
});
