import { series } from '../../parts/timing';
import { effect } from '../../render/design';

export default effect({
  name: 'Tanpura Strum',
  tags: ['tanpura', 'drone', 'tambura', 'meditation', 'yoga', 'shruti'],
  design({ play }) {
    const strings = ['A2', 'D3', 'D3', 'D2'];
    return series([0, 0.8, 1.35, 1.9], (string) =>
      play('tanpura', strings[string]!, 3.6)
        .pitch(string === 2 ? 0.03 : 0)
        .pan(string * 0.2 - 0.3),
    )
      .fade(0, 2.5)
      .reverb('chamber', -11);
  },
});
