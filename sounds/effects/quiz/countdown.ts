import { beep, chip } from '../../parts/electronics';
import { thud } from '../../parts/objects';
import { evenly, series } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Countdown',
  tags: ['three two one', 'go', 'beeps', 'race start', 'ready', 'timer'],
  design(kit) {
    const pip = (seconds: number, hz: number) =>
      layer(
        beep(kit, seconds, hz).level(0),
        chip(kit, seconds, hz / 2)
          .lowpass(2500)
          .level(-10),
        thud(kit, 90, 0.12).level(-11),
      );
    return layer(
      series(evenly(3, 1), () => pip(0.2, 698)),
      pip(0.9, 1397).fade(0, 0.5).at(3),
    ).reverb('room', -14);
  },
});
