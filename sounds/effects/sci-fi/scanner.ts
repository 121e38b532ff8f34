import { beep, thickSaw } from '../../parts/electronics';
import { inTurn } from '../../parts/timing';
import { effect, layer, sine } from '../../render/design';

export default effect({
  name: 'Scanner',
  tags: ['scan', 'analysing', 'sensor', 'fact check', 'searching', 'detect'],
  design(kit) {
    const { tone } = kit;
    const beam = (at: number) => 1300 - 750 * Math.cos(at * 2 * Math.PI);
    return layer(
      thickSaw(kit, 2, 110).bandpass(beam, 7).fade(0.08).level(0),
      tone(2, beam)
        .tremolo(28)
        .fade(0.08)
        .pan((at) => 0.7 * sine(1, at))
        .level(-4),
      inTurn([beep(kit, 0.07, 1568), beep(kit, 0.2, 2093)], 0.03)
        .level(-3)
        .at(2.1),
    ).reverb('room', -13);
  },
});
