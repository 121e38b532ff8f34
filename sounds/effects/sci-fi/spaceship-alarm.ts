import { horn } from '../../parts/machines';
import { evenly, series } from '../../parts/timing';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Spaceship Alarm',
  tags: ['alert', 'klaxon', 'warning', 'danger', 'emergency', 'spoiler alert'],
  design(kit) {
    const { tone } = kit;
    const blare = layer(horn(kit, 0.34, 587, 622), horn(kit, 0.34, 415, 440).at(0.34)).lowpass(2600);
    return layer(
      series(evenly(3, 0.95), () => blare).level(0),
      series(evenly(3, 0.95), () => tone(0.8, curve('0:70 0.8:130'), 'square').lowpass(400).fade(0.02, 0.3)).level(-9),
    )
      .echo(0.12, -11, 2)
      .reverb('hall', -9);
  },
});
