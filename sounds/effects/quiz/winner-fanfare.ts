import { effect, layer } from '../../render/design';

export default effect({
  name: 'Winner Fanfare',
  tags: ['victory', 'trumpets', 'champion', 'triumph', 'award', 'congratulations'],
  design: ({ drum, play }) =>
    layer(
      play('trumpet', '@ff F4 Bb4 D5:2 C5 Eb5 G5:2 F5:2 A5:2 Bb5~:10', 0.115).pan(-0.2).level(0),
      play('brass', '@f Bb3+D4:4 Eb4+G4:4 F3+C4+A4:4 Bb2+F3+D4+Bb4:10', 0.115).pan(0.2).level(-2),
      play('timpani', '@f Bb2:8 F2:2 F2:2 Bb2!:4', 0.115).level(-4),
      drum('darkCrash', 110, 'orchestral percussion').level(-7).at(1.38),
    ).reverb('hall', -10),
});
