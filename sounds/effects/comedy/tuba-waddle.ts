import { effect, layer } from '../../render/design';

export default effect({
  name: 'Tuba Waddle',
  tags: ['oompah', 'plodding', 'clumsy', 'silly walk', 'lumbering', 'goofy'],
  design: ({ drum, play }) =>
    layer(
      play('tuba', '@ff F2 . C3 . A2 . C3 B2 Bb2 . G2 . C2:2 . F2!', 0.14).boost(600, 6).level(0),
      play('bassoon', '@f .:2 A3* .:3 A3* .:3 Bb3* .:4 A3', 0.14).pan(0.3).level(-6),
      drum('highBlock').level(-11).at(2.1),
    ).reverb('room', -13),
});
