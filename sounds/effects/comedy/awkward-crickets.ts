import { wingStroke } from '../../parts/creatures';
import { effect, layer, several } from '../../render/design';

export default effect({
  name: 'Awkward Crickets',
  tags: ['silence', 'bad joke', 'chirp', 'insects', 'nobody laughed'],
  bundled: true,
  design(kit) {
    const { wideNoise, random } = kit;
    const cricket = (hz: number, pulses: number, gap: number, chirps: number) =>
      layer(
        ...several(chirps, (chirp) =>
          several(pulses, (pulse) =>
            wingStroke(kit, hz + random.around(30))
              .gain(pulse ? 0 : -4)
              .at(chirp * gap + pulse * 0.034),
          ),
        ),
      );
    return layer(
      cricket(4500, 4, 0.58, 5).pan(-0.25).level(0),
      cricket(3950, 3, 0.71, 4).pan(0.7).level(-13).at(0.27),
      wideNoise(2.8, 'pink').lowpass(900).fade(0.05, 0.6).level(-30),
    ).reverb('room', -14);
  },
});
