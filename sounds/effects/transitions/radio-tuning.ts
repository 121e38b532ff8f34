import { band, radioStatic, smallSpeaker } from '../../parts/electronics';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Radio Tuning',
  tags: ['dial', 'static', 'stations', 'shortwave', 'frequency', 'searching'],
  design(kit) {
    const { play, tone, wander } = kit;
    const heterodyne = tone(3, curve('0:2600 0.5:250 0.9:1900 1.3:3000 1.75:180 2.3:900 3:2800')).shape(
      wander(0, 1, 5),
    );
    const between = curve('0:1 0.45:1 0.55:0.15 0.95:0.2 1.05:1 1.7:1 1.8:0.15 2.3:0.15 2.4:1');
    return smallSpeaker(
      layer(
        layer(radioStatic(kit, 3).level(-2), heterodyne.level(-7)).shape(between),
        band(kit).slice(0.3, 0.95).fade(0.12).level(0).at(0.45),
        play('violin', '@f B4 D5 G5~:3', 0.15).fade(0.12, 0.3).tremolo(13, 0.3).level(0).at(1.7),
      ),
    ).fade(0.01, 0.3);
  },
});
