import { hiss } from '../../parts/air';
import { farThunder } from '../../parts/elements';
import { ambience, layer } from '../../render/design';

export default ambience({
  name: 'Aircraft Cabin',
  tags: ['aeroplane', 'airplane', 'flight', 'jet', 'cruising', 'hum'],
  loopSeconds: 40,
  design(kit, seconds) {
    const { modes, tone, wander, wideNoise } = kit;
    const fan = (side: number) =>
      tone(seconds, wander(116, 119, 0.1), 'saw')
        .lowpass(400)
        .pan(side);
    return layer(
      wideNoise(seconds, 'pink')
        .highpass(50)
        .lowpass(wander(750, 950, 0.12), 0.6)
        .shape(wander(0.85, 1, 0.3))
        .level(0),
      layer(fan(-0.5), fan(0.5)).level(-11),
      hiss(kit, seconds, 5500).level(-20),
      farThunder(kit, 5).lowpass(160).level(-8).at(9),
      modes([740, 2, 0], [1480, 0.8, -16]).fade(0.005, 0).reverb('room', -6).level(-7).at(25),
    );
  },
});
