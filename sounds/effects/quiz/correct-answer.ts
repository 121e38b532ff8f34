import { effect, layer } from '../../render/design';

export default effect({
  name: 'Correct Answer',
  tags: ['right', 'ding', 'win', 'success', 'chime', 'yes'],
  bundled: true,
  design: ({ play }) =>
    layer(
      play('glockenspiel', 'G5 C6 E6!:4', 0.09).slice(0, 1.4).fade(0, 1).pan(0.2).level(0),
      play('vibraphone', 'G4 C5 E5+G5+C6!:6', 0.09).pan(-0.2).level(-2),
      play('marimba', '. . C4:3', 0.09).level(-7),
    ).reverb('room', -12),
});
