import { effect, layer } from '../../render/design';

export default effect({
  name: 'Tiptoe',
  tags: ['sneaking', 'creeping', 'pizzicato', 'cartoon', 'mischief', 'sly'],
  design: ({ play }) =>
    layer(
      play('pizzicato strings', '@f E3 . B3 . F3 . C4 . F#3 . C#4 D4 . . G4!', 0.14).level(0),
      play('bassoon', 'E2* .:3 F2* .:3 F#2* .:5 G2*', 0.14).pan(-0.3).level(-6),
      play('xylophone', '@p .:2 B5 .:3 C6 .:3 C#6 D6 . . G6', 0.14).pan(0.3).level(-10),
    ).reverb('room', -11),
});
