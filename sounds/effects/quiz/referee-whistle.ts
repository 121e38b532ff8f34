import { whistle } from '../../parts/air';
import { inTurn } from '../../parts/timing';
import { effect, layer, sine } from '../../render/design';

export default effect({
  name: 'Referee Whistle',
  tags: ['foul', 'sport', 'kick off', 'time out', 'coach', 'stop'],
  design(kit) {
    const { noise, wander } = kit;
    // The pea circles the chamber, and chokes the note each time that it passes the mouth.
    const blow = (seconds: number) => {
      const pea = wander(36, 44, 8);
      const note = (at: number) => 2650 - 380 * Math.exp(-at * 45) + 95 * sine(40, at);
      return layer(
        whistle(kit, seconds, note, -5).tremolo(pea, 0.6).level(0),
        noise(seconds, 'pink').bandpass(1000).fade(0.01, 0.05).level(-17),
      );
    };
    return inTurn([blow(0.16), blow(0.7)], 0.08).reverb('outdoors', -14);
  },
});
