import { series } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Mobile Ringtone',
  tags: ['phone ringing', 'incoming call', 'cell phone', 'smartphone', 'melody'],
  design({ play }) {
    const phrase = layer(
      play('kalimba', '@f F5 C6 A5 . G5 D6 Bb5 . A5 C6 F6:2', 0.115).level(0),
      play('electric piano', 'F4+A4:4 G4+Bb4:4 A4+C5:4', 0.115).level(-7),
    );
    return series([0, 2], () => phrase)
      .highpass(420)
      .boost(1500, 3)
      .reverb('room', -14);
  },
});
