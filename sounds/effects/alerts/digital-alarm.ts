import { beep, chip } from '../../parts/electronics';
import { thud, wood } from '../../parts/objects';
import { evenly, series } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Digital Alarm',
  tags: ['beeping', 'wake up', 'timer', 'bedside clock', 'morning', 'snooze'],
  design(kit) {
    const piezo = layer(chip(kit, 0.07, 1900).boost(3800, 5, 3).level(0), beep(kit, 0.07, 950).level(-13));
    return layer(
      series(evenly(3, 0.95), () => series(evenly(4, 0.125), () => piezo)),
      layer(wood(kit, 380, 0.08), thud(kit, 110, 0.14))
        .level(-1)
        .at(2.5),
    ).reverb('room', -15);
  },
});
