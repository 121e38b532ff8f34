import { clink } from '../../parts/objects';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Message Sent',
  tags: ['send', 'email', 'swoop', 'outgoing', 'text', 'post'],
  design(kit) {
    const { tone, wideNoise } = kit;
    return layer(
      tone(0.2, curve('0:380 0.2:1500')).fade(0.02, 0.1).level(-2),
      wideNoise(0.32, 'pink').bandpass(curve('0:900 0.32:7500'), 3).fade(0.1, 0.18).level(-4),
      clink(kit, 1976, 0.22).level(-5).at(0.24),
    )
      .pan(curve('0:-0.3 0.4:0.5'))
      .reverb('room', -17);
  },
});
