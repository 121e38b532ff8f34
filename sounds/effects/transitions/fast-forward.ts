import { hiss, swish } from '../../parts/air';
import { click } from '../../parts/objects';
import { inTurn } from '../../parts/timing';
import { curve, effect, layer, several } from '../../render/design';

export default effect({
  name: 'Fast Forward',
  tags: ['skip ahead', 'speed up', 'later', 'time jump', 'tape', 'hurry'],
  design(kit) {
    const { play } = kit;
    const tune = play('clarinet', '@f C4 E4 D4 G4 . F4 A3 D4 . B3 G4 E4 A4 . C4 F4', 0.16);
    const tape = inTurn(
      several(5, (turn) => tune.pitch([0, 2, -3, 4, -1][turn]!)),
      -0.2,
    );
    return layer(
      click(kit, 1800, 0.05).level(-9),
      tape.lowpass(2000).speed(curve('0:1.2 0.5:3.5 2:7'), 2).fade(0.01, 0.05).level(0),
      hiss(kit, 2, curve('0:2000 2:8000')).tremolo(curve('0:8 2:40'), 0.6).fade(0.4, 0.05).level(-14),
      swish(kit, 0.3, 4000).level(-4).at(1.85),
    ).reverb('booth', -14);
  },
});
