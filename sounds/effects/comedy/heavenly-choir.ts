import { effect, layer } from '../../render/design';

export default effect({
  name: 'Heavenly Choir',
  tags: ['angels', 'aah', 'holy', 'revelation', 'miracle', 'glorious'],
  design: ({ drum, play }) =>
    layer(
      play('choir', '@f E3+B3+G#4+B4+E5', 2.2).level(0),
      play('harp', 'E4 G#4 B4 E5 G#5 B5 E6:8', 0.045).level(-7),
      play('slow strings', 'B5+E6', 2).level(-13),
      drum('bellTree', 70).slice(0, 2.5).fade(0.1, 1.5).level(-20),
    ).reverb('temple', -6),
});
