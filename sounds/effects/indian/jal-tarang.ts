import { wood } from '../../parts/objects';
import { series } from '../../parts/timing';
import { effect, layer, sine } from '../../render/design';

export default effect({
  name: 'Jal Tarang',
  tags: ['water bowls', 'china', 'chime', 'melody', 'gentle', 'transition'],
  design(kit) {
    const { modes } = kit;
    // The water sways after each stroke, and the bowl's pitch with it.
    const bowl = (hz: number) =>
      layer(modes([hz, 1.5, 0], [hz * 2.42, 0.6, -9], [hz * 4.3, 0.25, -16]), wood(kit, 1200, 0.02).gain(-22)).speed(
        (at) => 1 + 0.006 * sine(5, at),
      );
    const pitches = [523, 587, 698, 784, 698, 880, 784, 1175, 1047];
    return series(
      [0, 1, 2, 3, 5, 6, 7, 9, 11].map((count) => count * 0.125),
      (index) => bowl(pitches[index]!).pan(index * 0.12 - 0.5),
    ).reverb('chamber', -11);
  },
});
