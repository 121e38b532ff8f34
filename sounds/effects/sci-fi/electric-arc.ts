import { crackle } from '../../parts/textures';
import { inTurn } from '../../parts/timing';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Electric Arc',
  tags: ['zap', 'spark', 'shock', 'short circuit', 'electricity', 'buzz'],
  design(kit) {
    const { noise, tone, wander } = kit;
    const arc = (seconds: number) => {
      const current = tone(seconds, wander(96, 106, 30), 'saw');
      return layer(current, noise(seconds).times(current.highpass(500)).gain(8))
        .drive(6)
        .highpass(180)
        .lowpass(9000)
        .shape(wander(0.25, 1, 45))
        .fade(0.002, 0.02);
    };
    return layer(
      inTurn([0.09, 0.05, 0.55, 0.12].map(arc), 0.05).level(0),
      crackle(kit, 1.4, curve('0:120 1:60 1.4:5'), 2500, 9000).level(-8),
    ).reverb('room', -14);
  },
});
