import { layer, several, type Kit, type Sound } from '../render/design';
import { geometric, readerOf, type Curve } from '../render/dsp/curve';
import { crackle } from './textures';

/** One or more steady tones, switched on and off without a click. */
export const beep = ({ tone }: Kit, seconds: number, ...pitches: number[]) =>
  layer(pitches.map((hz) => tone(seconds, hz))).fade(0.004, 0.008);

/** A note of an early games console. */
export const chip = ({ tone }: Kit, seconds: number, hz: Curve) =>
  tone(seconds, hz, 'square')
    .lowpass(6000)
    .shape((at) => 1 - (0.6 * at) / seconds)
    .fade(0.002, 0.01);

/** As heard from a telephone's earpiece or a pocket radio. */
export const smallSpeaker = (sound: Sound) =>
  sound.width(0).highpass(320).drive(1.5).boost(1700, 4, 1.2).lowpass(3400).lowpass(4200);

/** Five saws, a little out of tune and spread from left to right. */
export function thickSaw({ tone }: Kit, seconds: number, hz: Curve) {
  const hzAt = readerOf(hz, geometric);
  const detunings = [0.989, 1.004, 1, 0.995, 1.012];
  return layer(
    several(5, (voice) => tone(seconds, (at) => hzAt(at) * detunings[voice]!, 'saw').pan(voice * 0.35 - 0.7)),
  );
}

/** A radio between stations. */
export const radioStatic = (kit: Kit, seconds: number) =>
  layer(
    kit
      .noise(seconds, 'pink')
      .highpass(400)
      .shape(kit.wander(0.55, 1, 17))
      .normalised(),
    crackle(kit, seconds, 90, 900, 5000).normalised().gain(-2),
  );

/** A transformer or a motor on 50 Hz mains. */
export const mainsHum = ({ tone }: Kit, seconds: number) =>
  layer(tone(seconds, 100, 'saw').lowpass(420), tone(seconds, 50).gain(-8));

/** Two bars of a band, for a tape or a record to be playing when it is interfered with. */
export function band({ play, drum }: Kit) {
  const step = 0.125;
  const [kick, snare, hat] = [drum('kick').level(-2), drum('snare').level(-2), drum('hat').level(-13)];
  return layer(
    play('electric piano', '@f F3+A3+C4+E4:3 F3+A3+C4+E4:5 G3+B3+D4:3 G3+B3+E4:5 A3+C4+E4+G4:16', step).level(0),
    play('brass', '@f A4 C5 . E5:3 D5 . B4:2 G4 . D5:3 B4 C5:6 . A4 G4:2 E4:2 A4:4', step).level(-2),
    play('electric bass', '@f D2:3 D2 . A2 D2:2 E2:3 E2 . B2 G2:2 A2:6 E2:2 A1:8', step).level(-2),
    several(16, (eighth) => hat.at(eighth * 2 * step)),
    several(8, (beat) => (beat % 2 ? snare : kick).at(beat * 4 * step)),
  );
}
