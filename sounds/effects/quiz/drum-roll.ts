import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Drum Roll',
  tags: ['snare', 'cymbal', 'reveal', 'winner', 'announcement', 'suspense'],
  bundled: true,
  design: ({ sample, drum }) =>
    layer(
      sample('drum_roll').slice(0.4, 2.72).shape(curve('0:0.45 0.3:0.2 1.5:0.42 2.3:1')).level(-2),
      sample('drum_snare_hard').level(-1).at(2.3),
      drum('kick', 120).level(-3).at(2.3),
      drum('crash', 120).slice(0, 2).fade(0, 1.4).level(-1).at(2.3),
    ).reverb('room', -10),
});
