import { passing } from '../../parts/air';
import { rolling } from '../../parts/machines';
import { effect, layer, sine } from '../../render/design';

export default effect({
  name: 'Police Siren',
  tags: ['emergency', 'ambulance', 'wail', 'cops', 'chase', 'passing'],
  design(kit) {
    const { tone } = kit;
    const sweep = (at: number) => (at < 2.6 ? 1000 - 380 * Math.cos(at * 2.9) : 1020 + 340 * sine(3.6, at - 2.6));
    const car = layer(tone(5.5, sweep, 'square').bandpass(1200, 0.9).level(0), rolling(kit, 5.5, 95).level(-14));
    return passing(car, 2.6, 16, 17).echo(0.16, -11, 2).reverb('outdoors', -9);
  },
});
