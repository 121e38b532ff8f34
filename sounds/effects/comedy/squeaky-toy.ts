import { whistle } from '../../parts/air';
import { inTurn } from '../../parts/timing';
import { effect, layer, sine } from '../../render/design';

export default effect({
  name: 'Squeaky Toy',
  tags: ['rubber duck', 'squeak', 'dog toy', 'squeeze', 'cute', 'silly'],
  design(kit) {
    const { noise } = kit;
    const squeak = (seconds: number, hz: number) =>
      whistle(kit, seconds, (at) => hz * (0.7 + 0.4 * sine(0.5 / seconds, at) ** 2), -6)
        .drive(3)
        .tremolo(70, 0.25)
        .lowpass(7000);
    return layer(
      inTurn(
        [squeak(0.16, 1500), squeak(0.12, 1850).gain(-6), squeak(0.2, 1560), squeak(0.3, 1780).gain(-5)],
        0.045,
      ).level(0),
      noise(0.9, 'pink').bandpass(900).tremolo(5).fade(0.02, 0.2).level(-21),
    ).reverb('booth', -13);
  },
});
