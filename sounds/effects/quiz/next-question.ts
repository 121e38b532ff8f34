import { swish } from '../../parts/air';
import { series } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Next Question',
  tags: ['new round', 'game show', 'sting', 'get ready', 'trivia', 'prompt'],
  design(kit) {
    const { drum, play } = kit;
    return layer(
      play('synth brass', '@f C4+G4 . Eb4+Bb4 . F4+C5 G4+D5+A5:6', 0.095).level(0),
      play('synth bass', '@f C2 . Eb2 . F2 G2:5', 0.095).level(-5),
      play('crystal', 'D6', 0.3).slice(0, 1.4).fade(0, 1).level(-10).at(0.475),
      series([0, 0.475], () => drum('kick', 110, 'dance drums')).level(-5),
      swish(kit, 0.7, 6000).level(-13),
    ).reverb('chamber', -11);
  },
});
