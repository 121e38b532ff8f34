import { series } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'War Drums',
  tags: ['taiko', 'battle', 'epic', 'showdown', 'percussion', 'march'],
  design: ({ drum, play }) =>
    layer(
      play('taiko', '@ff C3! . . G3 C3 . G3 G3 C3! . G3 . D3 D3 G3 G3 C3!:4', 0.14).level(0),
      play('melodic toms', '@f G2 . . D3 G2 . D3 D3 G2 . D3 . A2 A2 D3 D3 G2!:4', 0.14).pan(0.4).level(-5).at(0.012),
      series([0.28, 0.7, 1.26, 1.54], () => drum('sticks'))
        .pan(-0.4)
        .level(-11),
      play('concert bass drum', '@ff C3:8 C3:8 C3!', 0.14).level(-6),
    )
      .boost(70, -6)
      .drive(2.5)
      .boost(550, 7, 0.6)
      .reverb('hall', -8),
});
