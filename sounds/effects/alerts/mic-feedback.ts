import { mainsHum } from '../../parts/electronics';
import { click, thud } from '../../parts/objects';
import { series } from '../../parts/timing';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Mic Feedback',
  tags: ['microphone', 'tap', 'squeal', 'is this on', 'awkward', 'sound check'],
  design(kit) {
    const { tone } = kit;
    const tap = () => layer(thud(kit, 105, 0.18), click(kit, 800, 0.05).gain(-4));
    const squeal = layer(tone(1.2, 1730), tone(1.2, 2610).shape(curve('0:0 0.6:0.05 1.2:0.5'))).shape(
      curve('0:0.01 0.4:0.15 0.8:1 1.12:1 1.2:0'),
    );
    return layer(
      series([0, 0.27], tap).level(0),
      squeal.drive(1.6).level(-2).at(0.4),
      mainsHum(kit, 1.7).fade(0.05, 0.2).level(-22),
    ).reverb('hall', -9);
  },
});
