import { hiss } from '../../parts/air';
import { beep } from '../../parts/electronics';
import { resonate } from '../../parts/objects';
import { evenly, loosely, series } from '../../parts/timing';
import { ambience, curve, layer } from '../../render/design';

export default ambience({
  name: 'Spaceship Bridge',
  tags: ['starship', 'space', 'sci-fi', 'engine hum', 'computers', 'future'],
  loopSeconds: 44,
  design(kit, seconds) {
    const { random, wander, wideNoise } = kit;
    const readout = () =>
      series(evenly(random.pick([1, 2, 3, 5]), 0.09), () => beep(kit, 0.05, random.pick([880, 1175, 1568, 2349])))
        .gain(random.between(-10, 0))
        .pan(random.between(-0.8, 0.8));
    return layer(
      resonate(wideNoise(seconds, 'pink'), [62, 14, 0], [124, 18, 0], [186, 20, 0], [372, 25, 0], [558, 25, -4])
        .tremolo(0.5, 0.25)
        .level(0),
      wideNoise(seconds, 'pink')
        .bandpass(wander(400, 800, 0.1), 0.9)
        .level(-10),
      series(loosely(kit, seconds, 1.2, 4.5), readout)
        .reverb('chamber', -5)
        .level(-7),
      series([15, 34], () => hiss(kit, 1.6, curve('0:4500 1.6:2000')).fade(0.1, 1.4))
        .pan(-0.6)
        .level(-17),
    );
  },
});
