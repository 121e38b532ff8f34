import { dholHeads } from '../../parts/indian-percussion';
import { series } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Dhol Beat',
  tags: ['bhangra', 'punjabi', 'wedding', 'baraat', 'drum', 'celebration'],
  design(kit) {
    const { bass, treble } = dholHeads(kit);
    const triplets = (...counts: number[]) => counts.map((count) => count * 0.1);
    return layer(
      series(triplets(0, 9, 12, 21, 24, 28, 32), () => bass).pan(-0.15),
      series(triplets(0, 2, 3, 5, 6, 8, 9, 11, 12, 14, 15, 17, 18, 20, 21, 23, 24, 26, 28, 30, 32), (stroke) =>
        treble.gain(stroke % 2 ? -5 : 0),
      ).pan(0.2),
    ).reverb('outdoors', -13);
  },
});
