import { beep, radioStatic, smallSpeaker } from '../../parts/electronics';
import { inTurn } from '../../parts/timing';
import { effect, layer, several } from '../../render/design';

export default effect({
  name: 'Morse Code',
  tags: ['sos', 'telegraph', 'signal', 'dots and dashes', 'radio', 'distress'],
  design(kit) {
    const { wander } = kit;
    const letter = (units: number) =>
      inTurn(
        several(3, () => beep(kit, units * 0.075, 740)),
        0.075,
      );
    return smallSpeaker(
      layer(
        inTurn([1, 3, 1].map(letter), 0.225)
          .shape(wander(0.65, 1, 2))
          .level(0),
        radioStatic(kit, 2.3).fade(0.02, 0.25).level(-20),
      ),
    );
  },
});
