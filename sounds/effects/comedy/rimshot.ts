import { effect, layer } from '../../render/design';

export default effect({
  name: 'Rimshot',
  tags: ['ba dum tss', 'joke', 'punchline', 'drums', 'pun'],
  bundled: true,
  design: ({ sample }) =>
    layer(
      layer(sample('drum_snare_hard').level(-2), sample('drum_tom_hi_hard').level(-6).pan(-0.3)),
      sample('drum_tom_lo_hard').level(-1).pan(0.3).at(0.15),
      layer(sample('drum_bass_hard').level(-4), sample('drum_splash_hard').slice(0, 1.2).fade(0, 0.9).level(-1)).at(
        0.56,
      ),
    ).reverb('room', -12),
});
