import { horn } from '../../parts/machines';
import { metal, thud, wood } from '../../parts/objects';
import { crackle } from '../../parts/textures';
import { paced, series } from '../../parts/timing';
import { ambience, layer } from '../../render/design';

export default ambience({
  name: 'Train Ride',
  tags: ['railway', 'carriage', 'tracks', 'clickety-clack', 'journey', 'sleeper'],
  loopSeconds: 48,
  design(kit, seconds) {
    const { random, wander, wideNoise } = kit;
    // Two bogies of two axles cross each rail joint: first this carriage's, then the next one's.
    const wheel = (axle: number) =>
      layer(wood(kit, random.between(135, 165), 0.16), metal(kit, 330, 0.1).gain(-7), thud(kit, 68, 0.16).gain(-5))
        .gain(random.around(2) - (axle > 1 ? 4 : 0))
        .pan(axle > 1 ? 0.35 : -0.25);
    const joints = series(paced(seconds, 1 / 1.5), () => series([0, 0.14, 0.5, 0.64], wheel));
    return layer(
      joints
        .lowpass(2400)
        .shape(wander(0.7, 1, 0.15))
        .drive(2)
        .reverb('room', -7)
        .level(1),
      wideNoise(seconds, 'pink')
        .highpass(45)
        .lowpass(380)
        .tremolo(2 / 3, 0.2)
        .level(-8),
      wideNoise(seconds, 'pink')
        .bandpass(wander(600, 950, 0.15), 1.3)
        .shape(wander(0.6, 1, 0.3))
        .level(-12),
      crackle(kit, seconds, wander(1, 22, 0.7), 1200, 3200).level(-20),
      horn(kit, 2, 311, 370).lowpass(900).fade(0.2, 0.5).reverb('outdoors', 0).level(-12).at(28),
    );
  },
});
