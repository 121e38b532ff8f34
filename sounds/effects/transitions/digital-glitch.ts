import { band, chip } from '../../parts/electronics';
import { inTurn } from '../../parts/timing';
import { curve, effect, several } from '../../render/design';

export default effect({
  name: 'Digital Glitch',
  tags: ['stutter', 'corrupt', 'buffer', 'malfunction', 'tech', 'data'],
  design(kit) {
    const { sample, tone } = kit;
    const music = band(kit);
    const stutter = (from: number, seconds: number, repeats: number) =>
      inTurn(several(repeats, () => music.slice(from, from + seconds))).level(0);
    return inTurn(
      [
        stutter(0.5, 0.045, 4).pan(-0.4),
        sample('glitch_robot1').slice(0.28, 0.4).level(-1),
        stutter(0.4, 0.011, 11)
          .times(tone(0.2, 1370, 'square'))
          .lowpass(8000)
          .pan(0.5),
        chip(kit, 0.04, 2900).level(-6),
        stutter(1, 0.024, 9).speed(curve('0:2.4 0.2:0.5')),
        sample('glitch_perc1').slice(0, 0.14).level(0),
      ],
      0.018,
    );
  },
});
