import { layer, several, type Kit, type Sound } from '../render/design';
import { clap } from './hands';
import { loosely, series } from './timing';

/** A few claps of one pair of hands, which are alike but never the same. */
export function handsOf(kit: Kit, cavityHz = kit.random.between(650, 2000)) {
  return several(4, () => clap(kit, cavityHz * (1 + kit.random.around(0.14))));
}

/** People who each repeat their own sounds about every `gap`, start raggedly, and tire before `seconds` are up. */
export function eachAtOwnPace(kit: Kit, people: readonly Sound[][], seconds: number, gap: number) {
  const { random } = kit;
  return layer(
    people.map((sounds, seat) => {
      const [pace, lasts] = [gap * random.between(0.8, 1.25), seconds * random.between(0.65, 1)];
      return series(loosely(kit, lasts, pace * 0.93, pace * 1.07), (_, at) =>
        random.pick(sounds).gain(random.around(3) - 9 * (at / lasts) ** 3),
      )
        .gain(random.between(-7, 0))
        .pan(random.between(-0.8, 0.8))
        .at(seat && random.between(0.05, 0.5));
    }),
  );
}

/** People who all aim at the same times, and miss by up to `slack`. */
export function inUnison({ random }: Kit, people: readonly Sound[][], times: readonly number[], slack: number) {
  return layer(
    people.flatMap((sounds) => {
      const [db, side] = [random.between(-12, 0), random.between(-0.85, 0.85)];
      const seated = sounds.map((sound) => sound.gain(db).pan(side));
      return times.map((at) => random.pick(seated).at(at + slack + random.around(slack)));
    }),
  );
}
