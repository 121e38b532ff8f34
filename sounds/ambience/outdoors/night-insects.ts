import { chirping, hoot } from '../../parts/creatures';
import { wind } from '../../parts/elements';
import { series } from '../../parts/timing';
import { ambience, layer } from '../../render/design';

export default ambience({
  name: 'Night Insects',
  tags: ['crickets', 'night', 'summer', 'countryside', 'evening', 'katydids'],
  loopSeconds: 46,
  design(kit, seconds) {
    const { wander, wideNoise } = kit;
    const choir = (hz: number, pulseHz: number) =>
      wideNoise(seconds)
        .bandpass(hz, 25)
        .bandpass(hz, 12)
        .tremolo(pulseHz, 0.55)
        .shape(wander(0.6, 1, 0.2));
    const resting = () => {
      const mood = wander(-0.5, 2, 0.2);
      return (at: number) => Math.min(1, Math.max(0, mood(at)));
    };
    return layer(
      layer(
        chirping(kit, seconds, 5150, 4, 0.56).shape(resting()).pan(-0.55).level(-2),
        chirping(kit, seconds, 4150, 3, 0.43).shape(resting()).pan(0.6).level(-6),
        chirping(kit, seconds, 2850, 6, 0.71).pan(0.1).level(-13),
      ).reverb('outdoors', -9),
      choir(5700, 37).level(-8),
      choir(7600, 13).level(-13),
      wind(kit, seconds, wander(0.15, 0.3, 0.13)).level(-11),
      series([26, 26.9], () => hoot(kit, 0.5, 360))
        .pan(-0.7)
        .reverb('outdoors', 0)
        .level(-12),
    );
  },
});
