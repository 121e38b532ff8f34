import { mirrored, passing } from '../../parts/air';
import { thud } from '../../parts/objects';
import { raindrops } from '../../parts/textures';
import { paced, series } from '../../parts/timing';
import { ambience, curve, layer } from '../../render/design';

export default ambience({
  name: 'Rainy Drive',
  tags: ['car interior', 'wipers', 'rain', 'road trip', 'driving', 'windscreen'],
  loopSeconds: 44,
  design(kit, seconds) {
    const { noise, tone, wander, wideNoise } = kit;
    const sweep = (stroke: number) =>
      layer(
        noise(0.62, 'pink')
          .bandpass(curve(stroke % 2 ? '0:1200 0.62:600' : '0:650 0.62:1400'), 2)
          .fade(0.2)
          .normalised(),
        thud(kit, 110, 0.1).gain(-7).at(0.58),
      ).pan(curve(stroke % 2 ? '0:0.5 0.6:-0.5' : '0:-0.5 0.6:0.5'));
    return layer(
      wideNoise(seconds, 'pink')
        .highpass(45)
        .lowpass(420)
        .shape(wander(0.8, 1, 1.5))
        .level(0),
      tone(seconds, wander(66, 78, 0.1), 'saw')
        .lowpass(260)
        .level(-9),
      raindrops(kit, seconds, wander(90, 260, 0.2), 600, 3800)
        .lowpass(4000)
        .level(-3),
      series(paced(seconds, 1 / 2.75), () => series([0, 0.68], sweep)).level(-2),
      series([12, 30.5], () => mirrored(passing(noise(5, 'pink').bandpass(1500, 0.6), 2.5, 5, 16))).level(-6),
    );
  },
});
