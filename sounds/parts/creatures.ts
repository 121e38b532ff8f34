import { curve, layer, several, sine, type Kit } from '../render/design';
import { geometric, readerOf, type Curve } from '../render/dsp/curve';
import { evenly, inTurn, loosely, series } from './timing';

/** One note of a bird: almost a pure tone, which is never quite steady. */
export function birdNote({ tone, wander }: Kit, seconds: number, hz: Curve) {
  const [hzAt, waver] = [readerOf(hz, geometric), wander(0.99, 1.01, 90)];
  return layer([0, -24, -33].map((db, index) => tone(seconds, (at) => (index + 1) * hzAt(at) * waver(at)).gain(db)))
    .shape(wander(0.65, 1, 60))
    .fade(seconds * 0.25, seconds * 0.4);
}

/** A thrush's kind of phrase: slurs and quavers around `hz`, some sung twice, and no two phrases alike. */
export function warble(kit: Kit, notes: number, hz: number) {
  const { random } = kit;
  const syllable = () => {
    const [seconds, from] = [random.between(0.05, 0.19), hz * random.between(0.75, 1.3)];
    const [slur, arch] = [random.between(0.7, 1.4), random.around(0.25)];
    const [quaver, quaverHz] = [random.pick([0, 0, 0.07]), random.between(35, 80)];
    const bend = (at: number) => 1 + arch * sine(0.5 / seconds, at) + quaver * sine(quaverHz, at);
    const note = birdNote(kit, seconds, (at) => from * slur ** (at / seconds) * bend(at));
    return several(seconds < 0.09 ? 2 : 1, () => note.gain(random.between(-7, 0)));
  };
  return inTurn(several(notes, syllable).flat(), 0.035);
}

/** A finch's kind of phrase: one quick downward note, over and over. */
export const trill = (kit: Kit, notes: number, hz: number) =>
  series(evenly(notes, kit.random.between(0.06, 0.085)), (note) =>
    birdNote(kit, 0.045, (at) => hz * (1.3 - 11 * at - note * 0.008)),
  ).fade(0.2, 0.1);

/** The low, hollow note of an owl, a dove or a cuckoo. */
export function hoot(kit: Kit, seconds: number, hz: number) {
  const pitch = curve(`0:${hz * 0.88} ${seconds * 0.25}:${hz * 1.02} ${seconds * 0.7}:${hz} ${seconds}:${hz * 0.9}`);
  const breath = kit.noise(seconds).bandpass(pitch, 6).normalised();
  return layer(birdNote(kit, seconds, pitch), breath.fade(seconds / 3).gain(-20));
}

/** A cricket closing its wings once. */
export const wingStroke = ({ tone }: Kit, hz: number) =>
  layer(
    tone(0.022, (at) => hz * (1 - 2.5 * at)),
    tone(0.022, 2 * hz).gain(-26),
  ).fade(0.005, 0.012);

/** A cricket that chirps about every `gap`, with `strokes` to a chirp. */
export function chirping(kit: Kit, seconds: number, hz: number, strokes: number, gap: number) {
  const chirps = several(5, () => series(evenly(strokes, 0.031), () => wingStroke(kit, hz + kit.random.around(40))));
  return series(loosely(kit, seconds, gap * 0.94, gap * 1.08), () => kit.random.pick(chirps));
}
