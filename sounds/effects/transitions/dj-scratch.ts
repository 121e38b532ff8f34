import { inTurn, series } from '../../parts/timing';
import { effect, layer, sine } from '../../render/design';

export default effect({
  name: 'DJ Scratch',
  tags: ['turntable', 'scratching', 'hip hop', 'vinyl', 'wicky', 'record'],
  design({ noise, play, raw, sample }) {
    const groove = layer(
      play('synth voice', '@ff A3+E4', 1).level(0),
      noise(1, 'pink').bandpass(1300, 2).level(0),
    ).slice(0.2, 1);
    const stroke = (seconds: number, index: number) =>
      (index % 2 ? groove.reverse() : groove)
        .speed((at) => (index % 2 ? 1.7 : 2.8) * sine(0.5 / seconds, at), seconds)
        .fade(0.012, 0.02);
    return layer(
      inTurn([0.11, 0.11, 0.06, 0.06, 0.12, 0.2, 0.06, 0.06, 0.06, 0.06].map(stroke), 0.012)
        .highpass(150)
        .drive(2)
        .level(0),
      raw('scratch', 0.3).level(0).at(1.04),
      series([0, 0.5, 1.04], () => sample('bd_fat')).level(-6),
    ).reverb('booth', -15);
  },
});
