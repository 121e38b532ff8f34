import { effect, layer } from '../../render/design';

export default effect({
  name: 'Bright Idea',
  tags: ['light bulb', 'ding', 'eureka', 'aha', 'tip', 'ting'],
  design: ({ drum, play }) =>
    layer(
      play('pizzicato strings', 'G4 D5', 0.06).level(-7),
      play('glockenspiel', '@f B6', 0.4).level(0).at(0.14),
      drum('triangle').slice(0, 1.6).fade(0, 1.2).level(-9).at(0.14),
      play('vibraphone', 'G5+D6', 0.5).tremolo(6, 0.5).level(-6).at(0.14),
    ).reverb('chamber', -13),
});
