import { thud } from '../../parts/objects';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Bonk',
  tags: ['hit on the head', 'cartoon', 'coconut', 'knock', 'ouch', 'mallet'],
  design(kit) {
    const { drum, sample, tone } = kit;
    return layer(
      tone(0.35, curve('0:760 0.03:430 0.35:340'), 'triangle').struck().level(0),
      drum('lowBlock', 120).level(-2),
      sample('drum_cowbell').pitch(-4).level(-9),
      thud(kit, 120, 0.12).level(-7),
    )
      .drive(2)
      .reverb('room', -15);
  },
});
