import { effect, layer } from '../../render/design';

export default effect({
  name: 'Reverse Cymbal',
  tags: ['swell', 'suck', 'build up', 'lead in', 'backwards', 'crash'],
  design({ drum, sample }) {
    const crash = layer(
      drum('darkCrash', 120).pan(-0.3).level(0),
      sample('drum_cymbal_open').pitch(-3).pan(0.3).level(-3),
      drum('floorTom').level(-9),
    );
    return crash.boost(3500, -4).reverb('hall', -5).slice(0.01, 2.2).reverse().fade(0.2, 0.015);
  },
});
