import { mainsHum } from '../../parts/electronics';
import { wood } from '../../parts/objects';
import { paced, series } from '../../parts/timing';
import { ambience, layer, sine } from '../../render/design';

export default ambience({
  name: 'Ceiling Fan',
  tags: ['room tone', 'summer afternoon', 'home', 'whirr', 'bedroom', 'lazy'],
  loopSeconds: 36,
  design(kit, seconds) {
    const { sample, wander, wideNoise } = kit;
    const turnsPerSecond = 1.5;
    return layer(
      wideNoise(seconds, 'pink')
        .highpass(90)
        .lowpass((at) => 620 + 150 * sine(3 * turnsPerSecond, at))
        .tremolo(3 * turnsPerSecond, 0.35)
        .level(0),
      mainsHum(kit, seconds)
        .shape(wander(0.6, 1, 0.3))
        .level(-13),
      series(paced(seconds, turnsPerSecond), () => wood(kit, 820, 0.04))
        .shape(wander(0.1, 1, 0.2))
        .reverb('room', -5)
        .level(-12),
      series([14, 14.6, 27], () => sample('misc_crow'))
        .lowpass(1500)
        .pan(0.7)
        .reverb('outdoors', 0)
        .level(-15),
    );
  },
});
