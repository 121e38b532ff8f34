import { keystroke, typedWord } from '../../parts/machines';
import { inTurn } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Keyboard Typing',
  tags: ['computer', 'keys', 'laptop', 'email', 'office', 'search'],
  design: (kit) =>
    layer(
      inTurn(
        [0.5, 0.3, 0.75, 0.45].map((seconds) => typedWord(kit, seconds)),
        0.03,
      ),
      keystroke(kit, 290).gain(5).pan(0.3).at(3.05),
    )
      .drive(1.5)
      .reverb('booth', -10),
});
