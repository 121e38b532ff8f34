import { click } from '../../parts/objects';
import { inTurn } from '../../parts/timing';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Morsing',
  tags: ['jaw harp', 'morchang', 'twang', 'carnatic', 'rajasthan', 'folk'],
  design(kit) {
    const { tone } = kit;
    const pluck = ([seconds, from, to]: readonly [number, number, number]) => {
      const tongue = tone(seconds, 131, 'saw');
      return layer(
        tongue.bandpass(curve(`0:${from} ${seconds}:${to}`), 9).level(0),
        tongue.lowpass(3000).level(-10),
        click(kit, 3200).level(-17),
      ).fade(0.002, seconds * 0.7);
    };
    const [open, closed, quick] = [
      [0.3, 550, 1900],
      [0.15, 1700, 800],
      [0.075, 1200, 2100],
    ] as const;
    return inTurn(
      [open, closed, closed, open, quick, quick, closed, open, closed, closed, [0.8, 2300, 480] as const].map(pluck),
    ).reverb('room', -13);
  },
});
