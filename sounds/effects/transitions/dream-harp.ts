import { evenly, series } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Dream Harp',
  tags: ['flashback', 'glissando', 'daydream', 'memory', 'imagine', 'story time'],
  design({ drum, play }) {
    const sweep =
      'C4 D4 E4 F#4 G#4 A#4 C5 D5 E5 F#5 G#5 A#5 C6 A#5 G#5 F#5 E5 D5 C5 D5 E5 F#5 G#5 A#5 C6 D6 E6 F#6'.split(' ');
    return layer(
      series(evenly(sweep.length, 0.058), (index) => play('harp', sweep[index]!, 0.4).pan(index / 28 - 0.5)).level(0),
      play('slow strings', '@p C4+E4+G#4+D5', 1.8).level(-12),
      drum('bellTree', 70).slice(0, 2).fade(0.2, 1.4).level(-19).at(1.2),
    ).reverb('hall', -7);
  },
});
