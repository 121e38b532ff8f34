import { latch, metal, wood } from '../../parts/objects';
import { creak } from '../../parts/textures';
import { evenly, inTurn, series } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Rotary Dial',
  tags: ['old phone', 'dialling', 'dialing', 'vintage', 'whirr', 'landline'],
  design(kit) {
    const digit = (pulses: number) => {
      const [winding, returning] = [0.15 + pulses * 0.03, pulses * 0.1];
      const governor = layer(
        creak(kit, returning, 95, 1100).level(-6),
        series(evenly(pulses, 0.1), () => wood(kit, 760, 0.04)).level(-2),
      );
      return inTurn(
        [creak(kit, winding, 48, 620).level(-4), metal(kit, 1700, 0.07).level(-4), governor, latch(kit, 900).level(0)],
        -0.02,
      );
    };
    return inTurn([4, 8, 3].map(digit), 0.18).reverb('booth', -10);
  },
});
