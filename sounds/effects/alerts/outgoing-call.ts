import { beep, radioStatic, smallSpeaker } from '../../parts/electronics';
import { latch } from '../../parts/objects';
import { series } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Outgoing Call',
  tags: ['ringing tone', 'ringback', 'phone a friend', 'calling', 'pick up', 'phone line'],
  design(kit) {
    const purr = beep(kit, 0.4, 400, 425, 450);
    return smallSpeaker(
      layer(
        series([0, 0.6, 2.6, 3.2], () => purr).level(0),
        radioStatic(kit, 4.7).fade(0.02, 0.2).level(-30),
        latch(kit, 900).level(-6).at(4.2),
      ),
    );
  },
});
