import { band } from '../../parts/electronics';
import { crackle } from '../../parts/textures';
import { curve, effect, layer, sine } from '../../render/design';

export default effect({
  name: 'Vinyl Backspin',
  tags: ['spinback', 'dj', 'rewind', 'turntable', 'record', 'pull up'],
  design(kit) {
    const { sample } = kit;
    const record = band(kit)
      .slice(0, 4)
      .reverse()
      .speed((at) => 6 * Math.exp(-at * 1.9) * (1 + 0.15 * sine(7, at)), 1.5);
    return layer(
      sample('vinyl_backspin').slice(0.08, 1.05).level(0),
      record.highpass(120).lowpass(7000).fade(0.01, 0.6).level(-2),
      crackle(kit, 1.5, curve('0:200 1.5:15'), 1500, 6000).level(-18),
    ).echo(0.19, -15, 2);
  },
});
