import { whistle } from '../../parts/air';
import { click } from '../../parts/objects';
import { effect, layer, sine } from '../../render/design';

export default effect({
  name: 'Slide Whistle',
  tags: ['cartoon', 'whoop', 'going up', 'swanee', 'silly', 'lift'],
  design(kit) {
    const plunger = (at: number) => 520 * 2 ** (2 * (at / 0.75) ** 1.5) * (1 + 0.012 * sine(7, at));
    return layer(whistle(kit, 0.75, plunger, -9).level(0), click(kit, 1400, 0.04).level(-20)).reverb('room', -15);
  },
});
