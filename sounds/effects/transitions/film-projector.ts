import { click, latch, wood } from '../../parts/objects';
import { paced, series } from '../../parts/timing';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Film Projector',
  tags: ['cinema', 'reel', 'old movie', 'archive', 'history', 'vintage'],
  design(kit) {
    const { tone, wideNoise } = kit;
    const frames = paced(3.4, curve('0:9 0.6:24'));
    return layer(
      latch(kit, 1000).level(0),
      series(frames, (frame) => layer(wood(kit, frame % 2 ? 520 : 610, 0.04), click(kit, 3400).gain(-7).at(0.017)))
        .tremolo(2.1, 0.25)
        .level(0)
        .at(0.1),
      tone(3.4, curve('0:40 0.6:144'), 'saw').lowpass(900).fade(0.2, 0).level(-9).at(0.1),
      wideNoise(3.4, 'pink').bandpass(1100, 0.6).fade(0.7, 0).level(-11).at(0.1),
    )
      .fade(0, 1)
      .reverb('room', -13);
  },
});
