import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Bass Drop',
  tags: ['sub', 'deep', 'low', 'fall', 'boom', 'heavy'],
  design({ sample, tone }) {
    const dive = tone(2.2, curve('0:190 0.5:85 2.2:30'));
    return layer(
      dive.fade(0.003, 1.5).level(0),
      dive.drive(9).highpass(380).lowpass(curve('0:3000 2.2:400')).fade(0.003, 2).reverb('room', -6).level(-3),
      sample('bd_klub').level(-4),
    );
  },
});
