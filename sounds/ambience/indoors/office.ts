import { beep, mainsHum } from '../../parts/electronics';
import { typedWord } from '../../parts/machines';
import { creak, rustle } from '../../parts/textures';
import { evenly, inTurn, loosely, series } from '../../parts/timing';
import { ambience, layer, several } from '../../render/design';

export default ambience({
  name: 'Office',
  tags: ['typing', 'keyboards', 'work', 'air conditioning', 'printer', 'workplace'],
  loopSeconds: 50,
  design(kit, seconds) {
    const { random, wideNoise } = kit;
    const typist = (side: number) =>
      series(loosely(kit, seconds, 4, 9), () =>
        inTurn(
          several(random.pick([2, 3, 5]), () => typedWord(kit, random.between(0.25, 0.8))),
          0.08,
        ),
      ).pan(side);
    const deskPhone = beep(kit, 0.8, 880, 1100).tremolo(16);
    return layer(
      wideNoise(seconds, 'pink').highpass(70).lowpass(600, 0.5).level(-9),
      mainsHum(kit, seconds).level(-26),
      layer(
        typist(-0.5).lowpass(5000).level(0),
        typist(0.6).lowpass(2200).level(-5).at(2.6),
        series([17, 19.5], () => deskPhone)
          .pan(0.7)
          .level(-15),
        series(evenly(4, 1.3), () =>
          layer(creak(kit, 1, 130, 420).fade(0.1), rustle(kit, 0.4, 2000).fade(0.15).at(0.8)),
        )
          .lowpass(2200)
          .pan(-0.7)
          .level(-10)
          .at(33),
      ).reverb('room', -3),
    );
  },
});
