import { resonate } from '../../parts/objects';
import { inTurn } from '../../parts/timing';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Clown Horn',
  tags: ['honk', 'bulb horn', 'circus', 'silly', 'hooter', 'toot'],
  design({ noise, tone }) {
    const squeeze = (seconds: number, hz: number) => {
      const reed = tone(
        seconds,
        curve(`0:${hz * 0.75} 0.04:${hz} ${seconds * 0.7}:${hz * 1.03} ${seconds}:${hz * 0.8}`),
        'saw',
      );
      return resonate(
        layer(reed, noise(seconds).gain(-14)).drive(3).fade(0.015, 0.04),
        [880, 4, 0],
        [1500, 5, 2],
        [2700, 5, -5],
      );
    };
    const honk = (seconds: number) => inTurn([squeeze(seconds, 392), squeeze(0.09, 540).gain(-11)], -0.06);
    return layer(honk(0.17), honk(0.24).at(0.34)).reverb('room', -14);
  },
});
