import { beep, smallSpeaker } from '../../parts/electronics';
import { bell, latch, wood } from '../../parts/objects';
import { evenly, series } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Call Ended',
  tags: ['hang up', 'busy tone', 'engaged', 'disconnected', 'phone', 'cut off'],
  design: (kit) =>
    layer(
      layer(wood(kit, 340, 0.08), latch(kit, 950).at(0.04), bell(kit, 1040, 0.5).gain(-20).at(0.07))
        .reverb('booth', -10)
        .level(0),
      smallSpeaker(series(evenly(4, 0.6), () => beep(kit, 0.33, 480, 620)))
        .level(-2)
        .at(0.5),
    ),
});
