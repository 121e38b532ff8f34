import { resonate } from '../../parts/objects';
import { evenly, series } from '../../parts/timing';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Phone Vibrating',
  tags: ['buzz', 'silent mode', 'mobile', 'on the table', 'incoming call', 'text'],
  design({ tone, wander }) {
    const motor = curve('0:95 0.07:172 0.5:178 0.62:80');
    const buzz = () =>
      layer(
        tone(0.62, motor, 'triangle').level(-2),
        resonate(tone(0.62, motor, 'saw').shape(wander(0.6, 1, 40)), [520, 5, 0], [890, 6, 0], [1900, 4, -6]).level(0),
      ).fade(0.04, 0.2);
    return series(evenly(3, 1), buzz).reverb('booth', -13);
  },
});
