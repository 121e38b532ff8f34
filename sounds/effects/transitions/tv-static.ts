import { latch, thud } from '../../parts/objects';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'TV Static',
  tags: ['white noise', 'channel change', 'no signal', 'interference', 'cut', 'technical difficulties'],
  design(kit) {
    const { noise, tone } = kit;
    return layer(
      latch(kit, 1300).level(-5),
      noise(0.75).lowpass(7500).highpass(250).boost(3200, -4).tremolo(50, 0.35).fade(0.004).level(0).at(0.03),
      tone(0.75, 50, 'saw').highpass(200).lowpass(2500).fade(0.004).level(-7).at(0.03),
      thud(kit, 120, 0.09).level(-5).at(0.77),
    ).reverb('booth', -18);
  },
});
