import { thud } from '../../parts/objects';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Jump Scare',
  tags: ['horror', 'shock', 'fright', 'stab', 'screech', 'scary'],
  design(kit) {
    const { play, sample } = kit;
    return layer(
      play('tremolo strings', '@ff C6+C#6+F#6+G6', 1.3).pitch(curve('0:0 0.3:0.5 2:-2')).fade(0, 1.5).level(0),
      play('orchestra hit', '@ff C4+F#4', 0.4).level(-1),
      play('piano', '@ff C1+C#1+G1+C2', 1.4).level(-4),
      sample('perc_impact2').level(-3),
      thud(kit, 50, 0.9).level(-5),
    ).reverb('hall', -8);
  },
});
