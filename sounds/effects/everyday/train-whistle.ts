import { hiss, whistle } from '../../parts/air';
import { inTurn, paced, series } from '../../parts/timing';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Train Whistle',
  tags: ['steam train', 'railway', 'all aboard', 'locomotive', 'departure', 'journey'],
  design(kit) {
    const { noise } = kit;
    const chime = (seconds: number) =>
      layer(
        [370, 440, 554, 659].map((hz) =>
          whistle(kit, seconds, curve(`0:${hz * 0.9} 0.14:${hz} ${seconds - 0.15}:${hz} ${seconds}:${hz * 0.93}`), -3),
        ),
      )
        .drive(1.5)
        .fade(0.05, 0.12);
    const chuff = (index: number) =>
      noise(0.4, 'pink')
        .bandpass(index % 2 ? 700 : 950, 0.7)
        .struck(0.02);
    return layer(
      inTurn([chime(0.45), chime(1.3)], 0.1).level(0),
      series(paced(3.4, curve('0:2.4 3.4:5.5')), chuff)
        .fade(0, 1.8)
        .level(-5)
        .at(0.9),
      hiss(kit, 2.4, 5500).fade(0.05, 1.2).level(-15),
    ).reverb('outdoors', -8);
  },
});
