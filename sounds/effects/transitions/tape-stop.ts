import { band } from '../../parts/electronics';
import { latch } from '../../parts/objects';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Tape Stop',
  tags: ['slow down', 'wind down', 'halt', 'music stops', 'hold on', 'interruption'],
  design(kit) {
    const { noise } = kit;
    const motor = (at: number) => Math.min(1, Math.max(0, (1.45 - at) / 0.85)) ** 1.3;
    const tape = layer(band(kit).level(0), noise(2).highpass(3000).level(-28));
    return layer(tape.speed(motor, 1.45).highpass(45).fade(0, 0.15).level(0), latch(kit, 900).level(-12).at(1.38));
  },
});
