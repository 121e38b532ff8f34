import { fire } from '../../parts/elements';
import { tick } from '../../parts/objects';
import { rustle } from '../../parts/textures';
import { evenly, series } from '../../parts/timing';
import { ambience, layer } from '../../render/design';

export default ambience({
  name: 'Quiet Study',
  tags: ['clock ticking', 'fireplace', 'library', 'old house', 'reading', 'evening'],
  loopSeconds: 44,
  design(kit, seconds) {
    const { wideNoise } = kit;
    return layer(
      series(evenly(seconds, 1), (beat) => tick(kit, beat, 390))
        .lowpass(3800)
        .pan(-0.45)
        .reverb('room', -4)
        .level(0),
      fire(kit, seconds).lowpass(3200).width(0.4).pan(0.4).level(-7),
      wideNoise(seconds, 'pink').highpass(50).lowpass(320).level(-18),
      series([12.4, 35.3], () => rustle(kit, 0.7, 2300).fade(0.35, 0.2))
        .reverb('room', -9)
        .level(-8),
    );
  },
});
