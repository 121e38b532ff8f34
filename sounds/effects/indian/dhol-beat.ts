import { click } from '../../parts/objects';
import { series } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Dhol Beat',
  tags: ['bhangra', 'punjabi', 'wedding', 'baraat', 'drum', 'celebration'],
  design(kit) {
    const { drum, play, sample } = kit;
    // One head is beaten with a heavy curved stick, and the other with a thin cane.
    const bass = layer(
      drum('surdo', 120).level(-2),
      sample('drum_tom_lo_hard').pitch(-2).level(-3),
      play('tabla', 'ge!', 0.4).level(-4),
    )
      .slice(0, 0.55)
      .fade(0, 0.45)
      .drive(2)
      .level(0);
    const treble = layer(
      drum('highTimbale', 115).slice(0, 0.22).fade(0, 0.18).level(0),
      play('tabla', 'tak!', 0.2).pitch(5).level(-3),
      click(kit, 3000, 0.04).level(-8),
    ).level(-3);
    const triplets = (...counts: number[]) => counts.map((count) => count * 0.1);
    return layer(
      series(triplets(0, 9, 12, 21, 24, 28, 32), () => bass).pan(-0.15),
      series(triplets(0, 2, 3, 5, 6, 8, 9, 11, 12, 14, 15, 17, 18, 20, 21, 23, 24, 26, 28, 30, 32), (stroke) =>
        treble.gain(stroke % 2 ? -5 : 0),
      ).pan(0.2),
    ).reverb('outdoors', -13);
  },
});
