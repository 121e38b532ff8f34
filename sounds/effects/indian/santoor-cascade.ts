import { paced, series } from '../../parts/timing';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Santoor Cascade',
  tags: ['santoor', 'kashmir', 'ripple', 'strings', 'flashback', 'waterfall'],
  design({ play }) {
    const notes = 'E6 D#6 B5 G5 B5 G5 F#5 E5 F#5 E5 D#5 B4 C5 B4 G4 F#4 E4 E4 E4 E4 E4'.split(' ');
    return layer(
      series(paced(1.9, curve('0:9 1:12 1.9:11')).slice(0, notes.length), (index) =>
        play('santoor', notes[index]!, 0.3)
          .gain(index % 2 ? -4 : 0)
          .pan(0.5 - index / 24),
      ).level(0),
      play('santoor', '@f E3+B3+E5', 0.8).level(-2).at(2),
    ).reverb('hall', -9);
  },
});
