import { click } from '../../parts/objects';
import { inTurn, loosely, series } from '../../parts/timing';
import { effect, layer, sine } from '../../render/design';

export default effect({
  name: 'Damru',
  tags: ['damaru', 'pellet drum', 'shiva', 'rattle', 'street show', 'madari'],
  design(kit) {
    const { drum, modes } = kit;
    const head = (hz: number) =>
      layer(
        modes([hz, 0.2, 0], [hz * 1.59, 0.12, -3], [hz * 2.14, 0.09, -6], [hz * 2.65, 0.06, -9]).level(0),
        drum('highBongo').level(-5),
        click(kit, 2200).level(-12),
      );
    const twirl = (seconds: number) =>
      series(loosely(kit, seconds, 0.068, 0.085), (knot, at) =>
        head((knot % 2 ? 285 : 320) * (1 + 0.2 * sine(0.5 / seconds, at))),
      );
    return inTurn([0.36, 0.36, 1.2].map(twirl)).reverb('chamber', -12);
  },
});
