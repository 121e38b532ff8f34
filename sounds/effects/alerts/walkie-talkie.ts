import { beep, radioStatic, smallSpeaker } from '../../parts/electronics';
import { click } from '../../parts/objects';
import { inTurn } from '../../parts/timing';
import { effect } from '../../render/design';

export default effect({
  name: 'Walkie-Talkie',
  tags: ['radio', 'squelch', 'over and out', 'roger', 'police scanner', 'dispatch'],
  design(kit) {
    const { noise } = kit;
    return smallSpeaker(
      inTurn([
        click(kit, 1400, 0.03).level(-5),
        radioStatic(kit, 0.3).fade(0.004).level(-5),
        beep(kit, 0.07, 1480).level(0),
        beep(kit, 0.1, 1110).level(0),
        noise(0.16).fade(0.003).level(1),
        click(kit, 800, 0.03).level(-5),
      ]),
    ).reverb('booth', -18);
  },
});
