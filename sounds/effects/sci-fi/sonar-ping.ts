import { effect, layer } from '../../render/design';

export default effect({
  name: 'Sonar Ping',
  tags: ['submarine', 'radar', 'underwater', 'deep dive', 'echo', 'locate'],
  design({ noise, tone, wideNoise }) {
    const ping = layer(
      tone(1.5, 1240).struck(0.004),
      noise(1.8).bandpass(1240, 60).bandpass(1240, 20).normalised().struck(0.03).gain(-9),
    );
    return layer(
      ping.reverb('temple', -4).level(0),
      ping.pitch(-0.5).pan(0.6).reverb('temple', 0).level(-13).at(1.4),
      wideNoise(3.8, 'brown').lowpass(240).fade(0.2, 2).level(-21),
    );
  },
});
