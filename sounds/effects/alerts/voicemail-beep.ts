import { beep, mainsHum, radioStatic, smallSpeaker } from '../../parts/electronics';
import { click, latch } from '../../parts/objects';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Voicemail Beep',
  tags: ['answering machine', 'leave a message', 'tone', 'listener message', 'phone'],
  design: (kit) =>
    layer(
      latch(kit, 1250).level(-10),
      smallSpeaker(beep(kit, 0.55, 880).drive(2))
        .level(0)
        .at(0.22),
      smallSpeaker(layer(radioStatic(kit, 1.3), mainsHum(kit, 1.3)))
        .fade(0.05, 0.4)
        .level(-24),
      click(kit, 1100, 0.04).level(-15).at(0.86),
    ),
});
