import { bell } from '../../parts/objects';
import { loosely, series } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Old Telephone',
  tags: ['phone ringing', 'bell', 'landline', 'call', 'vintage', 'ring ring'],
  design(kit) {
    const { random, raw, tone } = kit;
    const gongs = [bell(kit, 1040, 0.9).pan(-0.15), bell(kit, 1310, 0.9).pan(0.15)];
    const ring = () =>
      layer(
        series(loosely(kit, 1.1, 0.024, 0.026), (stroke) => gongs[stroke % 2]!.gain(random.around(2))).level(-1),
        raw('telephone bell', 1.1).level(0),
        tone(1.1, 20, 'square').bandpass(420, 3).fade(0.01).level(-17),
      );
    return series([0, 2.2], ring).reverb('room', -11);
  },
});
