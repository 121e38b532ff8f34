import { whistle } from '../../parts/air';
import { birdNote } from '../../parts/creatures';
import { loosely, series } from '../../parts/timing';
import { curve, effect, layer, sine } from '../../render/design';

export default effect({
  name: 'Seeing Stars',
  tags: ['dizzy', 'dazed', 'tweeting birds', 'knocked out', 'confused', 'cartoon'],
  design(kit) {
    const { drum, random } = kit;
    const tweet = () => birdNote(kit, 0.1, curve(`0:2300 0.04:${random.between(3300, 3900)} 0.1:2500`));
    return layer(
      drum('cowbell').level(-4),
      whistle(kit, 2.3, (at) => (820 - 130 * at) * (1 + 0.13 * sine(3.2, at))).level(-3),
      series(loosely(kit, 2, 0.12, 0.26), tweet)
        .pan((at) => 0.8 * sine(1.1, at))
        .level(-2)
        .at(0.15),
    )
      .fade(0, 0.9)
      .reverb('room', -11);
  },
});
