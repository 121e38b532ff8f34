import { bubbles } from '../../parts/textures';
import { ambience, layer } from '../../render/design';

export default ambience({
  name: 'Mountain Stream',
  tags: ['brook', 'river', 'creek', 'babbling', 'flowing water', 'calm'],
  loopSeconds: 38,
  design(kit, seconds) {
    const { wander, wideNoise } = kit;
    const eddy = (perSecond: number, lowHz: number, highHz: number) =>
      bubbles(kit, seconds, wander(perSecond / 4, perSecond, 3), lowHz, highHz).speed(wander(0.86, 1, 5), seconds);
    return layer(
      eddy(110, 380, 1300).width(0.5).pan(-0.35).level(0),
      eddy(170, 700, 2400).width(0.5).pan(0.4).level(-2),
      eddy(420, 2000, 7000).level(-9),
      eddy(9, 190, 400).level(-8),
      wideNoise(seconds, 'pink')
        .bandpass(1100, 0.4)
        .shape(wander(0.7, 1, 14))
        .level(-6),
    ).reverb('outdoors', -17);
  },
});
