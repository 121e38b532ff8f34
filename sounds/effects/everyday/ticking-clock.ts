import { tick } from '../../parts/objects';
import { evenly, series } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Ticking Clock',
  tags: ['tick tock', 'time', 'waiting', 'wall clock', 'seconds', 'deadline'],
  design(kit) {
    const { modes } = kit;
    return layer(
      series(evenly(10, 0.5), (beat) => tick(kit, beat, 640))
        .drive(2)
        .level(0),
      series(evenly(5, 1), () => modes([392, 0.7, 0], [1130, 0.5, -4])).level(-23),
    ).reverb('room', -10);
  },
});
