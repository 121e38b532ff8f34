import { trill, warble } from '../../parts/creatures';
import { inTurn } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Birdsong',
  tags: ['bird', 'chirp', 'tweet', 'morning', 'garden', 'spring'],
  design(kit) {
    const { raw } = kit;
    return layer(
      inTurn([warble(kit, 6, 2700), warble(kit, 8, 3000)], 0.55)
        .pan(-0.25)
        .level(0),
      trill(kit, 11, 4700).pan(0.6).level(-10).at(0.95),
      raw('birds', 3).highpass(1500).fade(0.4, 1).pan(0.3).level(-14),
    ).reverb('outdoors', -11);
  },
});
