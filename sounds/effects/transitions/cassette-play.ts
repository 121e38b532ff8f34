import { hiss } from '../../parts/air';
import { latch, thud, wood } from '../../parts/objects';
import { rustle } from '../../parts/textures';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Cassette Play',
  tags: ['tape recorder', 'press play', 'archive', 'deck', 'evidence', 'retro'],
  design(kit) {
    const { tone } = kit;
    const insert = layer(
      rustle(kit, 0.14, 1900).fade(0.02, 0.05).gain(-10),
      wood(kit, 720, 0.06).at(0.13),
      wood(kit, 940, 0.04).gain(-7).at(0.17),
    );
    const running = layer(
      hiss(kit, 1.5, 5000).level(0),
      tone(1.5, curve('0:60 0.15:148'), 'saw').bandpass(600).tremolo(6, 0.4).level(-2),
    );
    return layer(
      insert.level(-4),
      layer(latch(kit, 1400), wood(kit, 410, 0.08).at(0.03))
        .level(-1)
        .at(0.45),
      layer(latch(kit, 820), thud(kit, 130, 0.12).at(0.03))
        .level(0)
        .at(1),
      running.fade(0.06, 0.7).level(-14).at(1.05),
    )
      .drive(1.5)
      .reverb('booth', -11);
  },
});
