import { band } from '../../parts/electronics';
import { latch } from '../../parts/objects';
import { inTurn } from '../../parts/timing';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Tape Rewind',
  tags: ['rewind', 'go back', 'cassette', 'recap', 'earlier', 'backwards'],
  design(kit) {
    const { tone } = kit;
    const music = band(kit).slice(0, 4).lowpass(2200).reverse();
    const spool = curve('0:1.5 0.35:5 1.7:8');
    return layer(
      latch(kit, 1100).level(-6),
      inTurn([music, music, music]).speed(spool, 1.7).highpass(400).lowpass(6500).fade(0.05, 0.03).level(0).at(0.06),
      tone(1.7, curve('0:90 0.35:260 1.7:380'), 'saw')
        .bandpass(900)
        .tremolo(23, 0.4)
        .fade(0.1, 0.03)
        .level(-16)
        .at(0.06),
      latch(kit, 760).level(-3).at(1.72),
    ).reverb('booth', -16);
  },
});
