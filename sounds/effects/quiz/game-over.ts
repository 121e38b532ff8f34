import { chip } from '../../parts/electronics';
import { inTurn } from '../../parts/timing';
import { curve, effect, layer, sine } from '../../render/design';

export default effect({
  name: 'Game Over',
  tags: ['8-bit', 'arcade', 'lose', 'defeat', 'video game', 'eliminated'],
  design(kit) {
    const { noise, tone } = kit;
    const sinking = [659, 523, 587, 466, 494, 392].map((hz) => chip(kit, 0.15, hz));
    return layer(
      inTurn([...sinking, chip(kit, 0.7, (at) => 330 * 2 ** (-at * at * 3) * (1 + 0.03 * sine(11, at)))], 0.015).level(
        0,
      ),
      inTurn([165, 147, 123, 82].map((hz) => tone(0.33, hz, 'triangle').fade(0.003, 0.08))).level(-5),
      noise(0.6).lowpass(curve('0:4000 0.6:300')).struck().level(-5).at(1.62),
    ).reverb('booth', -16);
  },
});
