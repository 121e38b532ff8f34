import { series } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Bass Slide',
  tags: ['funk', 'slap bass', 'sitcom', 'segue', 'bumper', 'scene change'],
  design: ({ drum, play }) =>
    layer(
      play('slap bass', '@f A1! . A2 G2 . E2 G2 A2:2 >A1:3 . D2!:3', 0.095).boost(900, 5).level(0),
      play('funk guitar', '.:13 @f F#4+C5+E5:2', 0.095).pan(0.4).level(-4),
      series([0.19, 0.57, 1.235], () => drum('rim'))
        .pan(-0.3)
        .level(-10),
    ).reverb('room', -15),
});
