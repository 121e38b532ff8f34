import { effect, layer } from '../../render/design';

export default effect({
  name: 'Ta-Da',
  tags: ['tada', 'reveal', 'presenting', 'success', 'voila', 'finished'],
  design: ({ drum, play }) =>
    layer(
      play('brass', '@ff A3+E4+C#5 . D3+A3+F#4+D5!:11', 0.075).level(0),
      play('piccolo', '@f A5 . D6~:11', 0.075).level(-11),
      play('strings', '@ff A2 . D2+D5+F#5:11', 0.075).level(-6),
      drum('tightSnare').level(-9),
      drum('splash').level(-9).at(0.15),
    ).reverb('chamber', -10),
});
