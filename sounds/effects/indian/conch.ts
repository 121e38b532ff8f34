import { resonate } from '../../parts/objects';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Conch',
  tags: ['shankh', 'shankha', 'puja', 'blowing', 'auspicious', 'ceremony'],
  design({ noise, tone, wander }) {
    const unsteady = wander(0.996, 1.004, 9);
    const lips = (at: number) =>
      (372 - 75 * Math.exp(-at * 7) + 3 * at - 260 * Math.max(0, at - 3.3) ** 2) * unsteady(at);
    const harmonics = [0, -4, -9, -16, -21, -28, -34].map((db, index) =>
      tone(3.8, (at) => (index + 1) * lips(at))
        .gain(db)
        .fade(0.1 + index * 0.14, 0.3 + index * 0.12),
    );
    return layer(
      layer(harmonics)
        .shape(wander(0.85, 1, 24))
        .shape(curve('0:0.6 2.6:1'))
        .level(0),
      resonate(noise(3.8, 'pink').fade(0.03, 0.3), [750, 6, 0], [1130, 6, 0], [2300, 2, -6]).level(-19),
    ).reverb('temple', -9);
  },
});
