import { evenly, series } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Drum Fill',
  tags: ['toms', 'drums', 'segue', 'kick off', 'rock', 'cymbal'],
  design({ drum, sample }) {
    const strokes = [
      'snare_hard',
      'snare_soft',
      'snare_hard',
      'tom_hi_hard',
      'tom_hi_soft',
      'tom_mid_hard',
      'tom_lo_hard',
      'tom_lo_soft',
    ];
    return layer(
      series(evenly(8, 0.115), (index) =>
        sample(`drum_${strokes[index]!}`)
          .level(index % 3 ? -4 : -1)
          .pan(index * 0.13 - 0.4),
      ),
      sample('drum_heavy_kick').level(0).at(0.92),
      drum('crash', 115).slice(0, 1.8).fade(0, 1.4).level(-2).at(0.92),
    ).reverb('room', -10);
  },
});
