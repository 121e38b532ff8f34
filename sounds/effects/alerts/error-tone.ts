import { thud } from '../../parts/objects';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Error Tone',
  tags: ['computer', 'warning', 'denied', 'failed', 'oops', 'invalid'],
  design(kit) {
    const { tone } = kit;
    const note = (hz: number, seconds: number) =>
      layer(
        tone(seconds, hz, 'triangle'),
        tone(seconds, hz * 1.414).gain(-7),
        tone(seconds, hz / 2, 'square')
          .lowpass(900)
          .gain(-12),
      ).struck(0.004);
    return layer(note(440, 0.3), note(330, 0.7).at(0.14), thud(kit, 110, 0.12).gain(-14).at(0.14)).reverb('room', -16);
  },
});
