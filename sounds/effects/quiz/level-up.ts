import { chip } from '../../parts/electronics';
import { inTurn } from '../../parts/timing';
import { effect, layer, sine } from '../../render/design';

export default effect({
  name: 'Level Up',
  tags: ['8-bit', 'arcade', 'power up', 'achievement', 'video game', 'bonus'],
  design(kit) {
    const { tone } = kit;
    const climb = [294, 440, 587, 330, 494, 659, 370, 554, 740, 880];
    return layer(
      inTurn([
        ...climb.map((hz) => chip(kit, 0.055, hz)),
        chip(kit, 0.4, (at) => 1175 + 14 * sine(9, at)).fade(0, 0.3),
      ]).level(0),
      inTurn([147, 165, 185, 294].map((hz) => tone(0.18, hz, 'triangle').fade(0.003, 0.03))).level(-5),
    ).echo(0.11, -12, 2);
  },
});
